import { listAllCustomers, listAllSystems } from '@/database/exportRows';
import { insertPart, listParts } from '@/database/parts';
import { correctStock } from '@/database/stockMovements';
import { LANGUAGES } from '@/domain/profile';

import { addClosedJob } from '../../../test/jobBuilders';
import { importContent } from '../../../test/spreadsheetFixtures';
import { addCustomer, addSystem, createTestContext } from '../../../test/testContext';
import { exportSpreadsheet } from './exportSpreadsheet';

async function exportText(context, kind) {
  const shareFile = jest.spyOn(context.device.sharing, 'shareFile');
  await exportSpreadsheet(context, kind);
  return context.device.fileStore.readText(shareFile.mock.lastCall[0].path);
}

async function createFilledContext(profile) {
  const context = await createTestContext(profile);
  const customerId = await addCustomer(context, {
    name: '=Müller & "Söhne"',
    businessType: 'Butcher',
    address: 'Via Roma 14; Bologna, IT',
    phone: '+39 051 555 0142',
    email: 'a@example.com',
    openingHours: '7-13',
    accessNotes: '- Gate\n- Yard',
    contactName: '@Manager',
    contactPhone: '0515550142',
  });
  await addCustomer(context, { name: 'Hotel without systems' });
  await addSystem(context, {
    customerId,
    brand: 'Nordfrost',
    model: '12E3',
    serial: '000123',
    chargeKg: 1.125,
    hasLeakDetection: true,
    isResidential: true,
    warrantyUntil: '2027-02-01',
  });
  await addSystem(context, {
    customerId,
    label: 'Prototype',
    refrigerantCode: 'R-471A',
    customGwp: 148,
    chargeKg: null,
    isHermeticallySealed: true,
  });
  const partId = await insertPart(context.database, {
    code: '00123',
    barcode: '0096619663712',
    name: '3/8',
    unitPrice: '1.125',
    currency: 'KWD',
    minQty: '2',
  });
  await correctStock(context.database, partId, '-1.125');
  return context;
}

async function listRecordsWithoutIds({ database }) {
  const records = [
    ...(await listAllCustomers(database)),
    ...(await listAllSystems(database)),
    ...(await listParts(database)),
  ];
  return records.map((record) => ({ ...record, id: null, customerId: null }));
}

test.each(LANGUAGES)(
  'customers, systems and parts exported in %s import to the same data',
  async (language) => {
    const source = await createFilledContext({ language });
    const target = await createTestContext({ massUnit: 'lb' });
    await importContent(target, 'customers', await exportText(source, 'customers'));
    await importContent(target, 'customers', await exportText(source, 'systems'));
    await importContent(target, 'parts', await exportText(source, 'parts'));
    expect(await listRecordsWithoutIds(target)).toEqual(await listRecordsWithoutIds(source));
  },
);

test('parts with one name and no code keep their prices when their export is imported', async () => {
  const context = await createTestContext();
  const rows = Array.from({ length: 12 }, (_, index) => `Fan,${index + 1}`);
  await importContent(context, 'parts', ['Name,Price', ...rows].join('\n'));
  const storedParts = await listParts(context.database);
  await importContent(context, 'parts', await exportText(context, 'parts'));
  expect(await listParts(context.database)).toEqual(storedParts);
});

test('an export without records is refused', async () => {
  await expect(exportSpreadsheet(await createTestContext(), 'parts')).rejects.toMatchObject({
    translationKey: 'spreadsheets.export.empty',
  });
});

test("a user's text cannot become a formula", async () => {
  const text = await exportText(await createFilledContext({}), 'customers');
  expect(text).toContain(`"'=Müller & ""Söhne"""`);
});

test("a closed job is exported in the user's units", async () => {
  const context = await createTestContext({ temperatureUnit: 'F' });
  await addClosedJob(context, await addSystem(context), {
    readings: { superheatK: 6 },
    movements: [{ quantityKg: '1.2' }],
  });
  const [headers, cells] = (await exportText(context, 'jobs'))
    .split('\r\n')
    .map((line) => line.split(','));
  expect(Object.fromEntries(headers.map((header, index) => [header, cells[index]]))).toMatchObject({
    Date: '2027-01-05',
    Customer: 'Macelleria Conti',
    'Superheat (°F)': '10.8',
    'Added (kg)': '1.2',
  });
});
