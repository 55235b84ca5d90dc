import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

import { SignaturePad } from './SignaturePad';

jest.mock('react-native-signature-canvas', () => jest.fn(() => null));

/** The library answers `readSignature` through a callback prop, which `answerRead` calls. */
function renderPad(answerRead) {
  const ref = createRef();
  render(<SignaturePad ref={ref} onStrokeEnd={jest.fn()} />);
  const [canvasProps] = SignatureCanvas.mock.lastCall;
  canvasProps.ref.current = { readSignature: () => answerRead(canvasProps) };
  return ref.current;
}

afterEach(() => jest.useRealTimers());

it('reads the signature without the data URL prefix', async () => {
  const pad = renderPad(({ onOK }) => onOK('data:image/png;base64,AQID'));
  expect(await pad.readSignature()).toBe('AQID');
});

it('reads null from an empty pad', async () => {
  const pad = renderPad(({ onEmpty }) => onEmpty());
  expect(await pad.readSignature()).toBeNull();
});

it('rejects when the web view never answers', async () => {
  jest.useFakeTimers();
  const reading = renderPad(() => undefined).readSignature();
  jest.runAllTimers();
  await expect(reading).rejects.toThrow('did not settle');
});
