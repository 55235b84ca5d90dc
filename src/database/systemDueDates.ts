import type { CalendarDate } from '@/domain/calendarDate';

import type { Session } from './connection';

/** The earliest due date of each of a customer's systems that has an active plan, by system id. */
export async function getSystemDueDates(
  session: Session,
  customerId: string,
  showsStatutoryDates: boolean,
): Promise<Map<string, CalendarDate>> {
  const rows = await session.queryRows<{ systemId: string; dueDate: CalendarDate }>(
    `SELECT system_id AS systemId,
       iif(? AND leak_check_due < next_due, leak_check_due, next_due) AS dueDate
     FROM systems JOIN plans ON system_id = systems.id
     WHERE systems.customer_id = ? AND active = 1`,
    [Number(showsStatutoryDates), customerId],
  );
  return new Map(rows.map(({ systemId, dueDate }) => [systemId, dueDate]));
}
