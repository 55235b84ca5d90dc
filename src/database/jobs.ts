import type { CalendarDate } from '@/domain/calendarDate';
import type {
  Job,
  JobDraft,
  JobKind,
  JobReadings,
  LeakCheckMethod,
  LeakCheckResult,
} from '@/domain/job';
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

/** Call inside the transaction that writes to a job or to one of its child tables. */
export async function assertJobOpen(session: Session, id: string): Promise<void> {
  const sql = `SELECT id FROM jobs WHERE id = ? AND ${OPEN_JOB_CONDITION}`;
  if (await queryFirstRow(session, sql, [id])) return;
  throw new LocalizedError(`job id=${id} is not open`, 'jobs.errors.notOpen');
}

export async function updateOpenJob(
  session: Session,
  id: string,
  changes: JobChanges,
): Promise<void> {
  await assertJobOpen(session, id);
  await updateRecord(session, 'jobs', id, serializeJob(changes));
}

/** A planned job starts with its first change, so that viewing it leaves it planned. */
export async function saveJobDraft(
  session: Session,
  id: string,
  changes: Partial<JobDraft>,
): Promise<void> {
  await updateOpenJob(session, id, changes);
  await session.runStatement(
    `UPDATE jobs SET status = 'inProgress', started_at = ? WHERE id = ? AND status = 'planned'`,
    [new Date().toISOString(), id],
  );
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

/** The readings of the system's latest closed job that has any. */
export async function findLastReadings(
  session: Session,
  systemId: string,
): Promise<{ doneDate: CalendarDate; readings: JobReadings } | null> {
  const row = await queryFirstRow<{ doneDate: CalendarDate; readings: string }>(
    session,
    `SELECT done_date AS doneDate, readings FROM jobs
     WHERE system_id = ? AND done_date IS NOT NULL AND EXISTS (
       SELECT 1 FROM json_each(readings) WHERE key <> 'atmosphericBar' AND value IS NOT NULL)
     ORDER BY done_date DESC, done_at DESC LIMIT 1`,
    [systemId],
  );
  return row && { doneDate: row.doneDate, readings: JSON.parse(row.readings) };
}
