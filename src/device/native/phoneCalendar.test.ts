import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';

import { createCodedError, setPlatform } from '../../../test/nativeEnvironment';
import { createPhoneCalendar } from './phoneCalendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(async () => ({ granted: true })),
}));

const startsAt = new Date(2027, 2, 1, 9);
const endsAt = new Date(2027, 2, 1, 10);
const addEvent = () =>
  createPhoneCalendar().addEvent({ title: 'Service', location: 'Via Roma 1', startsAt, endsAt });
const createCalendar = (name, properties) => ({
  createEvent: jest.fn(async () => ({ id: name })),
  ...properties,
});

const READ_ONLY = createCalendar('holidays', { allowsModifications: false, isPrimary: true });
const SHARED = createCalendar('shared', { allowsModifications: true });
const PRIMARY = createCalendar('primary', { allowsModifications: true, isPrimary: true });

it("adds to iOS's default calendar with write-only access", async () => {
  getDefaultCalendarSync.mockReturnValueOnce(PRIMARY);

  expect(await addEvent()).toEqual({ status: 'added', eventId: 'primary' });
  expect(requestCalendarPermissions).toHaveBeenCalledWith(true);
  expect(PRIMARY.createEvent).toHaveBeenCalledWith({
    title: 'Service',
    location: 'Via Roma 1',
    startDate: startsAt,
    endDate: endsAt,
  });
});

it('reports an iPhone without a default calendar', async () => {
  getDefaultCalendarSync.mockImplementationOnce(() => {
    throw createCodedError('ERR_DEFAULT_CALENDAR_NOT_FOUND');
  });
  expect(await addEvent()).toEqual({ status: 'noCalendar' });
});

it.each([
  [{ status: 'added', eventId: 'primary' }, [READ_ONLY, SHARED, PRIMARY]],
  [{ status: 'added', eventId: 'shared' }, [READ_ONLY, SHARED]],
  [{ status: 'noCalendar' }, [READ_ONLY]],
])('prefers a writable primary calendar on Android: %j', async (expected, calendars) => {
  setPlatform('android');
  getCalendars.mockResolvedValueOnce(calendars);
  expect(await addEvent()).toEqual(expected);
});

it('reports a denied permission', async () => {
  requestCalendarPermissions.mockResolvedValueOnce({ granted: false });
  expect(await addEvent()).toEqual({ status: 'denied' });
});
