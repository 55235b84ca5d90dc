import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { useFormats } from '@/stores/profileStore';
import { spacing, useTheme } from '@/theme';

import { listPressureTicks, listTemperatureTicks, type Tick } from './rulerTicks';
import type { SliderModel } from './sliderModel';
import { describeTableEnd } from './tableEnd';

/** Android rasterizes an SVG whole, so the ticks are cut into tiles under any texture limit. */
const TILE_HEIGHT = 340;
/** Keeps the stroke of a tick at the edge of a tile inside it. */
const TILE_PADDING = 2;
const TILE_WIDTH = 40;
const CENTRE_GAP = 2;
const MINOR_TICK_LENGTH = 10;
const MAJOR_TICK_LENGTH = 17;
const LABEL_BOX_HEIGHT = 28;

function buildTickPath(ticks: Tick[], direction: 1 | -1, tileOffset: number): string {
  return ticks
    .filter(({ offset }) => offset >= tileOffset && offset < tileOffset + TILE_HEIGHT)
    .map(({ offset, isMajor }) => {
      const y = TILE_PADDING + TILE_HEIGHT - (offset - tileOffset);
      const length = isMajor ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH;
      return `M${TILE_WIDTH / 2 + direction * CENTRE_GAP} ${y.toFixed(1)}h${direction * length}`;
    })
    .join('');
}

/** Both scales, drawn once for the whole table, with the reason for each end beyond it. */
export const RulerScales = memo(function RulerScales({ model }: { model: SliderModel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const { length, refrigerantCode } = model;
  const pressureTicks = listPressureTicks(model);
  const temperatureTicks = listTemperatureTicks(model);
  const tileOffsets = Array.from(
    { length: Math.floor(length / TILE_HEIGHT) + 1 },
    (_, index) => index * TILE_HEIGHT,
  );

  // In bar and MPa, whole values stand between others such as 2.5, and read better as 3.0.
  const hasDecimalPressures = model.pressure.measure.fractionDigits > 1;

  function formatLabel(value: number, keepsDecimal: boolean): string {
    const roundedValue = Number(value.toFixed(3));
    return formats.formatInput(
      keepsDecimal && Number.isInteger(roundedValue) ? roundedValue.toFixed(1) : roundedValue,
    );
  }

  function renderLabels(ticks: Tick[], side: 'left' | 'right') {
    return ticks
      .filter(({ isMajor }) => isMajor)
      .map(({ offset, value }) => (
        <AppText
          key={offset}
          variant="label"
          maxFontSizeMultiplier={1.1}
          style={[styles.label, styles[side], { bottom: offset - LABEL_BOX_HEIGHT / 2 }]}
        >
          {formatLabel(value, side === 'left' && hasDecimalPressures)}
        </AppText>
      ));
  }

  function renderTableEnd(end: 'lower' | 'upper') {
    return (
      <View style={[styles.tableEnd, styles[end]]}>
        <AppText variant="badge" color="warning" align="center" maxFontSizeMultiplier={1.2}>
          {describeTableEnd(refrigerantCode, end, t, formats)}
        </AppText>
      </View>
    );
  }

  return (
    <View style={{ height: length }}>
      {tileOffsets.map((tileOffset) => (
        <View key={tileOffset} style={[styles.tile, { bottom: tileOffset - TILE_PADDING }]}>
          <Svg width={TILE_WIDTH} height={TILE_HEIGHT + 2 * TILE_PADDING}>
            <Path
              d={
                buildTickPath(pressureTicks, -1, tileOffset) +
                buildTickPath(temperatureTicks, 1, tileOffset)
              }
              stroke={colors.textSecondary}
              strokeWidth={1.25}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      ))}
      {renderLabels(pressureTicks, 'left')}
      {renderLabels(temperatureTicks, 'right')}
      {renderTableEnd('upper')}
      {renderTableEnd('lower')}
    </View>
  );
});

const LABEL_INSET = TILE_WIDTH / 2 + spacing.xs;

const styles = StyleSheet.create({
  tile: { position: 'absolute', left: '50%', marginLeft: -TILE_WIDTH / 2 },
  label: { position: 'absolute', lineHeight: LABEL_BOX_HEIGHT },
  left: { right: '50%', marginRight: LABEL_INSET },
  right: { left: '50%', marginLeft: LABEL_INSET },
  tableEnd: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    paddingVertical: spacing.xl,
  },
  upper: { bottom: '100%' },
  lower: { top: '100%' },
});
