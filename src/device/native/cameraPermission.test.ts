import { Camera } from 'expo-camera';

import { createCameraPermission } from './cameraPermission';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
    requestCameraPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  },
}));

it('prompts only on request', async () => {
  const permission = createCameraPermission();
  expect(await permission.getStatus()).toBe('undetermined');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(await permission.request()).toBe('denied');
});
