import type { Session } from '@/database/connection';
import { listOpenSystemJobs, updateOpenJob } from '@/database/jobs';
import { allocateDocumentNumber } from '@/database/numberSequences';
import { assertPro } from '@/database/profile';
import {
  deleteVisit,
  findOpenVisit,
  findVisit,
  insertVisit,
  insertVisitEntry,
  markEntrySkipped,
  markVisitFinished,
} from '@/database/visits';
import { toCalendarDate } from '@/domain/calendarDate';
import { canFinishVisit, listRemainingEntries, type Visit } from '@/domain/visit';

import { isJobBlank, loadJobDetails } from './jobDetails';
import { createSignatureFile, type Signature } from './jobFiles';
import { captureParties } from './jobSnapshot';
import type { ServiceContext } from './serviceContext';
import { resumeOrInsertJob } from './startJob';
import { saveFilesWithRecords } from './storedFiles';

async function getOpenVisit(session: Session, id: string): Promise<Visit> {
  const visit = await findVisit(session, id);
  if (!visit || visit.doneDate !== null) throw new Error(`visit id=${id} is not open`);
  return visit;
}

/** Gives the id of the customer's open visit, or of a new one over `systemIds` in that order. */
export function startVisit(
  { database }: ServiceContext,
  customerId: string,
  systemIds: string[],
): Promise<string> {
  return database.runTransaction(async (session) => {
    const openVisit = await findOpenVisit(session, customerId);
    if (openVisit) return openVisit.id;
    await assertPro(session, 'plans');
    const visitId = await insertVisit(session, customerId);
    for (const [position, systemId] of [...new Set(systemIds)].entries()) {
      const openJobs = await listOpenSystemJobs(session, systemId);
      const jobId = openJobs.find((job) => job.planId !== null)?.id ?? null;
      await insertVisitEntry(session, { visitId, position, systemId, jobId });
    }
    return visitId;
  });
}

/** Gives the id of the entry's job, which it starts if the entry is pending or skipped. */
export function openVisitEntry(
  { database }: ServiceContext,
  visitId: string,
  entryId: string,
): Promise<string> {
  return database.runTransaction(async (session) => {
    const entry = (await getOpenVisit(session, visitId)).entries.find(({ id }) => id === entryId);
    if (!entry?.systemId) throw new Error(`visit id=${visitId} has no entry with id=${entryId}`);
    return entry.jobId ?? resumeOrInsertJob(session, { systemId: entry.systemId, kind: 'service' });
  });
}

/** Closing one system starts the next one's job, which must not stay open if it is then skipped. */
async function cancelJobIfBlank(session: Session, jobId: string) {
  const details = await loadJobDetails(session, jobId);
  if (details && isJobBlank(details)) await updateOpenJob(session, jobId, { status: 'cancelled' });
}

/** The systems stay due. An entry whose job is closed is left as it is. */
export function skipVisitEntries(
  { database }: ServiceContext,
  visitId: string,
  entryIds: string[],
  reason: string,
): Promise<void> {
  return database.runTransaction(async (session) => {
    const { entries } = await getOpenVisit(session, visitId);
    for (const { id, jobId } of listRemainingEntries(entries)) {
      if (!entryIds.includes(id)) continue;
      await markEntrySkipped(session, id, reason);
      if (jobId) await cancelJobIfBlank(session, jobId);
    }
  });
}

/** Its jobs remain, as ordinary jobs. */
export function cancelVisit({ database }: ServiceContext, visitId: string): Promise<void> {
  return database.runTransaction(async (session) => {
    await deleteVisit(session, (await getOpenVisit(session, visitId)).id);
  });
}

/** Signing and finishing are one transaction, so that nothing changes under the signature. */
export function finishVisit(
  context: ServiceContext,
  visitId: string,
  signature: Signature | null,
): Promise<void> {
  const files = signature ? [createSignatureFile(context, signature)] : [];
  return saveFilesWithRecords(context, files, async (session, [signaturePath = null]) => {
    const { customerId, entries } = await getOpenVisit(session, visitId);
    if (!canFinishVisit(entries)) {
      throw new Error(`visit id=${visitId} has a remaining entry or no closed job`);
    }
    const now = new Date();
    await markVisitFinished(session, visitId, {
      ...(await captureParties(session, customerId)),
      number: await allocateDocumentNumber(session, 'visit', now.getFullYear()),
      doneDate: toCalendarDate(now),
      signaturePath,
      signerName: signature?.signerName ?? '',
    });
  });
}
