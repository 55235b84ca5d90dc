import { getStockStatus } from '@/domain/part';

import { addPart, buildPartDetails } from '../../test/partBuilders';
import { createTestContext } from '../../test/testContext';
import {
  countLowStockParts,
  findPartByBarcode,
  findPartByCode,
  getPart,
  insertPart,
  listParts,
  updatePart,
} from './parts';

let context;
let database;
beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
});

async function listNames(filter, page?) {
  return (await listParts(database, filter, page)).map((part) => part.name);
}

test('field case 14: a UPC-A barcode matches its EAN-13 form and stays unique', async () => {
  const id = await addPart(context, { barcode: '096619663712' });
  const duplicate = buildPartDetails({ barcode: '0096619663712' });

  expect(await findPartByBarcode(database, '0096619663712')).toMatchObject({ id });
  await expect(addPart(context, duplicate)).rejects.toMatchObject({
    field: 'barcode',
    existingPart: { id },
  });
  await expect(insertPart(database, duplicate)).rejects.toThrow(/UNIQUE/);
});

test('a code matches in any case and stays unique', async () => {
  const id = await addPart(context, { code: 'FD-083' });
  expect(await findPartByCode(database, ' fd-083 ')).toMatchObject({ id });
  await expect(addPart(context, { code: 'fd-083' })).rejects.toMatchObject({ field: 'code' });
});

test('several parts can have no code and no barcode', async () => {
  await addPart(context, { barcode: '' });
  await addPart(context, { barcode: '' });
  expect(await listParts(database)).toMatchObject([{ barcode: null }, { barcode: null }]);
  expect(await findPartByCode(database, '')).toBeNull();
});

test('updating the details never changes the quantity', async () => {
  const part = await getPart(database, await addPart(context, { qty: '7' }));
  await updatePart(database, part.id, { ...part, unitPrice: '20', qty: '99' });
  expect(await getPart(database, part.id)).toMatchObject({ unitPrice: '20', qty: '7' });
});

test.each(['kaltemittel', 'poe32', '096619663712', '0096619663712', 'öl POE'])(
  'the search %s finds the part',
  async (query) => {
    await addPart(context, { name: 'Kältemittelöl', code: 'POE-32', barcode: '096619663712' });
    await addPart(context);
    expect(await listNames({ query })).toEqual(['Kältemittelöl']);
  },
);

test('low stock comes first, then names, across pages', async () => {
  for (const name of ['C', 'A', 'B']) await addPart(context, { name });
  await addPart(context, { name: 'Z', minQty: '1' });
  const filter = { view: 'lowStockFirst' };
  expect(await listNames(filter, { offset: 0, limit: 2 })).toEqual(['Z', 'A']);
  expect(await listNames(filter, { offset: 2, limit: 2 })).toEqual(['B', 'C']);
});

test.each([
  ['9', '10', 'low'],
  ['10', '9', 'sufficient'],
  ['3', '3', 'sufficient'],
  ['2.999', '3', 'low'],
  ['0', '1', 'out'],
  ['0', '0', 'sufficient'],
  ['-1', '0', 'out'],
])('qty %s with minimum %s is %s in the badge and in the filter', async (qty, minQty, expected) => {
  await addPart(context, { qty, minQty });
  expect(getStockStatus({ qty, minQty })).toBe(expected);
  expect(await countLowStockParts(database)).toBe(expected === 'sufficient' ? 0 : 1);
});
