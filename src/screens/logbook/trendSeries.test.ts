import fc from 'fast-check';

import { createEmptyReadings } from '@/domain/jobReadings';
import { UNIT_PRESETS } from '@/domain/units';
import { createFormats } from '@/i18n/formats';

import { buildTrendSeries, listTimeFractions, listValueTicks } from './trendSeries';

function buildSeries(readingsList, settings = {}) {
  const formats = createFormats(
    {
      language: 'en',
      ...UNIT_PRESETS.metric,
      pressureReference: 'gauge',
      altitudeM: 0,
      ...settings,
    },
    { regionCode: 'IE', uses24HourClock: true },
  );
  const history = readingsList.map((readings) => ({
    doneDate: '2027-01-05',
    readings: { ...createEmptyReadings(1.013), ...readings },
  }));
  return buildTrendSeries(history, formats);
}

test('has a series for each reading that was taken, without the jobs that lack it', () => {
  expect(buildSeries([{ superheatK: 6, ambientC: 0 }, { superheatK: 8 }])).toMatchObject([
    { name: 'superheatK', points: [{ value: 6 }, { value: 8 }] },
    { name: 'ambientC', points: [{ value: 0 }] },
  ]);
});

test('converts a difference without the offset', () => {
  expect(buildSeries([{ superheatK: 6 }], UNIT_PRESETS.imperial)[0].points[0].value).toBe(10.8);
});

test('an absolute pressure uses the atmospheric pressure of its own job', () => {
  const [series] = buildSeries([{ lpBar: 2 }, { lpBar: 2, atmosphericBar: 0.8 }], {
    pressureReference: 'absolute',
  });
  expect(series.points.map(({ value }) => value)).toEqual([3.01, 2.8]);
});

test('two to five ticks enclose any values, equal ones too', () => {
  const hundredths = fc.array(fc.integer({ min: -100, max: 4000 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(hundredths, (values) => {
      const ticks = listValueTicks(buildSeries(values.map((value) => ({ lpBar: value / 100 })))[0]);
      expect([2, 3, 4, 5]).toContain(ticks.length);
      expect(ticks[0]).toBeLessThan(Math.min(...values) / 100 + 1e-9);
      expect(ticks.at(-1)).toBeGreaterThan(Math.max(...values) / 100 - 1e-9);
    }),
    { seed: 1 },
  );
});

test.each([
  [
    ['2027-01-01', '2027-01-02', '2027-01-05'],
    [0, 0.25, 1],
  ],
  [
    ['2027-01-01', '2027-01-01', '2027-01-01'],
    [0, 0.5, 1],
  ],
])('the dates %j are at the fractions %j', (dates, expectedFractions) => {
  expect(listTimeFractions(dates.map((date) => ({ date })))).toEqual(expectedFractions);
});
