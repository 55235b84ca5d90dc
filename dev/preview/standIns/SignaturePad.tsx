import { type PointerEvent, useImperativeHandle, useRef } from 'react';

import type { SignaturePadProps } from '@/device/views';

const LINE_WIDTH = 3;

type Point = { x: number; y: number };

function cropToPoints(canvas: HTMLCanvasElement, points: Point[]): HTMLCanvasElement {
  const left = Math.min(...points.map(({ x }) => x)) - LINE_WIDTH;
  const top = Math.min(...points.map(({ y }) => y)) - LINE_WIDTH;
  const cropped = document.createElement('canvas');
  cropped.width = Math.max(...points.map(({ x }) => x)) + LINE_WIDTH - left;
  cropped.height = Math.max(...points.map(({ y }) => y)) + LINE_WIDTH - top;
  cropped.getContext('2d')?.drawImage(canvas, -left, -top);
  return cropped;
}

export function SignaturePad({ ref, onStrokeEnd }: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const pointsRef = useRef<Point[]>([]);

  useImperativeHandle(ref, () => ({
    clear() {
      canvasRef.current?.getContext('2d')?.reset();
      pointsRef.current = [];
    },
    async readSignature() {
      if (!canvasRef.current || pointsRef.current.length === 0) return null;
      return cropToPoints(canvasRef.current, pointsRef.current).toDataURL().split(',')[1] ?? null;
    },
  }));

  function startStroke({ currentTarget: canvas }: PointerEvent<HTMLCanvasElement>) {
    if (pointsRef.current.length === 0)
      Object.assign(canvas, { width: canvas.clientWidth, height: canvas.clientHeight });
    canvas.getContext('2d')?.beginPath();
  }

  function extendStroke({ buttons, currentTarget, nativeEvent }: PointerEvent<HTMLCanvasElement>) {
    const context = currentTarget.getContext('2d');
    if (buttons === 0 || !context) return;
    const { offsetX: x, offsetY: y } = nativeEvent;
    context.lineWidth = LINE_WIDTH;
    context.lineTo(x, y);
    context.stroke();
    pointsRef.current.push({ x, y });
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
