import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, type IconName, sizes, spacing, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBox } from './IconBox';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon box. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Not a control: screen readers read the row whole. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow(props: ListRowProps) {
  const { title, titleColor, subtitle, icon, tone, leading, trailing, children, onPress } = props;
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  const content = (
    <>
      {leading ?? (icon && <IconBox icon={icon} tone={tone} />)}
      <Stack grow style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Stack>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.primaryAction,
    paddingVertical: 10,
  },
  text: { gap: 2, minWidth: '40%' },
});
