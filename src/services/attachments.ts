import { insertAttachment, updateAttachment } from '@/database/attachments';
import { deleteRecord } from '@/database/records';
import type { PickedDocument } from '@/device/media';
import {
  type AttachmentDetails,
  type AttachmentKind,
  type AttachmentOwner,
  buildNumberedTitle,
} from '@/domain/attachment';
import { LocalizedError } from '@/i18n/errors';

import { createPhotoFile } from './photos';
import type { ServiceContext } from './serviceContext';
import { type NewFile, runTransactionReleasingFiles, saveFilesWithRecords } from './storedFiles';

function saveAttachments(
  context: ServiceContext,
  owner: AttachmentOwner,
  files: NewFile[],
  fields: AttachmentDetails & { kind: AttachmentKind },
): Promise<string[]> {
  return saveFilesWithRecords(context, files, async (session, paths) => {
    const ids: string[] = [];
    for (const [index, path] of paths.entries()) {
      const title = buildNumberedTitle(fields.title, index, paths.length);
      ids.push(await insertAttachment(session, owner, { ...fields, title, path }));
    }
    return ids;
  });
}

/** Saves every photo or none, and returns the ids in the order of `sourcePaths`. */
export function addPhotoAttachments(
  context: ServiceContext,
  owner: AttachmentOwner,
  sourcePaths: string[],
  details: AttachmentDetails,
): Promise<string[]> {
  const files = sourcePaths.map((path) => createPhotoFile(context, path));
  return saveAttachments(context, owner, files, { ...details, kind: 'photo' });
}

/** Accepts a password-protected PDF, which the user can still share to an app that opens it. */
export async function addPdfAttachment(
  context: ServiceContext,
  owner: AttachmentOwner,
  document: PickedDocument,
  details: AttachmentDetails,
): Promise<string[]> {
  const { fileStore, pdfPages } = context.device;
  const result = await pdfPages.openDocument(document.path);
  if (result.status === 'corrupt') {
    throw new LocalizedError(`path=${document.path} is not a readable PDF`, 'archive.notPdf', {
      name: document.name,
    });
  }
  if (result.status === 'opened') await result.document.close();

  const file: NewFile = {
    extension: 'pdf',
    sizeBytes: document.sizeBytes,
    write: (path) => fileStore.move(document.path, path),
  };
  return saveAttachments(context, owner, [file], { ...details, kind: 'pdf' });
}

/** Several attachments get numbered titles, in the order of `ids`. */
export function updateAttachmentDetails(
  { database }: ServiceContext,
  ids: string[],
  { title, category }: AttachmentDetails,
): Promise<void> {
  return database.runTransaction(async (session) => {
    for (const [index, id] of ids.entries()) {
      await updateAttachment(session, id, {
        category,
        title: buildNumberedTitle(title, index, ids.length),
      });
    }
  });
}

export function deleteAttachment(context: ServiceContext, id: string): Promise<void> {
  return runTransactionReleasingFiles(context, (session) =>
    deleteRecord(session, 'attachments', id),
  );
}
