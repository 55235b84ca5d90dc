import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SheetContext } from './sheetContext';
import { SheetScrollView } from './SheetScrollView';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** For a list, which needs a fixed height. The body then has no padding. */
  isFullHeight?: boolean;
}

/**
 * A bottom sheet that is open while mounted. It is a native modal and covers `DialogHost`, so
 * unmount it before showing a dialog, the paywall or a system picker.
 */
export function Sheet({ title, onClose, children, isFullHeight = false }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: isFullHeight ? 0 : 1, minHeight: insets.top + spacing.xl }}
        />
        <View style={[styles.sheet, isFullHeight && styles.fullHeight]}>
          <Row style={styles.titleRow}>
            <AppText variant="title" role="heading" style={styles.fullHeight}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              variant="plain"
              color="textSecondary"
              onPress={onClose}
            />
          </Row>
          {isFullHeight ? (
            <SheetContext value={{ isShown }}>{children}</SheetContext>
          ) : (
            <SheetScrollView isShown={isShown}>{children}</SheetScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  titleRow: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
}));
