import TextRecognition from '@react-native-ml-kit/text-recognition';

import { resolveFile } from './filePaths';

export async function recognizeText(imagePath: string): Promise<string> {
  const result = await TextRecognition.recognize(resolveFile(imagePath).uri);
  return result.text;
}
