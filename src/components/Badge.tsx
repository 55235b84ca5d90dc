import { StyleSheet } from 'react-native';

import { type IconName, radius, spacing, type Tone, toneColors, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** In a column, wrap it in a `Row` so that it does not stretch. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
