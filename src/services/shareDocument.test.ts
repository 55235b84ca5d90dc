import { ProRequiredError } from '@/domain/proPolicy';

import { addImageFile, addPhotoFiles, countImages, printHtml } from '../../test/documentBuilders';
import { addClosedJob } from '../../test/jobBuilders';
import { addSystem, createTestContext } from '../../test/testContext';
import { calculatePhotoLongEdgePx } from './documentImages';
import { createJobReportLoader } from './documentLoaders';
import { printDocument } from './shareDocument';

async function createReport({ photoCount = 0, ...profile } = {}) {
  const context = await createTestContext({ isPro: true, ...profile });
  const photos = await addPhotoFiles(context, photoCount);
  const signaturePath = await addImageFile(context);
  const jobId = await addClosedJob(context, await addSystem(context), { photos, signaturePath });
  return { context, photos, loadReport: createJobReportLoader(jobId) };
}

test('needs Pro', async () => {
  const { context, loadReport } = await createReport({ isPro: false });
  await expect(printDocument(context, loadReport)).rejects.toThrow(ProRequiredError);
});

test('names the file after the document, in the app’s language', async () => {
  const { context, loadReport } = await createReport({ language: 'de' });
  expect(await printDocument(context, loadReport)).toMatch(
    /^cache\/.*\/Servicebericht 2027-0001 - Macelleria Conti - Cold room\.pdf$/,
  );
});

test.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
])('prints on %s paper', async (paperSize, pageWidthPt, pageHeightPt) => {
  const { context, loadReport } = await createReport({ paperSize });
  const printToPdf = jest.spyOn(context.device.pdfPrinter, 'printToPdf');
  await printDocument(context, loadReport);
  expect(printToPdf.mock.calls[0][0]).toMatchObject({ pageWidthPt, pageHeightPt });
});

test('gives the printer a doctype and a head, without a page rule or an external resource', async () => {
  const { context, loadReport } = await createReport({ photoCount: 1 });
  const html = await printHtml(context, loadReport);
  expect(html).toMatch(/^<!doctype html>.*<\/head>/s);
  expect(html).not.toMatch(/@page|https?:|file:|src="(?!data:)/);
});

test('reduces photos to 1000 px as JPEG and keeps the signature a PNG', async () => {
  const { context, loadReport } = await createReport({ photoCount: 1 });
  const convertImage = jest.spyOn(context.device.imageConverter, 'convertImage');
  await printDocument(context, loadReport);
  expect(convertImage.mock.calls.flat()).toMatchObject([
    { format: 'jpeg', maxLongEdgePx: 1000 },
    { format: 'png' },
  ]);
});

test('120 photos have no more pixels than 30', () => {
  expect([30, 120].map(calculatePhotoLongEdgePx)).toEqual([1000, 500]);
});

test('deletes the reduced copies and keeps the photos', async () => {
  const { context, photos, loadReport } = await createReport({ photoCount: 1 });
  const convertImage = jest.spyOn(context.device.imageConverter, 'convertImage');
  await printDocument(context, loadReport);
  expect(await context.device.fileStore.exists(convertImage.mock.calls[0][0].targetPath)).toBe(
    false,
  );
  expect(await context.device.fileStore.exists(photos[0].path)).toBe(true);
});

test('reports progress after each image, short of completion', async () => {
  const { context, loadReport } = await createReport({ photoCount: 1 });
  const fractions = [];
  await printDocument(context, loadReport, (fraction) => fractions.push(fraction));
  expect(fractions).toEqual([0.425, 0.85]);
});

test('prints the rest of a report whose photo file is missing', async () => {
  const { context, photos, loadReport } = await createReport({ photoCount: 2 });
  await context.device.fileStore.delete(photos[0].path);
  const html = await printHtml(context, loadReport);
  expect(countImages(html)).toBe(2);
  expect(html).toContain('Image not available');
});

test('explains a printer timeout', async () => {
  const { context, loadReport } = await createReport();
  jest.spyOn(context.device.pdfPrinter, 'printToPdf').mockRejectedValue(new Error('timeout'));
  await expect(printDocument(context, loadReport)).rejects.toMatchObject({
    translationKey: 'documents.printFailed',
    values: { detail: 'timeout' },
  });
});

test('explains a full disk', async () => {
  const { context, loadReport } = await createReport();
  jest.spyOn(context.device.fileStore, 'getFreeBytes').mockResolvedValue(0);
  await expect(printDocument(context, loadReport)).rejects.toMatchObject({
    translationKey: 'common.errors.diskFull',
  });
});

test('explains a deleted record', async () => {
  const { context } = await createReport();
  await expect(printDocument(context, createJobReportLoader('unknown'))).rejects.toMatchObject({
    translationKey: 'common.notFound.message',
  });
});
