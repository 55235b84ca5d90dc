import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPicker, PhotoPickResult } from '../media';
import { hasErrorCode } from './errorCode';
import { createPickedPath, moveIntoStore } from './filePaths';

// Android's photo picker throws on a higher limit.
const ANDROID_MAX_SELECTION = 100;

function storeAssets(assets: ImagePickerAsset[]): Promise<string[]> {
  return Promise.all(
    assets.map(async ({ uri }) => {
      const path = createPickedPath(uri);
      await moveIntoStore(uri, path);
      return path;
    }),
  );
}

async function toPickResult(result: ImagePickerResult): Promise<PhotoPickResult> {
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', paths: await storeAssets(result.assets) };
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async takePhoto() {
      const permission = await requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };
      try {
        return await toPickResult(await launchCameraAsync({ mediaTypes: 'images' }));
      } catch (error) {
        // Before Android 10 the launch also asks for storage access.
        if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
        throw error;
      }
    },
    // The system picker needs no permission.
    async pickPhotos({ selectionLimit }) {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit !== 1,
        selectionLimit:
          Platform.OS === 'android'
            ? Math.min(selectionLimit, ANDROID_MAX_SELECTION)
            : selectionLimit,
        orderedSelection: true,
      });
      return toPickResult(result);
    },
    async getPendingPhotoPaths() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? storeAssets(result.assets ?? []) : [];
    },
  };
}
