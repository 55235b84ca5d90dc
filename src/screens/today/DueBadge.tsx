import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { type CalendarDate, countDaysBetween } from '@/domain/calendarDate';
import { getDueStatus } from '@/domain/dueItem';

import { DUE_STATUS_STYLES } from './dueStatusStyles';

export function DueBadge({ dueDate, today }: { dueDate: CalendarDate; today: CalendarDate }) {
  const { t } = useTranslation();
  const status = getDueStatus(dueDate, today);
  const count = Math.abs(countDaysBetween(today, dueDate));
  return <Badge {...DUE_STATUS_STYLES[status]} label={t(`today.badge.${status}`, { count })} />;
}
