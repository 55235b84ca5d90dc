import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { CACHE_DIRECTORY, TEMPORARY_DIRECTORY } from '../fileStore';

/**
 * `CACHE_DIRECTORY` is a subdirectory of the system cache, so that listing or deleting it leaves
 * the files of libraries alone.
 */
function getRootDirectory(path: string): Directory {
  const segments = path.split('/');
  if (segments.includes('..')) throw new Error(`path="${path}" contains a ".." segment`);
  return segments[0] === CACHE_DIRECTORY ? Paths.cache : Paths.document;
}

export function resolveFile(path: string): File {
  return new File(getRootDirectory(path), path);
}

export function resolveDirectory(path: string): Directory {
  return new Directory(getRootDirectory(path), path);
}

/** Creates the missing parent directories of `path`, and returns the file to write. */
export function prepareTargetFile(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** For SQLite and the zip library, which take a plain path and do not percent-decode it. */
export function toAbsolutePath(entry: File | Directory): string {
  return decodeURIComponent(entry.uri.replace(/^file:\/\//, '')).replace(/\/$/, '');
}

/**
 * A cache path for a picked file, which keeps only the extension of `sourceName`. The file may
 * carry an old modification time, so a new directory records its age.
 */
export function createPickedPath(sourceName: string): string {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(sourceName)?.[0] ?? '';
  return `${TEMPORARY_DIRECTORY}/${randomUUID()}/picked${extension.toLowerCase()}`;
}

/** Moves a library's output file from `sourceUri` into the file store. */
export async function moveIntoStore(sourceUri: string, targetPath: string): Promise<void> {
  await new File(sourceUri).move(prepareTargetFile(targetPath), { overwrite: true });
}
