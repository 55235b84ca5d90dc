import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { findReminder } from '@/database/reminders';
import { showErrorAlert } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useServiceContext } from '@/hooks/useServiceContext';
import { listNotifiedReminders, syncReminderNotifications } from '@/services/reminderNotifications';

/** Keeps the phone's notifications equal to the open reminders, and opens a tapped one. */
export function useReminderNotifications(): void {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useNavigation();
  // The result keeps its identity until a commit really changes it, so other writes cause no sync.
  const { data: reminders } = useDatabaseQuery(['notifiedReminders'], listNotifiedReminders);

  function syncNotifications() {
    syncReminderNotifications(context).catch((error: unknown) => showErrorAlert(error, t));
  }
  const handleRemindersChange = useEffectEvent(syncNotifications);
  useEffect(() => {
    if (reminders) handleRemindersChange();
  }, [reminders]);
  // The permission may have changed in Settings, and delivered notifications have freed slots.
  useOnForeground(syncNotifications);

  const openReminder = useEffectEvent(async (reminderId: string) => {
    try {
      const jobId = (await findReminder(context.database, reminderId))?.jobId;
      // `navigate` would replace the parameters of an open editor and lose its edits.
      navigation.dispatch(
        jobId
          ? StackActions.push('Job', { jobId })
          : StackActions.push('ReminderEditor', { reminderId }),
      );
    } catch (error) {
      await showErrorAlert(error, t);
    }
  });
  useEffect(
    () => context.device.notifications.subscribeToTaps((id) => void openReminder(id)),
    [context],
  );
}
