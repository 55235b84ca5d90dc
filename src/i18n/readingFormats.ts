import type { JobReadings } from '@/domain/job';

import type { Formats } from './formats';
import type { Measure } from './measureFormats';

export type ReadingName = Exclude<keyof JobReadings, 'atmosphericBar'>;

/** A superheat or subcooling that rounds to 0.0 in the user's unit is not negative. */
export function isShownAsNegative({ temperatureDifference }: Formats, differenceK: number) {
  const { fromMetric, fractionDigits } = temperatureDifference;
  return Number(fromMetric(differenceK).toFixed(fractionDigits)) < 0;
}

/** The user's unit for each of a job's readings. */
export function createReadingMeasures(
  formats: Formats,
  { atmosphericBar }: JobReadings,
): Record<ReadingName, Measure> {
  const { temperature, temperatureDifference } = formats;
  const pressure = formats.createGaugePressureMeasure(atmosphericBar);
  return {
    lpBar: pressure,
    hpBar: pressure,
    suctionTempC: temperature,
    liquidTempC: temperature,
    superheatK: temperatureDifference,
    subcoolingK: temperatureDifference,
    supplyC: temperature,
    returnC: temperature,
    ambientC: temperature,
    currentA: {
      symbol: 'A',
      fractionDigits: 1,
      fromMetric: (amperes) => amperes,
      toMetric: (amperes) => amperes,
      formatValue: formats.formatQuantity,
      format: (amperes) => `${formats.formatQuantity(amperes)}\u00a0A`,
      formatInput: formats.formatInput,
    },
  };
}
