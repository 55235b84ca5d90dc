import type { DueScope } from '@/domain/dueItem';
import { useToday } from '@/hooks/useToday';
import { useIsPro, useProfile } from '@/stores/profileStore';

export function useDueScope(): DueScope {
  return {
    today: useToday(),
    includesPlans: useIsPro(),
    showsStatutoryDates: useProfile().showsStatutoryDates,
  };
}
