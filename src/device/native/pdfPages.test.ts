import { PdfPages } from '../../../modules/pdf-pages';
import { CACHE_URI, DOCUMENT_URI } from '../../../test/nativeEnvironment';
import { createFileStore } from './fileStore';
import { createPdfPages } from './pdfPages';

jest.mock('../../../modules/pdf-pages', () => ({
  PdfPages: {
    openDocument: jest.fn(async () => ({ status: 'opened', documentId: 7, pageCount: 3 })),
    extractPageText: async (documentId, pageNumber) => `page ${pageNumber} of ${documentId}`,
    renderPageImage: jest.fn(),
    closeDocument: jest.fn(),
  },
}));

const openDocument = () => createPdfPages().openDocument('manuals/a.pdf');

it('reads pages from one open document', async () => {
  const { document } = await openDocument();
  expect(document.pageCount).toBe(3);
  expect(await document.extractPageText(1)).toBe('page 1 of 7');
  expect(await document.extractPageText(3)).toBe('page 3 of 7');
  expect(PdfPages.openDocument.mock.calls).toEqual([[`${DOCUMENT_URI}/manuals/a.pdf`]]);
});

it('renders a page into a directory that it creates', async () => {
  const { document } = await openDocument();
  await document.renderPageImage({ pageNumber: 2, longEdgePx: 2400, targetPath: 'cache/p/2.jpg' });
  expect(PdfPages.renderPageImage).toHaveBeenCalledWith(7, 2, 2400, `${CACHE_URI}/cache/p/2.jpg`);
  expect(await createFileStore().exists('cache/p')).toBe(true);
});

it.each(['passwordProtected', 'corrupt'])('reports a %s document', async (status) => {
  PdfPages.openDocument.mockResolvedValueOnce({ status });
  expect(await openDocument()).toEqual({ status });
});

it('closes a document without pages and reports it as corrupt', async () => {
  PdfPages.openDocument.mockResolvedValueOnce({ status: 'opened', documentId: 8, pageCount: 0 });
  expect(await openDocument()).toEqual({ status: 'corrupt' });
  expect(PdfPages.closeDocument).toHaveBeenCalledWith(8);
});
