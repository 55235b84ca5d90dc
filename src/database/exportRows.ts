/** Bulk reads for the import and export of spreadsheets. */
import type { Customer } from '@/domain/customer';
import type { JobWithRefrigerant } from '@/domain/job';
import type { System } from '@/domain/system';

import type { Session } from './connection';
import { CUSTOMER_COLUMNS } from './customers';
import { JOB_COLUMNS, type JobRow, parseJobRow } from './jobs';
import type { Page, StoredRow } from './records';
import { parseSystemRow, SYSTEM_COLUMNS } from './systems';

export function listAllCustomers(session: Session): Promise<Customer[]> {
  return session.queryRows(`SELECT ${CUSTOMER_COLUMNS} FROM customers ORDER BY sort_key, id`);
}

/** Of every customer, or of those in `customerIds`. */
export async function listAllSystems(session: Session, customerIds?: string[]): Promise<System[]> {
  const condition = customerIds ? 'customer_id IN (SELECT value FROM json_each(?))' : 'TRUE';
  const rows = await session.queryRows<StoredRow<System>>(
    `SELECT ${SYSTEM_COLUMNS} FROM systems WHERE ${condition} ORDER BY sort_key, rowid`,
    customerIds && [JSON.stringify(customerIds)],
  );
  return rows.map(parseSystemRow);
}

/** Oldest first. */
export async function listAllClosedJobs(
  session: Session,
  { offset, limit }: Page,
): Promise<JobWithRefrigerant[]> {
  const sumQuantities = `SELECT sum(quantity_kg) FROM refrigerant_movements WHERE job_id = jobs.id AND direction = ?`;
  const rows = await session.queryRows<
    JobRow & Pick<JobWithRefrigerant, 'addedKg' | 'recoveredKg'>
  >(
    `SELECT ${JOB_COLUMNS}, (${sumQuantities}) AS addedKg, (${sumQuantities}) AS recoveredKg
     FROM jobs WHERE done_date IS NOT NULL ORDER BY done_date, done_at, rowid LIMIT ? OFFSET ?`,
    ['added', 'recovered', limit, offset],
  );
  return rows.map(({ addedKg, recoveredKg, ...row }) => ({
    ...parseJobRow(row),
    addedKg,
    recoveredKg,
  }));
}
