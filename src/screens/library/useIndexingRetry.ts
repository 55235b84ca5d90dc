import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ToastHost';
import { retryFailedPages } from '@/database/manualPages';
import { type Action, useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';

/** Queues the manual's failed pages again. The indexer notices the commit. */
export function useIndexingRetry(manualId: string): Action<[]> {
  const { t } = useTranslation();
  const { database } = useServiceContext();
  return useAction(async () => {
    await retryFailedPages(database, manualId);
    showToast(t('library.indexing.retrying'));
  });
}
