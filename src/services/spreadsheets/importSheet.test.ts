import { listAllCustomers, listAllSystems } from '@/database/exportRows';
import { listParts } from '@/database/parts';
import { ProRequiredError } from '@/domain/proPolicy';

import { importContent } from '../../../test/spreadsheetFixtures';
import { createTestContext } from '../../../test/testContext';

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
});

const importParts = (text, choices) => importContent(context, 'parts', text, choices);
const importCustomers = (text, choices) => importContent(context, 'customers', text, choices);

describe('parts', () => {
  beforeEach(() =>
    importParts('Code,Name,Barcode,Price,Stock\nFD-083,Filter drier,096619663712,14.50,4'),
  );

  test('a price list changes the price and keeps the quantity and the name', async () => {
    await importParts('Code,Price,Stock\nfd-083,15.20,100');
    expect(await listParts(database)).toMatchObject([
      { code: 'FD-083', name: 'Filter drier', unitPrice: '15.2', qty: '4' },
    ]);
  });

  test('a row without a code matches by barcode', async () => {
    await importParts('EAN,Price\n0096619663712,16');
    expect(await listParts(database)).toMatchObject([{ unitPrice: '16' }]);
  });

  test('rows with only a name are not added twice', async () => {
    await importParts('Name\nFan\nFan');
    await importParts('Name\nFan\nFan');
    expect(await listParts(database)).toHaveLength(3);
  });

  test.each([
    ['Code,Price\nFD-083,£12.00', 'GBP'],
    ['Code,Price (USD)\nFD-083,12.00', 'USD'],
    ['Code,Price,Currency\nFD-083,12.00,chf', 'CHF'],
  ])('a price keeps the currency that %j names', async (text, currency) => {
    await importParts(text);
    expect(await listParts(database)).toMatchObject([{ unitPrice: '12', currency }]);
  });

  test.each([
    ['X,Fan,,ask', 'Unit price “ask”: This is not a number.'],
    ['X,Fan,,$5', 'The currency is unclear'],
    ['X,Fan,,-5', 'Enter a value from 0'],
    ['X,,,5', 'Name: Fill in this field.'],
    ['X,Fan,096619663712,5', 'It already belongs to Filter drier.'],
    ['X,Fan,4.00638E+12,5', 'Excel has cut off'],
    ['OK,Coil,,9', 'Row 2 has the same part'],
    ['X,Fan,,5,50', 'more cells than the header'],
    ['Total,,,5', 'a row of totals'],
  ])('the row %j is left out with its cause', async (row, expectedText) => {
    const { errors } = await importParts(`Code,Name,Barcode,Price\nOK,Coil,,8\n${row}`);
    expect(errors).toEqual([{ rowNumber: 3, message: expect.stringContaining(expectedText) }]);
    expect(await listParts(database)).toHaveLength(2);
  });

  test('a number that reads two ways is reported and not guessed', async () => {
    const preview = await importParts('Code;Price\nFD-083;1.234');
    expect(preview.ambiguousNumber).toBe('1.234');
    expect(await listParts(database)).toMatchObject([{ unitPrice: '14.5' }]);
  });

  test("the user's choice settles an ambiguous number", async () => {
    await importParts('Code;Price\nFD-083;1.234', { decimalSeparator: ',' });
    expect(await listParts(database)).toMatchObject([{ unitPrice: '1234' }]);
  });

  test('a failure in a later batch imports nothing', async () => {
    await database.executeScript(
      `CREATE TRIGGER fail BEFORE INSERT ON parts WHEN new.code = 'P-900' BEGIN SELECT raise(ABORT, 'injected'); END`,
    );
    const rows = Array.from({ length: 1000 }, (_, index) => `P-${index},Part`);
    await expect(importParts(`Code,Name\n${rows.join('\n')}`)).rejects.toThrow('injected');
    expect(await listParts(database)).toHaveLength(1);
  });
});

describe('customers', () => {
  const SITE_LIST = [
    'Kunde;Straße;PLZ;Ort;Anlage;Kältemittel;Füllmenge (kg);Hermetisch',
    'Müller;Hauptstraße 4;01067;Dresden;Kühlraum;r404a;12,5;nein',
    ';;;;Theke;R290;150 g;ja',
    ';;;;Theke;R290;150 g;ja',
  ].join('\n');

  test('rows under one customer become its systems', async () => {
    await importCustomers(SITE_LIST);
    expect(await listAllCustomers(database)).toMatchObject([
      { name: 'Müller', address: 'Hauptstraße 4, 01067 Dresden' },
    ]);
    expect(await listAllSystems(database)).toMatchObject([
      { label: 'Kühlraum', refrigerantCode: 'R-404A', chargeKg: 12.5, isHermeticallySealed: false },
      { label: 'Theke', refrigerantCode: 'R-290', chargeKg: 0.15, isHermeticallySealed: true },
      { label: 'Theke' },
    ]);
  });

  test('a second import changes nothing', async () => {
    await importCustomers(SITE_LIST);
    const { changes } = await importCustomers(SITE_LIST);
    expect(changes.map((change) => change.status)).toEqual(Array(4).fill('unchanged'));
  });

  test('branches with one name and two addresses stay apart', async () => {
    await importCustomers('Customer,Address\nAurora,Via Roma 1\nAurora,Via Emilia 2');
    expect(await listAllCustomers(database)).toHaveLength(2);
  });

  test('a renamed system matches by its serial number', async () => {
    await importCustomers('Customer,System,Serial\nConti,Cold room,24A-001');
    await importCustomers('Customer,System,Serial\nConti,Meat store,24a001');
    expect(await listAllSystems(database)).toMatchObject([{ label: 'Meat store' }]);
  });

  test('a row with a bad system adds no customer', async () => {
    await importCustomers('Customer,System,Charge\nConti,Cold room,20000');
    expect(await listAllCustomers(database)).toEqual([]);
  });

  test("another row settles a date's order", async () => {
    await importCustomers('Customer,System,Warranty\nConti,A,01/02/2027\nConti,B,12/31/2027');
    expect(await listAllSystems(database)).toMatchObject([
      { warrantyUntil: '2027-01-02' },
      { warrantyUntil: '2027-12-31' },
    ]);
  });

  test('a fourth customer needs Pro, and none is imported without it', async () => {
    await expect(importCustomers('Customer\nA\nB\nC\nD')).rejects.toThrow(ProRequiredError);
    expect(await listAllCustomers(database)).toEqual([]);
  });
});
