import { type CalendarDate, countDaysBetween } from '@/domain/calendarDate';
import type { DatedReadings } from '@/domain/logbook';
import type { Formats } from '@/i18n/formats';
import type { Measure } from '@/i18n/measureFormats';
import { createReadingMeasures, type ReadingName } from '@/i18n/readingFormats';
import type { ColorName } from '@/theme';

import { findRoundStep, listMultiples } from '../tools/roundSteps';

export interface TrendPoint {
  date: CalendarDate;
  /** In the user's unit. */
  value: number;
}

export interface TrendSeries {
  name: ReadingName;
  color: ColorName;
  measure: Measure;
  /** Oldest first. */
  points: TrendPoint[];
}

/** In display order: the readings that show a loss of charge come first. */
const READING_COLORS: [ReadingName, ColorName][] = [
  ['superheatK', 'info'],
  ['subcoolingK', 'danger'],
  ['lpBar', 'info'],
  ['hpBar', 'danger'],
  ['suctionTempC', 'info'],
  ['liquidTempC', 'danger'],
  ['supplyC', 'primary'],
  ['returnC', 'primary'],
  ['ambientC', 'primary'],
  ['currentA', 'primary'],
];
const TARGET_INTERVAL_COUNT = 3;
/** In units of the last displayed digit. A smaller step would make noise look like a trend. */
const MINIMUM_STEP = 10;

/** One series for each reading that was taken at least once. */
export function buildTrendSeries(history: DatedReadings[], formats: Formats): TrendSeries[] {
  return READING_COLORS.flatMap(([name, color]) => {
    const samples = history.flatMap(({ doneDate, readings }) => {
      const metricValue = readings[name];
      if (metricValue === null) return [];
      const measure = createReadingMeasures(formats, readings)[name];
      const value = Number(measure.fromMetric(metricValue).toFixed(measure.fractionDigits));
      return [{ measure, point: { date: doneDate, value } }];
    });
    const measure = samples[0]?.measure;
    return measure ? [{ name, color, measure, points: samples.map(({ point }) => point) }] : [];
  });
}

/** At least two round values, ascending, that enclose every point. */
export function listValueTicks({ points, measure }: TrendSeries): number[] {
  const values = points.map(({ value }) => value);
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const step = findRoundStep(
    Math.max(
      (maximum - minimum) / TARGET_INTERVAL_COUNT,
      MINIMUM_STEP / 10 ** measure.fractionDigits,
    ),
  );
  const firstTick = Math.floor(minimum / step) * step;
  const lastTick = Math.max(Math.ceil(maximum / step) * step, firstTick + step);
  return listMultiples(firstTick, lastTick, step);
}

/** Each point's position on the time axis, from 0 to 1. Points of a single day are spread evenly. */
export function listTimeFractions(points: TrendPoint[]): number[] {
  const dayOffsets = points.map(({ date }) => countDaysBetween(points[0]?.date ?? date, date));
  const dayCount = Math.max(...dayOffsets);
  return dayOffsets.map((dayOffset, index) =>
    dayCount > 0 ? dayOffset / dayCount : index / (points.length - 1),
  );
}
