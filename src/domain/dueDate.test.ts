import { addCalendarDays, countDaysBetween } from './calendarDate';
import { calculateNextDueDate } from './dueDate';

describe.each(['America/Los_Angeles', 'Europe/Rome', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => globalThis.setProcessTimeZone(timeZone));

  test('the due date clamps to the end of a shorter month', () => {
    expect(calculateNextDueDate('2026-11-29', 3)).toBe('2027-02-28');
  });

  test('the due date keeps its day across a daylight-saving change', () => {
    expect(calculateNextDueDate('2027-01-15', 6)).toBe('2027-07-15');
  });

  test('days are added across a daylight-saving change', () => {
    expect(addCalendarDays('2027-03-01', 45)).toBe('2027-04-15');
  });

  test('days are counted across a daylight-saving change', () => {
    expect(countDaysBetween('2027-03-01', '2027-04-15')).toBe(45);
  });
});
