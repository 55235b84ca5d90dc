import { getBackupState } from '@/database/backup';
import { countCustomers } from '@/database/customers';

import {
  createInstallation,
  exportArchiveBytes,
  importArchiveBytes,
} from '../../../test/backupFixtures';
import { addCustomer } from '../../../test/testContext';
import { listStoredFileSizes } from '../storedFiles';
import { deliverBackup, exportBackup } from './exportBackup';

let context;

beforeEach(async () => {
  context = await createInstallation(2);
});

async function countRestoredCustomers(archiveBytes) {
  const target = await createInstallation(0);
  await importArchiveBytes(target, archiveBytes);
  return countCustomers(target.database);
}

test('field case 19: a customer added just before the export is in the backup', async () => {
  const [, archiveBytes] = await Promise.all([addCustomer(context), exportArchiveBytes(context)]);
  expect(await countRestoredCustomers(archiveBytes)).toBe(3);
});

test('a lost photo does not prevent a backup that restores', async () => {
  const [lostPath] = (await listStoredFileSizes(context.device.fileStore)).keys();
  await context.device.fileStore.delete(lostPath);
  expect(await countRestoredCustomers(await exportArchiveBytes(context))).toBe(2);
});

test('no stored file is read into JavaScript memory', async () => {
  jest.spyOn(context.device.zipArchive, 'createArchive').mockResolvedValue();
  const readSpies = ['readBytes', 'readText', 'readBase64'].map((name) =>
    jest.spyOn(context.device.fileStore, name),
  );
  await exportBackup(context);
  const readPaths = readSpies.flatMap((spy) => spy.mock.calls.map(([path]) => path));
  expect(readPaths.filter((path) => path.includes('files/'))).toEqual([]);
});

test('too little free space is refused', async () => {
  jest.spyOn(context.device.fileStore, 'getFreeBytes').mockResolvedValue(1024);
  await expect(exportBackup(context)).rejects.toMatchObject({
    translationKey: 'common.errors.diskFull',
  });
});

test('a delivered backup records its date and clears the pending changes', async () => {
  const backup = await exportBackup(context);
  await deliverBackup(context, backup, 'shareSheet');
  expect(await getBackupState(context.database)).toEqual({
    lastExportAt: backup.createdAt,
    firstChangeAt: null,
  });
});

test('a cancelled save is not recorded as an export', async () => {
  jest.spyOn(context.device.sharing, 'saveFileToDirectory').mockResolvedValue(false);
  await deliverBackup(context, await exportBackup(context), 'directory');
  expect((await getBackupState(context.database)).lastExportAt).toBeNull();
});
