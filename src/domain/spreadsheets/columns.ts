import { buildSearchText } from '../searchText';
import { type Cell, getCellText, HEADER_SEARCH_ROW_COUNT } from './sheet';

export const CUSTOMER_COLUMNS = [
  'customerName',
  'businessType',
  'address',
  'phone',
  'email',
  'openingHours',
  'accessNotes',
  'contactName',
  'contactPhone',
] as const;
/** These are appended to the address. */
export const ADDRESS_PART_COLUMNS = ['postcode', 'town'] as const;
export const SYSTEM_COLUMNS = [
  'label',
  'brand',
  'model',
  'serial',
  'refrigerantCode',
  'charge',
  'customGwp',
  'hasLeakDetection',
  'isHermeticallySealed',
  'isResidential',
  'warrantyUntil',
] as const;
export const PART_COLUMNS = [
  'code',
  'partName',
  'barcode',
  'unitPrice',
  'currency',
  'qty',
  'minQty',
] as const;

export const IMPORT_COLUMNS = {
  customers: [...CUSTOMER_COLUMNS, ...ADDRESS_PART_COLUMNS, ...SYSTEM_COLUMNS],
  parts: PART_COLUMNS,
} as const;

export type ImportKind = keyof typeof IMPORT_COLUMNS;
export type Column = (typeof IMPORT_COLUMNS)[ImportKind][number];

/** The index in the sheet of each column that the sheet has. */
export type ColumnMapping = Partial<Record<Column, number>>;

/** The normalized headers of each column, the most specific first. */
export type HeaderNames = Map<Column, string[]>;

export interface Header {
  /** −1 if the sheet has no header row. */
  headerRowIndex: number;
  mapping: ColumnMapping;
}

/** Drops case, accents, punctuation, and a unit or currency such as `(kg)` or `EUR`. */
export function normalizeHeader(text: string): string {
  return buildSearchText([
    text.normalize('NFKC').replace(/[([].*[)\]]|[\s_](in )?(kg|g|lbs?|oz|eur|usd|gbp|chf)$/i, ''),
  ]);
}

function mapColumns(headerRow: Cell[], headerNames: HeaderNames): ColumnMapping {
  const headers = headerRow.map((cell) => normalizeHeader(getCellText(cell)));
  const mapping: ColumnMapping = {};
  for (const [column, names] of headerNames) {
    const usedIndexes = Object.values(mapping);
    const columnIndex = names
      .map((name) => headers.indexOf(name))
      .find((index) => index >= 0 && !usedIndexes.includes(index));
    if (columnIndex !== undefined) mapping[column] = columnIndex;
  }
  return mapping;
}

export function countMappedColumns({ mapping }: Header): number {
  return Object.keys(mapping).length;
}

/** The first row that names the most columns. */
export function findHeader(rows: Cell[][], headerNames: HeaderNames): Header {
  let bestHeader: Header = { headerRowIndex: -1, mapping: {} };
  for (const [headerRowIndex, row] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const header = { headerRowIndex, mapping: mapColumns(row, headerNames) };
    if (countMappedColumns(header) > countMappedColumns(bestHeader)) bestHeader = header;
  }
  return bestHeader;
}

/** Whether `mapping` says which record a row is about. */
export function hasKeyColumn({ customerName, partName, code, barcode }: ColumnMapping): boolean {
  return [customerName, partName, code, barcode].some((index) => index !== undefined);
}
