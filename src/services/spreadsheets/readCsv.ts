import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';
import { parse } from 'papaparse';

import { unescapeCsvText } from '@/documents/csv';
import { countMappedColumns, findHeader, type HeaderNames } from '@/domain/spreadsheets/columns';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAXIMUM_ROW_COUNT,
  type Sheet,
} from '@/domain/spreadsheets/sheet';
import { LocalizedError } from '@/i18n/errors';

import { createRowLimitError } from './importErrors';

const DELIMITERS = [',', ';', '\t', '|'];
const MINIMUM_UTF8_CONFIDENCE = 80;
/** chardet makes about 30 passes over its input, which takes seconds for each megabyte on Hermes. */
const ENCODING_SAMPLE_BYTES = 16 * 1024;

/**
 * A byte order mark overrides the encoding. Windows-1252 is the legacy encoding of all six
 * languages, and chardet confuses it with its neighbours on a short file.
 */
function decodeText(bytes: Uint8Array): string {
  const sampleStart = Math.max(
    bytes.findIndex((byte) => byte > 0x7f),
    0,
  );
  const isUtf8 = analyse(bytes.subarray(sampleStart, sampleStart + ENCODING_SAMPLE_BYTES)).some(
    ({ name, confidence }) => name === 'UTF-8' && confidence >= MINIMUM_UTF8_CONFIDENCE,
  );
  return legacyHookDecode(bytes, isUtf8 ? 'utf-8' : 'windows-1252');
}

/** The delimiter that reveals the most headers. Papa Parse's own guess fails under a title row. */
function findDelimiter(text: string, headerNames: HeaderNames): string | undefined {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    });
    return countMappedColumns(findHeader(data, headerNames));
  });
  const bestScore = Math.max(...scores);
  if (bestScore > 0) return DELIMITERS[scores.indexOf(bestScore)];
  // An empty last line would lower the average cell count, on which the guess depends.
  return parse(text, { preview: HEADER_SEARCH_ROW_COUNT, skipEmptyLines: true, fastMode: false })
    .meta.delimiter;
}

export function readCsv(bytes: Uint8Array, headerNames: HeaderNames): Sheet {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Error('The file is binary');
  const { data, errors } = parse<string[]>(text, {
    delimiter: findDelimiter(text, headerNames),
    newline: '\n',
  });
  const filledRowCount = data.filter((row) => row.some(Boolean)).length;
  if (filledRowCount > MAXIMUM_ROW_COUNT + 1) throw createRowLimitError(filledRowCount);
  // A stray quotation mark swallows the rows after it.
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new LocalizedError(quoteError.message, 'spreadsheets.refusal.quotes', {
      rowNumber: (quoteError.row ?? 0) + 1,
    });
  }
  return {
    name: '',
    rows: data.map((row) => row.map((cell) => unescapeCsvText(cell).trim())),
    isCsv: true,
  };
}
