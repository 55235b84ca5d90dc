import { StyleSheet } from 'react-native';

import { type ColorName, type IconName, radius, sizes, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  tinted: { foreground: 'primary', background: 'primaryTint' },
  plain: { foreground: 'primary', background: null },
  header: { foreground: 'onHeader', background: 'headerControl' },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tinted',
  color,
  disabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
