import {
  findManual,
  linkManual,
  listLinkedSystems,
  listManuals,
  listPageImagePaths,
  listSystemManuals,
} from '@/database/manuals';
import { deleteRecord } from '@/database/records';

import { addPdfManual, addPhotoManual, createLibraryContext } from '../../test/libraryBuilders';
import { writePickedPdf, writePickedPhotos } from '../../test/libraryFakes';
import { addSystem } from '../../test/testContext';
import { deleteManual } from './deleteManual';
import { importPdfManual, importPhotoManual } from './importManual';

let context;
beforeEach(async () => {
  context = await createLibraryContext();
});

async function expectEmptyLibrary() {
  expect(await listManuals(context.database, '', { offset: 0, limit: 50 })).toEqual([]);
  expect(await context.device.fileStore.listDirectory('files')).toEqual([]);
}

test('a PDF moves into the library with all its pages pending', async () => {
  const manual = await findManual(context.database, await addPdfManual(context, ['One', 'Two']));
  expect(manual).toMatchObject({ pageCount: 2, pendingPageCount: 2, lastPageNumber: 1 });
  expect(await context.device.fileStore.exists(manual.pdfPath)).toBe(true);
  expect(await context.device.fileStore.listDirectory('cache')).toEqual([]);
});

test.each([
  ['passwordProtected', { status: 'passwordProtected' }],
  ['corrupt', { status: 'corrupt' }],
  ['tooManyPages', { pageCount: 5001 }],
  ['tooLarge', { sizeBytes: 1_000_000_001 }],
])(
  'a PDF is refused as %s and leaves nothing behind',
  async (cause, { status, pageCount = 1, sizeBytes = 1 }) => {
    const pickedPdf = await writePickedPdf(context, Array(pageCount).fill(''), { status });
    await expect(
      importPdfManual(context, 'Manual', { ...pickedPdf, sizeBytes }),
    ).rejects.toMatchObject({
      translationKey: `library.errors.${cause}`,
    });
    await expectEmptyLibrary();
    expect(await context.device.fileStore.exists(pickedPdf.path)).toBe(false);
    expect(context.fakeState.openDocumentCount).toBe(0);
  },
);

test('photos become pages in the given order', async () => {
  const texts = Array.from({ length: 12 }, (_, index) => `Photo ${index}`);
  const paths = await listPageImagePaths(context.database, await addPhotoManual(context, texts));
  expect(await Promise.all(paths.map(context.device.fileStore.readText))).toEqual(texts);
});

test('more than 200 photos are refused', async () => {
  const photoPaths = Array(201).fill('cache/photo.jpg');
  await expect(importPhotoManual(context, { title: 'Manual', photoPaths })).rejects.toMatchObject({
    translationKey: 'library.errors.tooManyPhotos',
  });
});

test('a disk that fills up saves no page and keeps the photos for another attempt', async () => {
  const photoPaths = await writePickedPhotos(context, ['One', 'Two']);
  jest
    .spyOn(context.device.fileStore, 'getFreeBytes')
    .mockResolvedValueOnce(1e12)
    .mockResolvedValueOnce(0);
  await expect(importPhotoManual(context, { title: 'Manual', photoPaths })).rejects.toMatchObject({
    translationKey: 'common.errors.diskFull',
  });
  await expectEmptyLibrary();
  expect(await context.device.fileStore.listDirectory('cache')).toHaveLength(2);
});

test('deleting a manual deletes its files and links', async () => {
  const systemId = await addSystem(context);
  for (const manualId of [
    await addPdfManual(context, ['One']),
    await addPhotoManual(context, ['One', 'Two']),
  ]) {
    await linkManual(context.database, manualId, systemId);
    await deleteManual(context, manualId);
  }
  await expectEmptyLibrary();
  expect(await listSystemManuals(context.database, systemId)).toEqual([]);
});

test('deleting a system keeps its manuals', async () => {
  const systemId = await addSystem(context);
  const manualId = await addPdfManual(context, ['One']);
  await linkManual(context.database, manualId, systemId);
  await deleteRecord(context.database, 'systems', systemId);
  expect(await findManual(context.database, manualId)).not.toBeNull();
  expect(await listLinkedSystems(context.database, manualId)).toEqual([]);
});
