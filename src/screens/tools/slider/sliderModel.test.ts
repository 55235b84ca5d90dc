import fc from 'fast-check';

import { listRefrigerants } from '@/domain/refrigerants/catalog';
import { PRESSURE_UNITS, TEMPERATURE_UNITS } from '@/domain/units';
import { createFormats } from '@/i18n/formats';

import { listPressureTicks } from './rulerTicks';
import { createSliderModel, findNearestDetent, findNextDetent } from './sliderModel';

const modelArbitrary = fc
  .record({
    code: fc.constantFrom(...listRefrigerants().map(({ code }) => code)),
    pressureUnit: fc.constantFrom(...PRESSURE_UNITS),
    pressureReference: fc.constantFrom('gauge', 'absolute'),
    temperatureUnit: fc.constantFrom(...TEMPERATURE_UNITS),
    altitudeM: fc.constantFrom(0, 1829),
  })
  .map(({ code, ...settings }) =>
    createSliderModel(
      code,
      createFormats(
        { ...settings, massUnit: 'kg', language: 'en' },
        { regionCode: 'IE', uses24HourClock: true },
      ),
    ),
  );
const scaleArbitrary = fc.constantFrom('pressure', 'temperature');

test('stepping moves at every step, from one end of the table to the other', () => {
  fc.assert(
    fc.property(
      modelArbitrary,
      scaleArbitrary,
      fc.constantFrom(1, -1),
      (model, scale, direction) => {
        const endOffset = direction === 1 ? model.length : 0;
        let offset = model.length - endOffset;
        while (Math.abs(endOffset - offset) > 1e-6) {
          const nextOffset = model.getPressureOffset(
            model.getGaugePressureBar(findNextDetent(model, scale, offset, direction)),
          );
          if (!((nextOffset - offset) * direction > 1e-6)) return false;
          offset = nextOffset;
        }
        return true;
      },
    ),
  );
});

test('a drag past either end stops at that end', () => {
  fc.assert(
    fc.property(modelArbitrary, scaleArbitrary, (model, scale) => {
      expect(findNearestDetent(model, scale, -50)).toBe(0);
      expect(findNearestDetent(model, scale, model.length + 50)).toBe(model.length);
    }),
  );
});

test('pressure labels never overlap', () => {
  fc.assert(
    fc.property(modelArbitrary, (model) => {
      const offsets = listPressureTicks(model)
        .filter(({ isMajor }) => isMajor)
        .map(({ offset }) => offset);
      const gaps = offsets.slice(1).map((offset, index) => offset - offsets[index]);
      expect(gaps.length).toBeGreaterThan(8);
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(24);
    }),
    { numRuns: 400 },
  );
});
