import type { BarcodeCameraProps } from '@/device/views';

/** A typed code, on Enter, stands in for one camera frame. */
export function BarcodeCamera({ isTorchOn, onBarcode }: BarcodeCameraProps) {
  const background = `radial-gradient(circle, ${isTorchOn ? '#6b7280' : '#374151'}, #0b0f16)`;
  return (
    <div style={{ position: 'absolute', inset: 0, background }}>
      <input
        aria-label="Simulated barcode"
        placeholder="Simulated barcode"
        style={{ margin: 8, width: 130, border: 0, background: 'none', color: '#fff' }}
        onKeyDown={(event) => {
          if (event.key !== 'Enter') return;
          event.preventDefault();
          onBarcode(event.currentTarget.value);
        }}
      />
    </div>
  );
}
