import { parseQueryTerms } from '@/domain/manualTokens';

import type { Session } from './connection';
import type { Page } from './records';

/**
 * Ranking costs time for every match, so a term on more pages than this is ranked among the most
 * recently added ones. A search within one manual ranks every match.
 */
const MAXIMUM_RANKED_PAGE_COUNT = 2000;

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
}

/**
 * FTS5 expressions from the best kind of match to the weakest: the query as a code or a phrase,
 * its terms as whole words, and its terms as parts of words. A term has only letters and digits,
 * so none can end its quotes.
 */
function buildMatchExpressions(terms: string[]): string[] {
  const distinctTerms = [...new Set(terms)];
  const wholeWords = `words: (${distinctTerms.map((term) => `"${term}"`).join(' ')})`;
  const partialWords = distinctTerms.map((term) => `"${term}"*`).join(' ');
  if (terms.length === 1) return [wholeWords, partialWords];

  const code = `"${terms.join('')}"`;
  return [`words: (${code} OR "${terms.join(' ')}")`, wholeWords, `${code}* OR (${partialWords})`];
}

async function rankPageIds(session: Session, expression: string, manualId?: string) {
  const matches = `
    SELECT manual_page_index.rowid AS id, bm25(manual_page_index, 4, 1) AS score
    FROM manual_page_index`;
  const rows = await (manualId === undefined
    ? session.queryRows<{ ids: string }>(
        `SELECT json_group_array(id ORDER BY score, id) AS ids FROM (${matches}
           WHERE manual_page_index MATCH ? ORDER BY rowid DESC LIMIT ${MAXIMUM_RANKED_PAGE_COUNT})`,
        [expression],
      )
    : // One statement inserts a manual's pages, so no other manual has an id in their range.
      session.queryRows<{ ids: string }>(
        `SELECT json_group_array(id ORDER BY score, id) AS ids FROM (${matches}
           WHERE manual_page_index MATCH ?
             AND rowid >= (SELECT min(id) FROM manual_pages WHERE manual_id = ?)
             AND rowid <= (SELECT max(id) FROM manual_pages WHERE manual_id = ?) LIMIT -1)`,
        [expression, manualId, manualId],
      ));
  return rows.flatMap((row) => JSON.parse(row.ids) as number[]);
}

/** The pages that hold every term of the query, best first. No query is an error. */
export async function searchPages(
  session: Session,
  { query, manualId }: PageSearch,
  { offset, limit }: Page,
): Promise<PageResult[]> {
  const terms = parseQueryTerms(query);
  if (terms.length === 0) return [];

  const pageIds = new Set<number>();
  for (const expression of buildMatchExpressions(terms)) {
    if (pageIds.size >= offset + limit) break;
    for (const pageId of await rankPageIds(session, expression, manualId)) pageIds.add(pageId);
  }
  return session.queryRows(
    `SELECT CAST(manual_pages.id AS TEXT) AS id, manual_id AS manualId, title AS manualTitle,
       page_number AS pageNumber, text
     FROM json_each(?) AS ranked
     CROSS JOIN manual_pages ON manual_pages.id = ranked.value
     JOIN manuals ON manuals.id = manual_id
     ORDER BY ranked.key`,
    [JSON.stringify([...pageIds].slice(offset, offset + limit))],
  );
}
