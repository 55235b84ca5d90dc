import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText';
import { Stack } from '../Stack';
import { Touchable } from '../Touchable';

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch: the platform's control alone is too small for a gloved thumb. */
export function SwitchField({ label, hint, value, onChange }: SwitchFieldProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 18,
    height: 18,
    marginHorizontal: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: { width: 24, height: 24, marginHorizontal: 0, backgroundColor: colors.onPrimary },
}));
