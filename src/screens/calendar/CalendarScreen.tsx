import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { Stack } from '@/components/Stack';
import { getMonthStart } from '@/domain/calendarMonth';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ScreenProps } from '@/routes';
import { DAY_PAGE_SIZE, listDayEntries, loadMonthMarkers } from '@/services/agenda';
import { useFormats } from '@/stores/profileStore';

import { useDueScope } from '../today/useDueScope';
import { DayEntryRow } from './DayEntryRow';
import { MonthCard } from './MonthCard';

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>) {
  const { t } = useTranslation();
  const { formatDayTitle } = useFormats();
  const scope = useDueScope();
  const { today } = scope;
  const [date, setDate] = useState(today);
  const monthStart = getMonthStart(date);

  const markers = useDatabaseQuery(['monthMarkers', scope, monthStart], (session) =>
    loadMonthMarkers(session, scope, monthStart),
  );
  const entries = usePagedQuery(
    ['dayEntries', scope, date],
    (session, page) => listDayEntries(session, scope, date, page),
    DAY_PAGE_SIZE,
  );
  const addReminder = () => navigation.navigate('ReminderEditor', { date });

  return (
    <Screen
      title={t('calendar.title')}
      isScrollable={false}
      actions={
        <>
          {date !== today && (
            <Button variant="header" label={t('calendar.today')} onPress={() => setDate(today)} />
          )}
          <IconButton
            variant="header"
            icon="add"
            label={t('reminders.new')}
            onPress={addReminder}
          />
        </>
      }
    >
      <PagedList
        query={
          markers.error ? { ...entries, error: markers.error, reload: markers.reload } : entries
        }
        header={
          <Stack gap="md">
            <MonthCard
              selectedDate={date}
              today={today}
              markers={markers.data}
              onSelectDate={setDate}
            />
            <SectionTitle title={formatDayTitle(date)} />
          </Stack>
        }
        renderRow={(entry) => <DayEntryRow entry={entry} date={date} today={today} />}
        emptyState={
          <ListCard>
            <ListRow
              icon="calendar-clear-outline"
              tone="neutral"
              title={t('calendar.emptyDay')}
              subtitle={date >= today ? t('calendar.emptyDayHint') : undefined}
              onPress={date >= today ? addReminder : undefined}
            />
          </ListCard>
        }
      />
    </Screen>
  );
}
