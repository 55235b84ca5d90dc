import { addPart } from '../../test/partBuilders';
import { createTestContext } from '../../test/testContext';
import { deletePart, listParts } from './parts';
import { commitStockIn, incrementStockInLine, listStockInLines } from './stockIn';

let database;
let partIds;
beforeEach(async () => {
  const context = await createTestContext();
  database = context.database;
  partIds = [
    await addPart(context, { name: 'A', qty: '2' }),
    await addPart(context, { name: 'B' }),
  ];
  for (const partId of [...partIds, partIds[0]]) await incrementStockInLine(database, partId);
});

const listQuantities = async () => (await listParts(database)).map((part) => part.qty);

test('the tally moves into stock once', async () => {
  expect(await listQuantities()).toEqual(['2', '0']);
  await database.runTransaction(commitStockIn);
  await database.runTransaction(commitStockIn);
  expect(await listQuantities()).toEqual(['4', '1']);
});

test('a failed commit keeps the stock and the tally', async () => {
  await database.executeScript(`CREATE TRIGGER fail_commit BEFORE DELETE ON stock_in_lines
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  await expect(database.runTransaction(commitStockIn)).rejects.toThrow('disk is full');
  expect(await listQuantities()).toEqual(['2', '0']);
  expect(await listStockInLines(database)).toHaveLength(2);
});

test('deleting a part removes only its line', async () => {
  await deletePart(database, partIds[0]);
  expect(await listStockInLines(database)).toMatchObject([{ name: 'B', qty: '1' }]);
});
