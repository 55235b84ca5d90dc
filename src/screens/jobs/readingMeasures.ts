import type { JobReadings } from '@/domain/job';
import type { Formats } from '@/i18n/formats';
import type { Measure } from '@/i18n/measureFormats';

export type ReadingName = Exclude<keyof JobReadings, 'atmosphericBar'>;
type ReadingMeasure = Pick<Measure, 'symbol' | 'toMetric' | 'format' | 'formatInput'>;

/** The unit of each reading, in the order in which a closed job lists them. */
export function createReadingMeasures(
  formats: Formats,
  { atmosphericBar }: JobReadings,
): Record<ReadingName, ReadingMeasure> {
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
      toMetric: (amperes) => amperes,
      format: (amperes) => `${formats.formatQuantity(amperes)}\u00a0A`,
      formatInput: formats.formatInput,
    },
  };
}
