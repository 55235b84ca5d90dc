import type { JobReadings } from '@/domain/job';

import type { Formats } from './formats';
import type { Measure } from './measureFormats';

export type ReadingName = Exclude<keyof JobReadings, 'atmosphericBar'>;
export type ReadingMeasure = Pick<Measure, 'symbol' | 'fractionDigits' | 'fromMetric'>;

const CURRENT_MEASURE: ReadingMeasure = {
  symbol: 'A',
  fractionDigits: 1,
  fromMetric: (currentA) => currentA,
};

/** The user's unit for one of a job's readings. */
export function getReadingMeasure(
  name: ReadingName,
  { atmosphericBar }: JobReadings,
  formats: Formats,
): ReadingMeasure {
  switch (name) {
    case 'lpBar':
    case 'hpBar':
      return formats.createGaugePressureMeasure(atmosphericBar);
    case 'superheatK':
    case 'subcoolingK':
      return formats.temperatureDifference;
    case 'currentA':
      return CURRENT_MEASURE;
    default:
      return formats.temperature;
  }
}

/** The value and its symbol, or `null` if the reading was not taken. */
export function formatReading(
  name: ReadingName,
  readings: JobReadings,
  formats: Formats,
): string | null {
  const metricValue = readings[name];
  if (metricValue === null) return null;
  const { symbol, fractionDigits, fromMetric } = getReadingMeasure(name, readings, formats);
  return `${formats.formatNumber(fromMetric(metricValue), fractionDigits)}\u00a0${symbol}`;
}
