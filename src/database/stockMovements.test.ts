import { addPart } from '../../test/partBuilders';
import { createTestContext } from '../../test/testContext';
import { getPart } from './parts';
import { addStock, correctStock, listStockMovements, recordStockMovements } from './stockMovements';

let context;
let database;
beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
});

const listMovements = (partId) => listStockMovements(database, partId, { offset: 0, limit: 50 });

test('quantities add as exact decimals', async () => {
  const partId = await addPart(context, { qty: '0.1' });
  await addStock(database, partId, '0.2');
  expect((await getPart(database, partId)).qty).toBe('0.3');
});

test('a correction records the difference after the opening stock', async () => {
  const partId = await addPart(context, { qty: '5' });
  await correctStock(database, partId, '3.5');
  expect(await listMovements(partId)).toMatchObject([
    { kind: 'correction', qtyChange: '-1.5', qtyAfter: '3.5' },
    { kind: 'stockIn', qtyChange: '5', qtyAfter: '5' },
  ]);
});

test('a count that equals the stock records nothing', async () => {
  const partId = await addPart(context, { qty: '5' });
  await correctStock(database, partId, '5');
  expect(await listMovements(partId)).toHaveLength(1);
});

test('two changes to one part in a batch accumulate', async () => {
  const partId = await addPart(context);
  await recordStockMovements(database, 'stockIn', [
    { partId, qtyChange: '2' },
    { partId, qtyChange: '3' },
  ]);
  expect(await listMovements(partId)).toMatchObject([{ qtyAfter: '5' }, { qtyAfter: '2' }]);
  expect((await getPart(database, partId)).qty).toBe('5');
});
