import { allocateDocumentNumber } from '@/database/numberSequences';
import { insertRecord } from '@/database/records';
import { insertVisit, markVisitFinished } from '@/database/visits';
import { captureParties } from '@/services/jobSnapshot';
import { printDocument } from '@/services/shareDocument';

/** The test printer stores the HTML in place of a PDF. */
export async function printHtml(context, loadDocument) {
  return context.device.fileStore.readText(await printDocument(context, loadDocument));
}

/** The printed text on one line, without markup. */
export function extractText(html) {
  return html
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
}

export function countImages(html) {
  return html.match(/<img [^>]*src="data:image\//g)?.length ?? 0;
}

export async function addImageFile({ device }, content = 'image') {
  const path = `files/${device.createId()}.png`;
  await device.fileStore.writeText(path, content);
  return path;
}

/** Alternating before and after photos, for `addClosedJob`. */
export function addPhotoFiles(context, photoCount) {
  return Promise.all(
    Array.from({ length: photoCount }, async (_, index) => ({
      kind: index % 2 === 0 ? 'before' : 'after',
      path: await addImageFile(context),
    })),
  );
}

/** Each entry has a `systemId`, and either a `jobId` or a `skipReason`. */
export function addFinishedVisit({ database }, customerId, entries, overrides = {}) {
  return database.runTransaction(async (session) => {
    const visitId = await insertVisit(session, customerId);
    for (const [position, entry] of entries.entries()) {
      await insertRecord(session, 'visit_entries', { ...entry, visitId, position });
    }
    await markVisitFinished(session, visitId, {
      ...(await captureParties(session, customerId)),
      number: await allocateDocumentNumber(session, 'visit', 2027),
      doneDate: '2027-01-05',
      signaturePath: null,
      signerName: '',
      ...overrides,
    });
    return visitId;
  });
}
