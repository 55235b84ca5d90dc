import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { BarcodeCamera } from './BarcodeCamera';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));

const getCameraProps = () => CameraView.mock.lastCall[0];

it.each([
  [{ data: 'display', raw: 'payload' }, 'payload'],
  [{ data: '4006381333931' }, '4006381333931'],
])('reports the payload of %j', (result, expected) => {
  const onBarcode = jest.fn();
  render(<BarcodeCamera isTorchOn={false} onBarcode={onBarcode} />);
  getCameraProps().onBarcodeScanned(result);
  expect(onBarcode).toHaveBeenCalledWith(expected);
});

it('turns the torch on', () => {
  render(<BarcodeCamera isTorchOn onBarcode={jest.fn()} />);
  expect(getCameraProps().enableTorch).toBe(true);
});
