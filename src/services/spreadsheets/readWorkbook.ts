import Big from 'big.js';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { applyMask } from '@/domain/spreadsheets/numberFormat';
import { type Cell, isRowEmpty, MAXIMUM_ROW_COUNT, type Sheet } from '@/domain/spreadsheets/sheet';

import { createRowLimitError, createSizeLimitError } from './importErrors';
import {
  type CellAddress,
  type CellDetail,
  countFilledRows,
  listCellDetails,
  listMergedRanges,
  listStyleFormats,
  listVisibleSheets,
} from './workbookXml';

/** A workbook within the row limit unpacks to less than this. */
const MAXIMUM_UNPACKED_BYTES = 150 * 1024 * 1024;
/** Excel shows 15 digits; the ones after them are binary rounding noise. */
const EXCEL_PRECISION = 15;
/** A time of day is stored on the first day of the 1900 or the 1904 date system. */
const LAST_EPOCH_YEAR = 1904;

function unpackXmlParts(bytes: Uint8Array) {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes > MAXIMUM_UNPACKED_BYTES) throw createSizeLimitError(unpackedBytes);
      return true;
    },
  });
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'number') return { decimal: Big(value).prec(EXCEL_PRECISION).toFixed() };
  if (!(value instanceof Date)) return String(value ?? '');
  // The library gives a date in UTC, and can be a millisecond short of it.
  const isoText = new Date(value.getTime() + 1).toJSON() ?? '';
  return value.getUTCFullYear() > LAST_EPOCH_YEAR ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

function setCell(rows: Cell[][], { rowIndex, columnIndex }: CellAddress, cell: Cell): void {
  const row = rows[rowIndex];
  if (row && columnIndex < row.length) row[columnIndex] = cell;
}

function applyCellDetail(rows: Cell[][], detail: CellDetail): void {
  if ('errorText' in detail) return setCell(rows, detail, detail.errorText);
  const cell = rows[detail.rowIndex]?.[detail.columnIndex];
  if (typeof cell !== 'object') return;
  const { format } = detail;
  setCell(rows, detail, { ...cell, unit: format.unit, text: applyMask(format, cell.decimal) });
}

/** A cell merged downwards applies to each of its rows that has other content. */
function fillMergedRange(rows: Cell[][], first: CellAddress, last: CellAddress): void {
  const cell = rows[first.rowIndex]?.[first.columnIndex] ?? '';
  for (const row of rows.slice(first.rowIndex + 1, last.rowIndex + 1)) {
    if (!isRowEmpty(row) && first.columnIndex < row.length) row[first.columnIndex] = cell;
  }
}

/** Reads the visible sheets, with each cell as Excel shows it. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = unpackXmlParts(bytes);
  const readPart = (path: string, isLatin1 = false) =>
    strFromU8(parts[path] ?? new Uint8Array(), isLatin1);
  const styleFormats = listStyleFormats(readPart('xl/styles.xml'));
  const visibleSheets = listVisibleSheets(
    readPart('xl/workbook.xml'),
    readPart('xl/_rels/workbook.xml.rels'),
  ).map(({ sheetIndex, path }) => {
    // Only ASCII markup is read here, and Latin-1 decodes faster than UTF-8.
    const sheetXml = readPart(path, true);
    const filledRowCount = countFilledRows(sheetXml);
    if (filledRowCount > MAXIMUM_ROW_COUNT + 1) throw createRowLimitError(filledRowCount);
    return {
      sheetIndex,
      cellDetails: listCellDetails(sheetXml, styleFormats),
      mergedRanges: listMergedRanges(sheetXml),
    };
  });

  // The library inflates a large entry in a Worker, which Hermes lacks. A stored entry needs none.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }).buffer);
  return visibleSheets.map(({ sheetIndex, cellDetails, mergedRanges }) => {
    const { sheet: name = '', data = [] } = sheets[sheetIndex] ?? {};
    const rows = data.map((row) => row.map(convertCell));
    for (const detail of cellDetails) applyCellDetail(rows, detail);
    for (const { first, last } of mergedRanges) fillMergedRange(rows, first, last);
    return { name, rows, isCsv: false };
  });
}
