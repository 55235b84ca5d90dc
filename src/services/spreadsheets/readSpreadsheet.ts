import type { FileStore } from '@/device/fileStore';
import { LANGUAGES } from '@/domain/profile';
import {
  countMappedColumns,
  findHeader,
  type Header,
  type HeaderNames,
  IMPORT_COLUMNS,
  type ImportKind,
  normalizeHeader,
} from '@/domain/spreadsheets/columns';
import { isRowEmpty, MAXIMUM_FILE_MEGABYTES, type Sheet } from '@/domain/spreadsheets/sheet';
import { HEADER_SYNONYMS } from '@/domain/spreadsheets/vocabulary';
import { getTranslator } from '@/i18n';
import { describeCause, LocalizedError } from '@/i18n/errors';

import { createSizeLimitError } from './importErrors';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';

export interface Spreadsheet {
  kind: ImportKind;
  /** The sheets that hold data, the likeliest first, each with its detected header. */
  sheets: [Sheet & Header, ...(Sheet & Header)[]];
}

function buildHeaderNames(kind: ImportKind): HeaderNames {
  const translators = LANGUAGES.map(getTranslator);
  return new Map(
    IMPORT_COLUMNS[kind].map((column) => {
      const labels = translators.map((t) => t(`spreadsheets.columns.${column}`));
      return [column, [...labels, ...HEADER_SYNONYMS[column].split(', ')].map(normalizeHeader)];
    }),
  );
}

async function readSheets(bytes: Uint8Array, headerNames: HeaderNames): Promise<Sheet[]> {
  const isZip = String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
  try {
    return isZip ? await readWorkbook(bytes) : [readCsv(bytes, headerNames)];
  } catch (error) {
    if (error instanceof LocalizedError) throw error;
    throw new LocalizedError(describeCause(error), 'spreadsheets.refusal.unreadable');
  }
}

/** Reads a CSV or .xlsx file, whatever its name, or throws the cause of a refusal. */
export async function readSpreadsheet(
  fileStore: FileStore,
  path: string,
  kind: ImportKind,
): Promise<Spreadsheet> {
  const sizeBytes = await fileStore.getSizeBytes(path);
  if (sizeBytes > MAXIMUM_FILE_MEGABYTES * 1024 * 1024) throw createSizeLimitError(sizeBytes);

  const headerNames = buildHeaderNames(kind);
  const [firstSheet, ...otherSheets] = (
    await readSheets(await fileStore.readBytes(path), headerNames)
  )
    .filter((sheet) => !sheet.rows.every(isRowEmpty))
    .map((sheet) => ({ ...sheet, ...findHeader(sheet.rows, headerNames) }))
    .sort((first, second) => countMappedColumns(second) - countMappedColumns(first));
  if (!firstSheet) throw new LocalizedError('Every cell is empty', 'spreadsheets.refusal.empty');
  return { kind, sheets: [firstSheet, ...otherSheets] };
}
