/** Call each function that writes inside a transaction. `services/editQuote` checks for Pro. */
import type { Quote, QuoteRates } from '@/domain/quote';
import { calculateQuoteTotals } from '@/domain/quoteTotals';
import { buildSearchText } from '@/domain/searchText';

import type { Session } from './connection';
import { listQuoteLines, replaceQuoteLines } from './quoteLines';
import {
  buildSelectList,
  deleteRecord,
  insertRecord,
  queryFirstRow,
  updateRecord,
} from './records';

export type NewQuote = Omit<Quote, 'id'>;

const QUOTE_COLUMNS = buildSelectList('quotes', [
  'id',
  'customerId',
  'systemId',
  'sourceJobId',
  'startedJobId',
  'number',
  'status',
  'subject',
  'currency',
  'calloutFee',
  'taxPct',
  'issueDate',
  'validUntil',
  'notes',
] satisfies (keyof Quote)[]);

function buildDerivedColumns(quote: NewQuote) {
  const descriptions = quote.lines.map(({ description }) => description);
  return {
    total: calculateQuoteTotals(quote).total,
    searchText: buildSearchText([quote.number, quote.subject, ...descriptions]),
  };
}

export async function insertQuote(session: Session, quote: NewQuote): Promise<string> {
  const { lines, ...fields } = quote;
  const id = await insertRecord(session, 'quotes', { ...fields, ...buildDerivedColumns(quote) });
  await replaceQuoteLines(session, id, lines);
  return id;
}

export async function updateQuote(
  session: Session,
  storedQuote: Quote,
  changes: Partial<NewQuote>,
): Promise<void> {
  const { lines, ...fields } = changes;
  const derivedColumns = buildDerivedColumns({ ...storedQuote, ...changes });
  await updateRecord(session, 'quotes', storedQuote.id, { ...fields, ...derivedColumns });
  if (lines) await replaceQuoteLines(session, storedQuote.id, lines);
}

export function deleteQuote(session: Session, id: string): Promise<void> {
  return deleteRecord(session, 'quotes', id);
}

export async function findQuote(session: Session, id: string): Promise<Quote | null> {
  const row = await queryFirstRow<Omit<Quote, 'lines'>>(
    session,
    `SELECT ${QUOTE_COLUMNS} FROM quotes WHERE id = ?`,
    [id],
  );
  return row && { ...row, lines: await listQuoteLines(session, id) };
}

export async function getQuote(session: Session, id: string): Promise<Quote> {
  const quote = await findQuote(session, id);
  if (!quote) throw new Error(`table=quotes has no record with id=${id}`);
  return quote;
}

export function findQuoteBySourceJob(
  session: Session,
  jobId: string,
): Promise<Pick<Quote, 'id' | 'number'> | null> {
  return queryFirstRow(session, 'SELECT id, number FROM quotes WHERE source_job_id = ?', [jobId]);
}

/** The tax rate and call-out fee of the newest quote in `currency`. */
export function findLastRates(session: Session, currency: string): Promise<QuoteRates | null> {
  return queryFirstRow(
    session,
    `SELECT callout_fee AS calloutFee, tax_pct AS taxPct FROM quotes
     WHERE currency = ? ORDER BY created_at DESC, number DESC LIMIT 1`,
    [currency],
  );
}
