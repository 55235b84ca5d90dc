import {
  EntityTypes,
  type ExpoCalendar,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';

import type { PhoneCalendar } from '../scheduling';
import { hasErrorCode } from './errorCode';

const IS_WRITE_ONLY = true;

/** Write-only access cannot list calendars, but it offers the default one. */
function findIosCalendar(): ExpoCalendar | undefined {
  try {
    return getDefaultCalendarSync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_DEFAULT_CALENDAR_NOT_FOUND')) return undefined;
    throw error;
  }
}

async function findAndroidCalendar(): Promise<ExpoCalendar | undefined> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  return writableCalendars.find((calendar) => calendar.isPrimary) ?? writableCalendars[0];
}

export function createPhoneCalendar(): PhoneCalendar {
  return {
    async addEvent({ title, location, startsAt, endsAt }) {
      const permission = await requestCalendarPermissions(IS_WRITE_ONLY);
      if (!permission.granted) return { status: 'denied' };

      const calendar = Platform.OS === 'ios' ? findIosCalendar() : await findAndroidCalendar();
      if (!calendar) return { status: 'noCalendar' };

      const event = await calendar.createEvent({
        title,
        location,
        startDate: startsAt,
        endDate: endsAt,
      });
      return { status: 'added', eventId: event.id };
    },
  };
}
