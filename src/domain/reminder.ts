import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';

import { type CalendarDate, parseCalendarDate, toCalendarDate } from './calendarDate';

export const REMINDER_PRIORITIES = ['low', 'normal', 'high'] as const;

export type ReminderPriority = (typeof REMINDER_PRIORITIES)[number];

export interface ReminderFields {
  title: string;
  /** An ISO instant in UTC. */
  at: string;
  priority: ReminderPriority;
  customerId: string | null;
}

export interface Reminder extends ReminderFields {
  id: string;
  /** The planned leak recheck that this reminder announces. */
  jobId: string | null;
  /** Only records that an event was added: the app cannot read the phone's calendar. */
  calendarEventId: string | null;
  done: boolean;
  customerName: string | null;
}

const DEFAULT_HOUR = 9;

/** The local time of day of `time`, on `date`. */
export function combineDateAndTime(date: CalendarDate, time: Date): Date {
  return set(parseCalendarDate(date), { hours: time.getHours(), minutes: time.getMinutes() });
}

/** 09:00 on a future `date`, otherwise the next full hour. */
export function suggestReminderTime(now: Date, date?: CalendarDate): Date {
  if (date !== undefined && date > toCalendarDate(now)) {
    return set(parseCalendarDate(date), { hours: DEFAULT_HOUR });
  }
  return addHours(startOfHour(now), 1);
}
