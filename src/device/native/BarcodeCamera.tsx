import { type BarcodeSettings, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { BarcodeCameraProps } from '../views';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'code128',
    'code39',
    'code93',
    'itf14',
    'datamatrix',
    'qr',
  ],
};

export function BarcodeCamera({ isTorchOn, onBarcode }: BarcodeCameraProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      // Android's `data` is a display value; `raw` is the payload.
      onBarcodeScanned={({ raw, data }) => onBarcode(raw ?? data)}
    />
  );
}
