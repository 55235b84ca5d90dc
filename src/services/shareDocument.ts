import type { Session } from '@/database/connection';
import { assertPro, getProfile } from '@/database/profile';
import { listImages, serializeHtml } from '@/documents/html';
import type { DocumentLocale, PrintableDocument } from '@/documents/printableDocument';
import type { PaperSize, Profile } from '@/domain/profile';
import { getTranslator } from '@/i18n';
import { describeCause, isDiskFullError, LocalizedError } from '@/i18n/errors';
import { createFormats } from '@/i18n/formats';

import { readImageDataUris } from './documentImages';
import type { ServiceContext } from './serviceContext';
import { assertFreeSpace, createTemporaryPath } from './storedFiles';

const PAGE_SIZES: Record<PaperSize, { pageWidthPt: number; pageHeightPt: number }> = {
  a4: { pageWidthPt: 595, pageHeightPt: 842 },
  letter: { pageWidthPt: 612, pageHeightPt: 792 },
};
const PAGE_MARGIN_PT = 36;
/** The part of the progress bar that images fill. The print engine reports no progress. */
const IMAGE_PROGRESS_FRACTION = 0.85;

/** Reads a document's records and builds it. `null` if they have been deleted. */
export type DocumentLoader = (
  session: Session,
  locale: DocumentLocale,
) => Promise<PrintableDocument | null>;

export function createDocumentLocale({ device }: ServiceContext, profile: Profile): DocumentLocale {
  const { language } = profile;
  const formats = createFormats(profile, device.shell.getLocale());
  return { language, t: getTranslator(language), formats };
}

/** Prints a document to a temporary PDF and returns its path. Needs Pro. */
export async function printDocument(
  context: ServiceContext,
  loadDocument: DocumentLoader,
  reportProgress: (fraction: number) => void = () => {},
): Promise<string> {
  const { database, device } = context;
  const profile = await getProfile(database);
  const locale = createDocumentLocale(context, profile);
  const printable = await database.runTransaction(async (session) => {
    await assertPro(session, 'documents');
    return loadDocument(session, locale);
  });
  if (!printable) throw new LocalizedError('loadDocument returned null', 'common.notFound.message');

  await assertFreeSpace(device.fileStore, 0);
  const dataUris = await readImageDataUris(context, listImages(printable.content), (fraction) =>
    reportProgress(fraction * IMAGE_PROGRESS_FRACTION),
  );
  const targetPath = createTemporaryPath(context, printable.fileName);
  try {
    await device.pdfPrinter.printToPdf({
      html: serializeHtml(printable.content, dataUris, locale.t('documents.missingImage')),
      ...PAGE_SIZES[profile.paperSize],
      marginPt: PAGE_MARGIN_PT,
      targetPath,
    });
  } catch (error) {
    if (isDiskFullError(error)) throw error;
    // The adapter also rejects when the print engine exceeds its timeout.
    const detail = describeCause(error);
    throw new LocalizedError(`printToPdf failed: ${detail}`, 'documents.printFailed', { detail });
  }
  return targetPath;
}

export function sharePdf({ device }: ServiceContext, path: string): Promise<void> {
  return device.sharing.shareFile({ path, mimeType: 'application/pdf' });
}

/** `csv` comes from `buildCsv`, and `fileName` from `buildFileName`. */
export async function shareCsv(
  context: ServiceContext,
  fileName: string,
  csv: string,
): Promise<void> {
  const { fileStore, sharing } = context.device;
  const path = createTemporaryPath(context, fileName);
  await assertFreeSpace(fileStore, csv.length);
  await fileStore.writeText(path, csv);
  await sharing.shareFile({ path, mimeType: 'text/csv' });
}
