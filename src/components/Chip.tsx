import { createStyles, type IconName, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Omit for a chip that acts as a plain button. */
  isSelected?: boolean;
  isOnHeader?: boolean;
  icon?: IconName;
}

/** A 40 dp pill inside a 48 dp touch target. */
export function Chip({ label, onPress, isSelected, isOnHeader = false, icon }: ChipProps) {
  const styles = useStyles();
  const pageColor = isSelected ? 'onPrimary' : 'text';
  const headerColor = isSelected ? 'headerStart' : 'onHeader';
  const color = isOnHeader ? headerColor : pageColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap="xs"
        justify="center"
        style={[
          styles.pill,
          isOnHeader ? styles.header : styles.page,
          isSelected && (isOnHeader ? styles.headerSelected : styles.pageSelected),
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="bodyStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 40,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  page: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  pageSelected: { borderColor: colors.primary, backgroundColor: colors.primary },
  header: { backgroundColor: colors.headerControl },
  headerSelected: { backgroundColor: colors.onHeader },
  label: { flexShrink: 1, fontSize: 14 },
}));
