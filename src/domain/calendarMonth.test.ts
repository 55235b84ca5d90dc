import fc from 'fast-check';

import { countDaysBetween, parseCalendarDate } from './calendarDate';
import { getMonthEnd, getMonthStart, listMonthWeeks, shiftMonth } from './calendarMonth';

test.each([
  [1, '2026-12-28'],
  [0, '2026-12-27'],
  [6, '2026-12-26'],
])('with first weekday %i, January 2027 starts on %s', (firstWeekday, expected) => {
  expect(listMonthWeeks('2027-01-15', firstWeekday)[0][0]).toBe(expected);
});

test('a month that fills four weeks has no fifth', () => {
  expect(listMonthWeeks('2027-02-01', 1)).toHaveLength(4);
});

test('the month after 31 January is February', () => {
  expect(shiftMonth('2027-01-31', 1)).toBe('2027-02-01');
});

// Santiago's clocks skip midnight when daylight saving starts.
test.each(['America/Santiago', 'Australia/Sydney'])(
  'in %s the weeks cover the month with consecutive days',
  (timeZone) => {
    globalThis.setProcessTimeZone(timeZone);
    const monthOffsets = fc.integer({ min: 0, max: 36 });
    fc.assert(
      fc.property(monthOffsets, fc.integer({ min: 0, max: 6 }), (monthOffset, firstWeekday) => {
        const month = shiftMonth('2026-01-01', monthOffset);
        const days = listMonthWeeks(month, firstWeekday).flat();
        expect(parseCalendarDate(days[0]).getDay()).toBe(firstWeekday);
        expect(days.map((day) => countDaysBetween(days[0], day))).toEqual([...days.keys()]);
        expect(days).toEqual(expect.arrayContaining([getMonthStart(month), getMonthEnd(month)]));
      }),
    );
  },
);
