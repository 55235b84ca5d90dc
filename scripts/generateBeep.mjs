// Writes the scanner's beep as 16-bit mono PCM. Run: node scripts/generateBeep.mjs
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
// Above the hum of a plant room, and where a phone's speaker is loudest.
const FREQUENCY_HZ = 2_400;
const DURATION_S = 0.11;
// A tone that starts or stops abruptly clicks.
const FADE_S = 0.008;
const PEAK_AMPLITUDE = 0.7 * 0x7fff;

function createSamples() {
  const sampleCount = Math.round(DURATION_S * SAMPLE_RATE_HZ);
  const samples = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
  for (let index = 0; index < sampleCount; index += 1) {
    const timeS = index / SAMPLE_RATE_HZ;
    const gain = Math.min(1, timeS / FADE_S, (DURATION_S - timeS) / FADE_S);
    const amplitude = PEAK_AMPLITUDE * gain * Math.sin(2 * Math.PI * FREQUENCY_HZ * timeS);
    samples.writeInt16LE(Math.round(amplitude), index * BYTES_PER_SAMPLE);
  }
  return samples;
}

function createChunk(id, ...parts) {
  const content = Buffer.concat(parts);
  const size = Buffer.alloc(4);
  size.writeUInt32LE(content.length);
  return Buffer.concat([Buffer.from(id), size, content]);
}

function createFormat() {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0); // PCM
  format.writeUInt16LE(1, 2); // Channel count
  format.writeUInt32LE(SAMPLE_RATE_HZ, 4);
  format.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(8 * BYTES_PER_SAMPLE, 14);
  return format;
}

writeFileSync(
  new URL('../assets/beep.wav', import.meta.url),
  createChunk(
    'RIFF',
    Buffer.from('WAVE'),
    createChunk('fmt ', createFormat()),
    createChunk('data', createSamples()),
  ),
);
