import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Reading } from '@/components/Reading';
import { Touchable } from '@/components/Touchable';
import { useFormats } from '@/stores/profileStore';
import type { ColorName } from '@/theme';

import { useToolsState } from '../toolsStore';
import { listReadouts, type ReadoutName } from './readouts';

const LABEL_COLORS: Record<ReadoutName, ColorName> = {
  pressure: 'textSecondary',
  dew: 'info',
  bubble: 'danger',
  saturation: 'primary',
};
const LARGE_READING_MINIMUM_WIDTH = 380;
/** A longer pressure unit would wrap at high pressures, and the cards would jump during a drag. */
const MAXIMUM_INLINE_UNIT_LENGTH = { large: 5, small: 2 };

export function ReadoutCards({ onPress }: { onPress(name: ReadoutName): void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { width, fontScale } = useWindowDimensions();
  const refrigerantCode = useToolsState((state) => state.refrigerantCode);
  const gaugePressureBar = useToolsState((state) => state.gaugePressureBar);
  const isLarge = width / fontScale >= LARGE_READING_MINIMUM_WIDTH;
  const isUnitInline = (unit: string) =>
    unit.length <= MAXIMUM_INLINE_UNIT_LENGTH[isLarge ? 'large' : 'small'];

  return listReadouts(refrigerantCode, gaugePressureBar, t, formats).map(
    ({ name, label, value, unit, caption, valueText }) => (
      <Touchable
        key={name}
        aria-label={`${label}: ${value === null ? caption : `${valueText}, ${caption}`}`}
        accessibilityHint={name === 'pressure' ? undefined : t('tools.slider.tapToType')}
        onPress={() => onPress(name)}
        style={styles.button}
      >
        <Card style={styles.card}>
          <AppText variant="label" color={LABEL_COLORS[name]}>
            {label}
          </AppText>
          <Reading value={value} unit={isUnitInline(unit) ? unit : ''} isLarge={isLarge} />
          <AppText variant="caption" color={value === null ? 'warning' : 'textSecondary'}>
            {isUnitInline(unit) ? caption : `${unit}\n${caption}`}
          </AppText>
        </Card>
      </Touchable>
    ),
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 0,
    paddingVertical: 10,
    paddingLeft: 14,
    paddingRight: 6,
  },
});
