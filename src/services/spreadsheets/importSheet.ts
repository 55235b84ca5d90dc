import type { Session } from '@/database/connection';
import { getProfile } from '@/database/profile';
import { buildSearchText } from '@/domain/searchText';
import type { Column, Header, ImportKind } from '@/domain/spreadsheets/columns';
import { inferConvention, isAmbiguous } from '@/domain/spreadsheets/convention';
import { parseDateCell } from '@/domain/spreadsheets/dateCell';
import { parseNumberCell } from '@/domain/spreadsheets/numberCell';
import { type Cell, getCellText, isRowEmpty, type Sheet } from '@/domain/spreadsheets/sheet';
import { TOTAL_WORDS } from '@/domain/spreadsheets/vocabulary';

import type { ServiceContext } from '../serviceContext';
import { createDocumentLocale } from '../shareDocument';
import { createCustomerImportPlan } from './customerImportPlan';
import { RowError } from './importErrors';
import { type PlannedChange, processInBatches } from './importPlan';
import { type Conventions, ImportRow } from './importRow';
import { createPartImportPlan } from './partImportPlan';

const NUMBER_COLUMNS: Column[] = ['charge', 'customGwp', 'unitPrice', 'qty', 'minQty'];

/** A convention is `null` until the user chooses one. */
export interface ImportSettings extends Header, Conventions {
  kind: ImportKind;
  sheet: Sheet;
}

export interface ImportPreview {
  changes: PlannedChange[];
  /** These rows are left out. */
  errors: { rowNumber: number; message: string }[];
  /** A cell that reads two ways, if the other cells do not settle which. */
  ambiguousNumber: string | null;
  ambiguousDate: string | null;
}

function inferConventions({ sheet, headerRowIndex, mapping }: ImportSettings) {
  const rows = sheet.rows.slice(headerRowIndex + 1);
  function listTexts(columns: Column[]) {
    const cells = columns.flatMap((column) => rows.map((row) => row[mapping[column] ?? -1]));
    return [...new Set(cells)].filter((cell) => typeof cell === 'string');
  }
  const numbers = listTexts(NUMBER_COLUMNS).map((text) => ({ text, ...parseNumberCell(text) }));
  const dates = listTexts(['warrantyUntil']).map((text) => ({
    text,
    readings: parseDateCell(text),
  }));
  const decimalSeparator = inferConvention(
    ['.', ','] as const,
    numbers.map(({ readings }) => readings),
  );
  const dateOrder = inferConvention(
    ['dayFirst', 'monthFirst'] as const,
    dates.map(({ readings }) => readings),
  );
  return {
    decimalSeparator,
    dateOrder,
    ambiguousNumber: decimalSeparator
      ? null
      : (numbers.find(({ readings }) => isAmbiguous(readings))?.text ?? null),
    ambiguousDate: dateOrder
      ? null
      : (dates.find(({ readings }) => isAmbiguous(readings))?.text ?? null),
  };
}

/** An empty row, or a ruler such as `-----` between groups of rows. */
function isDecorationRow(cells: Cell[]): boolean {
  return cells.every((cell) => !/[\p{L}\p{N}]/u.test(getCellText(cell)));
}

/** The header repeated on a printed page, or the lower row of a header with merged cells. */
function isHeaderRow(cells: Cell[], headerRow: Cell[]): boolean {
  const matchCount = headerRow.filter((cell, index) => cell && cell === cells[index]).length;
  return matchCount > 0 && matchCount >= Math.min(2, headerRow.filter(Boolean).length);
}

function isTotalRow(cells: Cell[]): boolean {
  return TOTAL_WORDS.includes(buildSearchText([getCellText(cells.find((cell) => cell !== ''))]));
}

async function buildPlan(
  context: ServiceContext,
  session: Session,
  settings: ImportSettings,
  onProgress: (fraction: number) => void,
) {
  const { kind, sheet, headerRowIndex, mapping } = settings;
  const profile = await getProfile(session);
  const planContext = { ...createDocumentLocale(context, profile), profile };
  const { t } = planContext;
  const inferred = inferConventions(settings);
  const headerRow = sheet.rows[headerRowIndex] ?? [];
  const rowContext = {
    t,
    mapping,
    headerRow,
    decimalSeparator: inferred.decimalSeparator ?? settings.decimalSeparator,
    dateOrder: inferred.dateOrder ?? settings.dateOrder,
  };
  const rows = sheet.rows
    .map((cells, rowIndex) => new ImportRow(rowIndex + 1, cells, rowContext))
    .slice(headerRowIndex + 1);
  const plan =
    kind === 'parts'
      ? await createPartImportPlan(session, planContext)
      : await createCustomerImportPlan(session, planContext, rows);
  const errors: ImportPreview['errors'] = [];

  function addRow(row: ImportRow) {
    const { rowNumber, cells } = row;
    if (isDecorationRow(cells) || isHeaderRow(cells, headerRow)) return;
    try {
      if (isTotalRow(cells)) throw new RowError(t('spreadsheets.rowError.totalRow'));
      // An unquoted delimiter inside a value has shifted the cells after it.
      if (sheet.isCsv && headerRow.length > 0 && !isRowEmpty(cells.slice(headerRow.length))) {
        throw new RowError(t('spreadsheets.rowError.extraCells'));
      }
      plan.addRow(row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      errors.push({ rowNumber, message: error.message });
    }
  }

  await processInBatches(rows, (batch) => batch.forEach(addRow), onProgress);
  return { plan, errors, inferred };
}

/** What `importSheet` would do. Writes nothing. */
export async function previewImport(
  context: ServiceContext,
  settings: ImportSettings,
): Promise<ImportPreview> {
  const { plan, errors, inferred } = await buildPlan(context, context.database, settings, () => {});
  const { ambiguousNumber, ambiguousDate } = inferred;
  return { changes: plan.listChanges(), errors, ambiguousNumber, ambiguousDate };
}

/** Imports every valid row in one transaction. Throws `ProRequiredError` past the free limit. */
export function importSheet(
  context: ServiceContext,
  settings: ImportSettings,
  onProgress: (fraction: number) => void = () => {},
): Promise<void> {
  return context.database.runTransaction(async (session) => {
    const { plan } = await buildPlan(context, session, settings, (fraction) =>
      onProgress(fraction / 2),
    );
    await plan.write(session, (fraction) => onProgress(0.5 + fraction / 2));
  });
}
