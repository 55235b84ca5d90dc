import { useTranslation } from 'react-i18next';

import type { Refrigerant } from '@/domain/refrigerants/catalog';
import type { FavouriteRefrigerants } from '@/hooks/useFavouriteRefrigerants';
import { describeGlide, describeGwp } from '@/i18n/refrigerantText';
import { useFormats } from '@/stores/profileStore';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { FavouriteButton } from './FavouriteButton';
import { Icon } from './Icon';
import { Row } from './Row';
import { SafetyClassBadge } from './SafetyClassBadge';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface RefrigerantRowProps {
  refrigerant: Refrigerant;
  isSelected: boolean;
  favourites: FavouriteRefrigerants;
  onPress(): void;
}

export function RefrigerantRow({
  refrigerant,
  isSelected,
  favourites,
  onPress,
}: RefrigerantRowProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  const { code, gwp, safetyClass } = refrigerant;
  const details = `${describeGwp(gwp, t, formats)} · ${describeGlide(refrigerant, t, formats)}`;
  return (
    <Row gap="xs" style={isSelected && styles.selected}>
      <Touchable
        accessibilityState={{ selected: isSelected }}
        onPress={onPress}
        style={styles.button}
      >
        <Stack grow>
          <Row gap="xs">
            <AppText variant="cardTitle">{code}</AppText>
            {isSelected && <Icon name="checkmark" size={18} color="primary" />}
          </Row>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        </Stack>
        <SafetyClassBadge safetyClass={safetyClass} />
      </Touchable>
      <FavouriteButton code={code} favourites={favourites} />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  selected: { borderRadius: radius.control, backgroundColor: colors.primaryTint },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.primaryAction,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
}));
