import { getDatabaseSizeBytes, recordExport } from '@/database/backup';
import { SCHEMA_VERSION } from '@/database/migrations';
import { listReferencedPaths } from '@/database/storedFiles';
import { toCalendarDate } from '@/domain/calendarDate';

import type { ServiceContext } from '../serviceContext';
import { assertFreeSpace, createTemporaryPath, listStoredFileSizes } from '../storedFiles';
import {
  BACKUP_MIME_TYPE,
  type BackupManifest,
  DATABASE_NAME,
  FORMAT_NAME,
  MANIFEST_NAME,
  runOnSnapshot,
} from './backupFormat';

export interface BackupFile {
  path: string;
  createdAt: string;
}

/** Builds the archive in the cache. Files are copied natively, never through JavaScript memory. */
export async function exportBackup(
  context: ServiceContext,
  onProgress: (fraction: number | null) => void = () => {},
): Promise<BackupFile> {
  const { database, device } = context;
  const { fileStore } = device;
  const now = new Date();
  const createdAt = now.toISOString();
  const stagingDirectory = createTemporaryPath(context, 'backup');
  const snapshotPath = `${stagingDirectory}/${DATABASE_NAME}`;
  const archivePath = createTemporaryPath(context, `Coldwright-backup-${toCalendarDate(now)}.zip`);

  const fileSizes = [...(await listStoredFileSizes(fileStore)).values()];
  const contentBytes = fileSizes.reduce(
    (sum, size) => sum + size,
    await getDatabaseSizeBytes(database),
  );
  // The staging directory and the archive exist at the same time.
  await assertFreeSpace(fileStore, 2 * contentBytes);

  try {
    await database.runExclusive((connection) => connection.exportSnapshot(snapshotPath));
    const referencedPaths = await runOnSnapshot(device, snapshotPath, async (snapshot) => {
      await recordExport(snapshot, createdAt);
      return listReferencedPaths(snapshot);
    });

    // One lost photo must not prevent a backup of everything else.
    const storedFiles = await listStoredFileSizes(fileStore);
    const paths = referencedPaths.filter((path) => storedFiles.has(path));
    for (const [index, path] of paths.entries()) {
      onProgress(index / paths.length);
      await fileStore.copy(path, `${stagingDirectory}/${path}`);
    }

    const manifest: BackupManifest = {
      format: FORMAT_NAME,
      schemaVersion: SCHEMA_VERSION,
      createdAt,
      fileCount: paths.length,
    };
    await fileStore.writeText(`${stagingDirectory}/${MANIFEST_NAME}`, JSON.stringify(manifest));
    onProgress(null);
    await device.zipArchive.createArchive(stagingDirectory, archivePath);
    return { path: archivePath, createdAt };
  } catch (error) {
    await fileStore.delete(archivePath);
    throw error;
  } finally {
    await fileStore.delete(stagingDirectory);
  }
}

/**
 * Hands the archive to the user and records the export. The share sheet does not tell whether
 * the file was sent, so only `directory` can resolve `false` for a cancellation.
 */
export async function deliverBackup(
  { database, device }: ServiceContext,
  backup: BackupFile,
  destination: 'shareSheet' | 'directory',
): Promise<boolean> {
  const file = { path: backup.path, mimeType: BACKUP_MIME_TYPE };
  if (destination === 'shareSheet') {
    // The receiver may read the file after the sheet closes, so a later launch deletes it.
    await device.sharing.shareFile(file);
  } else {
    const isSaved = await device.sharing
      .saveFileToDirectory(file)
      .finally(() => device.fileStore.delete(backup.path));
    if (!isSaved) return false;
  }
  await recordExport(database, backup.createdAt);
  return true;
}
