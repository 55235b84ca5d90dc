import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServiceContext } from '@/hooks/useServiceContext';
import { startManualIndexing } from '@/services/indexManuals';

const PAGE_INTERVAL_MS = 40;

export function useManualIndexing(): void {
  const context = useServiceContext();
  const queryClient = useQueryClient();

  useEffect(() => {
    // Every commit restarts the loads in progress, so a slow one would otherwise never finish.
    async function waitUntilIdle() {
      do {
        await new Promise((resolve) => setTimeout(resolve, PAGE_INTERVAL_MS));
      } while (queryClient.isFetching() > 0);
    }
    return startManualIndexing(context, waitUntilIdle);
  }, [context, queryClient]);
}
