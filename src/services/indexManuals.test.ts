import { waitFor } from '@testing-library/react-native';

import {
  claimPendingPage,
  countPages,
  listFailedPageNumbers,
  MAXIMUM_ATTEMPT_COUNT,
  retryFailedPages,
} from '@/database/manualPages';
import { findManual } from '@/database/manuals';

import {
  addPdfManual,
  addPhotoManual,
  createLibraryContext,
  searchPageNumbers,
} from '../../test/libraryBuilders';
import { UNREADABLE } from '../../test/libraryFakes';
import { deleteManual } from './deleteManual';
import { indexPendingPages, startManualIndexing } from './indexManuals';

const FULL_PAGE = 'Check the compressor before you start it. '.repeat(5);

let context;
let recognizeText;
let stopIndexing;
beforeEach(async () => {
  context = await createLibraryContext();
  recognizeText = jest.spyOn(context.device.textRecognizer, 'recognizeText');
});
afterEach(() => stopIndexing?.());

function indexAll(waitUntilIdle = async () => {}, signal = new AbortController().signal) {
  return indexPendingPages(context, { waitUntilIdle, signal });
}

function startIndexing() {
  stopIndexing = startManualIndexing(context, async () => {});
}

function waitUntilIndexed() {
  return waitFor(async () => expect(await countPages(context.database, 'pending')).toBe(0), {
    timeout: 10_000,
  });
}

function restoreSnapshot(path) {
  return context.database.runExclusive((connection) => connection.restoreSnapshot(path));
}

test('a PDF is opened once, and its text is indexed without recognition', async () => {
  await addPdfManual(context, [FULL_PAGE, `${FULL_PAGE} Receiver`]);
  const openDocument = jest.spyOn(context.device.pdfPages, 'openDocument');
  await indexAll();
  expect(await searchPageNumbers(context, 'receiver')).toEqual([2]);
  expect(recognizeText).not.toHaveBeenCalled();
  expect(openDocument).toHaveBeenCalledTimes(1);
  expect(context.fakeState.openDocumentCount).toBe(0);
});

test.each([
  ['no text', ''],
  ['only a footer', 'Scanned copy, page 1'],
  ['text that cannot be extracted', UNREADABLE],
])('a PDF page with %s goes through recognition', async (_name, text) => {
  await addPdfManual(context, [{ text, imageText: 'Wiring diagram' }]);
  await indexAll();
  expect(await searchPageNumbers(context, 'wiring')).toEqual([1]);
  expect(await context.device.fileStore.listDirectory('cache')).toEqual([]);
});

test('a short page keeps its own text if recognition fails', async () => {
  await addPdfManual(context, [{ text: 'Spare parts', imageText: UNREADABLE }]);
  await indexAll();
  expect(await searchPageNumbers(context, 'spare')).toEqual([1]);
});

test('a blank page is not a failure', async () => {
  const manualId = await addPdfManual(context, ['']);
  await indexAll();
  expect(await findManual(context.database, manualId)).toMatchObject({
    pendingPageCount: 0,
    failedPageCount: 0,
  });
});

test('a failed page does not stop the pages after it', async () => {
  const manualId = await addPdfManual(context, [{ imageText: UNREADABLE }, 'Receiver']);
  await indexAll();
  expect(await listFailedPageNumbers(context.database, manualId)).toEqual([1]);
  expect(await searchPageNumbers(context, 'receiver')).toEqual([2]);
});

test('a retry indexes the failed page', async () => {
  const manualId = await addPhotoManual(context, [UNREADABLE]);
  startIndexing();
  await waitUntilIndexed();
  recognizeText.mockResolvedValue('Receiver');
  await retryFailedPages(context.database, manualId);
  await waitUntilIndexed();
  expect(await searchPageNumbers(context, 'receiver')).toEqual([1]);
});

test('indexing resumes at the page at which it was stopped', async () => {
  await addPhotoManual(context, ['Fan', 'Fan', 'Fan']);
  const controller = new AbortController();
  await indexAll(
    async () => recognizeText.mock.calls.length === 1 && controller.abort(),
    controller.signal,
  );
  expect(await searchPageNumbers(context, 'fan')).toEqual([1]);
  await indexAll();
  expect(await searchPageNumbers(context, 'fan')).toEqual([1, 2, 3]);
  expect(recognizeText).toHaveBeenCalledTimes(3);
});

test('a page that crashed the app at every attempt is not read again', async () => {
  const manualId = await addPhotoManual(context, ['Fan', 'Fan']);
  for (let launch = 0; launch < MAXIMUM_ATTEMPT_COUNT; launch++) {
    await context.database.runTransaction(claimPendingPage);
  }
  await indexAll();
  expect(await listFailedPageNumbers(context.database, manualId)).toEqual([1]);
  expect(recognizeText).toHaveBeenCalledTimes(1);
});

test('the database stays available while a page is read', async () => {
  await addPhotoManual(context, ['Fan']);
  recognizeText.mockImplementation(
    async () => `pending${await countPages(context.database, 'pending')}`,
  );
  await indexAll();
  expect(await searchPageNumbers(context, 'pending1')).toEqual([1]);
});

test('deleting a manual stops its indexing, and its text reaches no other page', async () => {
  const manualId = await addPhotoManual(context, ['Deleted', 'Deleted', 'Deleted']);
  recognizeText.mockImplementationOnce(async () => {
    await deleteManual(context, manualId);
    await addPhotoManual(context, ['Receiver']);
    return 'Deleted';
  });
  await indexAll();
  expect(await searchPageNumbers(context, 'deleted')).toEqual([]);
  expect(await searchPageNumbers(context, 'receiver')).toEqual([1]);
  expect(recognizeText).toHaveBeenCalledTimes(2);
});

describe('with a backup that holds a pending page', () => {
  beforeEach(async () => {
    await context.database.runExclusive((connection) => connection.exportSnapshot('empty.db'));
    await addPhotoManual(context, ['Restored']);
    await context.database.runExclusive((connection) => connection.exportSnapshot('backup.db'));
    await restoreSnapshot('empty.db');
  });

  test('an idle indexer notices the restore', async () => {
    startIndexing();
    await waitUntilIndexed();
    await restoreSnapshot('backup.db');
    await waitUntilIndexed();
    expect(await searchPageNumbers(context, 'restored')).toEqual([1]);
  });

  test('text read during the restore does not reach the restored page with the same id', async () => {
    await addPhotoManual(context, ['Replaced']);
    recognizeText.mockImplementationOnce(() => restoreSnapshot('backup.db').then(() => 'Replaced'));
    await indexAll();
    expect(await searchPageNumbers(context, 'replaced')).toEqual([]);
    expect(await searchPageNumbers(context, 'restored')).toEqual([1]);
  });
});

test('a page that a restore brings back already indexed keeps its one index entry', async () => {
  await addPhotoManual(context, ['Receiver']);
  await context.database.runExclusive((connection) => connection.exportSnapshot('pending.db'));
  await indexAll();
  await context.database.runExclusive((connection) => connection.exportSnapshot('indexed.db'));
  await restoreSnapshot('pending.db');
  recognizeText.mockImplementationOnce(() => restoreSnapshot('indexed.db').then(() => 'Late'));
  await indexAll();
  expect(await searchPageNumbers(context, 'late')).toEqual([]);
  expect(await searchPageNumbers(context, 'receiver')).toEqual([1]);
});
