/** What the cascade of a delete would remove, for its confirmation. */
import type { Session } from './connection';
import { queryFirstRow } from './records';

export interface DeletionCounts {
  systems: number;
  plans: number;
  jobs: number;
  quotes: number;
  /** Nameplates, job photos and attachments. */
  files: number;
  /** Closed jobs with a leak check or a refrigerant movement, which the law requires to be kept. */
  fgasRecords: number;
}

async function countDeletedRecords(
  session: Session,
  customerId: string | null,
  systemId: string | null,
): Promise<DeletionCounts> {
  const counts = await queryFirstRow<DeletionCounts>(
    session,
    `WITH deleted_systems AS (
       SELECT id, nameplate_path FROM systems WHERE customer_id = ?1 OR id = ?2
     ), deleted_jobs AS (
       SELECT id, status, leak_check_result FROM jobs
       WHERE system_id IN (SELECT id FROM deleted_systems)
     )
     SELECT
       (SELECT count(*) FROM systems WHERE customer_id = ?1) AS systems,
       (SELECT count(*) FROM plans WHERE system_id IN (SELECT id FROM deleted_systems)) AS plans,
       (SELECT count(*) FROM deleted_jobs WHERE status <> 'cancelled') AS jobs,
       (SELECT count(*) FROM quotes WHERE customer_id = ?1) AS quotes,
       (SELECT count(nameplate_path) FROM deleted_systems)
         + (SELECT count(*) FROM job_photos WHERE job_id IN (SELECT id FROM deleted_jobs))
         + (SELECT count(*) FROM attachments
            WHERE customer_id = ?1 OR system_id IN (SELECT id FROM deleted_systems)) AS files,
       (SELECT count(*) FROM deleted_jobs
        WHERE status = 'done' AND (leak_check_result IS NOT NULL
          OR EXISTS (SELECT 1 FROM refrigerant_movements WHERE job_id = deleted_jobs.id))
       ) AS fgasRecords`,
    [customerId, systemId],
  );
  if (!counts) throw new Error(`No counts for customerId=${customerId}, systemId=${systemId}`);
  return counts;
}

export function countCustomerDependents(session: Session, customerId: string) {
  return countDeletedRecords(session, customerId, null);
}

export function countSystemDependents(session: Session, systemId: string) {
  return countDeletedRecords(session, null, systemId);
}
