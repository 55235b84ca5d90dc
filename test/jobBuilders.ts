import { getSystem } from '@/database/systems';
import { insertJob, saveJobDraft } from '@/database/jobs';
import { allocateDocumentNumber } from '@/database/numberSequences';
import { insertRecord } from '@/database/records';
import { createEmptyReadings } from '@/domain/jobReadings';
import { captureJobSnapshot } from '@/services/jobSnapshot';
import { startJob } from '@/services/startJob';

export const CHECKED_ITEM = { text: 'Clean the condenser', status: 'checked', faultNote: '' };
export const MOVEMENT = {
  direction: 'added',
  refrigerantCode: 'R-404A',
  quantityKg: '1',
  origin: 'virgin',
  facility: '',
  cylinderNumber: '',
};

/**
 * Inserts a closed job without moving plans or stock, and gives its id. `overrides` takes any
 * `Job` field (`readings`, `leakCheck` and `snapshot` may be partial), `photos` and `movements`.
 */
export function addClosedJob({ database }, systemId, overrides = {}) {
  const { doneDate = '2027-01-05', photos = [], movements = [], ...fields } = overrides;
  const doneAt = new Date(`${doneDate}T10:00`).toISOString();
  return database.runTransaction(async (session) => {
    const system = await getSystem(session, systemId);
    const { logoPath, snapshot } = await captureJobSnapshot(session, system, {
      parts: [],
      nextDue: null,
      recheckDue: null,
    });
    const jobId = await insertJob(session, {
      systemId,
      kind: 'service',
      status: 'done',
      scheduledFor: doneDate,
      startedAt: doneAt,
      doneAt,
      doneDate,
      reportNumber: await allocateDocumentNumber(session, 'report', Number(doneDate.slice(0, 4))),
      checklist: [CHECKED_ITEM],
      logoPath,
      ...fields,
      readings: { ...createEmptyReadings(1.013), ...fields.readings },
      leakCheck: fields.leakCheck && {
        method: null,
        location: '',
        repair: '',
        ...fields.leakCheck,
      },
      snapshot: { ...snapshot, ...fields.snapshot },
    });
    for (const photo of photos) await insertRecord(session, 'job_photos', { ...photo, jobId });
    for (const movement of movements) {
      await insertRecord(session, 'refrigerant_movements', {
        direction: 'added',
        refrigerantCode: system.refrigerantCode,
        origin: movement.direction === 'recovered' ? null : 'virgin',
        facility: '',
        cylinderNumber: '',
        ...movement,
        jobId,
        doneYear: Number(doneDate.slice(0, 4)),
      });
    }
    return jobId;
  });
}

export function createLeakCheck(result) {
  return { result, method: null, location: '', repair: '' };
}

/** Starts a job whose checklist is answered, and gives its id. `draft` takes `JobDraft` fields. */
export async function addAnsweredJob(context, systemId, { kind = 'service', ...draft } = {}) {
  const jobId = await startJob(context, { systemId, kind });
  await saveJobDraft(context.database, jobId, { checklist: [CHECKED_ITEM], ...draft });
  return jobId;
}
