import type { RefrigerantMovement } from '@/domain/job';

import type { Session } from './connection';
import { beginJobEdit } from './jobs';
import { buildSelectList, deleteRecord, insertRecord, updateRecord } from './records';

const MOVEMENT_COLUMNS = buildSelectList('refrigerant_movements', [
  'id',
  'direction',
  'refrigerantCode',
  'quantityKg',
  'origin',
  'facility',
  'cylinderNumber',
] satisfies (keyof RefrigerantMovement)[]);

export function listRefrigerantMovements(
  session: Session,
  jobId: string,
): Promise<RefrigerantMovement[]> {
  return session.queryRows(
    `SELECT ${MOVEMENT_COLUMNS} FROM refrigerant_movements WHERE job_id = ? ORDER BY rowid`,
    [jobId],
  );
}

/** Inserts a movement that has no `id`. The system's nominal charge never changes. */
export async function saveRefrigerantMovement(
  session: Session,
  jobId: string,
  { id, ...fields }: Omit<RefrigerantMovement, 'id'> & { id?: string },
): Promise<void> {
  await beginJobEdit(session, jobId);
  if (id) await updateRecord(session, 'refrigerant_movements', id, fields);
  else await insertRecord(session, 'refrigerant_movements', { ...fields, jobId });
}

export async function deleteRefrigerantMovement(
  session: Session,
  jobId: string,
  id: string,
): Promise<void> {
  await beginJobEdit(session, jobId);
  await deleteRecord(session, 'refrigerant_movements', id);
}

/** Call inside the transaction that closes the job. */
export async function updateMovementYears(
  session: Session,
  jobId: string,
  doneYear: number,
): Promise<void> {
  await session.runStatement('UPDATE refrigerant_movements SET done_year = ? WHERE job_id = ?', [
    doneYear,
    jobId,
  ]);
}

export async function deleteAllRefrigerantMovements(
  session: Session,
  jobId: string,
): Promise<void> {
  await session.runStatement('DELETE FROM refrigerant_movements WHERE job_id = ?', [jobId]);
}
