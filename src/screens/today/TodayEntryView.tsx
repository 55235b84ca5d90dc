import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { SectionTitle } from '@/components/SectionTitle';
import type { CalendarDate } from '@/domain/calendarDate';

import { ReminderRow } from '../reminders/ReminderRow';
import { DueGroupCard } from './DueGroupCard';
import { NothingDueCard } from './NothingDueCard';
import type { TodayEntry } from './todayEntries';

interface TodayEntryViewProps {
  entry: TodayEntry;
  today: CalendarDate;
  onShowReminders(): void;
}

export function TodayEntryView({ entry, today, onShowReminders }: TodayEntryViewProps) {
  const { t } = useTranslation();
  switch (entry.type) {
    case 'group':
      return <DueGroupCard group={entry.group} today={today} />;
    case 'reminder':
      return (
        <ListCard>
          <ReminderRow reminder={entry.reminder} listDate={today} />
        </ListCard>
      );
    case 'heading':
      return <SectionTitle title={t(`today.section.${entry.section}`)} />;
    case 'nothingDue':
      return <NothingDueCard />;
    case 'allReminders':
      return (
        <Button variant="secondary" label={t('today.allReminders')} onPress={onShowReminders} />
      );
  }
}
