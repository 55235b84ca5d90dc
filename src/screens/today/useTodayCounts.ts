import type { DueScope } from '@/domain/dueItem';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { loadTodayCounts, type TodayCounts } from '@/services/agenda';

/** The header and the tab badge share this one query. */
export function useTodayCounts(scope: DueScope): TodayCounts | undefined {
  return useDatabaseQuery(['todayCounts', scope], (session) => loadTodayCounts(session, scope))
    .data;
}
