import { insertManual } from '@/database/manuals';
import type { PickedDocument } from '@/device/media';
import {
  MAXIMUM_PDF_MEGABYTES,
  MAXIMUM_PDF_PAGE_COUNT,
  MAXIMUM_PHOTO_PAGE_COUNT,
} from '@/domain/manual';
import { LocalizedError } from '@/i18n/errors';

import { createPhotoFile } from './photos';
import type { ServiceContext } from './serviceContext';
import { type NewFile, saveFilesWithRecords } from './storedFiles';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Throws a `LocalizedError` for a file that cannot be a manual. */
async function readPageCount({ device }: ServiceContext, { path, sizeBytes }: PickedDocument) {
  if (sizeBytes > MAXIMUM_PDF_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new LocalizedError(
      `sizeBytes=${sizeBytes} exceeds ${MAXIMUM_PDF_MEGABYTES} MB`,
      'library.errors.tooLarge',
      { maximum: MAXIMUM_PDF_MEGABYTES },
    );
  }
  const result = await device.pdfPages.openDocument(path);
  if (result.status !== 'opened') {
    throw new LocalizedError(
      `path=${path} has status=${result.status}`,
      `library.errors.${result.status}`,
    );
  }
  const { pageCount } = result.document;
  await result.document.close();
  if (pageCount > MAXIMUM_PDF_PAGE_COUNT) {
    throw new LocalizedError(
      `pageCount=${pageCount} exceeds ${MAXIMUM_PDF_PAGE_COUNT}`,
      'library.errors.tooManyPages',
      { maximum: MAXIMUM_PDF_PAGE_COUNT },
    );
  }
  return pageCount;
}

/** Moves the picked copy into the library, or deletes it on failure. Returns the manual's id. */
export async function importPdfManual(
  context: ServiceContext,
  title: string,
  pickedPdf: PickedDocument,
): Promise<string> {
  const { fileStore } = context.device;
  const file: NewFile = { extension: 'pdf', write: (path) => fileStore.move(pickedPdf.path, path) };
  try {
    const pageCount = await readPageCount(context, pickedPdf);
    return await saveFilesWithRecords(context, [file], (session, [pdfPath = '']) =>
      insertManual(session, title, { pdfPath, pageCount }),
    );
  } finally {
    await fileStore.delete(pickedPdf.path);
  }
}

/** Stores the photos as pages in the given order. A failure leaves them for another attempt. */
export async function importPhotoManual(
  context: ServiceContext,
  { title, photoPaths }: { title: string; photoPaths: string[] },
  reportProgress?: (fraction: number) => void,
): Promise<string> {
  if (photoPaths.length > MAXIMUM_PHOTO_PAGE_COUNT) {
    throw new LocalizedError(
      `photoCount=${photoPaths.length} exceeds ${MAXIMUM_PHOTO_PAGE_COUNT}`,
      'library.errors.tooManyPhotos',
      { maximum: MAXIMUM_PHOTO_PAGE_COUNT },
    );
  }
  const files = photoPaths.map((photoPath, index): NewFile => {
    const photoFile = createPhotoFile(context, photoPath);
    return {
      ...photoFile,
      async write(path) {
        await photoFile.write(path);
        reportProgress?.((index + 1) / photoPaths.length);
      },
    };
  });
  const manualId = await saveFilesWithRecords(context, files, (session, imagePaths) =>
    insertManual(session, title, { imagePaths }),
  );
  await Promise.allSettled(photoPaths.map((path) => context.device.fileStore.delete(path)));
  return manualId;
}
