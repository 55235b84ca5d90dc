/** The indexing states of pages: `pending`, then `indexed` or `failed`. */
import { listIndexKeys } from '@/domain/manualTokens';

import type { Session } from './connection';
import { queryCount, queryFirstRow } from './records';

export const MAXIMUM_ATTEMPT_COUNT = 3;
const MAXIMUM_PAGE_TEXT_LENGTH = 100_000;
/** Index blocks merged after each page, in place of `automerge`. */
const MERGE_STEP_SIZE = 16;

/**
 * Names the same content in every backup, because a manual's pages never change. The integer id
 * does not: a delete or a restore can give it to another page.
 */
export interface PageReference {
  manualId: string;
  pageNumber: number;
}

export interface PendingPage extends PageReference {
  kind: 'pdf' | 'photo';
  /** The manual's PDF or the page's photo. */
  path: string;
}

const PAGE_CONDITION = 'manual_id = ? AND page_number = ?';

/**
 * Returns the next page to read and counts the attempt in advance, so that even a page that
 * crashes the app ends as failed after `MAXIMUM_ATTEMPT_COUNT` attempts.
 */
export async function claimPendingPage(session: Session): Promise<PendingPage | null> {
  const row = await queryFirstRow<PendingPage & { attemptCount: number }>(
    session,
    `SELECT manual_id AS manualId, page_number AS pageNumber, attempt_count AS attemptCount,
       iif(pdf_path IS NULL, 'photo', 'pdf') AS kind, coalesce(pdf_path, image_path) AS path
     FROM manual_pages JOIN manuals ON manuals.id = manual_id
     WHERE state = 'pending' ORDER BY manual_id, page_number LIMIT 1`,
  );
  if (!row) return null;

  const { attemptCount, ...page } = row;
  const isExhausted = attemptCount >= MAXIMUM_ATTEMPT_COUNT;
  const assignment = isExhausted ? `state = 'failed'` : 'attempt_count = attempt_count + 1';
  await session.runStatement(`UPDATE manual_pages SET ${assignment} WHERE ${PAGE_CONDITION}`, [
    page.manualId,
    page.pageNumber,
  ]);
  return isExhausted ? claimPendingPage(session) : page;
}

function cleanPageText(text: string): string {
  return text
    .slice(0, MAXIMUM_PAGE_TEXT_LENGTH)
    .replace(/[\s\p{Cc}]+/gu, (gap) => (/[\r\n]/.test(gap) ? '\n' : ' '))
    .trim();
}

/** Indexes a page, unless it is deleted or already indexed. Call it inside a transaction. */
export async function savePageText(
  session: Session,
  { manualId, pageNumber }: PageReference,
  rawText: string,
): Promise<void> {
  const text = cleanPageText(rawText);
  const { changeCount } = await session.runStatement(
    `UPDATE manual_pages SET state = 'indexed', text = ?
     WHERE ${PAGE_CONDITION} AND state <> 'indexed'`,
    [text, manualId, pageNumber],
  );
  if (changeCount === 0) return;

  // Two spaces around each key give trigrams that stand for its first one or two characters.
  const tokens = ['', ...listIndexKeys(text), ''].join('  ');
  for (const index of ['manual_words', 'manual_trigrams']) {
    await session.runStatement(
      `INSERT INTO ${index} (rowid, tokens)
       VALUES ((SELECT id FROM manual_pages WHERE ${PAGE_CONDITION}), ?)`,
      [manualId, pageNumber, tokens],
    );
    await session.runStatement(
      `INSERT INTO ${index} (${index}, rank) VALUES ('merge', ${MERGE_STEP_SIZE})`,
    );
  }
}

export async function retryFailedPages(session: Session, manualId: string): Promise<void> {
  await session.runStatement(
    `UPDATE manual_pages SET state = 'pending', attempt_count = 0
     WHERE state = 'failed' AND manual_id = ?`,
    [manualId],
  );
}

export async function listFailedPageNumbers(session: Session, manualId: string): Promise<number[]> {
  const rows = await session.queryRows<{ pageNumber: number }>(
    `SELECT page_number AS pageNumber FROM manual_pages
     WHERE state = 'failed' AND manual_id = ? ORDER BY page_number`,
    [manualId],
  );
  return rows.map((row) => row.pageNumber);
}

/** Counts the pages that a search cannot find, in one manual or in all. */
export function countPages(
  session: Session,
  state: 'pending' | 'failed',
  manualId?: string,
): Promise<number> {
  return queryCount(
    session,
    `SELECT count(*) AS count FROM manual_pages
     WHERE state = ? AND manual_id = coalesce(?, manual_id)`,
    [state, manualId ?? null],
  );
}
