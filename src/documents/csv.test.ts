import fc from 'fast-check';
import { parse } from 'papaparse';

import { createNumberFormats } from '@/i18n/numberFormats';

import { buildCsv, unescapeCsvText } from './csv';

const english = createNumberFormats('en-GB');
const german = createNumberFormats('de-DE');

function readCell(text) {
  return parse(buildCsv([[text, 1]], english), { delimiter: ',', newline: '\r\n' }).data[0][0];
}

test('writes a byte order mark, commas and decimal points in English', () => {
  expect(buildCsv([['Öl', 1234.5, { decimal: '-0.10' }, null]], english)).toBe(
    '\ufeffÖl,1234.5,-0.10,\r\n',
  );
});

test('writes semicolons and decimal commas in German', () => {
  expect(buildCsv([['a;b', -1234.5]], german)).toBe('\ufeff"a;b";"-1234,5"\r\n');
});

test.each(['=1+1', '+39 051', '-2+3', '@SUM(A1)', '\t=1', ' =1', '=A1\nB'])(
  'the text %j cannot become a formula',
  (text) => {
    expect(readCell(text)).toBe(`'${text}`);
  },
);

test.each(['00123', '4006381333931', '12E3', '3/8'])(
  'marks %j so that Excel keeps it as text',
  (text) => {
    expect(readCell(text)).toBe(`${text}\t`);
  },
);

test.each(['2027-01-05', '120', 'R-404A'])('leaves %j as it is', (text) => {
  expect(readCell(text)).toBe(text);
});

test('unescaping a written cell gives the original text', () => {
  const unit = fc.constantFrom(...`'=+-@ 01/,;"\naé`);
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 6 }), (text) => {
      expect(unescapeCsvText(readCell(text))).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});
