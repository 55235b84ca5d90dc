import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../media';
import { createPickedPath, prepareTargetFile } from './filePaths';

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickDocument({ mimeTypes }) {
      // Android's own cache copy runs on the UI thread, which a large backup would freeze.
      const copyToCacheDirectory = Platform.OS === 'ios';
      const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory });
      const asset = result.assets?.[0];
      if (!asset) return null;

      const path = createPickedPath(asset.name);
      const source = new File(asset.uri);
      const target = prepareTargetFile(path);
      try {
        await (copyToCacheDirectory ? source.move(target) : source.copy(target));
      } catch (error) {
        target.parentDirectory.delete();
        throw error;
      }
      return { path, name: asset.name, sizeBytes: target.size };
    },
  };
}
