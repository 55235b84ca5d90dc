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

// `Directory.list` parses a URL per child in one call, which takes seconds for years of photos.
function listNames(path: string): string[] {
  const directory = resolveDirectory(path);
  return directory.exists ? (directory.info().files ?? []) : [];
}

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  for (const [index, name] of listNames(path).entries()) {
    // `info` is synchronous, so a large directory would otherwise block the JavaScript thread.
    if ((index + 1) % LISTING_BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
    const child = findEntry(`${path}/${name}`);
    if (!child) continue;
    const { size, modificationTime } = child.info();
    const isDirectory = child instanceof Directory;
    entries.push({
      name,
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
    listNames: async (path) => listNames(path),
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
