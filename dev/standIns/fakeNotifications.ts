import type { PermissionStatus } from '@/device/media';
import type { LocalNotification, Notifications } from '@/device/scheduling';

export interface FakeNotifications extends Notifications {
  permissionStatus: PermissionStatus;
  scheduled: Map<string, LocalNotification>;
  emitTap(notificationId: string): void;
}

export function createFakeNotifications(
  permissionStatus: PermissionStatus = 'granted',
): FakeNotifications {
  const listeners = new Set<(notificationId: string) => void>();
  const fake: FakeNotifications = {
    permissionStatus,
    scheduled: new Map(),
    openExactAlarmSettings: null,
    async configureChannels() {},
    getPermissionStatus: async () => fake.permissionStatus,
    async requestPermission() {
      if (fake.permissionStatus === 'undetermined') fake.permissionStatus = 'granted';
      return fake.permissionStatus;
    },
    async schedule(notification) {
      fake.scheduled.set(notification.id, notification);
    },
    cancelAll: async () => fake.scheduled.clear(),
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitTap: (notificationId) => listeners.forEach((listener) => listener(notificationId)),
  };
  return fake;
}
