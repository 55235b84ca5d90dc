import { findRefrigerant, isBlend } from '@/domain/refrigerants/catalog';
import {
  calculateSaturationPressureBar,
  findSaturationTable,
  type SaturationPhase,
} from '@/domain/saturation';
import type { Translate } from '@/i18n';
import type { Measure } from '@/i18n/measureFormats';
import type { ColorName } from '@/theme';

import { listMultiples } from '../roundSteps';

export const MAXIMUM_REFRIGERANT_COUNT = 3;

/** The dashes tell the curves apart without colour. */
const STROKES: { color: ColorName; dashes?: number[] }[] = [
  { color: 'info' },
  { color: 'danger', dashes: [9, 5] },
  { color: 'success', dashes: [2, 5] },
];

/** A column of the table and a curve of the plot. */
export interface Series {
  label: string;
  color: ColorName;
  dashes?: number[];
  /** Absolute; `null` outside the refrigerant's table. */
  getPressureBar(temperatureC: number): number | null;
}

export function isBlendCode(code: string): boolean {
  const refrigerant = findRefrigerant(code);
  return refrigerant !== null && isBlend(refrigerant);
}

/** A blend on its own shows both of its curves. A comparison shows `phase` of each refrigerant. */
export function listSeries(codes: string[], phase: SaturationPhase, t: Translate): Series[] {
  const curves = codes.flatMap((code) =>
    codes.length === 1 && isBlendCode(code)
      ? (['dew', 'bubble'] as const).map((name) => ({
          code,
          phase: name,
          label: t(`tools.slider.labels.${name}`) as string,
        }))
      : [{ code, phase, label: code }],
  );
  return curves.map((curve, index) => ({
    color: 'text',
    ...STROKES[index],
    label: curve.label,
    getPressureBar: (temperatureC) =>
      calculateSaturationPressureBar({
        refrigerantCode: curve.code,
        temperatureC,
        phase: curve.phase,
      }),
  }));
}

/** Each whole degree of the user's unit that any of the tables covers, in that unit. */
export function listTemperatures(codes: string[], temperature: Measure): number[] {
  const tables = codes.flatMap((code) => findSaturationTable(code) ?? []);
  return listMultiples(
    temperature.fromMetric(Math.min(...tables.map((table) => table.minimumTemperatureC))),
    temperature.fromMetric(Math.max(...tables.map((table) => table.maximumTemperatureC))),
    1,
  );
}
