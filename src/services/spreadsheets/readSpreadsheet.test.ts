import { Buffer } from 'node:buffer';

import { unzipSync } from 'fflate';

import { listAllSystems } from '@/database/exportRows';
import { listParts } from '@/database/parts';

import {
  buildWorkbook,
  importContent,
  readImportSettings,
} from '../../../test/spreadsheetFixtures';
import { createTestContext } from '../../../test/testContext';

const HEADER = ['Code', 'Name', 'Price'];
const CSV = 'Artikelnummer;Bezeichnung;Preis\r\n00123;Kältemittelöl;1.000,99\r\n';
const EXPECTED_PART = { code: '00123', name: 'Kältemittelöl', unitPrice: '1000.99' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('field case 16: a Windows-1252 row imported twice is one intact part', async () => {
  await importContent(context, 'parts', Buffer.from(CSV, 'latin1'));
  await importContent(context, 'parts', Buffer.from(CSV, 'latin1'));
  expect(await listParts(context.database)).toMatchObject([EXPECTED_PART]);
});

test.each([
  ['UTF-8', CSV],
  ['UTF-8 with a byte order mark', `\ufeff${CSV}`],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${CSV.replaceAll(';', '\t')}`, 'utf16le')],
  ['a title, with commas, above the header', `Prices, net, 2027\n\n${CSV}`],
  ['a sep= line', `sep=;\n${CSV}`],
  ['empty rows', `${CSV.replace('\r\n', '\r\n;;\r\n\r\n')}\r\n;;`],
  ['commas and quotes', 'Code,Name,Price\n00123,Kältemittelöl,"1,000.99"'],
  [
    'Italian headers in another order',
    'Prezzo (€);Descrizione;Codice articolo\n1000,99;Kältemittelöl;00123',
  ],
  ['a workbook', buildWorkbook([HEADER, ['00123', 'Kältemittelöl', 1000.9900000000001]])],
  [
    'a workbook with a padded number',
    buildWorkbook([HEADER, [{ value: 123, format: '00000' }, 'Kältemittelöl', 1000.99]]),
  ],
  [
    'a workbook with a cover sheet',
    buildWorkbook([['Price list']], [HEADER, ['00123', 'Kältemittelöl', 1000.99]]),
  ],
])('%s gives the same part', async (_name, content) => {
  await importContent(context, 'parts', content);
  expect(await listParts(context.database)).toMatchObject([EXPECTED_PART]);
});

test('Windows-1252 is recognized after a long run of ASCII', async () => {
  const content = Buffer.from(`Name${'\n'.repeat(40_000)}Kältemittelöl`, 'latin1');
  await importContent(context, 'parts', content);
  expect(await listParts(context.database)).toMatchObject([{ name: 'Kältemittelöl' }]);
});

test("a workbook's date keeps its day west of UTC", async () => {
  globalThis.setProcessTimeZone('America/Los_Angeles');
  await importContent(
    context,
    'customers',
    buildWorkbook([
      ['Customer', 'System', 'Warranty'],
      ['Conti', 'Cold room', { value: 46477, format: 'dd/mm/yyyy' }],
    ]),
  );
  expect(await listAllSystems(context.database)).toMatchObject([{ warrantyUntil: '2027-03-31' }]);
});

test('a workbook too large to inflate without a Worker is read', async () => {
  const rows = Array.from({ length: 4000 }, (_, index) => [
    `P-${index}`,
    `Filter drier ${index}`,
    14.5,
  ]);
  const workbook = buildWorkbook([HEADER, ...rows]);
  expect(unzipSync(workbook)['xl/worksheets/sheet1.xml'].length).toBeGreaterThan(512 * 1024);
  expect((await importContent(context, 'parts', workbook)).changes).toHaveLength(4000);
});

test('a two-column file without a header is split at its semicolons', async () => {
  const { sheet } = await readImportSettings(context, 'parts', 'Fan;38,50\nCoil;27\n');
  expect(sheet.rows[0]).toEqual(['Fan', '38,50']);
});

test.each([
  ['over 20 MB', new Uint8Array(20 * 1024 * 1024 + 1), 'tooLarge'],
  ['over 100,000 rows', `Name\n${'Filter\n'.repeat(100_001)}`, 'tooManyRows'],
  [
    'in the old .xls format',
    new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1, 0, 0]),
    'unreadable',
  ],
  ['with a cut-off workbook', buildWorkbook([HEADER]).slice(0, 200), 'unreadable'],
  ['without content', '\n\n', 'empty'],
  ['with an unclosed quote', 'Code,Name\nA,"Filter\nB,Fan', 'quotes'],
])('a file %s is refused with its cause', async (_name, content, refusal) => {
  await expect(importContent(context, 'parts', content)).rejects.toMatchObject({
    translationKey: `spreadsheets.refusal.${refusal}`,
  });
});
