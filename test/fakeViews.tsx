/** Drive these with `fireEvent`, as in `fireEvent(screen.getByTestId('barcode-camera'), 'barcode', code)`. */
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** One black pixel. */
export const SIGNATURE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==';

export function BarcodeCamera(props) {
  return <View testID="barcode-camera" {...props} />;
}

export function DateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

export function PdfViewer({ ref, ...props }) {
  const [pageNumber, setPageNumber] = useState(props.initialPageNumber);
  useImperativeHandle(ref, () => ({ goToPage: setPageNumber }));
  return <View testID="pdf-viewer" {...props} pageNumber={pageNumber} />;
}

export function SignaturePad({ ref, onStrokeEnd }) {
  const [hasInk, setHasInk] = useState(false);
  useImperativeHandle(ref, () => ({
    clear: () => setHasInk(false),
    readSignature: async () => (hasInk ? SIGNATURE_BASE64 : null),
  }));
  function drawStroke() {
    setHasInk(true);
    onStrokeEnd();
  }
  return <View testID="signature-pad" onDraw={drawStroke} />;
}
