import fc from 'fast-check';

import { parseDecimalInput, toggleInputSign } from './decimalInput';

test.each([
  ['1,5', '1.5'],
  ['1.5', '1.5'],
  [' 12 ', '12'],
  [',5', '0.5'],
  ['5.', '5'],
  ['007.50', '7.5'],
  ['−4', '-4'],
  ['-0,0', '0'],
  ['+3', '3'],
])('parses %j as %s', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

test.each(['', '-', ',', '1.000,5', '1,000.5', '1 000', '1e3', '1.2.3', '12kg', 'NaN'])(
  'rejects %j',
  (text) => {
    expect(parseDecimalInput(text)).toBeNull();
  },
);

test('a comma and a point give the same value', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(), (integerPart, fractionPart) => {
      expect(parseDecimalInput(`${integerPart},${fractionPart}`)).toBe(
        parseDecimalInput(`${integerPart}.${fractionPart}`),
      );
    }),
  );
});

test('toggling the sign negates the value', () => {
  expect(parseDecimalInput(toggleInputSign('4'))).toBe('-4');
});

test('toggling the sign twice restores the text', () => {
  expect(toggleInputSign(toggleInputSign('4,5'))).toBe('4,5');
});
