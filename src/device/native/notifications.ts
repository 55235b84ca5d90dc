import { sendIntent } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationPriority, Notifications } from '../scheduling';

const ANDROID_12_API_LEVEL = 31;

// iOS converts the date to an interval and rejects it if that is no longer positive.
const MINIMUM_LEAD_TIME_MS = 2_000;

const getChannelId = (priority: NotificationPriority) => `reminders-${priority}`;

async function configureChannels(channelNames: Record<NotificationPriority, string>) {
  if (Platform.OS !== 'android') return;
  const channels = [
    ['low', AndroidImportance.LOW],
    ['normal', AndroidImportance.DEFAULT],
    ['high', AndroidImportance.HIGH],
  ] as const;
  for (const [priority, importance] of channels) {
    await setNotificationChannelAsync(getChannelId(priority), {
      name: channelNames[priority],
      importance,
    });
  }
}

async function schedule({ id, title, body, at, priority }: LocalNotification) {
  if (at.getTime() - Date.now() < MINIMUM_LEAD_TIME_MS) return;
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: priority !== 'low' },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: getChannelId(priority),
    },
  });
}

function subscribeToTaps(listener: (notificationId: string) => void) {
  function reportTap(response: NotificationResponse) {
    // Otherwise the next subscriber would receive the same tap.
    clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }
  const subscription = addNotificationResponseReceivedListener(reportTap);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createNotifications(): Notifications {
  // Without a handler, a reminder that is due while the app is open shows nothing.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  return {
    configureChannels,
    async getPermissionStatus() {
      // Android 13 and later report the status "denied" before the first prompt.
      const { granted, canAskAgain } = await getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () =>
      (await requestPermissionsAsync()).granted ? 'granted' : 'denied',
    schedule,
    cancelAll: () => cancelAllScheduledNotificationsAsync(),
    subscribeToTaps,
    openExactAlarmSettings: hasExactAlarmSetting
      ? () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
