import { Buffer } from 'node:buffer';

import fc from 'fast-check';

import { buildFileName } from './fileName';

test('joins the parts that are not empty and keeps accents', () => {
  expect(buildFileName(['Report 7', '', 'Müller & Söhne'], 'pdf')).toBe(
    'Report 7 - Müller & Söhne.pdf',
  );
});

test('replaces separators, reserved characters and line breaks', () => {
  expect(buildFileName(['../A/B: <C>\n50% #1?'], 'pdf')).toBe('A B C 50 1.pdf');
});

test('any text gives one path segment that is short enough and valid in a URI', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
      const fileName = buildFileName(['Report', text], 'pdf');
      expect(fileName).toMatch(/^Report[^/\\:*?"<>|#%\n]*\.pdf$/);
      expect(Buffer.byteLength(decodeURI(encodeURI(fileName)))).toBeLessThan(200);
    }),
    { seed: 1 },
  );
});
