import { addCalendarDays, type CalendarDate, toCalendarDate } from '@/domain/calendarDate';

export function getDateFromToday(dayOffset: number): CalendarDate {
  return addCalendarDays(toCalendarDate(new Date()), dayOffset);
}
