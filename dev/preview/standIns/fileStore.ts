import { Buffer } from 'buffer';
import * as storage from 'idb-keyval';

import type { DirectoryEntry, FileStore } from '@/device/fileStore';

const MIME_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  pdf: 'application/pdf',
};

interface StoredFile {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAtMs: number;
}

/** Files in memory, mirrored to IndexedDB under keys that start with a slash. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const entries = await storage.entries<string, StoredFile>();
  const files = new Map(
    entries.filter(([key]) => key.startsWith('/')).map(([key, file]) => [key.slice(1), file]),
  );
  const objectUrls = new Map<string, string>();

  function getBytes(path: string) {
    const file = files.get(path);
    if (!file) throw new Error(`path=${path} does not exist`);
    return file.bytes;
  }

  function listTree(root: string) {
    return [...files].filter(([path]) => path === root || path.startsWith(`${root}/`));
  }

  async function listDirectory(directory: string) {
    const children = new Map<string, DirectoryEntry>();
    for (const [path, { bytes, modifiedAtMs }] of listTree(directory)) {
      const [name = '', ...deeperSegments] = path.slice(directory.length + 1).split('/');
      const isDirectory = deeperSegments.length > 0;
      children.set(name, {
        name,
        isDirectory,
        sizeBytes: isDirectory ? 0 : bytes.length,
        modifiedAtMs,
      });
    }
    return [...children.values()];
  }

  const fileStore: FileStore = {
    getUri(path) {
      const type = MIME_TYPES[path.split('.').pop() ?? ''];
      const url =
        objectUrls.get(path) ??
        URL.createObjectURL(new Blob([files.get(path)?.bytes ?? ''], { type }));
      objectUrls.set(path, url);
      return url;
    },
    exists: async (path) => listTree(path).length > 0,
    getSizeBytes: async (path) => getBytes(path).length,
    listDirectory,
    listNames: async (directory) => (await listDirectory(directory)).map(({ name }) => name),
    readBytes: async (path) => getBytes(path),
    readText: async (path) => Buffer.from(getBytes(path)).toString(),
    readBase64: async (path) => Buffer.from(getBytes(path)).toString('base64'),
    async writeBytes(path, bytes) {
      const file = { bytes: new Uint8Array(bytes), modifiedAtMs: Date.now() };
      files.set(path, file);
      objectUrls.delete(path);
      await storage.set(`/${path}`, file);
    },
    writeText: (path, text) => fileStore.writeBytes(path, Buffer.from(text)),
    writeBase64: (path, base64) => fileStore.writeBytes(path, Buffer.from(base64, 'base64')),
    async copy(sourcePath, targetPath) {
      for (const [path, { bytes }] of listTree(sourcePath)) {
        await fileStore.writeBytes(targetPath + path.slice(sourcePath.length), bytes);
      }
    },
    async move(sourcePath, targetPath) {
      await fileStore.copy(sourcePath, targetPath);
      await fileStore.delete(sourcePath);
    },
    async delete(root) {
      const paths = listTree(root).map(([path]) => path);
      paths.forEach((path) => files.delete(path));
      await storage.delMany(paths.map((path) => `/${path}`));
    },
    getFreeBytes: async () => null,
  };
  return fileStore;
}
