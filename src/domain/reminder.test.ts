import { combineDateAndTime, suggestReminderTime } from './reminder';

test.each([
  ['America/New_York', '2027-03-13T16:30', '2027-03-14', '2027-03-14T20:30:00.000Z'],
  ['Europe/Rome', '2027-10-30T16:30', '2027-10-31', '2027-10-31T15:30:00.000Z'],
])('in %s a time keeps its hour across a daylight-saving change', (zone, time, date, expected) => {
  globalThis.setProcessTimeZone(zone);
  expect(combineDateAndTime(date, new Date(time)).toISOString()).toBe(expected);
});

test('a new reminder suggests the next full hour', () => {
  expect(suggestReminderTime(new Date('2027-01-11T23:20'))).toEqual(new Date('2027-01-12T00:00'));
});

test('a new reminder on a future day suggests the morning', () => {
  expect(suggestReminderTime(new Date('2027-01-11T14:20'), '2027-01-20')).toEqual(
    new Date('2027-01-20T09:00'),
  );
});
