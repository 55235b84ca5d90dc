import type { z } from 'zod';

import type { CalendarDate } from '@/domain/calendarDate';
import { foldText } from '@/domain/searchText';
import type { Column, ColumnMapping } from '@/domain/spreadsheets/columns';
import { isAmbiguous, selectReading } from '@/domain/spreadsheets/convention';
import { type DateOrder, parseDateCell } from '@/domain/spreadsheets/dateCell';
import { type DecimalSeparator, parseNumberCell } from '@/domain/spreadsheets/numberCell';
import { type Cell, getCellText, isPlaceholder } from '@/domain/spreadsheets/sheet';
import { NO_WORDS, YES_WORDS } from '@/domain/spreadsheets/vocabulary';
import type { Translate } from '@/i18n';

import { RowError } from './importErrors';

/** What Excel writes into a CSV file for a long number: its last digits are gone. */
const ROUNDED_NUMBER_PATTERN = /^\d[.,]\d+E\+\d+$/i;
/** Such as `#REF!`, `#DIV/0!` or `#¡VALOR!`. */
const FORMULA_ERROR_PATTERN = /^#[¡¿]?[A-Z/0]+[!?]$/;
/** `#N/A` in the six languages: a lookup that found no value. */
const NOT_AVAILABLE_PATTERN = /^#N\/?[ADV]$/;

export interface Conventions {
  decimalSeparator: DecimalSeparator | null;
  dateOrder: DateOrder | null;
}

export interface RowContext extends Conventions {
  t: Translate;
  mapping: ColumnMapping;
  headerRow: Cell[];
}

/** One row of a sheet. A reader gives `undefined` for an empty cell and throws `RowError` for a bad one. */
export class ImportRow {
  constructor(
    readonly rowNumber: number,
    readonly cells: Cell[],
    private readonly context: RowContext,
  ) {}

  private getCell(column: Column): Cell {
    const cell = this.cells[this.context.mapping[column] ?? -1] ?? '';
    return NOT_AVAILABLE_PATTERN.test(getCellText(cell)) ? '' : cell;
  }

  private readCell(column: Column): Cell {
    const cell = this.getCell(column);
    if (FORMULA_ERROR_PATTERN.test(getCellText(cell)))
      throw this.createError(column, this.context.t('spreadsheets.rowError.formulaError'));
    return cell;
  }

  getHeaderText(column: Column): string {
    return getCellText(this.context.headerRow[this.context.mapping[column] ?? -1]);
  }

  /** Unlike `readText`, never throws. */
  getText(column: Column): string {
    return getCellText(this.getCell(column)).normalize('NFC');
  }

  hasValue(column: Column): boolean {
    return this.getCell(column) !== '';
  }

  createError(column: Column, cause: string): RowError {
    const { t } = this.context;
    const value = this.getText(column).slice(0, 40);
    const label = t(`spreadsheets.columns.${column}`);
    return new RowError(
      value
        ? t('spreadsheets.rowError.withValue', { label, value, cause })
        : t('spreadsheets.rowError.withoutValue', { label, cause }),
    );
  }

  readText(column: Column): string | undefined {
    const text = getCellText(this.readCell(column)).normalize('NFC');
    if (ROUNDED_NUMBER_PATTERN.test(text))
      throw this.createError(column, this.context.t('spreadsheets.rowError.roundedNumber'));
    return text || undefined;
  }

  readNumber(column: Column): { decimal: string; unit: string } | undefined {
    const cell = this.readCell(column);
    if (typeof cell === 'object') return { decimal: cell.decimal, unit: cell.unit ?? '' };
    if (isPlaceholder(cell)) return undefined;
    const { readings, unit } = parseNumberCell(cell);
    const decimal = selectReading(readings, this.context.decimalSeparator);
    if (decimal !== null) return { decimal, unit };
    const { t } = this.context;
    throw this.createError(
      column,
      isAmbiguous(readings)
        ? t('spreadsheets.rowError.ambiguous')
        : t('spreadsheets.rowError.notNumber'),
    );
  }

  readDate(column: Column): CalendarDate | undefined {
    const text = getCellText(this.readCell(column));
    if (isPlaceholder(text)) return undefined;
    const readings = parseDateCell(text);
    const date = selectReading(readings, this.context.dateOrder);
    if (date !== null) return date;
    const { t } = this.context;
    throw this.createError(
      column,
      isAmbiguous(readings)
        ? t('spreadsheets.rowError.ambiguous')
        : t('spreadsheets.rowError.notDate'),
    );
  }

  readBoolean(column: Column): boolean | undefined {
    const word = foldText(getCellText(this.readCell(column)));
    if (isPlaceholder(word)) return undefined;
    if (YES_WORDS.includes(word) || NO_WORDS.includes(word)) return YES_WORDS.includes(word);
    throw this.createError(column, this.context.t('spreadsheets.rowError.notBoolean'));
  }

  /** Applies an editor's rules. Each field is named after its column, but for `name`. */
  validate<Output>(schema: z.ZodType<Output>, input: unknown, nameColumn: Column): Output {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    const field = issue?.path[0] ?? 'name';
    throw this.createError(field === 'name' ? nameColumn : (field as Column), issue?.message ?? '');
  }
}
