import type { Session } from '@/database/connection';
import { listReferencedPaths, takeReleasedPaths } from '@/database/storedFiles';
import { type FileStore, TEMPORARY_DIRECTORY } from '@/device/fileStore';
import { LocalizedError } from '@/i18n/errors';

import type { ServiceContext } from './serviceContext';

/** Every file that a row refers to is directly in this directory, named `<uuid>.<extension>`. */
export const FILES_DIRECTORY = 'files';

/** Room for the database to commit, and for a photo whose size is not known in advance. */
const FREE_SPACE_MARGIN_BYTES = 20 * 1024 * 1024;
/** A younger file may belong to a picker's result or to an open share sheet. */
const TEMPORARY_FILE_LIFETIME_MS = 60 * 60 * 1000;

/** The files of saves in progress, which the orphan sweep must keep. */
const uncommittedPaths = new Set<string>();

export interface NewFile {
  extension: 'jpg' | 'png' | 'pdf';
  /** The expected size, if it can exceed a photo's. */
  sizeBytes?: number;
  write(path: string): Promise<void>;
}

export async function assertFreeSpace(fileStore: FileStore, sizeBytes: number): Promise<void> {
  const freeBytes = await fileStore.getFreeBytes();
  const requiredBytes = sizeBytes + FREE_SPACE_MARGIN_BYTES;
  if (freeBytes !== null && freeBytes < requiredBytes) {
    throw new LocalizedError(
      `freeBytes=${freeBytes} is below requiredBytes=${requiredBytes}`,
      'common.errors.diskFull',
    );
  }
}

/** The size of each stored file, by its path. `root` is a directory prefix that ends in `/`. */
export async function listStoredFileSizes(
  fileStore: FileStore,
  root = '',
): Promise<Map<string, number>> {
  const entries = await fileStore.listDirectory(root + FILES_DIRECTORY);
  return new Map(entries.map(({ name, sizeBytes }) => [`${FILES_DIRECTORY}/${name}`, sizeBytes]));
}

/** A path for a scratch or shared file named `fileName`. A later launch deletes it. */
export function createTemporaryPath({ device }: ServiceContext, fileName: string): string {
  return `${TEMPORARY_DIRECTORY}/${device.createId()}/${fileName}`;
}

/**
 * Writes each file, then commits `writeRecords` with their paths. On any failure it deletes the
 * files again, so that neither a record nor a partial file remains.
 */
export async function saveFilesWithRecords<Result>(
  context: ServiceContext,
  files: NewFile[],
  writeRecords: (session: Session, paths: string[]) => Promise<Result>,
): Promise<Result> {
  const { database, device } = context;
  const paths: string[] = [];
  let result: Result;
  try {
    for (const file of files) {
      await assertFreeSpace(device.fileStore, file.sizeBytes ?? 0);
      const path = `${FILES_DIRECTORY}/${device.createId()}.${file.extension}`;
      paths.push(path);
      uncommittedPaths.add(path);
      await file.write(path);
    }
    result = await database.runTransaction((session) => writeRecords(session, paths));
  } catch (error) {
    await deleteFiles(device.fileStore, paths);
    throw error;
  } finally {
    paths.forEach((path) => uncommittedPaths.delete(path));
  }
  await deleteReleasedFiles(context);
  return result;
}

/** Commits `work`, then deletes the files whose last reference it deleted or replaced. */
export async function runTransactionReleasingFiles<Result>(
  context: ServiceContext,
  work: (session: Session) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.runTransaction(work);
  await deleteReleasedFiles(context);
  return result;
}

/** Deletes what an interrupted save, delete, share or restore left behind. */
export async function deleteOrphanFiles(context: ServiceContext): Promise<void> {
  const { fileStore } = context.device;
  const cutoffMs = Date.now() - TEMPORARY_FILE_LIFETIME_MS;
  await deleteReleasedFiles(context);
  const expiredPaths = (await fileStore.listDirectory(TEMPORARY_DIRECTORY))
    .filter((entry) => entry.modifiedAtMs < cutoffMs)
    .map((entry) => `${TEMPORARY_DIRECTORY}/${entry.name}`);
  await deleteFiles(fileStore, expiredPaths);
  await deleteUnreferencedFiles(context);
}

/** Deletes the stored files that neither a row nor a save in progress refers to. */
export async function deleteUnreferencedFiles({ database, device }: ServiceContext): Promise<void> {
  const names = await device.fileStore.listNames(FILES_DIRECTORY);
  // The transaction holds the queue, so a restore cannot adopt a file that is about to go.
  await database.runTransaction(async (session) => {
    const referencedPaths = new Set(await listReferencedPaths(session));
    const orphanPaths = names
      .map((name) => `${FILES_DIRECTORY}/${name}`)
      .filter((path) => !referencedPaths.has(path) && !uncommittedPaths.has(path));
    await deleteFiles(device.fileStore, orphanPaths);
  });
}

// A failure here must not fail the write that has already committed: the orphan sweep retries.
async function deleteReleasedFiles({ database, device }: ServiceContext): Promise<void> {
  const paths = await database.runTransaction(takeReleasedPaths).catch(() => []);
  await deleteFiles(device.fileStore, paths);
}

async function deleteFiles(fileStore: FileStore, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileStore.delete(path)));
}
