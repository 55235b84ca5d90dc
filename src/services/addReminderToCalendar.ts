import { addMinutes } from 'date-fns/addMinutes';

import { findCustomer } from '@/database/customers';
import { findReminder, updateReminder } from '@/database/reminders';
import type { CalendarEventResult } from '@/device/scheduling';

import type { ServiceContext } from './serviceContext';

const EVENT_DURATION_MINUTES = 30;

/** A reminder that already has an event gets no second one. */
export async function addReminderToCalendar(
  { database, device }: ServiceContext,
  reminderId: string,
): Promise<CalendarEventResult['status']> {
  const reminder = await findReminder(database, reminderId);
  if (!reminder) throw new Error(`table=reminders has no record with id=${reminderId}`);
  if (reminder.calendarEventId !== null) return 'added';

  const customer = reminder.customerId ? await findCustomer(database, reminder.customerId) : null;
  const result = await device.phoneCalendar.addEvent({
    title: customer ? `${reminder.title} · ${customer.name}` : reminder.title,
    location: customer?.address ?? '',
    startsAt: new Date(reminder.at),
    endsAt: addMinutes(reminder.at, EVENT_DURATION_MINUTES),
  });
  if (result.status === 'added') {
    await updateReminder(database, reminderId, { calendarEventId: result.eventId });
  }
  return result.status;
}
