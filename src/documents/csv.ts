import { unparse } from 'papaparse';

import type { NumberFormats } from '@/i18n/numberFormats';

/** A string is text. A number, or an exact decimal string in `decimal`, is a numeric cell. */
export type CsvCell = string | number | { decimal: string } | null;

/** Without it, Excel reads the file in the computer's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Leading apostrophes match too, so that `unescapeCsvText` can always remove exactly one. */
const FORMULA_PATTERN = /^['\s]*[=+\-@\t\r]/;
/** Text that Excel would alter: `00123`, a long barcode, `12E3`, or `3/8` as a date. */
const NUMBER_LIKE_PATTERN = /^(0\d+|\d{12,}|\d+e\d+|\d{1,2}[-/.]\d{1,4})$/i;

function escapeCsvText(text: string): string {
  if (FORMULA_PATTERN.test(text)) return `'${text}`;
  // A trailing tab is invisible in Excel and makes it keep the cell as text.
  return NUMBER_LIKE_PATTERN.test(text) ? `${text}\t` : text;
}

/** Recovers the user's text from a text cell that `buildCsv` wrote. */
export function unescapeCsvText(cell: string): string {
  if (cell.startsWith("'") && FORMULA_PATTERN.test(cell)) return cell.slice(1);
  return cell.endsWith('\t') && NUMBER_LIKE_PATTERN.test(cell.slice(0, -1))
    ? cell.slice(0, -1)
    : cell;
}

/** Where the decimal separator is a comma, Excel expects semicolons between the cells. */
export function buildCsv(rows: CsvCell[][], formats: NumberFormats): string {
  const decimalSeparator = formats.formatNumber(1.5, 1).charAt(1);

  function formatCell(cell: CsvCell): string {
    if (cell === null) return '';
    if (typeof cell === 'string') return escapeCsvText(cell);
    return String(typeof cell === 'number' ? cell : cell.decimal).replace('.', decimalSeparator);
  }

  const text = unparse(
    rows.map((row) => row.map(formatCell)),
    {
      delimiter: decimalSeparator === ',' ? ';' : ',',
      newline: '\r\n',
      quotes: (cell: string) => /[,;\t]/.test(cell),
    },
  );
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
