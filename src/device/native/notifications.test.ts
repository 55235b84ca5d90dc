import { sendIntent } from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';

import { setPlatform } from '../../../test/nativeEnvironment';
import { createNotifications } from './notifications';

let mockLastResponse = null;

jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: () => (mockLastResponse = null),
  getLastNotificationResponse: () => mockLastResponse,
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { id: 'r1', title: 'Call back', body: 'Hotel Lido', priority: 'high' };
const createTap = (identifier) => ({ notification: { request: { identifier } } });

it('shows a reminder while the app is in the foreground', async () => {
  createNotifications();
  const [{ handleNotification }] = ExpoNotifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('creates one Android channel for each priority', async () => {
  setPlatform('android');
  await createNotifications().configureChannels({ low: 'Bassa', normal: 'Media', high: 'Alta' });
  expect(ExpoNotifications.setNotificationChannelAsync.mock.calls).toEqual([
    ['reminders-low', { name: 'Bassa', importance: 4 }],
    ['reminders-normal', { name: 'Media', importance: 5 }],
    ['reminders-high', { name: 'Alta', importance: 6 }],
  ]);
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (permission, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(permission);
  expect(await createNotifications().getPermissionStatus()).toBe(expected);
});

it('reports a refused prompt as denied', async () => {
  ExpoNotifications.requestPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });
  expect(await createNotifications().requestPermission()).toBe('denied');
});

it("schedules under the reminder's id on its priority's channel", async () => {
  const at = new Date(Date.now() + 3_600_000);
  await createNotifications().schedule({ ...REMINDER, at });
  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'r1',
    content: { title: 'Call back', body: 'Hotel Lido', sound: true },
    trigger: { type: 'date', date: at, channelId: 'reminders-high' },
  });
});

it('skips a date that is not ahead, which iOS would reject', async () => {
  await createNotifications().schedule({ ...REMINDER, at: new Date() });
  expect(ExpoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('reports the tap that launched the app once, and later taps', () => {
  mockLastResponse = createTap('launch');
  const listener = jest.fn();
  const notifications = createNotifications();

  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener);
  ExpoNotifications.addNotificationResponseReceivedListener.mock.calls[1][0](createTap('later'));

  expect(listener.mock.calls).toEqual([['launch'], ['later']]);
});

it.each([
  ['ios', '26.0'],
  ['android', 30],
])('has no exact alarm setting on %s %s', (platform, version) => {
  setPlatform(platform, version);
  expect(createNotifications().openExactAlarmSettings).toBeNull();
});

it('opens the exact alarm setting from Android 12', async () => {
  setPlatform('android', 31);
  await createNotifications().openExactAlarmSettings();
  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
