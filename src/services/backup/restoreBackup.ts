import { getProfile, updateProfile } from '@/database/profile';
import type { FileStore } from '@/device/fileStore';

import type { ServiceContext } from '../serviceContext';
import { deleteUnreferencedFiles, listStoredFileSizes } from '../storedFiles';
import { DATABASE_NAME, runOnSnapshot } from './backupFormat';
import type { StagedBackup } from './stageBackup';

type ProgressListener = (fraction: number | null) => void;

async function addStagedFiles(
  fileStore: FileStore,
  staged: StagedBackup,
  onProgress: ProgressListener,
) {
  const storedSizes = await listStoredFileSizes(fileStore);
  for (const [index, [path, sizeBytes]] of [...staged.fileSizes].entries()) {
    onProgress(index / staged.fileSizes.size);
    // A stored file never changes, so one of another size is a damaged copy.
    if (storedSizes.get(path) === sizeBytes) continue;
    if (storedSizes.has(path)) await fileStore.delete(path);
    await fileStore.move(staged.contentRoot + path, path);
  }
}

/**
 * Replaces all data. The new files join the old ones, whose UUID names they cannot take, and one
 * atomic database swap then decides which set is in use. A failure or a termination at any step
 * therefore leaves all the old data or all the new, and the other set is swept away.
 */
export async function restoreBackup(
  context: ServiceContext,
  staged: StagedBackup,
  onProgress: ProgressListener = () => {},
): Promise<void> {
  const { database, device } = context;
  const snapshotPath = staged.contentRoot + DATABASE_NAME;
  try {
    await database.runExclusive(async (connection) => {
      // A backup must neither grant nor remove Pro.
      const { proSource } = await getProfile({ ...connection, createId: device.createId });
      await runOnSnapshot(device, snapshotPath, async (snapshot) => {
        if ((await getProfile(snapshot)).proSource !== proSource)
          await updateProfile(snapshot, { proSource });
      });
      await addStagedFiles(device.fileStore, staged, onProgress);
      onProgress(null);
      await connection.restoreSnapshot(snapshotPath);
    });
  } finally {
    // Cleanup does not decide the outcome: the sweep after the next launch repeats it.
    await Promise.allSettled([
      deleteUnreferencedFiles(context),
      discardStagedBackup(context, staged),
    ]);
  }
}

export function discardStagedBackup(
  { device }: ServiceContext,
  staged: StagedBackup,
): Promise<void> {
  return device.fileStore.delete(staged.stagingDirectory);
}
