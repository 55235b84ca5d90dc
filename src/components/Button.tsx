import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, type IconName, radius, sizes, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  dangerSecondary: { foreground: 'danger', background: 'dangerTint' },
  text: { foreground: 'primary', background: null },
  header: { foreground: 'onHeader', background: 'headerControl' },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, trailingIcon, isLoading, disabled } = props;
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const isPrimaryAction = variant === 'primary' || variant === 'danger';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight: isPrimaryAction ? sizes.primaryAction : sizes.touchTarget },
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
