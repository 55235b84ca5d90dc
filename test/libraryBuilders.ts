import { savePageText } from '@/database/manualPages';
import { searchPages } from '@/database/manualSearch';
import { importPdfManual, importPhotoManual } from '@/services/importManual';

import { installManualFakes, writePickedPdf, writePickedPhotos } from './libraryFakes';
import { createTestContext } from './testContext';

export async function createLibraryContext() {
  const context = await createTestContext();
  return { ...context, fakeState: installManualFakes(context) };
}

/** Its pages are pending. The context needs `installManualFakes`. */
export async function addPdfManual(context, pages, title = 'Service manual') {
  return importPdfManual(context, title, await writePickedPdf(context, pages));
}

/** Its pages are pending. */
export async function addPhotoManual(context, pageTexts, title = 'Photographed manual') {
  return importPhotoManual(context, {
    title,
    photoPaths: await writePickedPhotos(context, pageTexts),
  });
}

export async function addIndexedManual(context, pageTexts, title = 'Service manual') {
  const manualId = await addPdfManual(context, pageTexts, title);
  await context.database.runTransaction(async (session) => {
    for (const [index, text] of pageTexts.entries()) {
      await savePageText(session, { manualId, pageNumber: index + 1 }, text);
    }
  });
  return manualId;
}

/** The page numbers of the first 50 results, best first. */
export async function searchPageNumbers({ database }, query, manualId = undefined) {
  const results = await searchPages(database, { query, manualId }, { offset: 0, limit: 50 });
  return results.map((result) => result.pageNumber);
}
