import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../fileExchange';
import { hasErrorCode } from './errorCode';
import { resolveFile } from './filePaths';

const PICKER_CANCELLED_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, ...PICKER_CANCELLED_CODES)) return null;
    throw error;
  }
}

function findUnusedName(directory: Directory, file: File): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  const { name: baseName, ext: extension } = Paths.parse(file);
  let name = file.name;
  for (let copyNumber = 2; usedNames.has(name); copyNumber += 1) {
    name = `${baseName} (${copyNumber})${extension}`;
  }
  return name;
}

/** Never overwrites: the library deletes the older file before it writes the new one. */
async function copyIntoDirectory(file: File, directory: Directory): Promise<void> {
  const originalName = file.name;
  const unusedName = findUnusedName(directory, file);
  if (unusedName === originalName) return file.copy(directory);

  // A copy into an Android document tree always takes the name of its source.
  await file.move(new File(file.parentDirectory, unusedName));
  try {
    await file.copy(directory);
  } finally {
    await file.move(new File(file.parentDirectory, originalName));
  }
}

export function createSharing(): Sharing {
  return {
    shareFile: async ({ path, mimeType }) => shareAsync(resolveFile(path).uri, { mimeType }),
    async saveFileToDirectory({ path }) {
      const directory = await pickDirectory();
      if (directory) await copyIntoDirectory(resolveFile(path), directory);
      return directory !== null;
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
