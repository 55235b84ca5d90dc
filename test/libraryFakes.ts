/**
 * A scripted `PdfPages` and `TextRecognizer`. The script is the file's content, so it follows the
 * file through a move, a copy or a backup: a photo holds its text, and a PDF holds JSON.
 */
import { randomUUID } from 'node:crypto';

/** As a photo's text or a page's field, makes the call that reads it throw. */
export const UNREADABLE = '<unreadable>';

function getScriptedText(text) {
  if (text === UNREADABLE) throw new Error('The script marks this content as unreadable');
  return text;
}

export function installManualFakes({ device }) {
  const { fileStore } = device;
  const state = { openDocumentCount: 0 };
  device.textRecognizer.recognizeText = async (path) =>
    getScriptedText(await fileStore.readText(path));
  device.pdfPages.openDocument = async (path) => {
    const { status, pages } = JSON.parse(await fileStore.readText(path));
    if (status !== 'opened') return { status };
    state.openDocumentCount++;
    return {
      status,
      document: {
        pageCount: pages.length,
        extractPageText: async (pageNumber) => getScriptedText(pages[pageNumber - 1].text ?? ''),
        renderPageImage: ({ pageNumber, targetPath }) =>
          fileStore.writeText(targetPath, pages[pageNumber - 1].imageText ?? ''),
        close: async () => void state.openDocumentCount--,
      },
    };
  };
  return state;
}

/** Each page is its text, or `{ text, imageText }` for extraction and for recognition. */
export async function writePickedPdf(
  { device },
  pages,
  { status = 'opened', name = 'manual.pdf' } = {},
) {
  const path = `cache/${randomUUID()}.pdf`;
  const script = {
    status,
    pages: pages.map((page) => (typeof page === 'string' ? { text: page } : page)),
  };
  await device.fileStore.writeText(path, JSON.stringify(script));
  return { path, name, sizeBytes: await device.fileStore.getSizeBytes(path) };
}

export function writePickedPhotos({ device }, pageTexts) {
  return Promise.all(
    pageTexts.map(async (text) => {
      const path = `cache/${randomUUID()}.jpg`;
      await device.fileStore.writeText(path, text);
      return path;
    }),
  );
}
