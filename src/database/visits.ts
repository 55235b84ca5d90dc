import type { CalendarDate } from '@/domain/calendarDate';
import type { Visit, VisitEntry } from '@/domain/visit';

import type { Session } from './connection';
import {
  buildSelectList,
  deleteRecord,
  insertRecord,
  queryFirstRow,
  updateRecord,
} from './records';
import { insertJobCopies } from './visitJobCopies';

type VisitRow = Omit<Visit, 'entries' | 'snapshot'> & { snapshot: string | null };

export interface VisitSummary {
  id: string;
  number: string | null;
  doneDate: CalendarDate | null;
  systemCount: number;
}

const VISIT_COLUMNS = buildSelectList('visits', [
  'id',
  'customerId',
  'number',
  'doneDate',
  'signaturePath',
  'signerName',
  'logoPath',
  'snapshot',
] satisfies (keyof VisitRow)[]);

/** A system that is deleted during an open visit leaves it. */
const LISTED_ENTRY_CONDITION = '(system_label IS NOT NULL OR visit_entries.system_id IS NOT NULL)';

function listVisitEntries(session: Session, visitId: string): Promise<VisitEntry[]> {
  return session.queryRows(
    `SELECT visit_entries.id, visit_entries.system_id AS systemId, job_id AS jobId,
       coalesce(system_label, systems.label) AS systemLabel, skip_reason AS skipReason,
       CASE
         WHEN skip_reason IS NOT NULL THEN 'skipped'
         WHEN jobs.status = 'done' OR system_label IS NOT NULL THEN 'done'
         WHEN job_id IS NOT NULL THEN 'inProgress'
         ELSE 'pending'
       END AS status
     FROM visit_entries
     LEFT JOIN systems ON systems.id = visit_entries.system_id
     LEFT JOIN jobs ON jobs.id = job_id
     WHERE visit_id = ? AND ${LISTED_ENTRY_CONDITION} ORDER BY position`,
    [visitId],
  );
}

async function findVisitWhere(session: Session, condition: string, parameter: string) {
  const row = await queryFirstRow<VisitRow>(
    session,
    `SELECT ${VISIT_COLUMNS} FROM visits WHERE ${condition}`,
    [parameter],
  );
  if (!row) return null;
  const snapshot: Visit['snapshot'] = row.snapshot === null ? null : JSON.parse(row.snapshot);
  return { ...row, snapshot, entries: await listVisitEntries(session, row.id) };
}

export function findVisit(session: Session, id: string): Promise<Visit | null> {
  return findVisitWhere(session, 'id = ?', id);
}

export function findOpenVisit(session: Session, customerId: string): Promise<Visit | null> {
  return findVisitWhere(session, 'customer_id = ? AND done_date IS NULL', customerId);
}

export function findJobVisit(session: Session, jobId: string): Promise<Visit | null> {
  return findVisitWhere(
    session,
    'id = (SELECT visit_id FROM visit_entries WHERE job_id = ?)',
    jobId,
  );
}

export function listCustomerVisits(session: Session, customerId: string): Promise<VisitSummary[]> {
  return session.queryRows(
    `SELECT id, number, done_date AS doneDate,
       (SELECT count(*) FROM visit_entries
        WHERE visit_id = visits.id AND ${LISTED_ENTRY_CONDITION}) AS systemCount
     FROM visits WHERE customer_id = ? ORDER BY created_at DESC`,
    [customerId],
  );
}

export function listOpenVisits(
  session: Session,
): Promise<{ id: string; customerId: string; customerName: string }[]> {
  return session.queryRows(
    `SELECT visits.id, customers.id AS customerId, customers.name AS customerName
     FROM visits JOIN customers ON customers.id = visits.customer_id
     WHERE done_date IS NULL`,
  );
}

export function insertVisit(session: Session, customerId: string): Promise<string> {
  return insertRecord(session, 'visits', { customerId });
}

export function insertVisitEntry(
  session: Session,
  entry: { visitId: string; position: number; systemId: string; jobId: string | null },
): Promise<string> {
  return insertRecord(session, 'visit_entries', entry);
}

export function deleteVisit(session: Session, id: string): Promise<void> {
  return deleteRecord(session, 'visits', id);
}

/** Does nothing unless an open visit has an entry without a job for `systemId`. */
export async function linkJobToOpenVisit(
  session: Session,
  systemId: string,
  jobId: string,
): Promise<void> {
  await session.runStatement(
    `UPDATE visit_entries SET job_id = ?, skip_reason = NULL
     WHERE system_id = ? AND job_id IS NULL
       AND (SELECT done_date IS NULL FROM visits WHERE visits.id = visit_id)`,
    [jobId, systemId],
  );
}

export async function unlinkJobFromVisit(session: Session, jobId: string): Promise<void> {
  await session.runStatement('UPDATE visit_entries SET job_id = NULL WHERE job_id = ?', [jobId]);
}

/** A job that was started for the entry leaves the visit. */
export function markEntrySkipped(session: Session, id: string, skipReason: string): Promise<void> {
  return updateRecord(session, 'visit_entries', id, { jobId: null, skipReason });
}

export async function markVisitFinished(
  session: Session,
  id: string,
  { snapshot, ...fields }: Omit<Visit, 'id' | 'customerId' | 'entries'>,
): Promise<void> {
  await updateRecord(session, 'visits', id, { ...fields, snapshot: JSON.stringify(snapshot) });
  await session.runStatement(
    `UPDATE visit_entries SET system_label = (SELECT label FROM systems WHERE id = system_id)
     WHERE visit_id = ?`,
    [id],
  );
  await insertJobCopies(session, await listVisitEntries(session, id));
}
