import { Directory, type File, Paths } from 'expo-file-system';

import type { DirectoryEntry, FileStore } from '../fileStore';
import { prepareTargetFile, resolveDirectory, resolveFile } from './filePaths';

const LISTING_BATCH_SIZE = 100;

function findEntry(path: string): File | Directory | null {
  const directory = resolveDirectory(path);
  if (directory.exists) return directory;
  const file = resolveFile(path);
  return file.exists ? file : null;
}

function getEntry(path: string): File | Directory {
  const entry = findEntry(path);
  if (!entry) throw new Error(`Nothing exists at path="${path}"`);
  return entry;
}

async function relocateEntry(operation: 'copy' | 'move', sourcePath: string, targetPath: string) {
  const source = getEntry(sourcePath);
  // The library would nest a directory inside an existing target.
  if (findEntry(targetPath)) throw new Error(`targetPath="${targetPath}" already exists`);
  const targetFile = prepareTargetFile(targetPath);
  await source[operation](source instanceof Directory ? resolveDirectory(targetPath) : targetFile);
}

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const directory = resolveDirectory(path);
  if (!directory.exists) return [];

  const entries: DirectoryEntry[] = [];
  for (const [index, child] of directory.list().entries()) {
    // `info` is synchronous, so years of photos would otherwise block the JavaScript thread.
    if ((index + 1) % LISTING_BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
    const { exists, size, modificationTime } = child.info();
    if (!exists) continue;
    const isDirectory = child instanceof Directory;
    entries.push({
      name: child.name,
      isDirectory,
      sizeBytes: isDirectory ? 0 : (size ?? 0),
      modifiedAtMs: modificationTime ?? 0,
    });
  }
  return entries;
}

export function createFileStore(): FileStore {
  return {
    getUri: (path) => resolveFile(path).uri,
    exists: async (path) => findEntry(path) !== null,
    getSizeBytes: async (path) => getEntry(path).size ?? 0,
    listDirectory,
    readBytes: async (path) => resolveFile(path).bytes(),
    readText: async (path) => resolveFile(path).text(),
    readBase64: async (path) => resolveFile(path).base64(),
    writeBytes: async (path, bytes) => prepareTargetFile(path).write(bytes),
    writeText: async (path, text) => prepareTargetFile(path).write(text),
    writeBase64: async (path, base64) =>
      prepareTargetFile(path).write(base64, { encoding: 'base64' }),
    copy: (sourcePath, targetPath) => relocateEntry('copy', sourcePath, targetPath),
    move: (sourcePath, targetPath) => relocateEntry('move', sourcePath, targetPath),
    delete: async (path) => findEntry(path)?.delete(),
    getFreeBytes: async () => Paths.availableDiskSpace ?? null,
  };
}
