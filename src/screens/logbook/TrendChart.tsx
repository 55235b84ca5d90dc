import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { useFormats } from '@/stores/profileStore';
import { fontFamilies, useTheme } from '@/theme';

import { listTimeFractions, listValueTicks, type TrendSeries } from './trendSeries';

const HEIGHT = 136;
const MARGINS = { top: 8, right: 8, bottom: 26, left: 44 };
const BOTTOM = HEIGHT - MARGINS.bottom;

/** `series` needs at least two points. */
export function TrendChart({ series }: { series: TrendSeries }) {
  const { colors } = useTheme();
  const { formatDate, formatNumber, formatQuantity } = useFormats();
  const [width, setWidth] = useState(0);
  const { points, measure } = series;
  const color = colors[series.color];
  const right = width - MARGINS.right;

  const ticks = listValueTicks(series);
  const minimum = Math.min(...ticks);
  const range = Math.max(...ticks) - minimum;
  const getY = (value: number) => BOTTOM - ((value - minimum) / range) * (BOTTOM - MARGINS.top);
  const timeFractions = listTimeFractions(points);
  const markers = points.map(({ date, value }, index) => ({
    date,
    x: MARGINS.left + (timeFractions[index] ?? 0) * (right - MARGINS.left),
    y: getY(value),
  }));
  const description = points
    .map(
      ({ date, value }) =>
        `${formatDate(date)}: ${formatNumber(value, measure.fractionDigits)} ${measure.symbol}`,
    )
    .join('; ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path
            d={ticks.map((tick) => `M${MARGINS.left} ${getY(tick)}H${right}`).join('')}
            stroke={colors.border}
          />
          <G fill={colors.textSecondary} fontFamily={fontFamilies.regular} fontSize={12}>
            {ticks.map((tick) => (
              <SvgText key={tick} x={MARGINS.left - 10} y={getY(tick) + 4} textAnchor="end">
                {formatQuantity(tick)}
              </SvgText>
            ))}
            {[markers[0], markers.at(-1)].map(
              (marker, index) =>
                marker && (
                  <SvgText
                    key={index}
                    x={marker.x}
                    y={HEIGHT - 4}
                    textAnchor={index === 0 ? 'start' : 'end'}
                  >
                    {formatDate(marker.date)}
                  </SvgText>
                ),
            )}
          </G>
          <Path
            d={`M${markers.map(({ x, y }) => `${x} ${y}`).join('L')}`}
            fill="none"
            stroke={color}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {markers.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={3.5}
              fill={index === markers.length - 1 ? color : colors.surface}
              stroke={color}
              strokeWidth={2}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
