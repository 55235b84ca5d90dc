import type { Manual } from '@/domain/manual';
import { buildSearchText, buildSortKey } from '@/domain/searchText';

import type { Session } from './connection';
import {
  buildSearchCondition,
  buildSelectList,
  insertRecord,
  type Page,
  queryFirstRow,
  updateRecord,
} from './records';

/** Each row counts its pending and failed pages, and about eight fit on a screen. */
export const MANUAL_PAGE_SIZE = 20;

export type ManualContent = { pdfPath: string; pageCount: number } | { imagePaths: string[] };

export interface LinkedSystem {
  id: string;
  label: string;
  customerName: string;
}

const MANUAL_COLUMNS = `
  ${buildSelectList('manuals', ['id', 'title', 'pdfPath', 'pageCount', 'lastPageNumber'])},
  (SELECT count(*) FROM manual_pages WHERE state = 'pending' AND manual_id = manuals.id)
    AS pendingPageCount,
  (SELECT count(*) FROM manual_pages WHERE state = 'failed' AND manual_id = manuals.id)
    AS failedPageCount`;

function buildTitleColumns(title: string) {
  return { title, sortKey: buildSortKey(title), searchText: buildSearchText([title]) };
}

/** Inserts the manual and its pages, all pending. Call it inside a transaction. */
export async function insertManual(
  session: Session,
  title: string,
  content: ManualContent,
): Promise<string> {
  const isPdf = 'pdfPath' in content;
  const imagePaths = isPdf ? Array<null>(content.pageCount).fill(null) : content.imagePaths;
  const id = await insertRecord(session, 'manuals', {
    ...buildTitleColumns(title),
    pdfPath: isPdf ? content.pdfPath : null,
    pageCount: imagePaths.length,
  });
  await session.runStatement(
    `INSERT INTO manual_pages (manual_id, page_number, image_path)
     SELECT ?, key + 1, value FROM json_each(?)`,
    [id, JSON.stringify(imagePaths)],
  );
  return id;
}

export function renameManual(session: Session, id: string, title: string): Promise<void> {
  return updateRecord(session, 'manuals', id, buildTitleColumns(title));
}

/** Reading is not an edit, so `updated_at` stays. */
export async function saveLastPageNumber(
  session: Session,
  id: string,
  pageNumber: number,
): Promise<void> {
  await session.runStatement(
    'UPDATE manuals SET last_page_number = ? WHERE id = ? AND last_page_number <> ?',
    [pageNumber, id, pageNumber],
  );
}

export function findManual(session: Session, id: string): Promise<Manual | null> {
  return queryFirstRow(session, `SELECT ${MANUAL_COLUMNS} FROM manuals WHERE id = ?`, [id]);
}

/** The manuals whose title matches `titleQuery`, in alphabetical order. */
export function listManuals(session: Session, titleQuery: string, page: Page): Promise<Manual[]> {
  const condition = buildSearchCondition('search_text', titleQuery);
  return session.queryRows(
    `SELECT ${MANUAL_COLUMNS} FROM manuals WHERE ${condition.sql}
     ORDER BY sort_key, id LIMIT ? OFFSET ?`,
    [...condition.parameters, page.limit, page.offset],
  );
}

/** The photos of a photographed manual, in page order. */
export async function listPageImagePaths(session: Session, manualId: string): Promise<string[]> {
  const rows = await session.queryRows<{ path: string }>(
    `SELECT image_path AS path FROM manual_pages
     WHERE manual_id = ? AND image_path IS NOT NULL ORDER BY page_number`,
    [manualId],
  );
  return rows.map((row) => row.path);
}

export async function linkManual(
  session: Session,
  manualId: string,
  systemId: string,
): Promise<void> {
  await session.runStatement(
    'INSERT OR IGNORE INTO system_manuals (system_id, manual_id) VALUES (?, ?)',
    [systemId, manualId],
  );
}

export async function unlinkManual(
  session: Session,
  manualId: string,
  systemId: string,
): Promise<void> {
  await session.runStatement('DELETE FROM system_manuals WHERE system_id = ? AND manual_id = ?', [
    systemId,
    manualId,
  ]);
}

export function listSystemManuals(session: Session, systemId: string): Promise<Manual[]> {
  return session.queryRows(
    `SELECT ${MANUAL_COLUMNS} FROM system_manuals JOIN manuals ON manuals.id = manual_id
     WHERE system_id = ? ORDER BY sort_key, id`,
    [systemId],
  );
}

export function listLinkedSystems(session: Session, manualId: string): Promise<LinkedSystem[]> {
  return session.queryRows(
    `SELECT systems.id, systems.label, customers.name AS customerName
     FROM system_manuals
     JOIN systems ON systems.id = system_id
     JOIN customers ON customers.id = systems.customer_id
     WHERE manual_id = ? ORDER BY customers.sort_key, systems.sort_key, systems.id`,
    [manualId],
  );
}
