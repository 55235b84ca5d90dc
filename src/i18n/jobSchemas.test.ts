import { UNIT_PRESETS } from '@/domain/units';

import { createFormats } from './formats';
import { getTranslator } from './index';
import { createMovementSchema, createTemplateSchema } from './jobSchemas';

const t = getTranslator('en');

function createUnitFormats(preset) {
  return createFormats(
    { ...UNIT_PRESETS[preset], language: 'en', pressureReference: 'gauge', altitudeM: 0 },
    { regionCode: 'IE', uses24HourClock: true },
  );
}

function parseMovement(fields, preset = 'metric') {
  return createMovementSchema(t, createUnitFormats(preset)).safeParse({
    direction: 'added',
    refrigerantCode: 'R-404A',
    quantity: '1,2',
    origin: 'virgin',
    facility: '',
    cylinderNumber: '',
    ...fields,
  });
}

test('a quantity in pounds is stored in kilograms and reads back as typed', () => {
  const { quantityKg } = parseMovement({ quantity: '2.125' }, 'imperial').data;
  expect(quantityKg).toBe('0.963884');
  expect(createUnitFormats('imperial').mass.formatInput(Number(quantityKg))).toBe('2.125');
});

test.each(['', '0', '-1', '10001', '1.2.3'])('quantity=%p is refused', (quantity) => {
  expect(parseMovement({ quantity }).error.issues[0].path).toEqual(['quantity']);
});

test('reclaimed gas needs its facility', () => {
  expect(parseMovement({ origin: 'reclaimed' }).error.issues[0].path).toEqual(['facility']);
});

test('recovered gas has no origin or facility', () => {
  expect(
    parseMovement({ direction: 'recovered', origin: 'reclaimed', facility: 'Plant' }).data,
  ).toMatchObject({ quantityKg: '1.2', origin: null, facility: '' });
});

test('a template needs one item that is not blank', () => {
  const result = createTemplateSchema(t).safeParse({ name: 'Ice', items: [{ text: ' ' }] });
  expect(result.error.issues[0].message).toBe('Enter at least one item.');
});
