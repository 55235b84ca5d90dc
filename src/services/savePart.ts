import type { Session } from '@/database/connection';
import {
  findPartByBarcode,
  findPartByCode,
  getPart,
  insertPart,
  updatePart,
} from '@/database/parts';
import { addStock } from '@/database/stockMovements';
import type { Part, PartDetails } from '@/domain/part';
import { LocalizedError } from '@/i18n/errors';

import type { ServiceContext } from './serviceContext';

export class DuplicatePartError extends LocalizedError {
  constructor(
    readonly field: 'barcode' | 'code',
    readonly existingPart: Part,
  ) {
    super(`field=${field} is used by partId=${existingPart.id}`, `parts.duplicate.${field}`, {
      name: existingPart.name,
    });
  }
}

/** `partId` is the part being edited, which may keep its own barcode. */
export async function assertBarcodeIsUnique(session: Session, barcode: string, partId?: string) {
  const owner = await findPartByBarcode(session, barcode);
  if (owner && owner.id !== partId) throw new DuplicatePartError('barcode', owner);
}

async function assertPartIsUnique(session: Session, details: PartDetails, partId?: string) {
  await assertBarcodeIsUnique(session, details.barcode ?? '', partId);
  const codeOwner = await findPartByCode(session, details.code);
  if (codeOwner && codeOwner.id !== partId) throw new DuplicatePartError('code', codeOwner);
}

/** Records `openingQty` as the part's first stock movement, and returns the part's id. */
export function createPart(
  { database }: ServiceContext,
  details: PartDetails,
  openingQty: string,
): Promise<string> {
  return database.runTransaction(async (session) => {
    await assertPartIsUnique(session, details);
    const partId = await insertPart(session, details);
    await addStock(session, partId, openingQty);
    return partId;
  });
}

export function changePartDetails(
  { database }: ServiceContext,
  partId: string,
  changes: Partial<PartDetails>,
): Promise<void> {
  return database.runTransaction(async (session) => {
    const details = { ...(await getPart(session, partId)), ...changes };
    await assertPartIsUnique(session, details, partId);
    await updatePart(session, partId, details);
  });
}
