import { strToU8, zipSync } from 'fflate';

import { countCustomers } from '@/database/customers';
import { SCHEMA_VERSION } from '@/database/migrations';
import { updateProfile } from '@/database/profile';

import {
  createInstallation,
  dumpInstallation,
  editArchive,
  exportArchiveBytes,
  importArchiveBytes,
} from '../../../test/backupFixtures';

let source;
let archiveBytes;
let target;
let dumpBefore;

beforeEach(async () => {
  source = await createInstallation(2);
  archiveBytes = await exportArchiveBytes(source);
  target = await createInstallation(5);
  dumpBefore = await dumpInstallation(target);
});

async function expectRefusal(bytes, translationKey) {
  await expect(importArchiveBytes(target, bytes)).rejects.toMatchObject({ translationKey });
  expect(await dumpInstallation(target)).toEqual(dumpBefore);
}

function replaceEntry(name, content) {
  return editArchive(archiveBytes, (entries) => ({ ...entries, [name]: content }));
}

function removeEntries(pattern) {
  return editArchive(archiveBytes, (entries) =>
    Object.fromEntries(Object.entries(entries).filter(([name]) => !pattern.test(name))),
  );
}

test('field case 20: a truncated zip is refused', () =>
  expectRefusal(archiveBytes.slice(0, archiveBytes.length / 2), 'backup.refusal.notZip'));

test('field case 20: a valid zip with a corrupt database is refused', () => {
  const corruptBytes = editArchive(archiveBytes, (entries) => {
    entries['database.sqlite'].fill(0xff, 8192, 16384);
    return entries;
  });
  return expectRefusal(corruptBytes, 'backup.refusal.damaged');
});

test.each([
  ['is not a database', strToU8('not a database')],
  ['is empty', new Uint8Array()],
])('a database entry that %s is refused', (_name, content) =>
  expectRefusal(replaceEntry('database.sqlite', content), 'backup.refusal.damaged'),
);

test.each([
  ['its database', /^database/],
  ['its files', /^files/],
])('a backup without %s is refused', (_name, pattern) =>
  expectRefusal(removeEntries(pattern), 'backup.refusal.damaged'),
);

test.each([
  ['no manifest', { 'holiday.jpg': strToU8('photo') }],
  ["another app's manifest", { 'manifest.json': strToU8('{"name":"other"}') }],
])('a zip with %s is refused as foreign', (_name, entries) =>
  expectRefusal(zipSync(entries), 'backup.refusal.foreign'),
);

test('a newer schema is refused', () => {
  const manifest = { format: 'coldwright-backup', schemaVersion: SCHEMA_VERSION + 1 };
  return expectRefusal(
    replaceEntry('manifest.json', strToU8(JSON.stringify(manifest))),
    'backup.refusal.newer',
  );
});

test('an entry that leaves the archive is refused', () =>
  expectRefusal(replaceEntry('../escaped.txt', strToU8('text')), 'backup.refusal.damaged'));

test('a stored path outside the files directory is refused', async () => {
  await updateProfile(source.database, { logoPath: '../SQLite/coldwright.db' });
  await expectRefusal(await exportArchiveBytes(source), 'backup.refusal.damaged');
});

test('a database with a missing table is refused', async () => {
  await source.database.executeScript('DROP TABLE preferences');
  await expectRefusal(await exportArchiveBytes(source), 'backup.refusal.damaged');
});

test('a backup larger than the free space is refused', () => {
  jest.spyOn(target.device.fileStore, 'getFreeBytes').mockResolvedValue(1024);
  return expectRefusal(archiveBytes, 'common.errors.diskFull');
});

test('a backup that macOS unpacked and zipped again is restored', async () => {
  const rezippedBytes = editArchive(archiveBytes, (entries) =>
    Object.fromEntries(
      Object.entries(entries).flatMap(([name, content]) => [
        [`__MACOSX/Backup/._${name}`, strToU8('metadata')],
        [`Backup/${name}`, content],
      ]),
    ),
  );
  await importArchiveBytes(target, rezippedBytes);
  expect(await countCustomers(target.database)).toBe(2);
});
