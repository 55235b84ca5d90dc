import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageConverter } from '../media';
import { moveIntoStore, resolveFile } from './filePaths';

const JPEG_QUALITY = 0.8;

export function createImageConverter(): ImageConverter {
  return {
    async convertImage({ sourcePath, targetPath, format, maxLongEdgePx }) {
      const context = ImageManipulator.manipulate(resolveFile(sourcePath).uri);
      let upright: ImageRef | undefined;
      let reduced: ImageRef | undefined;
      try {
        // The first render applies the orientation, which decides the long edge.
        upright = await context.renderAsync();
        if (Math.max(upright.width, upright.height) > maxLongEdgePx) {
          const longEdge = upright.width >= upright.height ? 'width' : 'height';
          reduced = await context.resize({ [longEdge]: maxLongEdgePx }).renderAsync();
        }
        const { uri } = await (reduced ?? upright).saveAsync(
          format === 'png'
            ? { format: SaveFormat.PNG }
            : { format: SaveFormat.JPEG, compress: JPEG_QUALITY },
        );
        await moveIntoStore(uri, targetPath);
      } finally {
        // A decoded photo holds tens of megabytes that the garbage collector does not see.
        reduced?.release();
        upright?.release();
        context.release();
      }
    },
  };
}
