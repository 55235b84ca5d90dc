import Svg, { Path } from 'react-native-svg';

import type { MarkerKind } from '@/domain/calendarMonth';
import { type ColorName, useTheme } from '@/theme';

/** Each kind has its own shape, so that colour is never the only difference. */
const SHAPES: Record<MarkerKind, { path: string; fill: ColorName; stroke: ColorName }> = {
  overdue: { path: 'M5 1 9.3 8.8H.7Z', fill: 'danger', stroke: 'danger' },
  upcoming: { path: 'M5 .6 9.4 5 5 9.4.6 5Z', fill: 'favourite', stroke: 'warning' },
  reminder: {
    path: 'M5 1.2a3.8 3.8 0 1 0 0 7.6 3.8 3.8 0 0 0 0-7.6Z',
    fill: 'info',
    stroke: 'info',
  },
  completed: { path: 'M1.5 1.5h7v7h-7Z', fill: 'success', stroke: 'success' },
};

/** Decorative: the day's label or the legend names the kind. */
export function Marker({ kind, size = 9 }: { kind: MarkerKind; size?: number }) {
  const { colors } = useTheme();
  const { path, fill, stroke } = SHAPES[kind];
  return (
    <Svg width={size} height={size} viewBox="0 0 10 10">
      <Path
        d={path}
        fill={colors[fill]}
        stroke={colors[stroke]}
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
