import type { LeakCheckRecord, RefrigerantMovement } from '@/domain/job';
import type {
  DatedReadings,
  LogbookEntry,
  LogbookSummary,
  RefrigerantTotal,
} from '@/domain/logbook';

import type { Session } from './connection';
import { type Page, queryFirstRow } from './records';

/** Only a closed job has a `done_date`. */
const ENTRY_CONDITION = `jobs.done_date IS NOT NULL AND (jobs.leak_check_result IS NOT NULL
  OR EXISTS (SELECT 1 FROM refrigerant_movements WHERE job_id = jobs.id))`;

/** Adds whole milligrams, so that the total has no floating-point drift. */
function buildKilogramSum(condition: string): string {
  return `total(round(quantity_kg * 1e6)) FILTER (WHERE ${condition}) / 1e6`;
}

type EntryRow = Omit<LogbookEntry, 'leakCheck' | 'movements'> & {
  leakCheck: string | null;
  movements: string;
};

/** Newest first. Every entry if `page` is omitted. */
export async function listLogbookEntries(
  session: Session,
  systemId: string,
  page: Page = { offset: 0, limit: -1 },
): Promise<LogbookEntry[]> {
  const rows = await session.queryRows<EntryRow>(
    `SELECT id, kind, done_date AS doneDate, report_number AS reportNumber,
       snapshot ->> '$.business.businessName' AS businessName,
       snapshot ->> '$.business.technicianName' AS technicianName,
       snapshot ->> '$.business.certificateNumber' AS certificateNumber,
       iif(leak_check_result IS NULL, NULL, json_object(
         'result', leak_check_result, 'method', leak_check_method,
         'location', leak_location, 'repair', leak_repair)) AS leakCheck,
       (SELECT json_group_array(json_object(
           'id', id, 'direction', direction, 'refrigerantCode', refrigerant_code,
           'quantityKg', quantity_kg, 'origin', origin, 'facility', facility,
           'cylinderNumber', cylinder_number) ORDER BY rowid)
         FROM refrigerant_movements WHERE job_id = jobs.id) AS movements
     FROM jobs WHERE system_id = ? AND ${ENTRY_CONDITION}
     ORDER BY done_date DESC, done_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [systemId, page.limit, page.offset],
  );
  return rows.map((row) => ({
    ...row,
    leakCheck: row.leakCheck === null ? null : (JSON.parse(row.leakCheck) as LeakCheckRecord),
    movements: JSON.parse(row.movements) as RefrigerantMovement[],
  }));
}

export async function getLogbookSummary(
  session: Session,
  systemId: string,
): Promise<LogbookSummary> {
  const summary = await queryFirstRow<LogbookSummary>(
    session,
    `SELECT count(DISTINCT jobs.id) AS entryCount,
       max(done_date) FILTER (WHERE leak_check_result IS NOT NULL) AS lastLeakCheckDate,
       ${buildKilogramSum("direction = 'added' AND kind = 'installation'")} AS addedAtInstallationKg,
       ${buildKilogramSum("direction = 'added' AND kind <> 'installation'")} AS addedInServiceKg,
       ${buildKilogramSum("direction = 'recovered'")} AS recoveredKg
     FROM jobs LEFT JOIN refrigerant_movements ON job_id = jobs.id
     WHERE system_id = ? AND ${ENTRY_CONDITION}`,
    [systemId],
  );
  if (!summary) throw new Error(`The aggregate query for systemId=${systemId} returned no row`);
  return summary;
}

/** The last `limit` closed jobs that have a reading, oldest first. */
export async function listRecentReadings(
  session: Session,
  systemId: string,
  limit: number,
): Promise<DatedReadings[]> {
  const rows = await session.queryRows<{ doneDate: string; readings: string }>(
    `SELECT done_date AS doneDate, readings FROM jobs
     WHERE system_id = ? AND done_date IS NOT NULL AND EXISTS (
       SELECT 1 FROM json_each(readings) WHERE key <> 'atmosphericBar' AND value IS NOT NULL)
     ORDER BY done_date DESC, done_at DESC, rowid DESC LIMIT ?`,
    [systemId, limit],
  );
  return rows
    .map((row) => ({ ...row, readings: JSON.parse(row.readings) as DatedReadings['readings'] }))
    .reverse();
}

/** The latest year first, and within a year the most used refrigerant. */
export function listRefrigerantTotals(session: Session): Promise<RefrigerantTotal[]> {
  return session.queryRows(
    `SELECT done_year AS year, refrigerant_code AS refrigerantCode,
       ${buildKilogramSum("direction = 'added'")} AS addedKg,
       ${buildKilogramSum("direction = 'added' AND origin = 'virgin'")} AS virginKg,
       ${buildKilogramSum("direction = 'added' AND origin = 'recycled'")} AS recycledKg,
       ${buildKilogramSum("direction = 'added' AND origin = 'reclaimed'")} AS reclaimedKg,
       ${buildKilogramSum("direction = 'recovered'")} AS recoveredKg
     FROM refrigerant_movements WHERE done_year IS NOT NULL
     GROUP BY year, refrigerant_code ORDER BY year DESC, addedKg DESC, refrigerant_code`,
  );
}
