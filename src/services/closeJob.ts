import { getSystem } from '@/database/systems';
import type { Session } from '@/database/connection';
import { consumeJobParts, listUsedParts } from '@/database/jobParts';
import { deleteAllJobPhotos } from '@/database/jobPhotos';
import { getJob, updateOpenJob } from '@/database/jobs';
import { allocateDocumentNumber } from '@/database/numberSequences';
import {
  deleteAllRefrigerantMovements,
  updateMovementYears,
} from '@/database/refrigerantMovements';
import { completeJobReminders } from '@/database/reminders';
import { unlinkJobFromVisit } from '@/database/visits';
import { toCalendarDate } from '@/domain/calendarDate';
import type { Job } from '@/domain/job';
import { finalizeDraft, findCloseBlocker } from '@/domain/jobClosing';
import { LocalizedError } from '@/i18n/errors';

import { advancePlan, isLeakCheckRequired } from './advancePlan';
import { captureJobSnapshot } from './jobSnapshot';
import { findRecheckWindow, updateRechecks } from './leakRechecks';
import type { ServiceContext } from './serviceContext';
import { runTransactionReleasingFiles } from './storedFiles';

export async function checkRequiresLeakCheck(session: Session, job: Job): Promise<boolean> {
  return job.kind === 'leakRecheck' || isLeakCheckRequired(session, job);
}

async function assertCanClose(session: Session, job: Job, doneAt: Date) {
  const blocker = findCloseBlocker(job, await checkRequiresLeakCheck(session, job));
  if (blocker) {
    throw new LocalizedError(`job id=${job.id} has blocker=${blocker}`, `jobs.blockers.${blocker}`);
  }
  if (job.earliestDate !== null && toCalendarDate(doneAt) < job.earliestDate) {
    throw new RangeError(
      `doneAt=${doneAt.toISOString()} precedes earliestDate=${job.earliestDate}`,
    );
  }
}

/** One transaction. Closing a closed job changes nothing. */
export function closeJob(
  { database, device }: ServiceContext,
  jobId: string,
  doneAt = new Date(),
): Promise<void> {
  return database.runTransaction(async (session) => {
    const job = await getJob(session, jobId);
    if (job.status === 'done') return;
    await assertCanClose(session, job, doneAt);

    const { systemId, kind, leakCheck } = job;
    const system = await getSystem(session, systemId);
    const doneDate = toCalendarDate(doneAt);
    const hasLeakCheck = leakCheck !== null;
    const nextDue = await advancePlan(session, { systemId, kind, doneDate, hasLeakCheck });
    const check = leakCheck && {
      system,
      result: leakCheck.result,
      doneAt,
      locale: device.shell.getLocale(),
    };
    const recheckDue = (check && (await findRecheckWindow(session, check)))?.latestDate ?? null;
    const parts = await listUsedParts(session, jobId);
    await consumeJobParts(session, jobId);
    await updateMovementYears(session, jobId, doneAt.getFullYear());
    await updateOpenJob(session, jobId, {
      ...finalizeDraft(job, system.refrigerantCode),
      ...(await captureJobSnapshot(session, system, { parts, nextDue, recheckDue })),
      status: 'done',
      doneAt: doneAt.toISOString(),
      doneDate,
      reportNumber: await allocateDocumentNumber(session, 'report', doneAt.getFullYear()),
    });
    await completeJobReminders(session, jobId);
    if (check) await updateRechecks(session, check);
  });
}

/** Moves neither the plan nor the stock, and deletes the job's files. */
export function cancelJob(context: ServiceContext, jobId: string): Promise<void> {
  return runTransactionReleasingFiles(context, async (session) => {
    await updateOpenJob(session, jobId, { status: 'cancelled', signaturePath: null });
    await deleteAllJobPhotos(session, jobId);
    await deleteAllRefrigerantMovements(session, jobId);
    await completeJobReminders(session, jobId);
    await unlinkJobFromVisit(session, jobId);
  });
}
