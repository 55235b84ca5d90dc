import { getProfile, updateProfile } from '@/database/profile';

import { addSystem, createTestContext, setCurrentTime } from '../../test/testContext';
import {
  createTemporaryPath,
  deleteOrphanFiles,
  listStoredFileSizes,
  saveFilesWithRecords,
} from './storedFiles';

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

let context;
let fileStore;

beforeEach(async () => {
  context = await createTestContext();
  fileStore = context.device.fileStore;
});

function saveLogoFile(write = (path) => fileStore.writeText(path, 'logo')) {
  return saveFilesWithRecords(
    context,
    [{ extension: 'png', write }],
    async (session, [logoPath]) => {
      await updateProfile(session, { logoPath });
      return logoPath;
    },
  );
}

async function listStoredPaths() {
  return [...(await listStoredFileSizes(fileStore)).keys()];
}

test('a replaced file is deleted', async () => {
  await saveLogoFile();
  const secondPath = await saveLogoFile();
  expect(await listStoredPaths()).toEqual([secondPath]);
});

test('a replaced file stays while another row refers to it', async () => {
  const firstPath = await saveLogoFile();
  await addSystem(context, { nameplatePath: firstPath });
  await saveLogoFile();
  expect(await listStoredPaths()).toContain(firstPath);
});

test('a failed write leaves no partial file and no record', async () => {
  const saving = saveLogoFile(async (path) => {
    await fileStore.writeText(path, 'partial');
    throw new Error('ENOSPC');
  });
  await expect(saving).rejects.toThrow('ENOSPC');
  expect(await listStoredPaths()).toEqual([]);
  expect((await getProfile(context.database)).logoPath).toBeNull();
});

test('a full disk is refused before any write', async () => {
  jest.spyOn(fileStore, 'getFreeBytes').mockResolvedValue(1024);
  await expect(saveLogoFile()).rejects.toMatchObject({ translationKey: 'common.errors.diskFull' });
});

describe('the orphan sweep', () => {
  test('deletes a file without a row and keeps one with a row', async () => {
    const logoPath = await saveLogoFile();
    await fileStore.writeText('files/orphan.jpg', 'orphan');
    await deleteOrphanFiles(context);
    expect(await listStoredPaths()).toEqual([logoPath]);
  });

  test('keeps a file while its save is in progress', async () => {
    const logoPath = await saveLogoFile(async (path) => {
      await fileStore.writeText(path, 'logo');
      await deleteOrphanFiles(context);
    });
    expect(await listStoredPaths()).toEqual([logoPath]);
  });

  test('keeps a new shared file', async () => {
    const sharedPath = createTemporaryPath(context, 'Report.pdf');
    await fileStore.writeText(sharedPath, 'report');
    await deleteOrphanFiles(context);
    expect(await fileStore.exists(sharedPath)).toBe(true);
  });

  test('deletes an old shared file', async () => {
    const sharedPath = createTemporaryPath(context, 'Report.pdf');
    await fileStore.writeText(sharedPath, 'report');
    setCurrentTime(Date.now() + ONE_DAY_MS);
    await deleteOrphanFiles(context);
    expect(await fileStore.exists(sharedPath)).toBe(false);
  });
});

test('every path column of the schema is tracked', async () => {
  const untrackedColumns = await context.database.queryRows(
    `SELECT object.name AS tableName, field.name AS columnName
     FROM sqlite_schema AS object JOIN pragma_table_info(object.name) AS field
     WHERE object.type = 'table' AND object.name <> 'released_files' AND field.name LIKE '%path'
       AND object.name || '_delete_' || field.name NOT IN (SELECT name FROM sqlite_schema)`,
  );
  expect(untrackedColumns).toEqual([]);
});
