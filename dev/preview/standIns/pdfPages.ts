import type * as PdfJs from 'pdfjs-dist';

import type { FileStore } from '@/device/fileStore';
import type { PdfDocument, PdfPages } from '@/device/manualReading';

const LIBRARY_URL = '/vendor/pdf.min.mjs';

export async function loadPdf(url: string): Promise<PdfJs.PDFDocumentProxy> {
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ LIBRARY_URL);
  pdfJs.GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';
  return pdfJs.getDocument({ url }).promise;
}

export async function renderPage(page: PdfJs.PDFPageProxy, longEdgePx: number): Promise<Blob> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: longEdgePx / Math.max(width, height) });
  const canvas = new OffscreenCanvas(viewport.width, viewport.height);
  const canvasContext = canvas.getContext('2d') as unknown as CanvasRenderingContext2D;
  await page.render({ canvasContext, viewport }).promise;
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}

function createDocument(pdf: PdfJs.PDFDocumentProxy, fileStore: FileStore): PdfDocument {
  return {
    pageCount: pdf.numPages,
    async extractPageText(pageNumber) {
      const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
      return items
        .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
        .join('');
    },
    async renderPageImage({ pageNumber, longEdgePx, targetPath }) {
      const image = await renderPage(await pdf.getPage(pageNumber), longEdgePx);
      await fileStore.writeBytes(targetPath, new Uint8Array(await image.arrayBuffer()));
    },
    close: () => pdf.destroy(),
  };
}

export function createPdfPages(fileStore: FileStore): PdfPages {
  return {
    openDocument: (path) =>
      loadPdf(fileStore.getUri(path)).then(
        (pdf) => ({ status: 'opened', document: createDocument(pdf, fileStore) }),
        (error: Error) => ({
          status: error.name === 'PasswordException' ? 'passwordProtected' : 'corrupt',
        }),
      ),
  };
}
