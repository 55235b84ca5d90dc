import type { QuoteLine } from '@/domain/quote';

import type { Session } from './connection';
import { buildSelectList, queryFirstRow } from './records';

const LINE_COLUMNS = buildSelectList('quote_lines', [
  'id',
  'kind',
  'description',
  'unit',
  'qty',
  'unitPrice',
  'workers',
  'hours',
  'partId',
] satisfies (keyof QuoteLine)[]);

export function listQuoteLines(session: Session, quoteId: string): Promise<QuoteLine[]> {
  return session.queryRows(
    `SELECT ${LINE_COLUMNS} FROM quote_lines WHERE quote_id = ? ORDER BY position`,
    [quoteId],
  );
}

/**
 * Makes the stored lines equal to `lines`, in two statements whatever their count. It upserts
 * because a delete reloads every query, and this runs on each keystroke.
 */
export async function replaceQuoteLines(
  session: Session,
  quoteId: string,
  lines: QuoteLine[],
): Promise<void> {
  await session.runStatement(
    `DELETE FROM quote_lines WHERE quote_id = ? AND id NOT IN (SELECT value FROM json_each(?))`,
    [quoteId, JSON.stringify(lines.map(({ id }) => id))],
  );
  // The subquery gives NULL for a part that was deleted while the editor was open.
  await session.runStatement(
    `INSERT INTO quote_lines (id, created_at, updated_at, quote_id, position, kind, description,
       unit, qty, unit_price, workers, hours, part_id)
     SELECT value ->> 'id', ?1, ?1, ?2, key, value ->> 'kind', value ->> 'description',
       value ->> 'unit', value ->> 'qty', value ->> 'unitPrice', value ->> 'workers',
       value ->> 'hours', (SELECT parts.id FROM parts WHERE parts.id = value ->> 'partId')
     FROM json_each(?3) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET updated_at = ?1, position = excluded.position,
       description = excluded.description, unit = excluded.unit, qty = excluded.qty,
       unit_price = excluded.unit_price, workers = excluded.workers, hours = excluded.hours`,
    [new Date().toISOString(), quoteId, JSON.stringify(lines)],
  );
}

/** The hourly rate of the newest quote in `currency` that has one. */
export async function findLastLabourRate(
  session: Session,
  currency: string,
): Promise<string | null> {
  const row = await queryFirstRow<{ unitPrice: string }>(
    session,
    `SELECT unit_price AS unitPrice FROM quotes JOIN quote_lines ON quote_id = quotes.id
     WHERE currency = ? AND kind = 'labour' AND unit_price IS NOT NULL
     ORDER BY quotes.created_at DESC, number DESC, position DESC LIMIT 1`,
    [currency],
  );
  return row?.unitPrice ?? null;
}
