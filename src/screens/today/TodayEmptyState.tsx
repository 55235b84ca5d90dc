import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

import type { TodayFilter } from './todayEntries';

export function TodayEmptyState({ filter }: { filter: TodayFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReminderList = filter === 'reminders';
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={t('today.nothingDue.title')}
      message={t(`today.empty.${filter}`)}
    >
      <Button
        variant="secondary"
        icon="add"
        label={isReminderList ? t('reminders.new') : t('today.newJob')}
        onPress={() => navigation.navigate(isReminderList ? 'ReminderEditor' : 'NewJob', {})}
      />
    </EmptyState>
  );
}
