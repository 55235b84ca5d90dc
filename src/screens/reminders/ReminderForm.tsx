import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/ToastHost';
import { deleteReminder, insertReminder, updateReminder } from '@/database/reminders';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceContext } from '@/hooks/useServiceContext';
import { requestNotificationPermission } from '@/services/reminderNotifications';
import { showAlert, showConfirm } from '@/stores/dialogStore';

import { NotificationStatusNotice } from './NotificationStatusNotice';
import { PhoneCalendarSection } from './PhoneCalendarSection';
import { ReminderFields } from './ReminderFields';
import {
  createReminderSchema,
  type ReminderDraft,
  type ReminderValues,
  toReminderValues,
} from './reminderSchema';

export function ReminderForm({ title, draft }: { title: string; draft: ReminderDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();
  const { database, device } = context;
  // Adding to the phone calendar saves a new reminder while the editor stays open.
  const [saved, setSaved] = useState(draft.id === null ? null : { id: draft.id, at: draft.at });
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: toReminderValues(draft),
    resolver: zodResolver(createReminderSchema(t, saved?.at ?? null)),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  async function storeValues(values: ReminderValues) {
    const { customer, done, ...otherValues } = values;
    const fields = { ...otherValues, customerId: customer?.id ?? null };
    if (saved) await updateReminder(database, saved.id, { ...fields, done });
    const id = saved?.id ?? (await insertReminder(database, fields));
    setSaved({ id, at: values.at });
    reset(values);
    return id;
  }

  async function saveReminder() {
    let reminderId: string | null = null;
    await handleSubmit(async (values) => {
      reminderId = await storeValues(values);
    })();
    return reminderId;
  }

  /** An earlier denial is already explained on the form. */
  async function askForNotifications() {
    if ((await device.notifications.getPermissionStatus()) !== 'undetermined') return;
    if ((await requestNotificationPermission(context)) === 'granted') return;
    await showAlert({
      icon: 'notifications-off',
      tone: 'warning',
      title: t('reminders.notifications.deniedTitle'),
      message: t('reminders.notifications.deniedMessage'),
    });
  }

  function closeEditor(message: string) {
    allowLeaving();
    navigation.goBack();
    showToast(message);
  }

  const save = useAction(async () => {
    if ((await saveReminder()) === null) return;
    await askForNotifications();
    closeEditor(t('reminders.saved'));
  });

  const remove = useAction(async (reminderId: string) => {
    const isConfirmed = await showConfirm({
      title: t('reminders.delete.title'),
      message: t('reminders.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteReminder(database, reminderId);
    closeEditor(t('reminders.delete.done'));
  });

  return (
    <Screen
      title={title}
      actions={
        saved && (
          <IconButton
            variant="header"
            icon="trash-outline"
            label={t('reminders.delete.action')}
            onPress={() => remove.run(saved.id)}
          />
        )
      }
      footer={<Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      <ReminderFields control={control} isNew={draft.id === null} />
      <PhoneCalendarSection hasEvent={draft.calendarEventId !== null} saveReminder={saveReminder} />
      <NotificationStatusNotice />
    </Screen>
  );
}
