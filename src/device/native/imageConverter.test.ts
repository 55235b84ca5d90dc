import { ImageManipulator } from 'expo-image-manipulator';

import { writeLibraryFile } from '../../../test/nativeEnvironment';
import { createFileStore } from './fileStore';
import { createImageConverter } from './imageConverter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** Like the library, `resize` also enlarges, and distorts when given both dimensions. */
function mockSourceImage(sourceSize, saveError) {
  let size = sourceSize;
  const context = {
    images: [],
    release: jest.fn(),
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: width ?? size.width * scale, height: height ?? size.height * scale };
      return context;
    },
    async renderAsync() {
      const image = {
        ...size,
        release: jest.fn(),
        async saveAsync({ format }) {
          if (saveError) throw saveError;
          return { uri: writeLibraryFile('saved', `${image.width}x${image.height} ${format}`) };
        },
      };
      context.images.push(image);
      return image;
    },
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  return context;
}

const convertImage = (format) =>
  createImageConverter().convertImage({
    sourcePath: 'cache/source.heic',
    targetPath: 'photos/target',
    format,
    maxLongEdgePx: 2048,
  });

it.each([
  [4096, 3072, 'jpeg', '2048x1536 jpeg'],
  [3072, 4096, 'jpeg', '1536x2048 jpeg'],
  [640, 480, 'jpeg', '640x480 jpeg'],
  [640, 480, 'png', '640x480 png'],
])('converts %ix%i as %s to %s', async (width, height, format, expected) => {
  mockSourceImage({ width, height });
  await convertImage(format);
  expect(await createFileStore().readText('photos/target')).toBe(expected);
});

it('releases every bitmap when saving fails', async () => {
  const context = mockSourceImage({ width: 4096, height: 3072 }, new Error('ENOSPC'));
  await expect(convertImage('jpeg')).rejects.toThrow('ENOSPC');
  const releaseCounts = [context, ...context.images].map(
    ({ release }) => release.mock.calls.length,
  );
  expect(releaseCounts).toEqual([1, 1, 1]);
});
