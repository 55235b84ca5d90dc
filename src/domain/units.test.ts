import fc from 'fast-check';

import * as units from './units';

const measurement = fc.double({ min: -1000, max: 1000, noNaN: true });

test('one bar is 14.504 psi', () => {
  expect(units.convertFromBar(1, 'psi')).toBeCloseTo(14.504, 3);
});

test('−40 °C is −40 °F', () => {
  expect(units.convertFromCelsius(-40, 'F')).toBeCloseTo(-40);
});

test('a temperature difference converts without the offset', () => {
  expect(units.convertDifferenceFromKelvin(6, 'F')).toBeCloseTo(10.8);
});

test('one pound is 0.4536 kg', () => {
  expect(units.convertToKilograms(1, 'lb')).toBeCloseTo(0.4536, 4);
});

test('the atmosphere at 2,000 m is 0.795 bar', () => {
  expect(units.calculateAtmosphericPressureBar(2000)).toBeCloseTo(0.795, 3);
});

test('a gauge pressure gains the atmospheric pressure', () => {
  const settings = { pressureUnit: 'bar', pressureReference: 'gauge' } as const;
  expect(units.convertToAbsoluteBar(2, settings, 1.013)).toBeCloseTo(3.013);
});

test('pressure conversions invert each other', () => {
  fc.assert(
    fc.property(
      measurement,
      fc.record({
        pressureUnit: fc.constantFrom(...units.PRESSURE_UNITS),
        pressureReference: fc.constantFrom('gauge', 'absolute'),
      }),
      (pressure, settings) => {
        const absoluteBar = units.convertToAbsoluteBar(pressure, settings, 0.9);
        expect(units.convertFromAbsoluteBar(absoluteBar, settings, 0.9)).toBeCloseTo(pressure, 6);
      },
    ),
  );
});

test('temperature conversions invert each other', () => {
  fc.assert(
    fc.property(measurement, fc.constantFrom(...units.TEMPERATURE_UNITS), (temperature, unit) => {
      const temperatureC = units.convertToCelsius(temperature, unit);
      expect(units.convertFromCelsius(temperatureC, unit)).toBeCloseTo(temperature, 6);
    }),
  );
});
