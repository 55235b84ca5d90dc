import { type BackupState, COUNTED_RECORDS, type RecordCounts } from '@/domain/backup';

import type { Session } from './connection';
import { queryCount, queryFirstRow } from './records';

export async function getBackupState(session: Session): Promise<BackupState> {
  const state = await queryFirstRow<BackupState>(
    session,
    'SELECT last_export_at AS lastExportAt, first_change_at AS firstChangeAt FROM backup_state',
  );
  if (!state) throw new Error('table=backup_state has no row');
  return state;
}

export async function recordExport(session: Session, exportedAt: string): Promise<void> {
  await session.runStatement('UPDATE backup_state SET last_export_at = ?, first_change_at = NULL', [
    exportedAt,
  ]);
}

export async function countRecords(session: Session): Promise<RecordCounts> {
  const columns = COUNTED_RECORDS.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
  const [counts] = await session.queryRows<RecordCounts>(`SELECT ${columns.join(', ')}`);
  return counts as RecordCounts;
}

export function getDatabaseSizeBytes(session: Session): Promise<number> {
  return queryCount(
    session,
    'SELECT page_count * page_size AS count FROM pragma_page_count, pragma_page_size',
  );
}

export async function assertIntegrity(session: Session): Promise<void> {
  const result = await queryFirstRow<{ integrity_check: string }>(
    session,
    'PRAGMA integrity_check(1)',
  );
  if (result?.integrity_check !== 'ok')
    throw new Error(`integrity_check=${result?.integrity_check}`);
  const violation = await queryFirstRow<{ table: string }>(session, 'PRAGMA foreign_key_check');
  if (violation) throw new Error(`table=${violation.table} violates a foreign key`);
}

/** The names of the tables, columns, indexes, triggers and views, for comparing two databases. */
export async function describeSchema(session: Session): Promise<string> {
  const rows = await session.queryRows(
    `SELECT object.name, field.name AS columnName
     FROM sqlite_schema AS object LEFT JOIN pragma_table_info(object.name) AS field
     WHERE object.name NOT LIKE 'sqlite_%' ORDER BY 1, 2`,
  );
  return JSON.stringify(rows);
}
