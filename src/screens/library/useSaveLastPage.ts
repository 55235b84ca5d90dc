import { useEffect, useEffectEvent } from 'react';

import { saveLastPageNumber } from '@/database/manuals';
import { useServiceContext } from '@/hooks/useServiceContext';

/** A fling through a PDF reports dozens of pages a second. */
const SAVE_DELAY_MS = 500;

/** Stores the page on which the user stops, and the one that is open when the viewer closes. */
export function useSaveLastPage(manualId: string, pageNumber: number): void {
  const { database } = useServiceContext();
  const savePage = useEffectEvent(() => {
    // A full disk must not interrupt reading.
    saveLastPageNumber(database, manualId, pageNumber).catch(() => undefined);
  });

  useEffect(() => {
    const timer = setTimeout(savePage, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pageNumber]);
  useEffect(() => () => savePage(), []);
}
