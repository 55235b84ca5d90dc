import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Session } from '@/database/connection';
import { type Page, PAGE_SIZE } from '@/database/records';

import { DATABASE_KEY, loadTrackedValue } from './queryClient';
import type { QueryState } from './useDatabaseQuery';
import { useServiceContext } from './useServiceContext';

export interface PagedQueryState<Row> extends QueryState<Row[]> {
  hasNextPage: boolean;
  loadNextPage(): void;
}

/** `useDatabaseQuery` for a list that loads one page at a time. */
export function usePagedQuery<Row>(
  key: QueryKey,
  loadPage: (session: Session, page: Page) => Promise<Row[]>,
  pageSize = PAGE_SIZE,
): PagedQueryState<Row> {
  const { database } = useServiceContext();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: ({ pageParam: offset }) =>
      loadTrackedValue(database, (session) => loadPage(session, { offset, limit: pageSize })),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.value.length === pageSize ? lastOffset + pageSize : undefined,
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.value), [data]);
  return {
    data: rows,
    error,
    hasNextPage,
    reload: () => void refetch(),
    loadNextPage() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
