import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import type { DueGroup, DueItem, DueScope } from '@/domain/dueItem';
import { getLastUpcomingDate } from '@/domain/plan';

import type { Session } from './connection';
import type { Page } from './records';

export type DueFilter = 'all' | 'overdue' | 'dueToday';

interface DueRange {
  /** Inclusive, like `lastDate`. */
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  /** Also takes a recheck that is due later, if its window opens by `lastDate`. */
  includesOpenWindows?: boolean;
}

/** A group is a card with all of its items, and about three fit on a screen. */
export const DUE_GROUP_PAGE_SIZE = 12;

const MINIMUM_DATE = '0000-01-01';

/**
 * The plans' own dates, the statutory dates that precede a manual service, and the rechecks, as
 * the table `due_dates`. It takes the six values of `buildParameters`. `kind` is NULL for a plan's
 * own date, which keeps those rows within their index. Naming `systems` also reloads a screen when
 * a system edit moves a date through its trigger.
 */
const WITH_DUE_DATES = `
  WITH due_dates AS NOT MATERIALIZED (
    SELECT customer_id, system_id, next_due AS due_date,
      NULL AS kind, NULL AS job_id, NULL AS earliest_date
    FROM plans WHERE ?4 AND active = 1 AND next_due BETWEEN ?1 AND ?2
    UNION ALL
    SELECT customer_id, system_id, leak_check_due, 'leakCheck', NULL, NULL
    FROM plans INDEXED BY early_leak_checks_by_due_date
    WHERE ?4 AND ?5 AND active = 1 AND leak_check_due < next_due
      AND leak_check_due BETWEEN ?1 AND ?2
    UNION ALL
    SELECT customer_id, system_id, scheduled_for, 'leakRecheck', jobs.id, earliest_date
    FROM jobs CROSS JOIN systems ON systems.id = system_id
    WHERE ?5 AND status IN ('planned', 'inProgress') AND earliest_date IS NOT NULL
      AND scheduled_for >= ?1 AND iif(?6, earliest_date, scheduled_for) <= ?2
  )`;

const JOIN_ITEM_DETAILS = `
  CROSS JOIN systems ON systems.id = due_dates.system_id
  LEFT JOIN plans ON plans.system_id = due_dates.system_id AND job_id IS NULL`;

const DUE_ITEM_JSON = `json_object(
  'id', coalesce(job_id, plans.id) || due_date,
  'kind', CASE
    WHEN kind IS NOT NULL THEN kind
    WHEN mode = 'fgas' THEN 'leakCheck'
    WHEN ?5 AND leak_check_due BETWEEN due_date AND max(due_date, ?3) THEN 'serviceAndLeakCheck'
    ELSE 'service'
  END,
  'dueDate', due_date, 'earliestDate', earliest_date, 'planId', plans.id, 'jobId', job_id,
  'systemId', systems.id, 'systemLabel', label, 'refrigerantCode', refrigerant_code)`;

function buildParameters(scope: DueScope, range: DueRange) {
  const { firstDate, lastDate, includesOpenWindows = false } = range;
  const flags = [scope.includesPlans, scope.showsStatutoryDates, includesOpenWindows];
  return [firstDate, lastDate, scope.today, ...flags.map(Number)];
}

function getFilterRange(filter: DueFilter, today: CalendarDate): DueRange {
  switch (filter) {
    case 'overdue':
      return { firstDate: MINIMUM_DATE, lastDate: addCalendarDays(today, -1) };
    case 'dueToday':
      return { firstDate: today, lastDate: today };
    case 'all':
      return {
        firstDate: MINIMUM_DATE,
        lastDate: getLastUpcomingDate(today),
        includesOpenWindows: true,
      };
  }
}

/** One group for each customer, in the order of their earliest items. */
export async function listDueGroups(
  session: Session,
  scope: DueScope,
  filter: DueFilter,
  { limit, offset }: Page,
): Promise<DueGroup[]> {
  // One JSON column costs the driver far less than a column for each field. The IN condition
  // repeats the join so that SQLite drops other customers' rows while it scans the index.
  const rows = await session.queryRows<{ groupJson: string }>(
    `${WITH_DUE_DATES},
     page AS (
       SELECT customer_id, min(due_date) AS first_due_date FROM due_dates
       GROUP BY customer_id
       ORDER BY first_due_date, (SELECT sort_key FROM customers WHERE id = customer_id), customer_id
       LIMIT ?7 OFFSET ?8
     )
     SELECT json_object(
       'id', customers.id, 'name', name, 'address', address, 'openingHours', opening_hours,
       'accessNotes', access_notes, 'phone', iif(phone = '', contact_phone, phone),
       'firstDueDate', first_due_date,
       'items', json_group_array(${DUE_ITEM_JSON} ORDER BY due_date, systems.sort_key)
     ) AS groupJson
     FROM due_dates
     CROSS JOIN page ON page.customer_id = due_dates.customer_id
     CROSS JOIN customers ON customers.id = page.customer_id ${JOIN_ITEM_DETAILS}
     WHERE due_dates.customer_id IN (SELECT customer_id FROM page)
     GROUP BY page.customer_id
     ORDER BY first_due_date, customers.sort_key, customers.id`,
    [...buildParameters(scope, getFilterRange(filter, scope.today)), limit, offset],
  );
  return rows.map((row) => JSON.parse(row.groupJson) as DueGroup);
}

export async function listDayDueItems(
  session: Session,
  scope: DueScope,
  date: CalendarDate,
  { limit, offset }: Page,
): Promise<(DueItem & { customerName: string })[]> {
  const rows = await session.queryRows<{ item: string; customerName: string }>(
    `${WITH_DUE_DATES}
     SELECT ${DUE_ITEM_JSON} AS item, customers.name AS customerName
     FROM due_dates ${JOIN_ITEM_DETAILS}
     CROSS JOIN customers ON customers.id = due_dates.customer_id
     ORDER BY customers.sort_key, systems.sort_key, systems.id LIMIT ?7 OFFSET ?8`,
    [...buildParameters(scope, { firstDate: date, lastDate: date }), limit, offset],
  );
  return rows.map(({ item, customerName }) => ({ ...(JSON.parse(item) as DueItem), customerName }));
}

/** Up to `lastDate`, inclusive. A date without items has no row. */
export function countDueItemsByDate(
  session: Session,
  scope: DueScope,
  lastDate: CalendarDate,
  firstDate: CalendarDate = MINIMUM_DATE,
): Promise<{ date: CalendarDate; count: number }[]> {
  return session.queryRows(
    `${WITH_DUE_DATES} SELECT due_date AS date, count(*) AS count FROM due_dates GROUP BY due_date`,
    buildParameters(scope, { firstDate, lastDate }),
  );
}
