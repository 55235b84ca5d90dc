import { createEmptyReadings, deriveReadings } from './jobReadings';

const readings = { ...createEmptyReadings(1.013), lpBar: 4, suctionTempC: 8 };

test('superheat comes from the dew point at the gauge pressure', () => {
  expect(deriveReadings(readings, 'R-407C').superheatK).toBeCloseTo(5.6, 1);
});

test('a lower atmospheric pressure gives a higher superheat', () => {
  expect(
    deriveReadings({ ...readings, atmosphericBar: 0.81 }, 'R-407C').superheatK,
  ).toBeGreaterThan(6.5);
});

test.each([
  ['a pressure out of range', { lpBar: 400 }, 'R-407C'],
  ['a missing temperature', { suctionTempC: null }, 'R-407C'],
  ['an unlisted refrigerant', {}, 'Blend X'],
])('%s clears an earlier superheat', (_name, changes, refrigerantCode) => {
  expect(
    deriveReadings({ ...readings, superheatK: 5, ...changes }, refrigerantCode).superheatK,
  ).toBeNull();
});
