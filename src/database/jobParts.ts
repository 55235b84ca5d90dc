/** The parts of a job. Call each function that writes inside a transaction. */
import type { UsedPart } from '@/domain/job';
import {
  addQuantities,
  isNegativeQty,
  isPositiveQty,
  type PartLine,
  subtractQuantities,
} from '@/domain/part';

import type { Session } from './connection';
import { beginJobEdit } from './jobs';
import { getPart } from './parts';
import { deleteRecord, insertRecord, queryFirstRow, updateRecord } from './records';
import { recordStockMovements } from './stockMovements';

export interface JobPartLine extends PartLine {
  /** `null` after the part is deleted. */
  partId: string | null;
}

export interface StockShortage {
  name: string;
  /** The negative quantity that closing the job would leave. */
  remainingQty: string;
}

/** Adds `qty` to the job's line for the part. Stock moves only when the job closes. */
export async function addJobPart(
  session: Session,
  jobId: string,
  partId: string,
  qty: string,
): Promise<void> {
  const line = await queryFirstRow<{ id: string; qty: string }>(
    session,
    'SELECT id, qty FROM job_parts WHERE job_id = ? AND part_id = ?',
    [jobId, partId],
  );
  if (line) return setJobPartQty(session, jobId, line.id, addQuantities(line.qty, qty));
  await beginJobEdit(session, jobId);
  const { code, name } = await getPart(session, partId);
  await insertRecord(session, 'job_parts', { jobId, partId, code, name, qty });
}

/** A `qty` of 0 or less removes the line. */
export async function setJobPartQty(
  session: Session,
  jobId: string,
  lineId: string,
  qty: string,
): Promise<void> {
  await beginJobEdit(session, jobId);
  if (isPositiveQty(qty)) await updateRecord(session, 'job_parts', lineId, { qty });
  else await deleteRecord(session, 'job_parts', lineId);
}

/** In the order in which they were added. */
export function listJobPartLines(session: Session, jobId: string): Promise<JobPartLine[]> {
  return session.queryRows(
    `SELECT job_parts.id, part_id AS partId, job_parts.qty, parts.qty AS stockQty,
       coalesce(parts.code, job_parts.code) AS code, coalesce(parts.name, job_parts.name) AS name
     FROM job_parts LEFT JOIN parts ON parts.id = job_parts.part_id
     WHERE job_id = ? ORDER BY job_parts.rowid`,
    [jobId],
  );
}

export async function listUsedParts(session: Session, jobId: string): Promise<UsedPart[]> {
  const lines = await listJobPartLines(session, jobId);
  return lines.map(({ code, name, qty }) => ({ code, name, qty }));
}

/** The lines of parts that still exist and that the job has not yet taken from stock. */
function listUnconsumedLines(session: Session, jobId: string) {
  return session.queryRows<{ partId: string; name: string; qty: string; stockQty: string }>(
    `SELECT parts.id AS partId, parts.name, job_parts.qty, parts.qty AS stockQty
     FROM job_parts JOIN parts ON parts.id = job_parts.part_id
     WHERE job_parts.job_id = ? AND NOT EXISTS (
       SELECT 1 FROM stock_movements WHERE job_id = job_parts.job_id AND part_id = parts.id)
     ORDER BY job_parts.rowid`,
    [jobId],
  );
}

export async function listStockShortages(
  session: Session,
  jobId: string,
): Promise<StockShortage[]> {
  const lines = await listUnconsumedLines(session, jobId);
  return lines
    .map(({ name, qty, stockQty }) => ({ name, remainingQty: subtractQuantities(stockQty, qty) }))
    .filter(({ remainingQty }) => isNegativeQty(remainingQty));
}

/** Decrements stock by the job's lines. A second call changes nothing. */
export async function consumeJobParts(session: Session, jobId: string): Promise<void> {
  const lines = await listUnconsumedLines(session, jobId);
  const changes = lines.map(({ partId, qty }) => ({
    partId,
    qtyChange: subtractQuantities('0', qty),
  }));
  await recordStockMovements(session, 'job', changes, jobId);
}
