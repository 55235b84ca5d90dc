/** The stock-in tally. Call `incrementStockInLine` and `commitStockIn` inside a transaction. */
import { addQuantities, isPositiveQty, type PartLine } from '@/domain/part';

import type { Session } from './connection';
import { deleteRecord, insertRecord, queryCount, queryFirstRow, updateRecord } from './records';
import { recordStockMovements, type StockChange } from './stockMovements';

export interface StockInLine extends PartLine {
  stockQty: string;
}

export async function incrementStockInLine(session: Session, partId: string): Promise<void> {
  const line = await queryFirstRow<{ id: string; qty: string }>(
    session,
    'SELECT id, qty FROM stock_in_lines WHERE part_id = ?',
    [partId],
  );
  if (line) await setStockInLineQty(session, line.id, addQuantities(line.qty, '1'));
  else await insertRecord(session, 'stock_in_lines', { partId, qty: '1' });
}

/** A `qty` of 0 or less removes the line. */
export function setStockInLineQty(session: Session, lineId: string, qty: string): Promise<void> {
  return isPositiveQty(qty)
    ? updateRecord(session, 'stock_in_lines', lineId, { qty })
    : deleteRecord(session, 'stock_in_lines', lineId);
}

/** Newest first. */
export function listStockInLines(session: Session): Promise<StockInLine[]> {
  return session.queryRows(
    `SELECT lines.id, parts.code, parts.name, lines.qty, parts.qty AS stockQty
     FROM stock_in_lines AS lines JOIN parts ON parts.id = lines.part_id
     ORDER BY lines.rowid DESC`,
  );
}

export function countStockInLines(session: Session): Promise<number> {
  return queryCount(session, 'SELECT count(*) AS count FROM stock_in_lines');
}

export async function discardStockIn(session: Session): Promise<void> {
  await session.runStatement('DELETE FROM stock_in_lines');
}

/** Moves the tally into stock, and returns its line count. */
export async function commitStockIn(session: Session): Promise<number> {
  const changes = await session.queryRows<StockChange>(
    'SELECT part_id AS partId, qty AS qtyChange FROM stock_in_lines ORDER BY rowid',
  );
  await recordStockMovements(session, 'stockIn', changes);
  await discardStockIn(session);
  return changes.length;
}
