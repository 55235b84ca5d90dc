import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { CACHE_URI } from '../../../test/nativeEnvironment';
import { createFileStore } from './fileStore';
import { createSqlDriver } from './sqlDriver';

jest.mock('expo-sqlite', () => ({
  backupDatabaseAsync: jest.fn(async () => undefined),
  openDatabaseAsync: jest.fn(async () => ({
    runAsync: jest.fn(async () => ({ changes: 2, lastInsertRowId: 7 })),
    getAllAsync: jest.fn(async () => [{ id: 1 }]),
    closeAsync: jest.fn(async () => undefined),
  })),
}));

const SNAPSHOT_PATH = 'cache/new backup/data.db';
const fileStore = createFileStore();
const getOpenedDatabase = (index) => openDatabaseAsync.mock.results[index].value;
let connection;

beforeEach(async () => {
  connection = await createSqlDriver().openDatabase();
});

it('opens each database without the finalization that breaks FTS5', async () => {
  await fileStore.writeText(SNAPSHOT_PATH, 'snapshot');
  await createSqlDriver().openSnapshot(SNAPSHOT_PATH);

  const options = { finalizeUnusedStatementsBeforeClosing: false, useNewConnection: true };
  expect(openDatabaseAsync.mock.calls).toEqual([
    ['coldwright.db', options],
    ['data.db', options, `${CACHE_URI}/cache/new%20backup`],
  ]);
});

it('binds parameters and returns rows and the change count', async () => {
  const database = await getOpenedDatabase(0);
  expect(await connection.runStatement('UPDATE', ['a', null])).toEqual({ changeCount: 2 });
  expect(await connection.queryRows('SELECT')).toEqual([{ id: 1 }]);
  expect(database.runAsync).toHaveBeenCalledWith('UPDATE', ['a', null]);
});

it('exports to a decoded plain path whose directory exists', async () => {
  await connection.exportSnapshot(SNAPSHOT_PATH);

  const database = await getOpenedDatabase(0);
  expect(database.runAsync).toHaveBeenCalledWith('VACUUM INTO ?', [
    '/mock/cache/cache/new backup/data.db',
  ]);
  expect(await fileStore.exists('cache/new backup')).toBe(true);
});

it('restores from the snapshot into the live connection', async () => {
  await fileStore.writeText(SNAPSHOT_PATH, 'snapshot');
  await connection.restoreSnapshot(SNAPSHOT_PATH);

  const [{ sourceDatabase, destDatabase }] = backupDatabaseAsync.mock.calls[0];
  expect(destDatabase).toBe(await getOpenedDatabase(0));
  expect(sourceDatabase).toBe(await getOpenedDatabase(1));
});

it('closes the snapshot when the restore fails', async () => {
  await fileStore.writeText(SNAPSHOT_PATH, 'snapshot');
  backupDatabaseAsync.mockRejectedValueOnce(new Error('disk is full'));

  await expect(connection.restoreSnapshot(SNAPSHOT_PATH)).rejects.toThrow('disk is full');
  expect((await getOpenedDatabase(1)).closeAsync).toHaveBeenCalled();
});

it('refuses to restore a missing snapshot, which would erase the database', async () => {
  await expect(connection.restoreSnapshot(SNAPSHOT_PATH)).rejects.toThrow('No snapshot exists');
  expect(backupDatabaseAsync).not.toHaveBeenCalled();
});
