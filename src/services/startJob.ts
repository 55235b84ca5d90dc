import { getSystem } from '@/database/systems';
import { findChecklistTemplate } from '@/database/checklistTemplates';
import type { Session } from '@/database/connection';
import { findLastTemplateId, insertJob, listOpenSystemJobs } from '@/database/jobs';
import { getProfile } from '@/database/profile';
import { linkJobToOpenVisit } from '@/database/visits';
import { toCalendarDate } from '@/domain/calendarDate';
import { createChecklist, selectDefaultTemplateId } from '@/domain/checklist';
import type { JobKind } from '@/domain/job';
import { createEmptyReadings } from '@/domain/jobReadings';
import { calculateAtmosphericPressureBar } from '@/domain/units';

import { findDuePlanId } from './advancePlan';
import type { ServiceContext } from './serviceContext';

export interface JobRequest {
  systemId: string;
  kind: JobKind;
  planId?: string | null;
}

/** Empty readings, and the checklist that the system's last job of this kind used. */
export async function prepareJob(session: Session, { systemId, kind }: JobRequest) {
  const { refrigerantCode } = await getSystem(session, systemId);
  const { altitudeM } = await getProfile(session);
  const lastTemplateId = await findLastTemplateId(session, systemId, kind);
  const template =
    (lastTemplateId === null ? null : await findChecklistTemplate(session, lastTemplateId)) ??
    (await findChecklistTemplate(session, selectDefaultTemplateId(kind, refrigerantCode)));
  return {
    systemId,
    kind,
    checklistTemplateId: template?.id ?? null,
    checklist: createChecklist(template?.items ?? []),
    readings: createEmptyReadings(calculateAtmosphericPressureBar(altitudeM)),
  };
}

/** Call inside a transaction. */
export async function insertStartedJob(
  session: Session,
  request: JobRequest & { notes?: string },
): Promise<string> {
  const now = new Date();
  return insertJob(session, {
    ...(await prepareJob(session, request)),
    planId: request.planId,
    notes: request.notes,
    status: 'inProgress',
    scheduledFor: toCalendarDate(now),
    startedAt: now.toISOString(),
  });
}

/**
 * Resumes the plan's open job or the system's open recheck, or else inserts a job. A service on a
 * due system is its plan's job, even without `planId`.
 */
export async function resumeOrInsertJob(session: Session, request: JobRequest): Promise<string> {
  const { systemId, kind } = request;
  const today = toCalendarDate(new Date());
  const planId =
    request.planId ?? (kind === 'service' ? await findDuePlanId(session, systemId, today) : null);
  const resumedJob = (await listOpenSystemJobs(session, systemId)).find((job) =>
    planId ? job.planId === planId : kind === 'leakRecheck' && job.kind === kind,
  );
  const jobId = resumedJob?.id ?? (await insertStartedJob(session, { systemId, kind, planId }));
  if (kind === 'service') await linkJobToOpenVisit(session, systemId, jobId);
  return jobId;
}

/** Gives the id of the job to open. */
export function startJob({ database }: ServiceContext, request: JobRequest): Promise<string> {
  return database.runTransaction((session) => resumeOrInsertJob(session, request));
}
