import { parseQueryTerms } from '@/domain/manualTokens';

import type { Session } from './connection';
import { type Page, queryJsonArray } from './records';

/**
 * Ranking costs time for every match, so a term on more pages than this is ranked among the most
 * recently added ones. A search within one manual ranks every match.
 */
const MAXIMUM_RANKED_PAGE_COUNTS = { code: 4000, adjacentWords: 1000, weakMatches: 400 };
/** A fault code such as `e04`, unlike a refrigerant, can be common and still have one best page. */
const CODE_PATTERN = /^(?!r\d\d)[a-z]{1,3}\d+[a-z]?$/;

/**
 * A query's articles are optional, which also spares reading the index's longest position lists.
 * Those of two letters stay required, because they are also parameter codes such as `Lo`.
 */
const ARTICLES = new Set(['the', 'der', 'die', 'das', 'den', 'dem', 'gli', 'les', 'los', 'las']);

/** A result carries its page's whole text, and about six fit on a screen. */
export const RESULT_PAGE_SIZE = 20;

export interface PageSearch {
  query: string;
  /** Limits the search to one manual. */
  manualId?: string;
}

export interface PageResult {
  id: string;
  manualId: string;
  manualTitle: string;
  pageNumber: number;
  text: string;
  /** The query matches more pages than were ranked, so a better one may be missing. */
  isRankingLimited: boolean;
}

interface IndexQuery {
  index: 'manual_words' | 'manual_trigrams';
  maximumPageCount: number;
  /** bm25 reads every match in the index, which is wasted on the first two letters of a word. */
  isScored?: boolean;
  /** A term has only letters and digits, so none can end its quotes in this FTS5 expression. */
  expression: string;
}

/**
 * Matches `tokens`, in any order, within `spanLength` consecutive positions. It replaces a phrase,
 * which bm25 would count over the whole index at several times the cost of its single tokens.
 */
function buildNearExpression(tokens: string[], spanLength: number): string {
  return `NEAR("${tokens.join('" "')}", ${spanLength - 2})`;
}

/** Matches the keys for which `containsTerm` holds. */
function buildTrigramExpression(term: string): string {
  if (term.length === 1) return `"  ${term}"`;
  if (term.length === 2) return `(" ${term}" OR "${term} ")`;
  // Numbers repeat trigrams, as 10000 does, so only a phrase matches them exactly.
  if (term.length === 3 || /\d/.test(term)) return `"${term}"`;

  const overlappingTrigrams = [term.slice(-3)];
  for (let offset = 0; offset < term.length - 3; offset += 2) {
    overlappingTrigrams.push(term.slice(offset, offset + 3));
  }
  return buildNearExpression(overlappingTrigrams, term.length - 2);
}

/** From the best kind of match to the weakest: adjacent words, whole words, parts of words. */
function buildIndexQueries(terms: string[]): IndexQuery[] {
  // The last term can be the start of a longer word.
  const requiredTerms = terms.filter(
    (term, index) => !ARTICLES.has(term) || index === terms.length - 1,
  );
  const distinctTerms = [...new Set(requiredTerms)];
  const joinedTerm = terms.join('');
  const { code, adjacentWords, weakMatches } = MAXIMUM_RANKED_PAGE_COUNTS;
  const adjacentQuery: IndexQuery = {
    index: 'manual_words',
    expression:
      terms.length === 1
        ? `"${joinedTerm}"`
        : `"${joinedTerm}" OR ${buildNearExpression(distinctTerms, terms.length)}`,
    maximumPageCount: CODE_PATTERN.test(joinedTerm) ? code : adjacentWords,
  };
  const scatteredQuery: IndexQuery = {
    index: 'manual_words',
    expression: `"${distinctTerms.join('" AND "')}"`,
    maximumPageCount: weakMatches,
  };
  const partialQuery: IndexQuery = {
    index: 'manual_trigrams',
    expression: distinctTerms.map(buildTrigramExpression).join(' AND '),
    maximumPageCount: weakMatches,
    isScored: (terms[terms.length - 1] ?? '').length > 2,
  };
  return [adjacentQuery, ...(distinctTerms.length > 1 ? [scatteredQuery] : []), partialQuery];
}

function rankPageIds(
  session: Session,
  { index, expression, maximumPageCount, isScored = true }: IndexQuery,
  manualId?: string,
): Promise<number[]> {
  // One statement inserts a manual's pages, so no other manual has an id in their range.
  const scope =
    manualId === undefined
      ? { sql: `ORDER BY rowid DESC LIMIT ${maximumPageCount}`, parameters: [] }
      : {
          sql: `AND rowid >= (SELECT min(id) FROM manual_pages WHERE manual_id = ?)
                AND rowid <= (SELECT max(id) FROM manual_pages WHERE manual_id = ?)`,
          parameters: [manualId, manualId],
        };
  return queryJsonArray(
    session,
    `WITH matches AS MATERIALIZED (
       SELECT rowid AS id, ${isScored ? `bm25(${index})` : '0'} AS score FROM ${index}
       WHERE ${index} MATCH ? ${scope.sql})
     SELECT json_group_array(id ORDER BY score, id) AS json FROM matches`,
    [expression, ...scope.parameters],
  );
}

/** The pages that hold every required term of the query, best first. No query is an error. */
export async function searchPages(
  session: Session,
  { query, manualId }: PageSearch,
  { offset, limit }: Page,
): Promise<PageResult[]> {
  const terms = parseQueryTerms(query);
  if (terms.length === 0) return [];

  const pageIds = new Set<number>();
  let isRankingLimited = false;
  for (const indexQuery of buildIndexQueries(terms)) {
    if (pageIds.size >= offset + limit) break;
    const rankedIds = await rankPageIds(session, indexQuery, manualId);
    // A weaker kind of match that follows the first results cannot hide the best page.
    if (pageIds.size === 0 && manualId === undefined)
      isRankingLimited = rankedIds.length === indexQuery.maximumPageCount;
    for (const pageId of rankedIds) pageIds.add(pageId);
  }
  const rows = await session.queryRows<Omit<PageResult, 'isRankingLimited'>>(
    `SELECT CAST(manual_pages.id AS TEXT) AS id, manual_id AS manualId, title AS manualTitle,
       page_number AS pageNumber, text
     FROM json_each(?) AS ranked
     CROSS JOIN manual_pages ON manual_pages.id = ranked.value
     JOIN manuals ON manuals.id = manual_id
     ORDER BY ranked.key`,
    [JSON.stringify([...pageIds].slice(offset, offset + limit))],
  );
  return rows.map((row) => ({ ...row, isRankingLimited }));
}
