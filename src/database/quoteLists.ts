import type { Quote, QuoteStatus } from '@/domain/quote';
import { splitSearchTerms } from '@/domain/searchText';

import type { Session } from './connection';
import { buildSelectList, type Page } from './records';

const SUMMARY_FIELDS = [
  'id',
  'number',
  'status',
  'subject',
  'currency',
  'issueDate',
  'validUntil',
] as const;

export interface QuoteSummary extends Pick<Quote, (typeof SUMMARY_FIELDS)[number]> {
  customerName: string;
  total: string;
}

export interface QuoteFilter {
  customerId?: string;
  status?: QuoteStatus;
  /** Each term must occur in the number, the subject, a line or the customer. */
  query?: string;
}

export type QuoteCounts = Record<QuoteStatus | 'all', number>;

const TERM_CONDITION = `(instr(quotes.search_text, ?) > 0
  OR customer_id IN (SELECT id FROM customers WHERE instr(customers.search_text, ?) > 0))`;

function buildFilterCondition({ customerId, status, query = '' }: QuoteFilter) {
  const terms = splitSearchTerms(query);
  const conditions = [
    customerId && 'customer_id = ?',
    status && 'status = ?',
    ...terms.map(() => TERM_CONDITION),
  ];
  const parameters = [customerId, status, ...terms.flatMap((term) => [term, term])];
  return {
    sql: conditions.filter(Boolean).join(' AND ') || 'TRUE',
    parameters: parameters.filter((parameter) => parameter !== undefined),
  };
}

/** Newest first. */
export function listQuotes(
  session: Session,
  filter: QuoteFilter,
  { offset, limit }: Page,
): Promise<QuoteSummary[]> {
  const { sql, parameters } = buildFilterCondition(filter);
  return session.queryRows(
    `SELECT ${buildSelectList('quotes', SUMMARY_FIELDS)}, total,
       (SELECT name FROM customers WHERE customers.id = customer_id) AS customerName
     FROM quotes WHERE ${sql} ORDER BY created_at DESC, number DESC LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

export async function countQuotes(session: Session, customerId?: string): Promise<QuoteCounts> {
  const { sql, parameters } = buildFilterCondition({ customerId });
  const rows = await session.queryRows<{ status: QuoteStatus; count: number }>(
    `SELECT status, count(*) AS count FROM quotes WHERE ${sql} GROUP BY status`,
    parameters,
  );
  const counts = { all: 0, draft: 0, sent: 0, accepted: 0, rejected: 0 };
  for (const { status, count } of rows) {
    counts[status] = count;
    counts.all += count;
  }
  return counts;
}
