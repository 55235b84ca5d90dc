import fc from 'fast-check';

import { EMPTY_CUSTOMER_FIELDS } from '@/domain/customer';
import { LANGUAGES } from '@/domain/profile';
import { EMPTY_SYSTEM_FIELDS } from '@/domain/system';
import { UNIT_PRESETS } from '@/domain/units';

import { createCustomerSchema, createSystemSchema, formatSystemInput } from './customerSchemas';
import { createFormats } from './formats';
import { getTranslator } from './index';

const t = getTranslator('en');

function parseSystem(input, { language = 'en', units = 'metric', storedChargeKg = null } = {}) {
  const formats = createFormats(
    { ...UNIT_PRESETS[units], pressureReference: 'gauge', altitudeM: 0, language },
    { regionCode: null, uses24HourClock: true },
  );
  const stored = { ...EMPTY_SYSTEM_FIELDS, label: 'Cold room', chargeKg: storedChargeKg };
  return createSystemSchema(t, formats, storedChargeKg).safeParse({
    ...formatSystemInput(stored, formats),
    ...input,
  });
}

test('a customer name of spaces alone is refused', () => {
  const { error } = createCustomerSchema(t).safeParse({ ...EMPTY_CUSTOMER_FIELDS, name: '  ' });
  expect(error.issues).toMatchObject([{ path: ['name'], message: 'Fill in this field.' }]);
});

test.each(LANGUAGES)('field case 9: a charge of 1,5 or 1.5 is 1.5 kg in %s', (language) => {
  expect(parseSystem({ charge: '1,5' }, { language }).data.chargeKg).toBe(1.5);
  expect(parseSystem({ charge: '1.5' }, { language }).data.chargeKg).toBe(1.5);
});

test.each([
  ['', null],
  ['0', 0],
  ['10000', 10_000],
])('a charge of "%s" is stored as %s', (charge, expected) => {
  expect(parseSystem({ charge }).data.chargeKg).toBe(expected);
});

test.each(['-1', '10000.001', '1.000,5', 'ten'])('a charge of %s is refused', (charge) => {
  expect(parseSystem({ charge }).error.issues).toMatchObject([{ path: ['charge'] }]);
});

test('a charge in pounds is stored in kilograms', () => {
  expect(parseSystem({ charge: '10' }, { units: 'imperial' }).data.chargeKg).toBeCloseTo(4.5359, 4);
});

test('the charge limit in pounds is the same mass', () => {
  expect(parseSystem({ charge: '22046.226' }, { units: 'imperial' }).success).toBe(true);
  expect(parseSystem({ charge: '22046.227' }, { units: 'imperial' }).success).toBe(false);
});

test('an untouched charge keeps its stored value in either unit', () => {
  const charges = fc.double({ min: 0, max: 10_000, noNaN: true });
  fc.assert(
    fc.property(charges, fc.constantFrom('metric', 'imperial'), (storedChargeKg, units) => {
      expect(parseSystem({}, { units, storedChargeKg }).data.chargeKg).toBe(storedChargeKg);
    }),
  );
});

test('an unlisted refrigerant keeps its name and GWP', () => {
  expect(parseSystem({ refrigerantCode: 'R-999X', customGwp: '1,5' }).data).toMatchObject({
    refrigerantCode: 'R-999X',
    customGwp: 1.5,
  });
});

test('a typed name of a listed refrigerant gives its code and drops the typed GWP', () => {
  expect(parseSystem({ refrigerantCode: 'r404a', customGwp: '5' }).data).toMatchObject({
    refrigerantCode: 'R-404A',
    customGwp: null,
  });
});

test('a GWP needs a refrigerant name', () => {
  expect(parseSystem({ customGwp: '5' }).error.issues).toMatchObject([
    { path: ['refrigerantCode'] },
  ]);
});
