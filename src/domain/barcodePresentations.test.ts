import { createPresentationTracker } from './barcodePresentations';

function countPresentations(frames, tracker = createPresentationTracker()) {
  return frames.filter(([payload, nowMs]) => tracker.registerFrame(payload, nowMs)).length;
}

function buildFrames(payloads, frameCount, intervalMs) {
  return Array.from({ length: frameCount }, (_, index) => [
    payloads[index % payloads.length],
    index * intervalMs,
  ]);
}

test('a code that is detected only intermittently counts once', () => {
  expect(countPresentations(buildFrames(['A'], 10, 900))).toBe(1);
});

test('a code counts again after an absence of one second', () => {
  expect(countPresentations(buildFrames(['A'], 3, 1000))).toBe(3);
});

test('two codes in view count once each', () => {
  expect(countPresentations(buildFrames(['A', 'B'], 90, 33))).toBe(2);
});

test('a code that alternates between UPC-A and EAN-13 counts once', () => {
  expect(countPresentations(buildFrames(['096619663712', '0096619663712'], 10, 33))).toBe(1);
});

test('a blank payload never counts', () => {
  expect(countPresentations([[' ', 0]])).toBe(0);
});

test('a code that is still in view when the camera restarts does not count again', () => {
  const tracker = createPresentationTracker();
  tracker.registerFrame('A', 0);
  tracker.resumeTracking(60_000);
  expect(tracker.registerFrame('A', 61_500)).toBe(false);
  expect(tracker.registerFrame('A', 63_000)).toBe(true);
});
