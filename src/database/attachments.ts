import type {
  Attachment,
  AttachmentCategory,
  AttachmentDetails,
  AttachmentOwner,
} from '@/domain/attachment';

import type { Session } from './connection';
import { buildSelectList, insertRecord, type Page, queryFirstRow, updateRecord } from './records';

const ATTACHMENT_COLUMNS = buildSelectList('attachments', [
  'id',
  'kind',
  'category',
  'title',
  'path',
  'createdAt',
] satisfies (keyof Attachment)[]);

const OWNER_COLUMNS = { customer: 'customer_id', system: 'system_id' } as const;

export function insertAttachment(
  session: Session,
  { ownerType, ownerId }: AttachmentOwner,
  fields: Omit<Attachment, 'id' | 'createdAt'>,
): Promise<string> {
  return insertRecord(session, 'attachments', {
    ...fields,
    customerId: ownerType === 'customer' ? ownerId : null,
    systemId: ownerType === 'system' ? ownerId : null,
  });
}

export function updateAttachment(
  session: Session,
  id: string,
  details: AttachmentDetails,
): Promise<void> {
  return updateRecord(session, 'attachments', id, details);
}

export function findAttachment(session: Session, id: string): Promise<Attachment | null> {
  return queryFirstRow(session, `SELECT ${ATTACHMENT_COLUMNS} FROM attachments WHERE id = ?`, [id]);
}

/** Newest first. A `category` of `null` lists every category. */
export function listAttachments(
  session: Session,
  { ownerType, ownerId }: AttachmentOwner,
  category: AttachmentCategory | null,
  { limit, offset }: Page,
): Promise<Attachment[]> {
  return session.queryRows(
    `SELECT ${ATTACHMENT_COLUMNS} FROM attachments
     WHERE ${OWNER_COLUMNS[ownerType]} = ? AND category = coalesce(?, category)
     ORDER BY created_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [ownerId, category, limit, offset],
  );
}

/** Omits the categories that have no attachment. */
export function countAttachmentsByCategory(
  session: Session,
  { ownerType, ownerId }: AttachmentOwner,
): Promise<{ category: AttachmentCategory; count: number }[]> {
  return session.queryRows(
    `SELECT category, count(*) AS count FROM attachments
     WHERE ${OWNER_COLUMNS[ownerType]} = ? GROUP BY category`,
    [ownerId],
  );
}
