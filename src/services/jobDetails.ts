import { listRecentReadings } from '@/database/logbook';
import { getCustomer } from '@/database/customers';
import { getSystem } from '@/database/systems';
import type { Session } from '@/database/connection';
import { listUsedParts } from '@/database/jobParts';
import { listJobPhotos } from '@/database/jobPhotos';
import { findJob, listOpenSystemJobs } from '@/database/jobs';
import { listRefrigerantMovements } from '@/database/refrigerantMovements';
import { findJobVisit } from '@/database/visits';
import { hasAnyReading } from '@/domain/jobReadings';

import { checkRequiresLeakCheck } from './closeJob';

export type JobDetails = NonNullable<Awaited<ReturnType<typeof loadJobDetails>>>;

/** Everything that the job screen shows. */
export async function loadJobDetails(session: Session, jobId: string) {
  const job = await findJob(session, jobId);
  if (!job) return null;
  const system = await getSystem(session, job.systemId);
  const openJobs = await listOpenSystemJobs(session, system.id);
  return {
    job,
    system,
    customer: await getCustomer(session, system.customerId),
    photos: await listJobPhotos(session, jobId),
    parts: await listUsedParts(session, jobId),
    movements: await listRefrigerantMovements(session, jobId),
    lastVisit: (await listRecentReadings(session, system.id, 1))[0] ?? null,
    requiresLeakCheck: await checkRequiresLeakCheck(session, job),
    visit: await findJobVisit(session, jobId),
    recheck: openJobs.find(({ earliestDate }) => earliestDate !== null) ?? null,
  };
}

/** Whether nothing has been entered since the job started. */
export function isJobBlank({ job, photos, movements, parts }: JobDetails): boolean {
  return (
    job.checklist.every(({ status, faultNote }) => status === 'pending' && faultNote === '') &&
    !hasAnyReading(job.readings) &&
    job.leakCheck === null &&
    job.notes === '' &&
    job.signaturePath === null &&
    photos.length + movements.length + parts.length === 0
  );
}
