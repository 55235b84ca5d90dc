import { type PointerEvent, useImperativeHandle, useRef } from 'react';

import type { SignaturePadProps } from '@/device/views';

export function SignaturePad({ ref, onStrokeEnd }: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const hasInkRef = useRef(false);

  useImperativeHandle(ref, () => ({
    clear() {
      canvasRef.current?.getContext('2d')?.reset();
      hasInkRef.current = false;
    },
    readSignature: async () =>
      (hasInkRef.current && canvasRef.current?.toDataURL().split(',')[1]) || null,
  }));

  function startStroke({ currentTarget: canvas }: PointerEvent<HTMLCanvasElement>) {
    if (!hasInkRef.current)
      Object.assign(canvas, { width: canvas.clientWidth, height: canvas.clientHeight });
    canvas.getContext('2d')?.beginPath();
  }

  function extendStroke({ buttons, currentTarget, nativeEvent }: PointerEvent<HTMLCanvasElement>) {
    const context = currentTarget.getContext('2d');
    if (buttons === 0 || !context) return;
    context.lineWidth = 3;
    context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
    context.stroke();
    hasInkRef.current = true;
  }

  return (
    <canvas
      ref={canvasRef}
      data-testid="signature-pad"
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        background: '#fff',
        touchAction: 'none',
      }}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={onStrokeEnd}
    />
  );
}
