import { PdfPages as NativePdfPages } from '../../../modules/pdf-pages';
import type { PdfDocument, PdfPages } from '../manualReading';
import { prepareTargetFile, resolveFile } from './filePaths';

function createDocument(documentId: number, pageCount: number): PdfDocument {
  return {
    pageCount,
    extractPageText: (pageNumber) => NativePdfPages.extractPageText(documentId, pageNumber),
    async renderPageImage({ pageNumber, longEdgePx, targetPath }) {
      const targetUri = prepareTargetFile(targetPath).uri;
      await NativePdfPages.renderPageImage(documentId, pageNumber, longEdgePx, targetUri);
    },
    close: () => NativePdfPages.closeDocument(documentId),
  };
}

export function createPdfPages(): PdfPages {
  return {
    async openDocument(path) {
      const response = await NativePdfPages.openDocument(resolveFile(path).uri);
      if (response.status !== 'opened') return response;

      const pdfDocument = createDocument(response.documentId, response.pageCount);
      if (pdfDocument.pageCount > 0) return { status: 'opened', document: pdfDocument };
      await pdfDocument.close();
      return { status: 'corrupt' };
    },
  };
}
