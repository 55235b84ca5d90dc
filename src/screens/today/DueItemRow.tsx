import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import type { CalendarDate } from '@/domain/calendarDate';
import type { DueItem } from '@/domain/dueItem';
import { useFormats } from '@/stores/profileStore';

import { DueBadge } from './DueBadge';
import { useOpenDueItem } from './useOpenDueItem';

interface DueItemRowProps {
  item: DueItem;
  today: CalendarDate;
  /** Replaces the refrigerant, in a list that is not grouped by customer. */
  customerName?: string;
}

export function DueItemRow({ item, today, customerName }: DueItemRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const openItem = useOpenDueItem(today);
  const details = [
    customerName ?? item.refrigerantCode,
    item.kind === 'leakRecheck' ? t('jobs.kind.leakRecheck') : t(`today.kind.${item.kind}`),
    item.earliestDate !== null &&
      item.earliestDate > today &&
      t('today.notBefore', { date: formatDate(item.earliestDate) }),
  ];
  return (
    <ListRow
      title={item.systemLabel}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<DueBadge dueDate={item.dueDate} today={today} />}
      onPress={() => openItem(item)}
    />
  );
}
