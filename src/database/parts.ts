import type { SqlValue } from '@/device/sqlDriver';
import { normalizeBarcode } from '@/domain/barcode';
import type { Part, PartDetails } from '@/domain/part';
import { buildSearchText, buildSortKey } from '@/domain/searchText';

import type { Session } from './connection';
import {
  buildSearchCondition,
  buildSelectList,
  deleteRecord,
  insertRecord,
  type Page,
  queryCount,
  queryFirstRow,
  queryRowsAsJson,
  updateRecord,
} from './records';
import { CANDIDATE_IDS, loadCandidateCondition, type SearchScope } from './searchIndex';

const PART_FIELDS = [
  'id',
  'code',
  'barcode',
  'name',
  'unitPrice',
  'currency',
  'qty',
  'minQty',
] satisfies (keyof Part)[];

export const PART_COLUMNS = buildSelectList('parts', PART_FIELDS);

const LIST_VIEWS = {
  byName: { condition: 'TRUE', order: 'sort_key, id' },
  lowStockFirst: { condition: 'TRUE', order: 'is_low DESC, sort_key, id' },
  lowStockOnly: { condition: 'is_low = 1', order: 'sort_key, id' },
};

export type PartListView = keyof typeof LIST_VIEWS;

const SEARCH_SCOPE: SearchScope = { tables: ['parts'], sql: `id IN ${CANDIDATE_IDS}` };

/** SQLite reads a negative limit as no limit. */
const ALL_ROWS: Page = { offset: 0, limit: -1 };

/** Names each field, so that a caller that passes a whole `Part` cannot write its quantity. */
function buildDetailColumns({ code, barcode, name, unitPrice, currency, minQty }: PartDetails) {
  const barcodeKey = normalizeBarcode(barcode ?? '') || null;
  return {
    code,
    barcode: barcodeKey && barcode,
    barcodeKey,
    name,
    unitPrice,
    currency,
    minQty,
    sortKey: buildSortKey(name),
    searchText: buildSearchText([name, code, barcodeKey]),
  };
}

/** The part starts with a quantity of 0. The functions in `stockMovements.ts` change it. */
export function insertPart(session: Session, details: PartDetails): Promise<string> {
  return insertRecord(session, 'parts', buildDetailColumns(details));
}

/** Never changes the quantity. */
export function updatePart(session: Session, id: string, details: PartDetails): Promise<void> {
  return updateRecord(session, 'parts', id, buildDetailColumns(details));
}

/** Inserts or updates any number of parts in one statement. Never changes a quantity. */
export async function upsertParts(
  session: Session,
  parts: (PartDetails & { id: string })[],
): Promise<void> {
  const now = new Date().toISOString();
  await session.runStatement(
    `INSERT INTO parts (id, created_at, updated_at,
       code, barcode, barcode_key, name, unit_price, currency, min_qty, sort_key, search_text)
     SELECT value ->> 'id', ?, ?, value ->> 'code', value ->> 'barcode', value ->> 'barcodeKey',
       value ->> 'name', value ->> 'unitPrice', value ->> 'currency', value ->> 'minQty',
       value ->> 'sortKey', value ->> 'searchText'
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at, code = excluded.code,
       barcode = excluded.barcode, barcode_key = excluded.barcode_key, name = excluded.name,
       unit_price = excluded.unit_price, currency = excluded.currency, min_qty = excluded.min_qty,
       sort_key = excluded.sort_key, search_text = excluded.search_text`,
    [now, now, JSON.stringify(parts.map((part) => ({ id: part.id, ...buildDetailColumns(part) })))],
  );
}

/** Deletes the part's movements and system links too. Job lines stay. */
export function deletePart(session: Session, id: string): Promise<void> {
  return deleteRecord(session, 'parts', id);
}

function findPartWhere(session: Session, condition: string, value: string): Promise<Part | null> {
  return queryFirstRow(session, `SELECT ${PART_COLUMNS} FROM parts WHERE ${condition}`, [value]);
}

export function findPart(session: Session, id: string): Promise<Part | null> {
  return findPartWhere(session, 'id = ?', id);
}

export async function getPart(session: Session, id: string): Promise<Part> {
  const part = await findPart(session, id);
  if (!part) throw new Error(`table=parts has no record with id=${id}`);
  return part;
}

/** Ignores the case of ASCII letters. An empty `code` matches nothing. */
export function findPartByCode(session: Session, code: string): Promise<Part | null> {
  return findPartWhere(session, `code = ? AND code <> ''`, code.trim());
}

export function findPartByBarcode(session: Session, barcode: string): Promise<Part | null> {
  return findPartWhere(session, 'barcode_key = ?', normalizeBarcode(barcode));
}

function queryParts(session: Session, clauses: string, parameters?: SqlValue[]): Promise<Part[]> {
  return queryRowsAsJson<Part>(
    session,
    PART_FIELDS,
    `SELECT ${PART_COLUMNS} FROM parts ${clauses}`,
    parameters,
  );
}

/** Parts with one name are in order of insertion, because an import matches them by position. */
export function listAllParts(session: Session): Promise<Part[]> {
  return queryParts(session, 'ORDER BY sort_key, rowid');
}

/** Without `page`, lists every match. */
export async function listParts(
  session: Session,
  { query = '', view = 'byName' }: { query?: string; view?: PartListView } = {},
  { offset, limit }: Page = ALL_ROWS,
): Promise<Part[]> {
  const { condition, order } = LIST_VIEWS[view];
  const candidates = await loadCandidateCondition(session, query, SEARCH_SCOPE);
  const search = buildSearchCondition('search_text', query);
  return queryParts(
    session,
    `WHERE ${condition} AND ${candidates.sql} AND ${search.sql} ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...candidates.parameters, ...search.parameters, limit, offset],
  );
}

export function countParts(session: Session): Promise<number> {
  return queryCount(session, 'SELECT count(*) AS count FROM parts');
}

export function countLowStockParts(session: Session): Promise<number> {
  return queryCount(session, 'SELECT count(*) AS count FROM parts WHERE is_low = 1');
}
