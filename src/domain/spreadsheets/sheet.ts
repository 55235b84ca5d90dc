export const MAXIMUM_FILE_MEGABYTES = 20;
export const MAXIMUM_ROW_COUNT = 100_000;
/** The header is looked for in this many rows, below any title and notes. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** A workbook's numeric cell. Its format can add a `unit`, or show it as other `text`. */
interface NumericCell {
  decimal: string;
  unit?: string;
  text?: string;
}

/** A date is ISO text. */
export type Cell = string | NumericCell;

export interface Sheet {
  name: string;
  /** Empty rows are kept, so that index + 1 is the row number that the user sees. */
  rows: Cell[][];
  isCsv: boolean;
}

export function getCellText(cell: Cell | undefined): string {
  return typeof cell === 'object' ? (cell.text ?? cell.decimal) : (cell ?? '');
}

export function isRowEmpty(row: Cell[]): boolean {
  return row.every((cell) => cell === '');
}

/** What people type in a number or date column to say that there is no value. */
export function isPlaceholder(text: string): boolean {
  return /^(|[-–—?]+|#?n[./]?[adv]\.?|null|none|nan|k\.a\.)$/i.test(text);
}

/** 0 is A, and 26 is AA. */
export function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}
