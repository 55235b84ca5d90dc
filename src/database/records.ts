/** SQL shared by the repositories. Table and field names come from code, never from the user. */
import type { SqlValue } from '@/device/sqlDriver';
import { splitSearchTerms } from '@/domain/searchText';

import type { Session } from './connection';

export const PAGE_SIZE = 50;

export interface Page {
  offset: number;
  limit: number;
}

/** `Entity` as SQLite returns it, with 0 or 1 for each boolean. */
export type StoredRow<Entity> = {
  [Field in keyof Entity]: Entity[Field] extends boolean ? number : Entity[Field];
};

type FieldValue = SqlValue | boolean | undefined;
type FieldValues<Fields> = { [Field in keyof Fields]: FieldValue };

function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function splitFields(fields: Record<string, FieldValue>) {
  const columns: string[] = [];
  const values: SqlValue[] = [];
  for (const [fieldName, value] of Object.entries(fields)) {
    if (value === undefined) continue;
    columns.push(toColumnName(fieldName));
    values.push(typeof value === 'boolean' ? Number(value) : value);
  }
  return { columns, values };
}

/** A select list such as `systems.customer_id AS customerId`. */
export function buildSelectList(table: string, fieldNames: readonly string[]): string {
  return fieldNames.map((name) => `${table}.${toColumnName(name)} AS ${name}`).join(', ');
}

/** A condition that `column`, filled by `buildSearchText`, holds every term of `query`. */
export function buildSearchCondition(column: string, query: string) {
  // GLOB is faster than instr(), and a term has only letters and digits, so no wildcard.
  const parameters = splitSearchTerms(query).map((term) => `*${term}*`);
  const sql = parameters.map(() => `${column} GLOB ?`).join(' AND ') || 'TRUE';
  return { sql, parameters };
}

export async function queryFirstRow<Row>(
  session: Session,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row | null> {
  const [row] = await session.queryRows<Row>(sql, parameters);
  return row ?? null;
}

/** Runs a query whose one column is named `count`. */
export async function queryCount(
  session: Session,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<number> {
  return (await queryFirstRow<{ count: number }>(session, sql, parameters))?.count ?? 0;
}

/**
 * Runs a query whose one value is a JSON array named `json`, which crosses from native code much
 * faster than a row for each item. SQLite rounds a REAL to 15 digits in JSON.
 */
export async function queryJsonArray<Item>(
  session: Session,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Item[]> {
  const row = await queryFirstRow<{ json: string }>(session, sql, parameters);
  return JSON.parse(row?.json ?? '[]') as Item[];
}

/** `queryRows` through `queryJsonArray`, for the columns of `sql` that `fieldNames` lists. */
export function queryRowsAsJson<Row>(
  session: Session,
  fieldNames: readonly (keyof Row & string)[],
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row[]> {
  const properties = fieldNames.map((name) => `'${name}', ${name}`).join(', ');
  return queryJsonArray(
    session,
    `SELECT json_group_array(json_object(${properties})) AS json FROM (${sql})`,
    parameters,
  );
}

/** Keeps a statement within SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 500;

/** Inserts camel-case `records`, which must all define the same fields in the same order. */
export async function insertRecords(
  session: Session,
  table: string,
  records: (Record<string, FieldValue> & { id: string })[],
): Promise<void> {
  const now = new Date().toISOString();
  const rows = records.map((record) => splitFields({ ...record, createdAt: now, updatedAt: now }));
  const columns = rows[0]?.columns ?? [];
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT) {
    const batch = rows.slice(offset, offset + ROWS_PER_INSERT);
    await session.runStatement(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flatMap((row) => row.values),
    );
  }
}

/** Inserts camel-case `fields` with a new id and timestamps, and returns the id. */
export async function insertRecord<Fields extends FieldValues<Fields>>(
  session: Session,
  table: string,
  fields: Fields,
): Promise<string> {
  const id = session.createId();
  await insertRecords(session, table, [{ ...fields, id }]);
  return id;
}

/** Updates the defined `fields` and `updated_at`. Throws if the record does not exist. */
export async function updateRecord<Fields extends FieldValues<Fields>>(
  session: Session,
  table: string,
  id: string,
  fields: Fields,
): Promise<void> {
  const { columns, values } = splitFields(fields);
  const assignments = [...columns, 'updated_at'].map((column) => `${column} = ?`).join(', ');
  const { changeCount } = await session.runStatement(
    `UPDATE ${table} SET ${assignments} WHERE id = ?`,
    [...values, new Date().toISOString(), id],
  );
  if (changeCount === 0) throw new Error(`table=${table} has no record with id=${id}`);
}

export async function deleteRecord(session: Session, table: string, id: string): Promise<void> {
  await session.runStatement(`DELETE FROM ${table} WHERE id = ?`, [id]);
}
