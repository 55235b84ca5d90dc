import TextRecognition from '@react-native-ml-kit/text-recognition';

import type { TextRecognizer } from '../manualReading';
import { resolveFile } from './filePaths';

export function createTextRecognizer(): TextRecognizer {
  return {
    async recognizeText(imagePath) {
      const result = await TextRecognition.recognize(resolveFile(imagePath).uri);
      return result.text;
    },
  };
}
