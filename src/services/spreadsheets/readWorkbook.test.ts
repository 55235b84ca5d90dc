import { listAllCustomers, listAllSystems } from '@/database/exportRows';
import { listParts } from '@/database/parts';

import { buildWorkbook, importContent } from '../../../test/spreadsheetFixtures';
import { createTestContext } from '../../../test/testContext';

const PART_HEADER = ['Code', 'Name', 'Price'];

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function importPrice(priceCell, priceHeader = 'Price') {
  const rows = [
    ['Name', priceHeader],
    ['Fan', priceCell],
  ];
  return importContent(context, 'parts', buildWorkbook(rows));
}

test('a price keeps the currency of its format', async () => {
  await importPrice({ value: 12.5, format: '"£"#,##0.00' });
  expect(await listParts(context.database)).toMatchObject([{ unitPrice: '12.5', currency: 'GBP' }]);
});

test('a price in an unspecified dollar is an error', async () => {
  const { errors } = await importPrice({ value: 12.5, format: '"$"0.00' });
  expect(errors).toEqual([{ rowNumber: 2, message: expect.stringMatching(/currency is unclear/) }]);
});

test("the header's currency code says which dollar a format means", async () => {
  await importPrice({ value: 12.5, format: '"$"0.00' }, 'Price (CAD)');
  expect(await listParts(context.database)).toMatchObject([{ currency: 'CAD' }]);
});

test('a formula gives its saved result', async () => {
  await importPrice({ formula: '5*2', value: 10 });
  expect(await listParts(context.database)).toMatchObject([{ unitPrice: '10' }]);
});

test.each([
  ['that failed', { formula: '1/0', value: '#DIV/0!', type: 'e' }],
  ['that was never calculated', { formula: '5*2' }],
])('a formula %s is an error', async (_name, cell) => {
  const { errors } = await importPrice(cell);
  expect(errors).toEqual([{ rowNumber: 2, message: expect.stringMatching(/has no result/) }]);
});

test('a lookup without a match is an empty cell', async () => {
  await importPrice({ formula: 'NA()', value: '#N/A', type: 'e' });
  expect(await listParts(context.database)).toMatchObject([{ name: 'Fan', unitPrice: null }]);
});

test.each([
  ['a hidden sheet', { state: 'hidden' }],
  ['a chart sheet', { type: 'chartsheet' }],
])('%s is left out', async (_name, sheetOptions) => {
  const workbook = buildWorkbook({ rows: [PART_HEADER, ['A', 'Old', 1]], ...sheetOptions }, [
    PART_HEADER,
    ['A', 'New', 2],
  ]);
  await importContent(context, 'parts', workbook);
  expect(await listParts(context.database)).toMatchObject([{ name: 'New' }]);
});

test("an error has Excel's row number in a table that starts at B3", async () => {
  const rows = [[], [], [null, ...PART_HEADER], [], [null, 'A', 'Fan', 'ask']];
  const { errors } = await importContent(context, 'parts', buildWorkbook(rows));
  expect(errors).toMatchObject([{ rowNumber: 5 }]);
});

test('a charge is in the unit of its format', async () => {
  const rows = [
    ['Customer', 'System', 'Charge'],
    ['Conti', 'Counter', { value: 150, format: '0" g"' }],
  ];
  await importContent(context, 'customers', buildWorkbook(rows));
  expect(await listAllSystems(context.database)).toMatchObject([{ chargeKg: 0.15 }]);
});

test('a time of day is not read as a date', async () => {
  const rows = [
    ['Customer', 'Opening hours'],
    ['Conti', { value: 8.5 / 24, format: 'hh:mm' }],
  ];
  await importContent(context, 'customers', buildWorkbook(rows));
  expect(await listAllCustomers(context.database)).toMatchObject([{ openingHours: '08:30' }]);
});

describe('merged cells', () => {
  beforeEach(async () => {
    const rows = [
      ['Customer', 'Address', 'Town', 'System', 'Refrigerant'],
      [null, null, null, null, '(type)'],
      ['Conti', 'Via Roma 1', 'Imola', 'Counter', 'R290'],
      [null, null, null, 'Freezer'],
    ];
    const mergedRanges = ['A1:A2', 'B1:B2', 'A3:A4', 'B3:B4', 'E3:E4'];
    await importContent(context, 'customers', buildWorkbook({ rows, mergedRanges }));
  });

  test('apply to each of their rows', async () => {
    const systems = await listAllSystems(context.database);
    expect(systems.map((system) => system.refrigerantCode)).toEqual(['R-290', 'R-290']);
  });

  test('add no customer', async () => {
    expect(await listAllCustomers(context.database)).toMatchObject([{ name: 'Conti' }]);
  });
});
