import type { Session } from '@/database/connection';
import { getProfile } from '@/database/profile';
import { listFutureReminders } from '@/database/reminders';
import type { PermissionStatus } from '@/device/media';
import type { Reminder } from '@/domain/reminder';
import { getTranslator } from '@/i18n';

import type { ServiceContext } from './serviceContext';

/** iOS holds at most 64 pending notifications. Later reminders follow at the next sync. */
const MAXIMUM_NOTIFICATION_COUNT = 60;

let queueTail: Promise<unknown> = Promise.resolve();

export function listNotifiedReminders(session: Session): Promise<Reminder[]> {
  return listFutureReminders(session, new Date(), MAXIMUM_NOTIFICATION_COUNT);
}

async function configureChannels({ database, device }: ServiceContext) {
  const t = getTranslator((await getProfile(database)).language);
  await device.notifications.configureChannels({
    low: t('reminders.priorityLabel.low'),
    normal: t('reminders.priorityLabel.normal'),
    high: t('reminders.priorityLabel.high'),
  });
}

async function replaceNotifications(context: ServiceContext) {
  const { notifications } = context.device;
  const reminders = await listNotifiedReminders(context.database);
  await notifications.cancelAll();
  if (reminders.length === 0 || (await notifications.getPermissionStatus()) !== 'granted') return;

  await configureChannels(context);
  for (const { id, title, customerName, at, priority } of reminders) {
    await notifications.schedule({
      id,
      title,
      body: customerName ?? '',
      at: new Date(at),
      priority,
    });
  }
}

/**
 * Makes the pending notifications match the open reminders. A notification has its reminder's id.
 * Calls run one at a time, so an older one cannot schedule after a newer one has cancelled.
 */
export function syncReminderNotifications(context: ServiceContext): Promise<void> {
  const result = queueTail.then(() => replaceNotifications(context));
  queueTail = result.catch(() => undefined);
  return result;
}

/** Shows the system prompt if the user has not answered it yet. */
export async function requestNotificationPermission(
  context: ServiceContext,
): Promise<PermissionStatus> {
  const { notifications } = context.device;
  const currentStatus = await notifications.getPermissionStatus();
  if (currentStatus !== 'undetermined') return currentStatus;

  // Android shows the prompt only once a channel exists.
  await configureChannels(context);
  const status = await notifications.requestPermission();
  await syncReminderNotifications(context);
  return status;
}
