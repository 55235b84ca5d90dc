import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import Papa from 'papaparse';

import { listRefrigerants } from './refrigerants/catalog';
import {
  calculateSaturationPressureBar,
  calculateSaturationTemperatureC,
  findSaturationTable,
} from './saturation';

const CODES = listRefrigerants().map(({ code }) => code);
const PUBLISHED_POINTS = Papa.parse(
  readFileSync(join(__dirname, '../../test/fixtures/publishedSaturationPoints.csv'), 'utf8'),
  { header: true, dynamicTyping: true, skipEmptyLines: true },
).data;

function getTemperatureC(refrigerantCode, absolutePressureBar, phase = 'dew') {
  return calculateSaturationTemperatureC({ refrigerantCode, absolutePressureBar, phase });
}

test.each([...new Set(PUBLISHED_POINTS.map((point) => point.refrigerant_code))])(
  '%s matches its published points',
  (code) => {
    const marginK = ['R-417A', 'R-455A'].includes(code) ? 0.5 : 0.3;
    for (const point of PUBLISHED_POINTS.filter((row) => row.refrigerant_code === code)) {
      const temperatureC = getTemperatureC(code, point.pressure_bar_abs, point.phase) ?? NaN;
      expect(Math.abs(temperatureC - point.temperature_c)).toBeLessThanOrEqual(
        point.tolerance_k + marginK,
      );
    }
  },
);

test('every curve rises', () => {
  const isRising = (pressures) =>
    pressures.every((pressure, index) => pressure > (pressures[index - 1] ?? 0));
  const invalidCodes = CODES.filter((code) => {
    const { dew, bubble } = findSaturationTable(code);
    return !isRising(dew) || !isRising(bubble);
  });
  expect(invalidCodes).toEqual([]);
});

test('bubble pressure is never below dew pressure', () => {
  const invalidCodes = CODES.filter((code) => {
    const { dew, bubble } = findSaturationTable(code);
    return dew.some((pressure, index) => !(bubble[index] >= pressure));
  });
  expect(invalidCodes).toEqual([]);
});

test('the two lookups invert each other', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...CODES),
      fc.constantFrom('dew', 'bubble'),
      fc.integer({ min: 0, max: 9973 }),
      (refrigerantCode, phase, position) => {
        const { minimumTemperatureC, maximumTemperatureC } = findSaturationTable(refrigerantCode);
        const temperatureC =
          minimumTemperatureC + ((maximumTemperatureC - minimumTemperatureC) * position) / 9973;
        const pressureBar = calculateSaturationPressureBar({
          refrigerantCode,
          temperatureC,
          phase,
        });
        expect(getTemperatureC(refrigerantCode, pressureBar, phase) ?? NaN).toBeCloseTo(
          temperatureC,
          8,
        );
      },
    ),
    { seed: 410, numRuns: 500 },
  );
});

test.each([
  ['R-404A', -60, 70],
  ['R-744', -56, 30],
  ['R-23', -100, 26],
])('the table of %s runs from %d to %d °C', (code, minimumTemperatureC, maximumTemperatureC) => {
  expect(findSaturationTable(code)).toMatchObject({ minimumTemperatureC, maximumTemperatureC });
});

test.each([-0.187, 0, 5, 80, NaN, Infinity])('R-744 has no saturation at %d bar', (pressureBar) => {
  expect(getTemperatureC('R-744', pressureBar)).toBeNull();
});

test.each([-57, 30.01, NaN])('R-744 has no saturation at %d °C', (temperatureC) => {
  expect(
    calculateSaturationPressureBar({ refrigerantCode: 'R-744', temperatureC, phase: 'dew' }),
  ).toBeNull();
});

test('an unlisted refrigerant has no saturation values', () => {
  expect(getTemperatureC('R-502', 4)).toBeNull();
});
