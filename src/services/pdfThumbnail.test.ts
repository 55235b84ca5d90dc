import { createTestContext } from '../../test/testContext';
import { renderPdfThumbnail } from './pdfThumbnail';

let context;
let pdfDocument;

beforeEach(async () => {
  context = await createTestContext();
  pdfDocument = {
    pageCount: 3,
    renderPageImage: jest.fn(({ pageNumber, targetPath }) =>
      context.device.fileStore.writeText(targetPath, `page ${pageNumber}`),
    ),
    close: jest.fn(),
  };
  context.device.pdfPages.openDocument = async () => ({ status: 'opened', document: pdfDocument });
});

test('the thumbnail is an image of the first page', async () => {
  const path = await renderPdfThumbnail(context, 'files/contract.pdf');
  expect(await context.device.fileStore.readText(path)).toBe('page 1');
});

test('a thumbnail is rendered once', async () => {
  await renderPdfThumbnail(context, 'files/contract.pdf');
  await renderPdfThumbnail(context, 'files/contract.pdf');
  expect(pdfDocument.renderPageImage).toHaveBeenCalledTimes(1);
});

test('the document is closed after a failed render', async () => {
  pdfDocument.renderPageImage.mockRejectedValue(new Error('ENOSPC'));
  await expect(renderPdfThumbnail(context, 'files/contract.pdf')).rejects.toThrow('ENOSPC');
  expect(pdfDocument.close).toHaveBeenCalledTimes(1);
});

test('a password-protected PDF has no thumbnail', async () => {
  context.device.pdfPages.openDocument = async () => ({ status: 'passwordProtected' });
  expect(await renderPdfThumbnail(context, 'files/contract.pdf')).toBeNull();
});
