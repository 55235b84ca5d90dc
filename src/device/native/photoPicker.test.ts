import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createCodedError, setPlatform, writeLibraryFile } from '../../../test/nativeEnvironment';
import { createFileStore } from './fileStore';
import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const picker = createPhotoPicker();
const readFiles = (paths) => Promise.all(paths.map(createFileStore().readText));
const createResult = (...names) => ({
  canceled: false,
  assets: names.map((name) => ({ uri: writeLibraryFile(name, name) })),
});

it('returns the photo taken, in its original format', async () => {
  launchCameraAsync.mockResolvedValueOnce(createResult('a.heic'));
  expect(await picker.takePhoto()).toEqual({
    status: 'picked',
    paths: [expect.stringMatching(/^cache\/temporary\/.+\.heic$/)],
  });
});

it('does not open the camera without permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await picker.takePhoto()).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it("reports a refusal of Android 9's storage prompt as denied", async () => {
  launchCameraAsync.mockRejectedValueOnce(createCodedError('ERR_USER_REJECTED_PERMISSIONS'));
  expect(await picker.takePhoto()).toEqual({ status: 'denied' });
});

it('keeps the order of selection', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce(createResult('b.jpg', 'a.jpg'));
  const { paths } = await picker.pickPhotos({ selectionLimit: 5 });
  expect(await readFiles(paths)).toEqual(['b.jpg', 'a.jpg']);
  expect(launchImageLibraryAsync.mock.calls[0][0].orderedSelection).toBe(true);
});

it("stays within the Android picker's selection limit", async () => {
  setPlatform('android');
  await picker.pickPhotos({ selectionLimit: 500 });
  expect(launchImageLibraryAsync.mock.calls[0][0].selectionLimit).toBe(100);
});

it('reports a cancellation', async () => {
  expect(await picker.pickPhotos({ selectionLimit: 1 })).toEqual({ status: 'cancelled' });
});

it('recovers a photo taken before the activity was destroyed', async () => {
  getPendingResultAsync.mockResolvedValueOnce(createResult('a.jpg'));
  expect(await readFiles(await picker.getPendingPhotoPaths())).toEqual(['a.jpg']);
});

it.each([null, { code: 'ERR', message: 'failed' }, { canceled: true, assets: null }])(
  'recovers nothing from the pending result %j',
  async (result) => {
    getPendingResultAsync.mockResolvedValueOnce(result);
    expect(await picker.getPendingPhotoPaths()).toEqual([]);
  },
);
