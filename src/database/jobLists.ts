import type { CalendarDate } from '@/domain/calendarDate';
import type { JobKind, LeakCheckResult } from '@/domain/job';

import type { Session } from './connection';
import { OPEN_JOB_CONDITION } from './jobs';
import type { Page } from './records';

export interface OpenJobSummary {
  id: string;
  kind: JobKind;
  status: 'planned' | 'inProgress';
  scheduledFor: CalendarDate;
  startedAt: string | null;
  systemLabel: string;
  customerName: string;
}

export interface ClosedJobSummary {
  id: string;
  kind: JobKind;
  doneDate: CalendarDate;
  reportNumber: string;
  leakCheckResult: LeakCheckResult | null;
  faultCount: number;
}

export type OpenJobScope = { systemId: string } | { customerId?: string };

function buildScopeCondition(scope: OpenJobScope) {
  if ('systemId' in scope) return { sql: 'systems.id = ?', parameters: [scope.systemId] };
  if (scope.customerId) return { sql: 'customers.id = ?', parameters: [scope.customerId] };
  // Today lists planned rechecks with the due services.
  return { sql: `jobs.status = 'inProgress'`, parameters: [] };
}

/** The latest started job comes first, and planned jobs come last. */
export function listOpenJobs(session: Session, scope: OpenJobScope): Promise<OpenJobSummary[]> {
  const { sql, parameters } = buildScopeCondition(scope);
  return session.queryRows(
    `SELECT jobs.id, jobs.kind, jobs.status, jobs.scheduled_for AS scheduledFor,
       jobs.started_at AS startedAt, systems.label AS systemLabel, customers.name AS customerName
     FROM jobs
     JOIN systems ON systems.id = jobs.system_id
     JOIN customers ON customers.id = systems.customer_id
     WHERE ${OPEN_JOB_CONDITION} AND jobs.done_date IS NULL AND ${sql}
     ORDER BY jobs.started_at DESC, jobs.scheduled_for`,
    parameters,
  );
}

export function listClosedJobs(
  session: Session,
  systemId: string,
  { offset, limit }: Page,
): Promise<ClosedJobSummary[]> {
  return session.queryRows(
    `SELECT id, kind, done_date AS doneDate, report_number AS reportNumber,
       leak_check_result AS leakCheckResult,
       (SELECT count(*) FROM json_each(checklist) WHERE value ->> 'faultNote' <> '') AS faultCount
     FROM jobs WHERE system_id = ? AND done_date IS NOT NULL
     ORDER BY done_date DESC, done_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [systemId, limit, offset],
  );
}
