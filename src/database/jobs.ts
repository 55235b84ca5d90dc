import type { Job, JobDraft, JobKind, LeakCheckMethod, LeakCheckResult } from '@/domain/job';
import { LocalizedError } from '@/i18n/errors';

import type { Session } from './connection';
import {
  buildSelectList,
  insertRecord,
  queryFirstRow,
  type StoredRow,
  updateRecord,
} from './records';

export interface JobRow extends StoredRow<
  Omit<Job, 'checklist' | 'readings' | 'leakCheck' | 'snapshot'>
> {
  checklist: string;
  readings: string;
  snapshot: string | null;
  leakCheckResult: LeakCheckResult | null;
  leakCheckMethod: LeakCheckMethod | null;
  leakLocation: string;
  leakRepair: string;
}

export type JobChanges = Partial<Omit<Job, 'id'>>;
export type NewJob = JobChanges &
  Pick<Job, 'systemId' | 'kind' | 'status' | 'scheduledFor' | 'checklist' | 'readings'>;

export const JOB_COLUMNS = buildSelectList('jobs', [
  'id',
  'systemId',
  'planId',
  'kind',
  'status',
  'scheduledFor',
  'earliestDate',
  'startedAt',
  'checklistTemplateId',
  'checklist',
  'readings',
  'leakCheckResult',
  'leakCheckMethod',
  'leakLocation',
  'leakRepair',
  'notes',
  'signaturePath',
  'signerName',
  'isCustomerUnavailable',
  'doneAt',
  'doneDate',
  'reportNumber',
  'logoPath',
  'snapshot',
] satisfies (keyof JobRow)[]);

/** Worded as in the schema, so that SQLite can use the partial indexes. */
export const OPEN_JOB_CONDITION = `jobs.status IN ('planned', 'inProgress')`;

export function parseJobRow(row: JobRow): Job {
  const { leakCheckResult, leakCheckMethod, leakLocation, leakRepair, ...fields } = row;
  return {
    ...fields,
    isCustomerUnavailable: row.isCustomerUnavailable === 1,
    checklist: JSON.parse(row.checklist),
    readings: JSON.parse(row.readings),
    snapshot: row.snapshot === null ? null : JSON.parse(row.snapshot),
    leakCheck: leakCheckResult && {
      result: leakCheckResult,
      method: leakCheckMethod,
      location: leakLocation,
      repair: leakRepair,
    },
  };
}

function serializeJob({ checklist, readings, snapshot, leakCheck, ...fields }: JobChanges) {
  return {
    ...fields,
    checklist: checklist && JSON.stringify(checklist),
    readings: readings && JSON.stringify(readings),
    snapshot: snapshot && JSON.stringify(snapshot),
    ...(leakCheck !== undefined && {
      leakCheckResult: leakCheck?.result ?? null,
      leakCheckMethod: leakCheck?.method ?? null,
      leakLocation: leakCheck?.location ?? '',
      leakRepair: leakCheck?.repair ?? '',
    }),
  };
}

export function insertJob(session: Session, job: NewJob): Promise<string> {
  return insertRecord(session, 'jobs', serializeJob(job));
}

export async function findJob(session: Session, id: string): Promise<Job | null> {
  const row = await queryFirstRow<JobRow>(session, `SELECT ${JOB_COLUMNS} FROM jobs WHERE id = ?`, [
    id,
  ]);
  return row && parseJobRow(row);
}

export async function getJob(session: Session, id: string): Promise<Job> {
  const job = await findJob(session, id);
  if (!job) throw new Error(`table=jobs has no record with id=${id}`);
  return job;
}

async function getOpenJobState(session: Session, id: string) {
  const state = await queryFirstRow<Pick<Job, 'status' | 'signaturePath'>>(
    session,
    `SELECT status, signature_path AS signaturePath FROM jobs
     WHERE id = ? AND ${OPEN_JOB_CONDITION}`,
    [id],
  );
  if (!state) throw new LocalizedError(`job id=${id} is not open`, 'jobs.errors.notOpen');
  return state;
}

/**
 * Call inside the transaction that changes a job's content, in its row or in a child table. Throws
 * unless the job is open and unsigned. A planned job starts here, so viewing it leaves it planned.
 */
export async function beginJobEdit(session: Session, id: string): Promise<void> {
  const { status, signaturePath } = await getOpenJobState(session, id);
  if (signaturePath !== null) {
    throw new LocalizedError(`job id=${id} is signed`, 'jobs.errors.signed');
  }
  if (status !== 'planned') return;
  const startedAt = new Date().toISOString();
  await updateRecord(session, 'jobs', id, { status: 'inProgress', startedAt });
}

/** For signing, closing and cancelling. `saveJobDraft` changes the content. */
export async function updateOpenJob(
  session: Session,
  id: string,
  changes: JobChanges,
): Promise<void> {
  await getOpenJobState(session, id);
  await updateRecord(session, 'jobs', id, serializeJob(changes));
}

export async function saveJobDraft(
  session: Session,
  id: string,
  changes: Partial<JobDraft>,
): Promise<void> {
  await beginJobEdit(session, id);
  await updateRecord(session, 'jobs', id, serializeJob(changes));
}

export async function listOpenSystemJobs(session: Session, systemId: string): Promise<Job[]> {
  const rows = await session.queryRows<JobRow>(
    `SELECT ${JOB_COLUMNS} FROM jobs
     WHERE system_id = ? AND done_date IS NULL AND status <> 'cancelled' ORDER BY created_at`,
    [systemId],
  );
  return rows.map(parseJobRow);
}

export async function findLastTemplateId(
  session: Session,
  systemId: string,
  kind: JobKind,
): Promise<string | null> {
  const row = await queryFirstRow<{ templateId: string | null }>(
    session,
    `SELECT checklist_template_id AS templateId FROM jobs
     WHERE system_id = ? AND done_date IS NOT NULL AND kind = ?
     ORDER BY done_date DESC, done_at DESC LIMIT 1`,
    [systemId, kind],
  );
  return row?.templateId ?? null;
}
