import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';

import type { ZipArchive } from '../fileExchange';
import { prepareTargetFile, resolveDirectory, resolveFile, toAbsolutePath } from './filePaths';

export function createZipArchive(): ZipArchive {
  return {
    async createArchive(sourceDirectory, archivePath) {
      const archive = prepareTargetFile(archivePath);
      // Android would add to an existing archive.
      if (archive.exists) archive.delete();
      await zip(toAbsolutePath(resolveDirectory(sourceDirectory)), toAbsolutePath(archive), {
        compressionLevel: BEST_SPEED,
      });
    },
    async listEntries(archivePath) {
      const entries = await listContents(toAbsolutePath(resolveFile(archivePath)));
      return entries.map(({ path, isDirectory, size }) => ({
        name: path,
        isDirectory,
        uncompressedBytes: size,
      }));
    },
    async extractArchive(archivePath, targetDirectory, entryNames) {
      const target = resolveDirectory(targetDirectory);
      target.create({ intermediates: true, idempotent: true });
      // The library rejects an empty selection.
      if (entryNames?.length === 0) return;
      await unzip(toAbsolutePath(resolveFile(archivePath)), toAbsolutePath(target), {
        entries: entryNames,
      });
    },
  };
}
