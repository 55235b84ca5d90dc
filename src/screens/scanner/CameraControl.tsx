import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createStyles, type IconName, radius, sizes, spacing } from '@/theme';

interface CameraControlProps {
  icon: IconName;
  label: string;
  /** Makes the control a switch. */
  isOn?: boolean;
  onPress(): void;
}

/** An opaque button that stays readable over any camera image. */
export function CameraControl({ icon, label, isOn, onPress }: CameraControlProps) {
  const styles = useStyles();
  const color = isOn ? 'headerStart' : 'onHeader';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      onPress={onPress}
      style={[styles.control, isOn && styles.activeControl]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.headerEnd,
  },
  activeControl: { backgroundColor: colors.onHeader },
  label: { flexShrink: 1 },
}));
