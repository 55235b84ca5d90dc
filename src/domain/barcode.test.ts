import fc from 'fast-check';

import { normalizeBarcode } from './barcode';

test.each([
  ['EAN-13', '0096619663712'],
  ['ITF-14', '00096619663712'],
  ['printed digit groups', '0 96619 66371 2'],
  ['a trailing line break', '096619663712\r\n'],
])('a UPC-A code matches its form with %s', (_description, text) => {
  expect(normalizeBarcode(text)).toBe(normalizeBarcode('096619663712'));
});

test.each([
  ['00123', '123'],
  ['https://example.com/a', 'https://example.com/A'],
  ['10096619663712', '096619663712'],
])('%s and %s are different codes', (first, second) => {
  expect(normalizeBarcode(first)).not.toBe(normalizeBarcode(second));
});

test('normalizing a key leaves it unchanged', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[\d ]{7,16}$/)), (text) => {
      const key = normalizeBarcode(text);
      expect(normalizeBarcode(key)).toBe(key);
    }),
    { seed: 1 },
  );
});
