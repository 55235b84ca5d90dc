import { type JobPhoto, MAXIMUM_JOB_PHOTO_COUNT } from '@/domain/job';
import { LocalizedError } from '@/i18n/errors';

import type { Session } from './connection';
import { beginJobEdit } from './jobs';
import { deleteRecord, insertRecord, queryCount } from './records';

export function listJobPhotos(session: Session, jobId: string): Promise<JobPhoto[]> {
  return session.queryRows(
    'SELECT id, kind, path FROM job_photos WHERE job_id = ? ORDER BY created_at, rowid',
    [jobId],
  );
}

export async function insertJobPhoto(
  session: Session,
  jobId: string,
  kind: JobPhoto['kind'],
  path: string,
): Promise<string> {
  await beginJobEdit(session, jobId);
  const photoCount = await queryCount(
    session,
    'SELECT count(*) AS count FROM job_photos WHERE job_id = ?',
    [jobId],
  );
  if (photoCount >= MAXIMUM_JOB_PHOTO_COUNT) {
    throw new LocalizedError(`job id=${jobId} has photoCount=${photoCount}`, 'jobs.photos.limit', {
      maximum: MAXIMUM_JOB_PHOTO_COUNT,
    });
  }
  return insertRecord(session, 'job_photos', { jobId, kind, path });
}

export async function deleteJobPhoto(session: Session, jobId: string, id: string): Promise<void> {
  await beginJobEdit(session, jobId);
  await deleteRecord(session, 'job_photos', id);
}

export async function deleteAllJobPhotos(session: Session, jobId: string): Promise<void> {
  await session.runStatement('DELETE FROM job_photos WHERE job_id = ?', [jobId]);
}
