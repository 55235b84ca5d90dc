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
  updateRecord,
} from './records';

export const PART_COLUMNS = buildSelectList('parts', [
  'id',
  'code',
  'barcode',
  'name',
  'unitPrice',
  'currency',
  'qty',
  'minQty',
] satisfies (keyof Part)[]);

const LIST_VIEWS = {
  byName: { condition: 'TRUE', order: 'sort_key, id' },
  lowStockFirst: { condition: 'TRUE', order: 'is_low DESC, sort_key, id' },
  lowStockOnly: { condition: 'is_low = 1', order: 'sort_key, id' },
};

export type PartListView = keyof typeof LIST_VIEWS;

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

/** Without `page`, lists every match. */
export function listParts(
  session: Session,
  { query = '', view = 'byName' }: { query?: string; view?: PartListView } = {},
  { offset, limit }: Page = ALL_ROWS,
): Promise<Part[]> {
  const { condition, order } = LIST_VIEWS[view];
  const search = buildSearchCondition('search_text', query);
  return session.queryRows(
    `SELECT ${PART_COLUMNS} FROM parts WHERE ${condition} AND ${search.sql}
     ORDER BY ${order} LIMIT ? OFFSET ?`,
    [...search.parameters, limit, offset],
  );
}

export function countParts(session: Session): Promise<number> {
  return queryCount(session, 'SELECT count(*) AS count FROM parts');
}

export function countLowStockParts(session: Session): Promise<number> {
  return queryCount(session, 'SELECT count(*) AS count FROM parts WHERE is_low = 1');
}
