/** Paths under this directory are in the system cache, which the phone may purge. */
export const CACHE_DIRECTORY = 'cache';

/** Picked, scratch and shared files. The orphan sweep deletes its old children. */
export const TEMPORARY_DIRECTORY = `${CACHE_DIRECTORY}/temporary`;

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  sizeBytes: number;
  modifiedAtMs: number;
}

/**
 * The app's private storage. Every path in the device interfaces is relative and `/`-separated,
 * because the iOS container moves on update. A path outside `CACHE_DIRECTORY` is in the document
 * directory. Writes, copies and moves create missing parent directories.
 */
export interface FileStore {
  /** A URI that an image or PDF view can load. Never stored. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  /** Direct children only; empty if the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** The names that `listDirectory` gives, without its native call per child. */
  listNames(path: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Copies a file or a directory to `targetPath`, which must not exist. */
  copy(sourcePath: string, targetPath: string): Promise<void>;
  /** Renames a file or a directory to `targetPath`, which must not exist. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  delete(path: string): Promise<void>;
  /** `null` if the platform does not report it. */
  getFreeBytes(): Promise<number | null>;
}
