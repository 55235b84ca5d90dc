/** A finished visit's own copies of its jobs, which deleting a system does not cascade to. */
import type { ClosedJob, JobPhoto } from '@/domain/job';
import type { VisitEntry } from '@/domain/visit';

import { findClosedJob } from './closedJobs';
import type { Session } from './connection';
import { insertRecord, updateRecord } from './records';

/** The copied photo rows refer to the same files, which remain while any row refers to them. */
export async function insertJobCopies(session: Session, entries: VisitEntry[]): Promise<void> {
  for (const { id: visitEntryId, jobId } of entries) {
    const job = jobId === null ? null : await findClosedJob(session, jobId);
    if (!job) continue;
    const { photos, ...fields } = job;
    await updateRecord(session, 'visit_entries', visitEntryId, { jobCopy: JSON.stringify(fields) });
    for (const { kind, path } of photos) {
      await insertRecord(session, 'job_photos', { visitEntryId, kind, path });
    }
  }
}

/** By entry id. A skipped entry has no copy. */
export async function getJobCopies(
  session: Session,
  visitId: string,
): Promise<Map<string, ClosedJob>> {
  const rows = await session.queryRows<{ id: string; jobCopy: string; photos: string }>(
    `SELECT id, job_copy AS jobCopy,
       (SELECT json_group_array(json_object('id', id, 'kind', kind, 'path', path) ORDER BY rowid)
        FROM job_photos WHERE visit_entry_id = visit_entries.id) AS photos
     FROM visit_entries WHERE visit_id = ? AND job_copy IS NOT NULL`,
    [visitId],
  );
  return new Map(
    rows.map(({ id, jobCopy, photos }) => [
      id,
      { ...(JSON.parse(jobCopy) as ClosedJob), photos: JSON.parse(photos) as JobPhoto[] },
    ]),
  );
}
