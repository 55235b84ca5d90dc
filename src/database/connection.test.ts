import { addCustomer, createTestContext } from '../../test/testContext';
import { countCustomers } from './customers';
import { applyMigrations, getSchemaVersion, SCHEMA_VERSION } from './migrations';
import { allocateDocumentNumber } from './numberSequences';

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
});

function runFailingTransaction() {
  return database.runTransaction(async (session) => {
    await addCustomer({ database: session });
    throw new Error('injected');
  });
}

test('a failed transaction is rolled back', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('injected');
  expect(await countCustomers(database)).toBe(0);
});

test("a concurrent write survives another caller's rollback", async () => {
  await Promise.allSettled([runFailingTransaction(), addCustomer(context)]);
  expect(await countCustomers(database)).toBe(1);
});

test('the first error is reported when SQLite has already rolled back', async () => {
  const transaction = database.runTransaction(async (session) => {
    await session.executeScript('ROLLBACK');
    throw new Error('database or disk is full');
  });
  await expect(transaction).rejects.toThrow('disk is full');
});

describe('change listeners', () => {
  let listener;

  beforeEach(() => {
    listener = jest.fn();
    database.subscribeToChanges(listener);
  });

  test('receive the written tables once per commit', async () => {
    await database.runTransaction(async (session) => {
      await addCustomer({ database: session });
      await addCustomer({ database: session });
    });
    expect(listener.mock.calls).toEqual([[['customers']]]);
  });

  test('receive every table after a delete, which can cascade', async () => {
    await addCustomer(context);
    await database.runStatement('DELETE FROM customers');
    expect(listener).toHaveBeenLastCalledWith('all');
  });

  test('receive nothing after a rollback', async () => {
    await runFailingTransaction().catch(() => undefined);
    expect(listener).not.toHaveBeenCalled();
  });
});

test('a new database is at the current schema version', async () => {
  expect(await getSchemaVersion(database)).toBe(SCHEMA_VERSION);
});

test('a database from a newer version is refused', async () => {
  await database.executeScript(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await expect(applyMigrations(database)).rejects.toThrow('newer');
});

test('document numbers count per series and year', async () => {
  const numbers = [];
  for (const [series, year] of [
    ['quote', 2027],
    ['quote', 2027],
    ['report', 2027],
    ['quote', 2028],
  ]) {
    numbers.push(await allocateDocumentNumber(database, series, year));
  }
  expect(numbers).toEqual(['2027-0001', '2027-0002', '2027-0001', '2028-0001']);
});
