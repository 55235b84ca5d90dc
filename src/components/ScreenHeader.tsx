import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, type TextVariant, useTheme } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';

export interface ScreenHeaderProps {
  title: string;
  /** Above the title on a tab, under it elsewhere. */
  subtitle?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** Buttons with `variant="header"`. */
  actions?: ReactNode;
  /** Shown under the title, on the gradient. */
  headerContent?: ReactNode;
}

/** Between the back button and an action, a 320 dp screen fits about this many letters a line. */
const TITLE_LINE_LENGTH = 15;
const TITLE_LINE_COUNT = 3;

/** A user's long name gets smaller type, so that it is not cut off or broken inside a word. */
function getTitleVariant({ title, isTab, actions }: ScreenHeaderProps): TextVariant {
  if (isTab) return 'screenTitle';
  const isLong =
    title.length > TITLE_LINE_LENGTH * TITLE_LINE_COUNT ||
    title.split(/[\s-]/).some((word) => word.length > TITLE_LINE_LENGTH);
  return actions && isLong ? 'bodyStrong' : 'title';
}

export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, subtitle, isTab = false, actions, headerContent } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const subtitleText = subtitle ? (
    <AppText
      variant="caption"
      color="onHeaderSecondary"
      numberOfLines={2}
      maxFontSizeMultiplier={1.5}
    >
      {subtitle}
    </AppText>
  ) : null;

  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: insets.top + spacing.md }]}
    >
      <Row style={styles.titleRow}>
        {!isTab && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            variant="header"
            onPress={navigation.goBack}
          />
        )}
        <Stack grow>
          {isTab && subtitleText}
          <AppText
            variant={getTitleVariant(props)}
            color="onHeader"
            role="heading"
            numberOfLines={TITLE_LINE_COUNT}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
          {!isTab && subtitleText}
        </Stack>
        {actions && <Row gap="sm">{actions}</Row>}
      </Row>
      {headerContent}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  titleRow: { minHeight: sizes.touchTarget },
});
