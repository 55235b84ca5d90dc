/** The reads behind Today and the calendar that span due items, reminders and closed jobs. */
import {
  type CompletedJobSummary,
  countCompletedJobsByDate,
  listDayCompletedJobs,
} from '@/database/completedJobs';
import type { Session } from '@/database/connection';
import { countDueItemsByDate, listDayDueItems } from '@/database/dueItems';
import type { Page } from '@/database/records';
import { countOpenReminders, listDayReminders, listReminderInstants } from '@/database/reminders';
import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate';
import {
  getMonthEnd,
  getMonthStart,
  type MarkerCounts,
  type MarkerKind,
} from '@/domain/calendarMonth';
import { type DueItem, type DueScope, getDueStatus } from '@/domain/dueItem';
import type { Reminder } from '@/domain/reminder';

/** About four entries fit below the month. */
export const DAY_PAGE_SIZE = 20;

export interface TodayCounts {
  overdue: number;
  dueToday: number;
  reminders: number;
}

export type DayEntry =
  | ({ type: 'reminder' } & Reminder)
  | ({ type: 'due'; customerName: string } & DueItem)
  | ({ type: 'completed' } & CompletedJobSummary);

/** The free tier's Today has reminders only, so nothing else counts there. */
export async function loadTodayCounts(session: Session, scope: DueScope): Promise<TodayCounts> {
  const { today, includesPlans } = scope;
  const counts = { overdue: 0, dueToday: 0, reminders: await countOpenReminders(session, today) };
  const dateCounts = includesPlans ? await countDueItemsByDate(session, scope, today) : [];
  for (const { date, count } of dateCounts)
    counts[date === today ? 'dueToday' : 'overdue'] += count;
  return counts;
}

/** For each day of the month of `date` that has anything. */
export async function loadMonthMarkers(
  session: Session,
  scope: DueScope,
  date: CalendarDate,
): Promise<Record<CalendarDate, MarkerCounts>> {
  const firstDate = getMonthStart(date);
  const lastDate = getMonthEnd(date);
  const markers: Record<CalendarDate, MarkerCounts> = {};
  function addMarker(markedDate: CalendarDate, kind: MarkerKind, count: number) {
    const counts = (markers[markedDate] ??= {});
    counts[kind] = (counts[kind] ?? 0) + count;
  }

  for (const row of await countDueItemsByDate(session, scope, lastDate, firstDate)) {
    const isOverdue = getDueStatus(row.date, scope.today) === 'overdue';
    addMarker(row.date, isOverdue ? 'overdue' : 'upcoming', row.count);
  }
  for (const instant of await listReminderInstants(session, firstDate, lastDate)) {
    addMarker(toCalendarDate(new Date(instant)), 'reminder', 1);
  }
  for (const row of await countCompletedJobsByDate(session, firstDate, lastDate)) {
    addMarker(row.date, 'completed', row.count);
  }
  return markers;
}

/** Reminders, then due items, then closed jobs. */
export async function listDayEntries(
  session: Session,
  scope: DueScope,
  date: CalendarDate,
  { offset, limit }: Page,
): Promise<DayEntry[]> {
  // Each source fills what the earlier ones left of the pages up to this one.
  const getRemainingPage = (loadedCount: number) => ({
    offset: 0,
    limit: offset + limit - loadedCount,
  });
  const reminders = await listDayReminders(session, date, getRemainingPage(0));
  const dueItems = await listDayDueItems(session, scope, date, getRemainingPage(reminders.length));
  const completedJobs = await listDayCompletedJobs(
    session,
    date,
    getRemainingPage(reminders.length + dueItems.length),
  );
  return [
    ...reminders.map((reminder) => ({ type: 'reminder' as const, ...reminder })),
    ...dueItems.map((item) => ({ type: 'due' as const, ...item })),
    ...completedJobs.map((job) => ({ type: 'completed' as const, ...job })),
  ].slice(offset);
}
