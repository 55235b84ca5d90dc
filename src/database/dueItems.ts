import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import type { DueGroup, DueItem, DueScope } from '@/domain/dueItem';
import { getLastUpcomingDate } from '@/domain/plan';

import type { Session } from './connection';
import { CUSTOMER_COLUMNS } from './customers';
import type { Page } from './records';

export type DueFilter = 'all' | 'overdue' | 'dueToday';

interface DueRange {
  /** Inclusive, like `lastDate`. */
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  /** Also takes a recheck that is due later, if its window opens by `lastDate`. */
  includesOpenWindows?: boolean;
}

const MINIMUM_DATE = '0000-01-01';

/**
 * The plans' own dates, the statutory dates that precede a manual service, and the rechecks, as
 * the table `due_items`. It takes the six values of `buildParameters`. Joining `systems` also
 * reloads a screen when a system edit moves a date.
 */
const WITH_DUE_ITEMS = `
  WITH due_dates AS (
    SELECT id AS plan_id, NULL AS job_id, system_id, next_due AS due_date, NULL AS earliest_date,
      CASE
        WHEN mode = 'fgas' THEN 'leakCheck'
        WHEN ?5 AND leak_check_due BETWEEN next_due AND max(next_due, ?3) THEN 'serviceAndLeakCheck'
        ELSE 'service'
      END AS kind
    FROM plans WHERE ?4 AND active = 1 AND next_due BETWEEN ?1 AND ?2
    UNION ALL
    SELECT id, NULL, system_id, leak_check_due, NULL, 'leakCheck'
    FROM plans INDEXED BY early_leak_checks_by_due_date
    WHERE ?4 AND ?5 AND active = 1 AND leak_check_due < next_due
      AND leak_check_due BETWEEN ?1 AND ?2
    UNION ALL
    SELECT NULL, id, system_id, scheduled_for, earliest_date, 'leakRecheck'
    FROM jobs
    WHERE ?5 AND status IN ('planned', 'inProgress') AND earliest_date IS NOT NULL
      AND scheduled_for >= ?1 AND iif(?6, earliest_date, scheduled_for) <= ?2
  ),
  due_items AS (
    SELECT due_dates.*, customer_id, label, refrigerant_code, sort_key
    FROM due_dates CROSS JOIN systems ON systems.id = system_id
  )`;

const DUE_ITEM_JSON = `json_object(
  'id', coalesce(job_id, plan_id) || kind, 'kind', kind, 'dueDate', due_date,
  'earliestDate', earliest_date, 'planId', plan_id, 'jobId', job_id, 'systemId', system_id,
  'systemLabel', label, 'refrigerantCode', refrigerant_code)`;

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
  const rows = await session.queryRows<Omit<DueGroup, 'items'> & { items: string }>(
    `${WITH_DUE_ITEMS},
     page AS (
       SELECT customer_id, min(due_date) AS first_due_date FROM due_items
       GROUP BY customer_id
       ORDER BY first_due_date, (SELECT sort_key FROM customers WHERE id = customer_id), customer_id
       LIMIT ?7 OFFSET ?8
     )
     SELECT ${CUSTOMER_COLUMNS}, first_due_date AS firstDueDate, items
     FROM (
       SELECT customer_id, min(due_date) AS first_due_date,
         json_group_array(${DUE_ITEM_JSON} ORDER BY due_date, sort_key, system_id) AS items
       FROM due_items WHERE customer_id IN (SELECT customer_id FROM page) GROUP BY customer_id
     ) CROSS JOIN customers ON customers.id = customer_id
     ORDER BY first_due_date, customers.sort_key, customer_id`,
    [...buildParameters(scope, getFilterRange(filter, scope.today)), limit, offset],
  );
  return rows.map((row) => ({ ...row, items: JSON.parse(row.items) as DueItem[] }));
}

export async function listDayDueItems(
  session: Session,
  scope: DueScope,
  date: CalendarDate,
  { limit, offset }: Page,
): Promise<(DueItem & { customerName: string })[]> {
  const rows = await session.queryRows<{ item: string; customerName: string }>(
    `${WITH_DUE_ITEMS}
     SELECT ${DUE_ITEM_JSON} AS item, customers.name AS customerName
     FROM due_items CROSS JOIN customers ON customers.id = customer_id
     ORDER BY customers.sort_key, due_items.sort_key, system_id LIMIT ?7 OFFSET ?8`,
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
    `${WITH_DUE_ITEMS} SELECT due_date AS date, count(*) AS count FROM due_items GROUP BY due_date`,
    buildParameters(scope, { firstDate, lastDate }),
  );
}
