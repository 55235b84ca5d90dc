import type { ClosedJob } from '@/domain/job';

import type { Session } from './connection';
import { listJobPhotos } from './jobPhotos';
import { findJob } from './jobs';
import { listRefrigerantMovements } from './refrigerantMovements';

/** Throws if the job exists but is not closed. */
export async function findClosedJob(session: Session, jobId: string): Promise<ClosedJob | null> {
  const job = await findJob(session, jobId);
  if (!job) return null;
  const { doneDate, reportNumber, snapshot } = job;
  if (!doneDate || !reportNumber || !snapshot) throw new Error(`jobId=${jobId} is not closed`);
  return {
    ...job,
    doneDate,
    reportNumber,
    snapshot,
    movements: await listRefrigerantMovements(session, jobId),
    photos: await listJobPhotos(session, jobId),
  };
}
