/** docs/backup-format.md describes the archive. */
import { z } from 'zod';

import type { Database } from '@/database/connection';
import { openDatabase } from '@/database/openDatabase';
import type { DeviceAdapters } from '@/device/deviceAdapters';

export const BACKUP_MIME_TYPE = 'application/zip';
export const MANIFEST_NAME = 'manifest.json';
export const DATABASE_NAME = 'database.sqlite';
export const FORMAT_NAME = 'coldwright-backup';

/** What every version's manifest has, so that an older app can name a newer backup as such. */
export const manifestHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  schemaVersion: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: z.iso.datetime(),
  fileCount: z.int().nonnegative(),
});

export type BackupManifest = z.infer<typeof manifestSchema>;

/** Opens and migrates the snapshot at `path` for the duration of `work`. */
export async function runOnSnapshot<Result>(
  { sqlDriver, createId }: DeviceAdapters,
  path: string,
  work: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  // Without a write-ahead log the snapshot stays one file.
  const snapshot = await openDatabase(await sqlDriver.openSnapshot(path), {
    createId,
    journalMode: 'DELETE',
  });
  try {
    return await work(snapshot);
  } finally {
    await snapshot.close();
  }
}
