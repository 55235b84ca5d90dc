import TextRecognition from '@react-native-ml-kit/text-recognition';

import { CACHE_URI } from '../../../test/nativeEnvironment';
import { recognizeText } from './textRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(async () => ({ text: 'Alarm E21', blocks: [] })),
}));

it('recognizes the text of a file URI', async () => {
  expect(await recognizeText('cache/page.jpg')).toBe('Alarm E21');
  expect(TextRecognition.recognize).toHaveBeenCalledWith(`${CACHE_URI}/cache/page.jpg`);
});
