import { Camera } from 'expo-camera';

import type { CameraPermission } from '../media';

export function createCameraPermission(): CameraPermission {
  return {
    getStatus: async () => (await Camera.getCameraPermissionsAsync()).status,
    request: async () => (await Camera.requestCameraPermissionsAsync()).status,
  };
}
