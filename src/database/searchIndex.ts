import { splitSearchTerms } from '@/domain/searchText';

import type { Session } from './connection';
import { queryFirstRow } from './records';
import type { INDEXED_TABLES } from './schema/searchIndex';

const TRIGRAM_LENGTH = 3;
export const MAXIMUM_CANDIDATE_COUNT = 200;

const NO_CONDITION = { sql: 'TRUE', parameters: [] };

/** The ids of the records that contain the term, for use after `IN`. */
export const CANDIDATE_IDS = '(SELECT value FROM json_each(?))';

export interface SearchScope {
  /** The tables whose `search_text` can hold a term. */
  tables: (typeof INDEXED_TABLES)[number][];
  /** A condition that uses `CANDIDATE_IDS` once for each of `tables`. */
  sql: string;
}

/**
 * A condition that limits a search to the records that contain the longest term of `query`, so
 * that a search with few matches does not scan its table. The caller still tests every term.
 * It is `TRUE` if that term is too short for the index, or so frequent that a scan in list order
 * fills a page sooner than a sort of every match.
 */
export async function loadCandidateCondition(
  session: Session,
  query: string,
  { tables, sql }: SearchScope,
): Promise<{ sql: string; parameters: string[] }> {
  const [term = ''] = splitSearchTerms(query).sort((first, second) => second.length - first.length);
  if ([...term].length < TRIGRAM_LENGTH) return NO_CONDITION;

  // A term has only letters and digits, so it cannot end the quoted phrase.
  const matches = await queryFirstRow<{ count: number; idsJson: string }>(
    session,
    `SELECT count(*) AS count, json_group_array(record_id) AS idsJson FROM search_keys WHERE id IN (
       SELECT rowid FROM search_trigrams WHERE search_trigrams MATCH ?
       LIMIT ${MAXIMUM_CANDIDATE_COUNT + 1})`,
    [`{${tables.join(' ')}}: "${term}"`],
  );
  if (!matches || matches.count > MAXIMUM_CANDIDATE_COUNT) return NO_CONDITION;
  return { sql: `(${sql})`, parameters: tables.map(() => matches.idsJson) };
}
