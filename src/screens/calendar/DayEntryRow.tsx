import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import type { CalendarDate } from '@/domain/calendarDate';
import type { DayEntry } from '@/services/agenda';

import { ReminderRow } from '../reminders/ReminderRow';
import { DueItemRow } from '../today/DueItemRow';

interface DayEntryRowProps {
  entry: DayEntry;
  date: CalendarDate;
  today: CalendarDate;
}

export function DayEntryRow({ entry, date, today }: DayEntryRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  switch (entry.type) {
    case 'reminder':
      return <ReminderRow reminder={entry} listDate={date} />;
    case 'due':
      return <DueItemRow item={entry} today={today} customerName={entry.customerName} />;
    case 'completed':
      return (
        <ListRow
          title={entry.systemLabel}
          subtitle={`${entry.customerName} · ${t(`jobs.kind.${entry.kind}`)}`}
          trailing={
            <Badge tone="success" icon="checkmark-circle" label={t('calendar.marker.completed')} />
          }
          onPress={() => navigation.navigate('Job', { jobId: entry.id })}
        />
      );
  }
}
