import type { Session } from '@/database/connection';
import { listAllParts, upsertParts } from '@/database/parts';
import { recordStockMovements } from '@/database/stockMovements';
import { normalizeBarcode } from '@/domain/barcode';
import type { Part, PartDetails } from '@/domain/part';

import {
  addToGroup,
  getChangeStatus,
  type ImportPlan,
  type PlanContext,
  type PlannedRecord,
  processInBatches,
} from './importPlan';
import type { ImportRow } from './importRow';
import { createPartRowReader } from './readPartRow';

interface PlannedPart extends PlannedRecord<PartDetails> {
  rowNumber: number;
  initialQty: string;
}

/** Matches a row to a part by its code, else its barcode, else its name. */
export async function createPartImportPlan(
  session: Session,
  context: PlanContext,
): Promise<ImportPlan> {
  const { t, formats } = context;
  const readPartRow = createPartRowReader(context);
  const plannedParts = new Map<string, PlannedPart>();
  const partsByCode = new Map<string, Omit<Part, 'qty'>>();
  const partsByBarcode = new Map<string, Omit<Part, 'qty'>>();
  const storedPartsByName = new Map<string, Omit<Part, 'qty'>[]>();

  function indexPart(part: Omit<Part, 'qty'>) {
    if (part.code) partsByCode.set(part.code.toLowerCase(), part);
    if (part.barcode) partsByBarcode.set(normalizeBarcode(part.barcode), part);
  }

  for (const part of await listAllParts(session)) {
    indexPart(part);
    addToGroup(storedPartsByName, part.name.toLowerCase(), part);
  }

  function findMatchingPart(row: ImportRow) {
    const code = row.readText('code')?.toLowerCase() ?? '';
    const barcode = normalizeBarcode(row.readText('barcode') ?? '');
    const barcodeOwner = partsByBarcode.get(barcode);
    const hasNoOtherCode = (part: PartDetails) => !code || !part.code;
    const namesakes = storedPartsByName.get(row.readText('partName')?.toLowerCase() ?? '') ?? [];
    const part =
      partsByCode.get(code) ??
      (barcodeOwner && hasNoOtherCode(barcodeOwner) ? barcodeOwner : undefined) ??
      namesakes.find(
        (namesake) =>
          hasNoOtherCode(namesake) &&
          !(barcode && namesake.barcode) &&
          !plannedParts.has(namesake.id),
      );
    if (barcodeOwner && barcodeOwner.id !== part?.id) {
      throw row.createError(
        'barcode',
        t('spreadsheets.rowError.barcodeInUse', { name: barcodeOwner.name }),
      );
    }
    return part ?? null;
  }

  return {
    addRow(row) {
      const stored = findMatchingPart(row);
      const part = {
        ...readPartRow(row, stored),
        id: stored?.id ?? session.createId(),
        stored,
        rowNumber: row.rowNumber,
      };
      const earlierPart = plannedParts.get(part.id);
      if (!earlierPart) {
        plannedParts.set(part.id, part);
        indexPart({ ...part.fields, id: part.id });
      } else if (getChangeStatus(part) !== 'unchanged') {
        const cause = t('spreadsheets.rowError.conflictingRow', {
          rowNumber: earlierPart.rowNumber,
        });
        throw row.createError(row.hasValue('code') ? 'code' : 'barcode', cause);
      }
    },
    listChanges: () =>
      Array.from(plannedParts.values(), (part) => {
        const { name, code, unitPrice, currency } = part.fields;
        return {
          kind: 'parts',
          status: getChangeStatus(part),
          title: name,
          listDetails: () => [
            code,
            unitPrice === null ? '' : formats.formatMoney(unitPrice, currency),
          ],
        };
      }),
    write: (writeSession, onProgress) =>
      processInBatches(
        [...plannedParts.values()].filter((part) => getChangeStatus(part) !== 'unchanged'),
        async (batch) => {
          await upsertParts(
            writeSession,
            batch.map(({ id, fields }) => ({ id, ...fields })),
          );
          await recordStockMovements(
            writeSession,
            'stockIn',
            batch.map(({ id, initialQty }) => ({ partId: id, qtyChange: initialQty })),
          );
        },
        onProgress,
      ),
  };
}
