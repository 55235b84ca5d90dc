export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Picked files are in the cache directory, in their original format. */
export type PhotoPickResult =
  { status: 'picked'; paths: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  pickPhotos(options: { selectionLimit: number }): Promise<PhotoPickResult>;
  /** Photos picked before Android destroyed the activity; usually empty. */
  getPendingPhotoPaths(): Promise<string[]>;
}

export interface ImageConversion {
  sourcePath: string;
  targetPath: string;
  format: 'jpeg' | 'png';
  maxLongEdgePx: number;
}

export interface ImageConverter {
  /** Writes an upright copy that is reduced to `maxLongEdgePx` and never enlarged. */
  convertImage(conversion: ImageConversion): Promise<void>;
}

export interface PickedDocument {
  /** A copy in the cache directory. */
  path: string;
  /** The name that the user sees, with its extension. */
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** `null` if the user cancels. */
  pickDocument(options: { mimeTypes: string[] }): Promise<PickedDocument | null>;
}

export interface CameraPermission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}
