import { assessLeakCheck } from '@/domain/leakCheck';
import { buildSearchText, buildSortKey } from '@/domain/searchText';
import { EMPTY_SYSTEM_FIELDS, type System, type SystemFields } from '@/domain/system';

import type { Session } from './connection';
import {
  buildSelectList,
  insertRecord,
  insertRecords,
  queryCount,
  queryFirstRow,
  type StoredRow,
  updateRecord,
} from './records';

export const SYSTEM_COLUMNS = buildSelectList('systems', [
  'id',
  'customerId',
  'nameplatePath',
  ...Object.keys(EMPTY_SYSTEM_FIELDS),
]);

export function parseSystemRow(row: StoredRow<System>): System {
  return {
    ...row,
    hasLeakDetection: row.hasLeakDetection === 1,
    isHermeticallySealed: row.isHermeticallySealed === 1,
    isResidential: row.isResidential === 1,
  };
}

function addDerivedColumns(fields: SystemFields) {
  return {
    ...fields,
    leakCheckIntervalMonths: assessLeakCheck(fields).intervalMonths,
    sortKey: buildSortKey(fields.label),
    searchText: buildSearchText([fields.label, fields.brand, fields.model, fields.serial]),
  };
}

export function insertSystem(
  session: Session,
  customerId: string,
  fields: SystemFields,
): Promise<string> {
  return insertRecord(session, 'systems', { ...addDerivedColumns(fields), customerId });
}

export function insertSystems(
  session: Session,
  systems: Omit<System, 'nameplatePath'>[],
): Promise<void> {
  const records = systems.map((system) => ({ ...addDerivedColumns(system), id: system.id }));
  return insertRecords(session, 'systems', records);
}

export function updateSystem(session: Session, id: string, fields: SystemFields): Promise<void> {
  return updateRecord(session, 'systems', id, addDerivedColumns(fields));
}

/** Run through `services/storedFiles`, which deletes the replaced photo. */
export function updateNameplatePath(
  session: Session,
  id: string,
  nameplatePath: string | null,
): Promise<void> {
  return updateRecord(session, 'systems', id, { nameplatePath });
}

export async function findSystem(session: Session, id: string): Promise<System | null> {
  const row = await queryFirstRow<StoredRow<System>>(
    session,
    `SELECT ${SYSTEM_COLUMNS} FROM systems WHERE id = ?`,
    [id],
  );
  return row && parseSystemRow(row);
}

export async function getSystem(session: Session, id: string): Promise<System> {
  const system = await findSystem(session, id);
  if (!system) throw new Error(`table=systems has no record with id=${id}`);
  return system;
}

export async function listCustomerSystems(session: Session, customerId: string): Promise<System[]> {
  const rows = await session.queryRows<StoredRow<System>>(
    `SELECT ${SYSTEM_COLUMNS} FROM systems WHERE customer_id = ? ORDER BY sort_key, id`,
    [customerId],
  );
  return rows.map(parseSystemRow);
}

export function countCustomerSystems(session: Session, customerId: string): Promise<number> {
  return queryCount(session, 'SELECT count(*) AS count FROM systems WHERE customer_id = ?', [
    customerId,
  ]);
}
