import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useFormats } from '@/stores/profileStore';
import { fontFamilies, spacing, useTheme } from '@/theme';

import { findRoundStep, listMultiples } from '../roundSteps';
import type { Series } from './chartSeries';

const HEIGHT = 270;
const MARGINS = { top: 24, right: 10, bottom: 40, left: 40 };
const MAXIMUM_TICK_COUNT = 8;

/** Maps the range of `values` to the positions from `start` to `end`. */
function createAxis(values: number[], start: number, end: number) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return {
    ticks: listMultiples(minimum, maximum, findRoundStep((maximum - minimum) / MAXIMUM_TICK_COUNT)),
    getPosition: (value: number) =>
      start + ((value - minimum) / (maximum - minimum)) * (end - start),
  };
}

interface SaturationPlotProps {
  series: Series[];
  /** In the user's unit. */
  temperatures: number[];
}

export function SaturationPlot({ series, temperatures }: SaturationPlotProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pressure, temperature, formatInput } = useFormats();
  const [width, setWidth] = useState(0);

  const curves = series.map(({ label, color, dashes, getPressureBar }) => ({
    label,
    stroke: {
      stroke: colors[color],
      strokeDasharray: dashes,
      strokeWidth: 2.5,
      strokeLinecap: 'round',
      fill: 'none',
    } as const,
    points: temperatures.flatMap((x) => {
      const pressureBar = getPressureBar(temperature.toMetric(x));
      return pressureBar === null ? [] : [{ x, y: pressure.fromMetric(pressureBar) }];
    }),
  }));
  const right = width - MARGINS.right;
  const bottom = HEIGHT - MARGINS.bottom;
  const xAxis = createAxis(temperatures, MARGINS.left, right);
  const yAxis = createAxis(
    [0, ...curves.flatMap(({ points }) => points.map(({ y }) => y))],
    bottom,
    MARGINS.top,
  );
  const gridPath = [
    ...xAxis.ticks.map((x) => `M${xAxis.getPosition(x)} ${MARGINS.top}V${bottom}`),
    ...yAxis.ticks.map((y) => `M${MARGINS.left} ${yAxis.getPosition(y)}H${right}`),
  ].join('');
  const formatTick = (value: number) => formatInput(Number(value.toFixed(3)));

  return (
    <Card style={{ gap: spacing.xs }}>
      <View
        accessible
        role="img"
        aria-label={t('tools.charts.plot', { series: series.map(({ label }) => label).join(', ') })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height: HEIGHT }}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Path d={gridPath} stroke={colors.border} />
            <G fill={colors.textSecondary} fontFamily={fontFamilies.regular} fontSize={12}>
              <SvgText x={0} y={11} fontFamily={fontFamilies.semiBold}>
                {pressure.symbol}
              </SvgText>
              <SvgText x={width} y={HEIGHT - 4} textAnchor="end" fontFamily={fontFamilies.semiBold}>
                {temperature.symbol}
              </SvgText>
              {xAxis.ticks.map((x) => (
                <SvgText key={x} x={xAxis.getPosition(x)} y={bottom + 18} textAnchor="middle">
                  {formatTick(x)}
                </SvgText>
              ))}
              {yAxis.ticks.map((y) => (
                <SvgText key={y} x={MARGINS.left - 6} y={yAxis.getPosition(y) + 4} textAnchor="end">
                  {formatTick(y)}
                </SvgText>
              ))}
            </G>
            {curves.map(({ label, stroke, points }) => (
              <Path
                key={label}
                {...stroke}
                d={`M${points.map(({ x, y }) => `${xAxis.getPosition(x)} ${yAxis.getPosition(y)}`).join('L')}`}
              />
            ))}
          </Svg>
        )}
      </View>
      <Row wrap justify="center">
        {curves.map(({ label, stroke }) => (
          <Row key={label} gap="xs">
            <Svg width={28} height={4}>
              <Path d="M2 2H26" {...stroke} />
            </Svg>
            <AppText variant="label">{label}</AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
