import { addMonths } from 'date-fns/addMonths';

import { type CalendarDate, parseCalendarDate, toCalendarDate } from './calendarDate';

/** Adds `intervalMonths` to `doneDate`, clamping to the end of a shorter month. */
export function calculateNextDueDate(doneDate: CalendarDate, intervalMonths: number): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(doneDate), intervalMonths));
}
