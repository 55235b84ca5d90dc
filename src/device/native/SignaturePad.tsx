import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { lightTheme } from '@/theme';

import type { SignaturePadProps } from '../views';
import { awaitWithTimeout } from './timeout';

const READ_TIMEOUT_MS = 10_000;

// The screen has its own translated buttons and frame.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--body { bottom: 0; }
  .m-signature-pad--body canvas { border-radius: 0; box-shadow: none; }
  .m-signature-pad--body img, .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ ref, onStrokeEnd }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);
  const pendingReads = useRef<((base64: string | null) => void)[]>([]);

  useImperativeHandle(ref, () => ({
    clear: () => canvasRef.current?.clearSignature(),
    readSignature() {
      const read = new Promise<string | null>((resolve) => pendingReads.current.push(resolve));
      canvasRef.current?.readSignature();
      return awaitWithTimeout(read, READ_TIMEOUT_MS, 'readSignature');
    },
  }));

  function resolveReads(base64: string | null) {
    pendingReads.current.splice(0).forEach((resolve) => resolve(base64));
  }

  return (
    <SignatureCanvas
      ref={canvasRef}
      // The image is printed, so it is the same in both themes. A colour change would erase it.
      penColor={lightTheme.colors.ink}
      backgroundColor={lightTheme.colors.paper}
      minWidth={1}
      maxWidth={3}
      imageType="image/png"
      // Documents scale the image to fit, so the blank canvas around it would shrink the strokes.
      trimWhitespace
      webStyle={WEB_STYLE}
      onEnd={onStrokeEnd}
      onOK={(dataUrl) => resolveReads(dataUrl.slice(dataUrl.indexOf(',') + 1))}
      onEmpty={() => resolveReads(null)}
    />
  );
}
