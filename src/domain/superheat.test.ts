import { calculateSubcooling, calculateSuperheat } from './superheat';

const READING = { refrigerantCode: 'R-407C', absolutePressureBar: 5.013, lineTemperatureC: 8 };

test('superheat is measured from the dew point', () => {
  expect(calculateSuperheat(READING)).toEqual({
    saturationTemperatureC: expect.closeTo(2.4, 1),
    differenceK: expect.closeTo(5.6, 1),
  });
});

test('subcooling is measured from the bubble point, and can be negative', () => {
  expect(calculateSubcooling(READING)).toEqual({
    saturationTemperatureC: expect.closeTo(-3.8, 1),
    differenceK: expect.closeTo(-11.8, 1),
  });
});

test.each([calculateSuperheat, calculateSubcooling])(
  '%p is null outside the table',
  (calculate) => {
    expect(calculate({ ...READING, absolutePressureBar: 90 })).toBeNull();
  },
);
