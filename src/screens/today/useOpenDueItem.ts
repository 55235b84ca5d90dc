import { useNavigation } from '@react-navigation/native';

import type { CalendarDate } from '@/domain/calendarDate';
import type { DueItem } from '@/domain/dueItem';
import { getLastUpcomingDate } from '@/domain/plan';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { startJob } from '@/services/startJob';

/** Opens the item's job. A service that is further off opens its system and starts nothing. */
export function useOpenDueItem(today: CalendarDate): (item: DueItem) => void {
  const navigation = useNavigation();
  const context = useServiceContext();
  return useAction(async ({ jobId, planId, systemId, dueDate }: DueItem) => {
    if (jobId) return navigation.navigate('Job', { jobId });
    if (!planId || dueDate > getLastUpcomingDate(today)) {
      return navigation.navigate('System', { systemId });
    }
    navigation.navigate('Job', {
      jobId: await startJob(context, { systemId, kind: 'service', planId }),
    });
  }).run;
}
