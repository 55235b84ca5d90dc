/** The demo job's pictures, drawn as BMP files: the one format that needs no encoder. */
type Color = [red: number, green: number, blue: number];

const HEADER_SIZE_BYTES = 54;
const BYTES_PER_PIXEL = 3;

/** `width` must be a multiple of 4, which leaves the rows without padding. */
function encodeBitmap(width: number, height: number, getColor: (x: number, y: number) => Color) {
  const bytes = new Uint8Array(HEADER_SIZE_BYTES + width * height * BYTES_PER_PIXEL);
  const header = new DataView(bytes.buffer);
  bytes.set([0x42, 0x4d]);
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, HEADER_SIZE_BYTES, true);
  header.setUint32(14, 40, true);
  header.setInt32(18, width, true);
  header.setInt32(22, -height, true);
  header.setUint16(26, 1, true);
  header.setUint16(28, BYTES_PER_PIXEL * 8, true);
  for (let index = 0; index < width * height; index++) {
    const color = getColor(index % width, Math.floor(index / width));
    bytes.set(color.reverse(), HEADER_SIZE_BYTES + index * BYTES_PER_PIXEL);
  }
  return bytes;
}

function getCondenserBrightness(x: number, y: number): number {
  const radius = Math.hypot(x - 195, y - 180);
  const angle = Math.atan2(y - 180, x - 195);
  if (x < 50 || x > 430 || y < 45 || y > 315) return y > 300 ? 110 : 175 - y / 8;
  if (radius < 22) return 205;
  if (radius < 112 && radius % 11 < 2.5) return 190;
  if (radius < 112) return Math.sin(angle * 4 + radius / 35) > 0 ? 95 : 35;
  return x > 335 && x < 410 && y > 75 && y < 285 && y % 14 < 6 ? 90 : 232 - y / 12;
}

export function drawCondenserPhoto({ isDirty }: { isDirty: boolean }): Uint8Array {
  return encodeBitmap(480, 360, (x, y) => {
    const brightness = getCondenserBrightness(x, y);
    if (!isDirty) return [brightness * 0.95, brightness, brightness * 1.06];
    const stained = brightness * (0.8 + 0.12 * Math.sin(x / 37) * Math.cos(y / 29 + x / 90));
    return [stained, stained * 0.9, stained * 0.72];
  });
}

export function drawSignature(): Uint8Array {
  const [width, height] = [480, 180];
  const inkIndexes = new Set<number>();
  for (let phase = 0; phase < 44; phase += 0.004) {
    const amplitude = 14 + 50 * Math.exp(-phase / 7) + 10 * Math.sin(phase / 3);
    const x = Math.round(60 + phase * 8 + 17 * Math.cos(phase));
    const y = Math.round(100 - phase / 3 + amplitude * Math.sin(phase * 1.1));
    for (const offset of [0, 1, 2, width, width + 1, width + 2]) {
      inkIndexes.add(y * width + x + offset);
    }
  }
  return encodeBitmap(width, height, (x, y) =>
    inkIndexes.has(y * width + x) ? [0, 0, 0] : [255, 255, 255],
  );
}
