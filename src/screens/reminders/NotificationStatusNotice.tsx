import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';

import { useNotificationPermission } from './useNotificationPermission';

/** Says why a reminder may not alert, or may alert late, and opens the setting. */
export function NotificationStatusNotice() {
  const { t } = useTranslation();
  const { shell, notifications } = useServiceContext().device;
  const { status } = useNotificationPermission();
  const isDenied = status === 'denied';
  const openSettings = useAction(async () =>
    isDenied ? shell.openAppSettings() : notifications.openExactAlarmSettings?.(),
  );
  const button = (
    <Button variant="text" label={t('common.openSettings')} onPress={openSettings.run} />
  );

  if (isDenied) {
    return (
      <Notice
        tone="warning"
        icon="notifications-off"
        title={t('reminders.notifications.deniedTitle')}
        message={t('reminders.notifications.deniedMessage')}
      >
        {button}
      </Notice>
    );
  }
  if (status !== 'granted' || !notifications.openExactAlarmSettings) return null;
  return (
    <Notice tone="neutral" icon="alarm" message={t('reminders.notifications.exactAlarms')}>
      {button}
    </Notice>
  );
}
