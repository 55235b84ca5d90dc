import { claimPendingPage, countPages, savePageText } from '@/database/manualPages';
import { isAnyTableChanged } from '@/database/tableNames';

import { createPageReader } from './manualPageReader';
import type { ServiceContext } from './serviceContext';

interface IndexingOptions {
  /** Awaited before each page, so that the screens get the thread and the database first. */
  waitUntilIdle(): Promise<void>;
  signal: AbortSignal;
}

/** Reads pending pages one at a time until none is left. Each page is one commit. */
export async function indexPendingPages(
  { database, device }: ServiceContext,
  { waitUntilIdle, signal }: IndexingOptions,
): Promise<void> {
  if ((await countPages(database, 'pending')) === 0) return;

  const reader = createPageReader(device);
  try {
    let nextPage = await database.runTransaction(claimPendingPage);
    while (nextPage) {
      const page = nextPage;
      await waitUntilIdle();
      if (signal.aborted) return;
      // An unread page stays pending, and claimPendingPage fails it after its last attempt.
      const text = await reader.readText(page).catch(() => null);
      if (signal.aborted) return;
      if (text === null) await reader.close();
      nextPage = await database.runTransaction(async (session) => {
        if (text !== null) await savePageText(session, page, text);
        return claimPendingPage(session);
      });
    }
  } finally {
    await reader.close();
  }
}

/**
 * Indexes what is pending now, and again after an import, a retry or a restore.
 * Returns the function that stops it.
 */
export function startManualIndexing(
  context: ServiceContext,
  waitUntilIdle: IndexingOptions['waitUntilIdle'],
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let isRunning = false;
  let isRunRequested = false;

  async function requestRun() {
    isRunRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRunRequested && !signal.aborted) {
      isRunRequested = false;
      // After a failed write, as on a full disk, the pages stay pending for the next run.
      await indexPendingPages(context, { waitUntilIdle, signal }).catch(() => undefined);
    }
    isRunning = false;
  }

  const unsubscribe = context.database.subscribeToChanges((change) => {
    if (isAnyTableChanged(change, ['manual_pages'])) void requestRun();
  });
  void requestRun();

  return function stopIndexing() {
    unsubscribe();
    controller.abort();
  };
}
