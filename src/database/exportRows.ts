/** Whole tables, for spreadsheets. */
import type { Customer } from '@/domain/customer';
import type { Job } from '@/domain/job';
import type { Part } from '@/domain/part';
import type { System } from '@/domain/system';

import type { Session } from './connection';
import { CUSTOMER_COLUMNS } from './customers';
import { JOB_COLUMNS, type JobRow, parseJobRow } from './jobs';
import type { Page, StoredRow } from './records';
import { parseSystemRow, SYSTEM_COLUMNS } from './systems';

export interface JobWithRefrigerant extends Job {
  addedKg: number | null;
  recoveredKg: number | null;
}

export function listAllCustomers(session: Session): Promise<Customer[]> {
  return session.queryRows(`SELECT ${CUSTOMER_COLUMNS} FROM customers ORDER BY sort_key, id`);
}

export async function listAllSystems(session: Session): Promise<System[]> {
  const rows = await session.queryRows<StoredRow<System>>(
    `SELECT ${SYSTEM_COLUMNS} FROM systems ORDER BY sort_key, rowid`,
  );
  return rows.map(parseSystemRow);
}

/** One JSON value crosses from native code much faster than a row for each part. */
export async function listAllPartDetails(session: Session): Promise<Omit<Part, 'qty'>[]> {
  const rows = await session.queryRows<{ json: string }>(
    `SELECT json_group_array(json_object('id', id, 'code', code, 'barcode', barcode, 'name', name,
       'unitPrice', unit_price, 'currency', currency, 'minQty', min_qty)) AS json
     FROM parts`,
  );
  return rows.flatMap((row) => JSON.parse(row.json) as Omit<Part, 'qty'>[]);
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
     FROM jobs WHERE done_date IS NOT NULL ORDER BY done_date, rowid LIMIT ? OFFSET ?`,
    ['added', 'recovered', limit, offset],
  );
  return rows.map(({ addedKg, recoveredKg, ...row }) => ({
    ...parseJobRow(row),
    addedKg,
    recoveredKg,
  }));
}
