import { createHash } from 'node:crypto';

import { unzipSync, zipSync } from 'fflate';

import { exportBackup } from '@/services/backup/exportBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { stageBackup } from '@/services/backup/stageBackup';
import { listStoredFileSizes, saveFilesWithRecords } from '@/services/storedFiles';

import { addSystem, createTestContext } from './testContext';

export const PICKED_ARCHIVE_PATH = 'cache/picked.zip';

/** An installation with `customerCount` customers, each with one system and its nameplate. */
export async function createInstallation(customerCount, profile = {}) {
  const context = await createTestContext(profile);
  for (let index = 0; index < customerCount; index++) {
    const write = (path) => context.device.fileStore.writeText(path, `Nameplate at ${path}`);
    await saveFilesWithRecords(context, [{ extension: 'jpg', write }], (session, [nameplatePath]) =>
      addSystem({ database: session }, { nameplatePath }),
    );
  }
  return context;
}

export async function exportArchiveBytes(context) {
  return context.device.fileStore.readBytes((await exportBackup(context)).path);
}

export async function importArchiveBytes(context, archiveBytes) {
  await context.device.fileStore.writeBytes(PICKED_ARCHIVE_PATH, archiveBytes);
  await restoreBackup(context, await stageBackup(context, PICKED_ARCHIVE_PATH));
}

/** `edit` receives the entries by name and returns the new ones. */
export function editArchive(archiveBytes, edit) {
  return zipSync(edit(unzipSync(archiveBytes)));
}

/** Every row of every table in the schema, and a hash of every stored file. */
export async function dumpInstallation({ database, device }) {
  const dump = { rows: {}, files: {} };
  const tables = await database.queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  for (const { name } of tables) {
    const rows = await database.queryRows(`SELECT * FROM ${name}`);
    dump.rows[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  for (const path of (await listStoredFileSizes(device.fileStore)).keys()) {
    dump.files[path] = createHash('sha256')
      .update(await device.fileStore.readBytes(path))
      .digest('hex');
  }
  return dump;
}
