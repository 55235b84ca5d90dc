import type { ImageReference } from '@/documents/html';

import type { ServiceContext } from './serviceContext';
import { createTemporaryPath } from './storedFiles';

const PHOTO_LONG_EDGE_PX = 1000;
const GRAPHIC_LONG_EDGE_PX = 700;
/** The print engine holds every decoded image at once, and dies silently without memory. */
const FULL_SIZE_PHOTO_COUNT = 30;

/** Past `FULL_SIZE_PHOTO_COUNT`, photos shrink so that their total pixel count stays constant. */
export function calculatePhotoLongEdgePx(photoCount: number): number {
  const scale = Math.min(1, Math.sqrt(FULL_SIZE_PHOTO_COUNT / photoCount));
  return Math.floor(PHOTO_LONG_EDGE_PX * scale);
}

async function readDataUri(
  context: ServiceContext,
  { path, kind }: ImageReference,
  photoLongEdgePx: number,
): Promise<string> {
  const { fileStore, imageConverter } = context.device;
  const format = kind === 'photo' ? 'jpeg' : 'png';
  const targetPath = createTemporaryPath(context, `image.${format}`);
  try {
    await imageConverter.convertImage({
      sourcePath: path,
      targetPath,
      format,
      maxLongEdgePx: kind === 'photo' ? photoLongEdgePx : GRAPHIC_LONG_EDGE_PX,
    });
    return `data:image/${format};base64,${await fileStore.readBase64(targetPath)}`;
  } finally {
    await fileStore.delete(targetPath);
  }
}

/** Data URIs by path, converted one at a time. A missing file gets no entry. */
export async function readImageDataUris(
  context: ServiceContext,
  images: ImageReference[],
  reportProgress: (fraction: number) => void,
): Promise<Map<string, string>> {
  const photoCount = images.filter(({ kind }) => kind === 'photo').length;
  const photoLongEdgePx = calculatePhotoLongEdgePx(photoCount);
  const dataUris = new Map<string, string>();
  for (const [index, image] of images.entries()) {
    if (!dataUris.has(image.path) && (await context.device.fileStore.exists(image.path))) {
      dataUris.set(image.path, await readDataUri(context, image, photoLongEdgePx));
    }
    reportProgress((index + 1) / images.length);
  }
  return dataUris;
}
