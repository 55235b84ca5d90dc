import { addCalendarDays, type CalendarDate, parseCalendarDate } from '@/domain/calendarDate';
import type { Reminder, ReminderFields } from '@/domain/reminder';

import type { Session } from './connection';
import {
  buildSelectList,
  deleteRecord,
  insertRecord,
  type Page,
  queryCount,
  queryJsonArray,
  queryRowsAsJson,
  type StoredRow,
  updateRecord,
} from './records';

const REMINDER_FIELDS = [
  'id',
  'title',
  'at',
  'priority',
  'customerId',
  'jobId',
  'calendarEventId',
  'done',
] satisfies (keyof Reminder)[];

/** A recheck's reminder is hidden with the other statutory dates. */
const IS_VISIBLE = '(job_id IS NULL OR (SELECT shows_statutory_dates FROM profile))';
/** Listing both values of `done` lets SQLite use the index on `(done, at)`. */
const IS_IN_RANGE = `done IN (0, 1) AND at >= ? AND at < ? AND ${IS_VISIBLE}`;

const toStartInstant = (date: CalendarDate) => parseCalendarDate(date).toISOString();
const toEndInstant = (date: CalendarDate) => toStartInstant(addCalendarDays(date, 1));

async function queryReminders(
  session: Session,
  condition: string,
  parameters: string[],
  { limit, offset }: Page,
): Promise<Reminder[]> {
  const rows = await queryRowsAsJson<StoredRow<Reminder>>(
    session,
    [...REMINDER_FIELDS, 'customerName'],
    `SELECT ${buildSelectList('reminders', REMINDER_FIELDS)}, customers.name AS customerName
     FROM reminders LEFT JOIN customers ON customers.id = reminders.customer_id
     WHERE ${condition} ORDER BY at, reminders.rowid LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  return rows.map((row) => ({ ...row, done: row.done === 1 }));
}

export function insertReminder(
  session: Session,
  fields: ReminderFields & { jobId?: string | null },
): Promise<string> {
  return insertRecord(session, 'reminders', { ...fields, done: false });
}

export function updateReminder(
  session: Session,
  id: string,
  changes: Partial<ReminderFields & Pick<Reminder, 'done' | 'calendarEventId'>>,
): Promise<void> {
  return updateRecord(session, 'reminders', id, changes);
}

export function deleteReminder(session: Session, id: string): Promise<void> {
  return deleteRecord(session, 'reminders', id);
}

export async function completeJobReminders(session: Session, jobId: string): Promise<void> {
  await session.runStatement('UPDATE reminders SET done = 1, updated_at = ? WHERE job_id = ?', [
    new Date().toISOString(),
    jobId,
  ]);
}

export async function findReminder(session: Session, id: string): Promise<Reminder | null> {
  const [reminder] = await queryReminders(session, 'reminders.id = ?', [id], {
    offset: 0,
    limit: 1,
  });
  return reminder ?? null;
}

/**
 * The open reminders and, so that a mistaken tap can be undone, those ticked `today`. One that
 * ended with its job has nothing to undo.
 */
export function listCurrentReminders(
  session: Session,
  today: CalendarDate,
  page: Page,
): Promise<Reminder[]> {
  const isTickedToday = `done = 1 AND reminders.updated_at >= ? AND NOT EXISTS (
    SELECT 1 FROM jobs WHERE jobs.id = job_id AND status IN ('done', 'cancelled'))`;
  return queryReminders(
    session,
    `(done = 0 OR (${isTickedToday})) AND ${IS_VISIBLE}`,
    [toStartInstant(today)],
    page,
  );
}

/** Up to the end of `lastDate`. */
export function countOpenReminders(session: Session, lastDate: CalendarDate): Promise<number> {
  return queryCount(
    session,
    `SELECT count(*) AS count FROM reminders WHERE done = 0 AND at < ? AND ${IS_VISIBLE}`,
    [toEndInstant(lastDate)],
  );
}

/** The earliest open reminders after `now`. */
export function listFutureReminders(
  session: Session,
  now: Date,
  limit: number,
): Promise<Reminder[]> {
  return queryReminders(session, `done = 0 AND at > ? AND ${IS_VISIBLE}`, [now.toISOString()], {
    offset: 0,
    limit,
  });
}

/** Open and done. */
export function listDayReminders(
  session: Session,
  date: CalendarDate,
  page: Page,
): Promise<Reminder[]> {
  return queryReminders(session, IS_IN_RANGE, [toStartInstant(date), toEndInstant(date)], page);
}

/** Of the open and done reminders from `firstDate` to `lastDate`, inclusive. */
export function listReminderInstants(
  session: Session,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Promise<string[]> {
  return queryJsonArray(
    session,
    `SELECT json_group_array(at) AS json FROM reminders WHERE ${IS_IN_RANGE}`,
    [toStartInstant(firstDate), toEndInstant(lastDate)],
  );
}
