import { useDueScope } from './useDueScope';
import { useTodayCounts } from './useTodayCounts';

/** Services and reminders that are overdue or due today. */
export function usePendingCount(): number {
  const counts = useTodayCounts(useDueScope());
  return counts ? counts.overdue + counts.dueToday + counts.reminders : 0;
}
