import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useAction } from '@/hooks/useAction';
import { showChoice } from '@/stores/dialogStore';
import { useFormats } from '@/stores/profileStore';

import { TodayCountTiles } from './TodayCountTiles';
import type { TodayFilter } from './todayEntries';
import { TodayList } from './TodayList';
import { useDueScope } from './useDueScope';

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayTitle } = useFormats();
  const scope = useDueScope();
  const [selectedFilter, setSelectedFilter] = useState<TodayFilter>('all');
  const filter = scope.includesPlans ? selectedFilter : 'reminders';

  const openAddMenu = useAction(async () => {
    const routeName = await showChoice<'NewJob' | 'ReminderEditor'>({
      title: t('common.add'),
      choices: [
        { value: 'NewJob', label: t('today.newJob'), icon: 'construct' },
        { value: 'ReminderEditor', label: t('reminders.new'), icon: 'notifications' },
      ],
    });
    if (routeName) navigation.navigate(routeName, {});
  });

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common.tabs.Today')}
      subtitle={formatDayTitle(scope.today)}
      actions={
        <>
          <IconButton
            variant="header"
            icon="calendar-outline"
            label={t('calendar.title')}
            onPress={() => navigation.navigate('Calendar')}
          />
          <IconButton
            variant="header"
            icon="add"
            label={t('today.add')}
            onPress={openAddMenu.run}
          />
        </>
      }
      headerContent={
        scope.includesPlans && (
          <TodayCountTiles scope={scope} filter={filter} onFilterChange={setSelectedFilter} />
        )
      }
    >
      <TodayList
        scope={scope}
        filter={filter}
        onShowReminders={() => setSelectedFilter('reminders')}
      />
    </Screen>
  );
}
