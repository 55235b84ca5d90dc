import type { ServiceContext } from './serviceContext';
import type { NewFile } from './storedFiles';

const PHOTO_LONG_EDGE_PX = 2048;

/** For `saveFilesWithRecords`: an upright JPEG of the picked image, reduced but never enlarged. */
export function createPhotoFile({ device }: ServiceContext, sourcePath: string): NewFile {
  return {
    extension: 'jpg',
    write: (targetPath) =>
      device.imageConverter.convertImage({
        sourcePath,
        targetPath,
        format: 'jpeg',
        maxLongEdgePx: PHOTO_LONG_EDGE_PX,
      }),
  };
}
