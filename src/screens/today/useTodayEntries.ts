import { DUE_GROUP_PAGE_SIZE, listDueGroups } from '@/database/dueItems';
import { listCurrentReminders } from '@/database/reminders';
import type { DueScope } from '@/domain/dueItem';
import { type PagedQueryState, usePagedQuery } from '@/hooks/usePagedQuery';

import { buildTodayEntries, type TodayEntry, type TodayFilter } from './todayEntries';

/** Pages through the reminders under their filter, and through the customer groups otherwise. */
export function useTodayEntries(scope: DueScope, filter: TodayFilter): PagedQueryState<TodayEntry> {
  const { today } = scope;
  const groupFilter = filter === 'reminders' ? 'all' : filter;
  const groups = usePagedQuery(
    ['dueGroups', scope, groupFilter],
    async (session, page) =>
      scope.includesPlans ? listDueGroups(session, scope, groupFilter, page) : [],
    DUE_GROUP_PAGE_SIZE,
  );
  const reminders = usePagedQuery(['currentReminders', today], (session, page) =>
    listCurrentReminders(session, today, page),
  );
  const { hasNextPage, loadNextPage } = filter === 'reminders' ? reminders : groups;

  return {
    data:
      groups.data &&
      reminders.data &&
      buildTodayEntries({ today, filter, groups: groups.data, reminders: reminders.data }),
    error: groups.error ?? reminders.error,
    hasNextPage,
    loadNextPage,
    reload() {
      groups.reload();
      reminders.reload();
    },
  };
}
