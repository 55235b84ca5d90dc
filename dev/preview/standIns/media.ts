import { CACHE_DIRECTORY, type FileStore } from '@/device/fileStore';
import type {
  DocumentPicker,
  ImageConverter,
  PermissionStatus,
  PhotoPicker,
  PhotoPickResult,
} from '@/device/media';

async function pickFiles(fileStore: FileStore, accept: string, multiple: boolean) {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => {
      const path = `${CACHE_DIRECTORY}/${crypto.randomUUID()}`;
      await fileStore.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
      return { path, name: file.name, sizeBytes: file.size };
    }),
  );
}

export function createInputPhotoPicker(
  fileStore: FileStore,
  cameraStatus: PermissionStatus,
): PhotoPicker {
  async function pickPhotos({
    selectionLimit,
  }: {
    selectionLimit: number;
  }): Promise<PhotoPickResult> {
    const files = await pickFiles(fileStore, 'image/*', selectionLimit > 1);
    const paths = files.slice(0, selectionLimit).map((file) => file.path);
    return paths.length > 0 ? { status: 'picked', paths } : { status: 'cancelled' };
  }
  return {
    pickPhotos,
    takePhoto: async () =>
      cameraStatus === 'denied' ? { status: 'denied' } : pickPhotos({ selectionLimit: 1 }),
    getPendingPhotoPaths: async () => [],
  };
}

export function createInputDocumentPicker(fileStore: FileStore): DocumentPicker {
  return {
    pickDocument: async ({ mimeTypes }) =>
      (await pickFiles(fileStore, mimeTypes.join(), false))[0] ?? null,
  };
}

export function createCanvasImageConverter(fileStore: FileStore): ImageConverter {
  return {
    async convertImage({ sourcePath, targetPath, format, maxLongEdgePx }) {
      const image = await createImageBitmap(
        await (await fetch(fileStore.getUri(sourcePath))).blob(),
      );
      const scale = Math.min(1, maxLongEdgePx / Math.max(image.width, image.height));
      const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
      canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: 0.8 });
      await fileStore.writeBytes(targetPath, new Uint8Array(await blob.arrayBuffer()));
    },
  };
}
