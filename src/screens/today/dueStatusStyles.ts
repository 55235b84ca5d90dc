import type { DueStatus } from '@/domain/dueItem';
import type { IconName, Tone } from '@/theme';

export const DUE_STATUS_STYLES: Record<DueStatus, { tone: Tone; icon: IconName }> = {
  overdue: { tone: 'danger', icon: 'alert-circle' },
  dueToday: { tone: 'warning', icon: 'time' },
  upcoming: { tone: 'neutral', icon: 'calendar-clear' },
};
