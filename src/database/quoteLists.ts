import { type Quote, QUOTE_STATUSES, type QuoteStatus } from '@/domain/quote';

import type { Session } from './connection';
import { buildSearchCondition, buildSelectList, type Page } from './records';
import { CANDIDATE_IDS, loadCandidateCondition, type SearchScope } from './searchIndex';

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

const SEARCH_SCOPE: SearchScope = {
  tables: ['quotes', 'customers'],
  sql: `id IN ${CANDIDATE_IDS} OR customer_id IN ${CANDIDATE_IDS}`,
};

const TERM_CONDITION = `(quotes.search_text GLOB ?
  OR customer_id IN (SELECT id FROM customers WHERE customers.search_text GLOB ?))`;

function buildFilterCondition({ customerId, status, query = '' }: QuoteFilter) {
  const { parameters: patterns } = buildSearchCondition('search_text', query);
  const conditions = [
    customerId && 'customer_id = ?',
    // Without the hint, the planner takes the status index over a search's few candidates.
    status && 'likelihood(status = ?, 0.25)',
    ...patterns.map(() => TERM_CONDITION),
  ];
  const parameters = [customerId, status, ...patterns.flatMap((pattern) => [pattern, pattern])];
  return {
    sql: conditions.filter(Boolean).join(' AND ') || 'TRUE',
    parameters: parameters.filter((parameter) => parameter !== undefined),
  };
}

/** Newest first. */
export async function listQuotes(
  session: Session,
  filter: QuoteFilter,
  { offset, limit }: Page,
): Promise<QuoteSummary[]> {
  const candidates = await loadCandidateCondition(session, filter.query ?? '', SEARCH_SCOPE);
  const { sql, parameters } = buildFilterCondition(filter);
  return session.queryRows(
    `SELECT ${buildSelectList('quotes', SUMMARY_FIELDS)}, total,
       (SELECT name FROM customers WHERE customers.id = customer_id) AS customerName
     FROM quotes WHERE ${candidates.sql} AND ${sql}
     ORDER BY created_at DESC, number DESC LIMIT ? OFFSET ?`,
    [...candidates.parameters, ...parameters, limit, offset],
  );
}

export async function countQuotes(session: Session, customerId?: string): Promise<QuoteCounts> {
  const { sql, parameters } = buildFilterCondition({ customerId });
  // Counting each status's range of the index is faster than GROUP BY, which compares every entry.
  const rows = await session.queryRows<{ status: QuoteStatus; count: number }>(
    `SELECT value AS status, (SELECT count(*) FROM quotes WHERE status = value AND ${sql}) AS count
     FROM json_each(?)`,
    [...parameters, JSON.stringify(QUOTE_STATUSES)],
  );
  const counts = { all: 0, draft: 0, sent: 0, accepted: 0, rejected: 0 };
  for (const { status, count } of rows) {
    counts[status] = count;
    counts.all += count;
  }
  return counts;
}
