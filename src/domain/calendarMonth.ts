import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import {
  addCalendarDays,
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from './calendarDate';

export const MARKER_KINDS = ['overdue', 'upcoming', 'reminder', 'completed'] as const;

export type MarkerKind = (typeof MARKER_KINDS)[number];
export type MarkerCounts = Partial<Record<MarkerKind, number>>;

const DAYS_PER_WEEK = 7;

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-${getDaysInMonth(parseCalendarDate(date))}`;
}

/** The first day of the month that is `monthCount` months after that of `date`. */
export function shiftMonth(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(getMonthStart(date)), monthCount));
}

/** The whole weeks that cover the month of `date`. `firstWeekday` is 0 for Sunday. */
export function listMonthWeeks(date: CalendarDate, firstWeekday: number): CalendarDate[][] {
  const monthStart = parseCalendarDate(getMonthStart(date));
  const leadingDayCount = (monthStart.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + getDaysInMonth(monthStart)) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addCalendarDays(getMonthStart(date), weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
