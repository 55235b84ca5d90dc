import type { PermissionStatus } from './media';

export type NotificationPriority = 'low' | 'normal' | 'high';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  at: Date;
  priority: NotificationPriority;
}

export interface Notifications {
  /** Creates or renames Android's channel for each priority. Call before `requestPermission`. */
  configureChannels(channelNames: Record<NotificationPriority, string>): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  schedule(notification: LocalNotification): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
  /** `null` where alarms are exact without a setting. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

export interface CalendarEvent {
  title: string;
  location: string;
  startsAt: Date;
  endsAt: Date;
}

export type CalendarEventResult =
  { status: 'added'; eventId: string } | { status: 'denied' } | { status: 'noCalendar' };

export interface PhoneCalendar {
  /** Asks for permission if needed. */
  addEvent(event: CalendarEvent): Promise<CalendarEventResult>;
}
