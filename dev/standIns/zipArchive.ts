import { unzipSync, zipSync } from 'fflate';

import type { ZipArchive, ZipEntry } from '@/device/fileExchange';
import type { FileStore } from '@/device/fileStore';

/** Real zip files, built in memory. */
export function createMemoryZipArchive(fileStore: FileStore): ZipArchive {
  async function readTree(directory: string, prefix: string): Promise<[string, Uint8Array][]> {
    const files: [string, Uint8Array][] = [];
    for (const { name, isDirectory } of await fileStore.listDirectory(directory)) {
      const path = `${directory}/${name}`;
      if (isDirectory) files.push(...(await readTree(path, `${prefix}${name}/`)));
      else files.push([prefix + name, await fileStore.readBytes(path)]);
    }
    return files;
  }

  return {
    async createArchive(sourceDirectory, archivePath) {
      const files = Object.fromEntries(await readTree(sourceDirectory, ''));
      await fileStore.writeBytes(archivePath, zipSync(files, { level: 0 }));
    },
    async listEntries(archivePath) {
      const entries: ZipEntry[] = [];
      unzipSync(await fileStore.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ name, isDirectory: name.endsWith('/'), uncompressedBytes: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractArchive(archivePath, targetDirectory, entryNames) {
      const files = unzipSync(await fileStore.readBytes(archivePath), {
        filter: ({ name }) => !name.endsWith('/') && (entryNames?.includes(name) ?? true),
      });
      for (const [name, bytes] of Object.entries(files)) {
        await fileStore.writeBytes(`${targetDirectory}/${name}`, bytes);
      }
    },
  };
}
