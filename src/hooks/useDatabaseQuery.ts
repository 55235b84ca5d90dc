import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';

import type { Session } from '@/database/connection';

import { DATABASE_KEY, loadTrackedValue } from './queryClient';
import { useServiceContext } from './useServiceContext';

export interface QueryState<Value> {
  /** `undefined` until the first load finishes. */
  data: Value | undefined;
  error: Error | null;
  reload(): void;
}

/**
 * Loads a screen's data, and again after each commit to a table that `load` read.
 * `key` names the query and lists every variable that `load` uses. While a changed key loads,
 * the previous value stays.
 */
export function useDatabaseQuery<Value>(
  key: QueryKey,
  load: (session: Session) => Promise<Value>,
): QueryState<Value> {
  const { database } = useServiceContext();
  const { data, error, refetch } = useQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: () => loadTrackedValue(database, load),
    placeholderData: keepPreviousData,
  });
  return { data: data?.value, error, reload: () => void refetch() };
}
