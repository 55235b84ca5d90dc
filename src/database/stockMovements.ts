/** The only writer of `parts.qty`. Call each function that writes inside a transaction. */
import {
  addQuantities,
  type StockMovement,
  type StockMovementKind,
  subtractQuantities,
} from '@/domain/part';

import type { Session } from './connection';
import { getPart } from './parts';
import type { Page } from './records';

export interface StockChange {
  partId: string;
  /** An exact decimal, negative for a withdrawal. */
  qtyChange: string;
}

async function loadQuantities(session: Session, partIds: string[]): Promise<Map<string, string>> {
  const rows = await session.queryRows<{ id: string; qty: string }>(
    'SELECT id, qty FROM parts WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(partIds)],
  );
  return new Map(rows.map(({ id, qty }) => [id, qty]));
}

/** Applies any number of `changes` in three statements. A change of 0 is not recorded. */
export async function recordStockMovements(
  session: Session,
  kind: StockMovementKind,
  changes: readonly StockChange[],
  jobId: string | null = null,
): Promise<void> {
  const nonzeroChanges = changes.filter(({ qtyChange }) => qtyChange !== '0');
  if (nonzeroChanges.length === 0) return;
  const partIds = nonzeroChanges.map(({ partId }) => partId);
  const qtyByPartId = await loadQuantities(session, partIds);
  const movements = nonzeroChanges.map(({ partId, qtyChange }) => {
    const qtyBefore = qtyByPartId.get(partId);
    if (qtyBefore === undefined) throw new Error(`table=parts has no record with id=${partId}`);
    const qtyAfter = addQuantities(qtyBefore, qtyChange);
    qtyByPartId.set(partId, qtyAfter);
    return { id: session.createId(), partId, qtyChange, qtyAfter };
  });

  const now = new Date().toISOString();
  await session.runStatement(
    `INSERT INTO stock_movements
       (id, created_at, updated_at, job_id, kind, part_id, qty_change, qty_after)
     SELECT value ->> 'id', ?, ?, ?, ?,
       value ->> 'partId', value ->> 'qtyChange', value ->> 'qtyAfter'
     FROM json_each(?) ORDER BY key`,
    [now, now, jobId, kind, JSON.stringify(movements)],
  );
  await session.runStatement(
    `UPDATE parts SET qty = quantities.value, updated_at = ?
     FROM json_each(?) AS quantities WHERE parts.id = quantities.key`,
    [now, JSON.stringify(Object.fromEntries(qtyByPartId))],
  );
}

export function addStock(session: Session, partId: string, qty: string): Promise<void> {
  return recordStockMovements(session, 'stockIn', [{ partId, qtyChange: qty }]);
}

/** Sets the quantity to `countedQty` and records the difference. */
export async function correctStock(
  session: Session,
  partId: string,
  countedQty: string,
): Promise<void> {
  const { qty } = await getPart(session, partId);
  const qtyChange = subtractQuantities(countedQty, qty);
  await recordStockMovements(session, 'correction', [{ partId, qtyChange }]);
}

/** Newest first. */
export function listStockMovements(
  session: Session,
  partId: string,
  { offset, limit }: Page,
): Promise<StockMovement[]> {
  return session.queryRows(
    `SELECT movements.id, movements.kind, movements.created_at AS createdAt,
       qty_change AS qtyChange, qty_after AS qtyAfter, job_id AS jobId,
       customers.name AS customerName, systems.label AS systemLabel
     FROM stock_movements AS movements
     LEFT JOIN jobs ON jobs.id = movements.job_id
     LEFT JOIN systems ON systems.id = jobs.system_id
     LEFT JOIN customers ON customers.id = systems.customer_id
     WHERE part_id = ? ORDER BY movements.rowid DESC LIMIT ? OFFSET ?`,
    [partId, limit, offset],
  );
}
