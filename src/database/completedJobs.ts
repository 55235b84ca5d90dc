import type { CalendarDate } from '@/domain/calendarDate';
import type { JobKind } from '@/domain/job';

import type { Session } from './connection';
import type { Page } from './records';

export interface CompletedJobSummary {
  id: string;
  kind: JobKind;
  systemLabel: string;
  customerName: string;
}

/** From `firstDate` to `lastDate`, inclusive. A date without jobs has no row. */
export function countCompletedJobsByDate(
  session: Session,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Promise<{ date: CalendarDate; count: number }[]> {
  return session.queryRows(
    `SELECT done_date AS date, count(*) AS count FROM jobs
     WHERE done_date BETWEEN ? AND ? GROUP BY done_date`,
    [firstDate, lastDate],
  );
}

export function listDayCompletedJobs(
  session: Session,
  date: CalendarDate,
  { limit, offset }: Page,
): Promise<CompletedJobSummary[]> {
  return session.queryRows(
    `SELECT jobs.id, jobs.kind, systems.label AS systemLabel, customers.name AS customerName
     FROM jobs
     JOIN systems ON systems.id = jobs.system_id
     JOIN customers ON customers.id = systems.customer_id
     WHERE jobs.done_date = ? ORDER BY jobs.done_at, jobs.rowid LIMIT ? OFFSET ?`,
    [date, limit, offset],
  );
}
