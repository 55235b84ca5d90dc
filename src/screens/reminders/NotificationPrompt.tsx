import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';

import { useNotificationPermission } from './useNotificationPermission';

/** For reminders that came from a backup or a leak repair, which never asked for the permission. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { status, requestPermission } = useNotificationPermission();
  const request = useAction(requestPermission);
  if (status !== 'undetermined') return null;
  return (
    <Notice icon="notifications" message={t('reminders.notifications.prompt')}>
      <Button variant="text" label={t('reminders.notifications.allow')} onPress={request.run} />
    </Notice>
  );
}
