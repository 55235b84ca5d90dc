import { normalizeBarcode } from './barcode';

/** Longer than the frames that a held code misses while the camera refocuses. */
const MINIMUM_ABSENCE_MS = 1000;
const CAMERA_STARTUP_MS = 1000;

export interface PresentationTracker {
  /** `true` if the code has just come into view, `false` if it is still held there. */
  registerFrame(payload: string, nowMs: number): boolean;
  /** Call when the camera restarts, so that the time without frames is not an absence. */
  resumeTracking(nowMs: number): void;
}

/** The camera reports a code on every frame, so a fixed cooldown would count a held code again. */
export function createPresentationTracker(): PresentationTracker {
  const lastSeenMsByKey = new Map<string, number>();
  return {
    registerFrame(payload, nowMs) {
      for (const [key, lastSeenMs] of lastSeenMsByKey) {
        if (nowMs - lastSeenMs >= MINIMUM_ABSENCE_MS) lastSeenMsByKey.delete(key);
      }
      const key = normalizeBarcode(payload);
      const isNewPresentation = key !== '' && !lastSeenMsByKey.has(key);
      lastSeenMsByKey.set(key, nowMs);
      return isNewPresentation;
    },
    resumeTracking(nowMs) {
      for (const key of lastSeenMsByKey.keys()) lastSeenMsByKey.set(key, nowMs + CAMERA_STARTUP_MS);
    },
  };
}
