import { Buffer } from 'node:buffer';

import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// For the tests of src/device/native, which run on expo-file-system's own in-memory mock.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// That mock decodes base64 with the global that test/hermesLimits.ts removes.
globalThis.Buffer = Buffer;

// It always nests a relocated directory in its destination. Both platforms do so only if
// the destination exists.
Directory.prototype.resolveDestination = function resolveDestination(destination) {
  const target = destination.exists ? new Directory(destination, this.name) : destination;
  return target.uri.replace(/\/$/, '');
};

export const DOCUMENT_URI = 'file:///mock/document';
export const CACHE_URI = 'file:///mock/cache';

export function setPlatform(name, version = 36) {
  Platform.OS = name;
  Object.defineProperty(Platform, 'Version', { value: version, configurable: true });
}

/** Writes a file as a native library would, outside the file store, and returns its URI. */
export function writeLibraryFile(name, content = 'content') {
  const file = new File(Paths.cache, 'Library', name);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
  for (const uri of [DOCUMENT_URI, CACHE_URI]) {
    new Directory(uri).list().forEach((entry) => entry.delete());
  }
});
