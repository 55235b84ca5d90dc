import { getTranslator } from './index';
import { createNumberFormats } from './numberFormats';
import { createPartSchema } from './partSchemas';

const schema = createPartSchema(getTranslator('en'), createNumberFormats('en-GB'));
const TEXTS = { name: 'Oil', code: '', barcode: '', unitPrice: '', qty: '', minQty: '' };

test('empty optional fields give no barcode, no price and quantities of 0', () => {
  expect(schema.parse(TEXTS)).toEqual({
    ...TEXTS,
    barcode: null,
    unitPrice: null,
    qty: '0',
    minQty: '0',
  });
});

test('a decimal comma gives an exact decimal string', () => {
  expect(schema.parse({ ...TEXTS, unitPrice: '14,50' }).unitPrice).toBe('14.5');
});

test.each([
  [{ name: '  ' }, 'Fill in this field.'],
  [{ qty: '-1' }, 'Enter a value from 0 to 1,000,000.'],
  [{ minQty: '0.0001' }, 'Use at most 3 decimals.'],
  [{ unitPrice: '1.00001' }, 'Use at most 4 decimals.'],
  [{ unitPrice: '1.000,99' }, 'Enter one number, such as 1.5, without thousands separators.'],
  [{ barcode: 'x'.repeat(501) }, 'Use at most 500 characters.'],
])('invalid input %# names its cause', (texts, message) => {
  expect(schema.safeParse({ ...TEXTS, ...texts }).error.issues).toMatchObject([{ message }]);
});
