import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { CalendarEventResult } from '@/device/scheduling';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { addReminderToCalendar } from '@/services/addReminderToCalendar';

interface PhoneCalendarSectionProps {
  hasEvent: boolean;
  /** Resolves the reminder's id, or `null` if the form is invalid. */
  saveReminder(): Promise<string | null>;
}

export function PhoneCalendarSection({ hasEvent, saveReminder }: PhoneCalendarSectionProps) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const [status, setStatus] = useState<CalendarEventResult['status']>();
  const openSettings = useAction(() => context.device.shell.openAppSettings());
  const addEvent = useAction(async () => {
    const reminderId = await saveReminder();
    if (reminderId) setStatus(await addReminderToCalendar(context, reminderId));
  });

  if (hasEvent || status === 'added') {
    return (
      <Notice
        tone="success"
        title={t('reminders.calendar.addedTitle')}
        message={t('reminders.calendar.addedMessage')}
      />
    );
  }
  return (
    <>
      {status === 'denied' && (
        <Notice tone="warning" message={t('reminders.calendar.denied')}>
          <Button variant="text" label={t('common.openSettings')} onPress={openSettings.run} />
        </Notice>
      )}
      {status === 'noCalendar' && (
        <Notice tone="warning" message={t('reminders.calendar.noCalendar')} />
      )}
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t('reminders.calendar.add')}
        isLoading={addEvent.isRunning}
        onPress={addEvent.run}
      />
    </>
  );
}
