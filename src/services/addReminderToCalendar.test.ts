import { addReminder } from '../../test/planningBuilders';
import { addCustomer, createTestContext } from '../../test/testContext';
import { addReminderToCalendar } from './addReminderToCalendar';

let context;
let addEvent;
let reminderId;

beforeEach(async () => {
  context = await createTestContext();
  addEvent = jest.spyOn(context.device.phoneCalendar, 'addEvent');
  const customerId = await addCustomer(context, { address: 'Via Roma 14' });
  reminderId = await addReminder(context, { customerId, at: '2027-01-11T15:30:00.000Z' });
});

test('the event names the customer and has their address', async () => {
  await addReminderToCalendar(context, reminderId);
  expect(addEvent).toHaveBeenCalledWith({
    title: 'Collect fan motor · Macelleria Conti',
    location: 'Via Roma 14',
    startsAt: new Date('2027-01-11T15:30:00.000Z'),
    endsAt: new Date('2027-01-11T16:00:00.000Z'),
  });
});

test('a reminder is added only once', async () => {
  await addReminderToCalendar(context, reminderId);
  await addReminderToCalendar(context, reminderId);
  expect(addEvent).toHaveBeenCalledTimes(1);
});

test('a denied reminder can be added later', async () => {
  addEvent.mockResolvedValueOnce({ status: 'denied' });
  expect(await addReminderToCalendar(context, reminderId)).toBe('denied');
  await addReminderToCalendar(context, reminderId);
  expect(addEvent).toHaveBeenCalledTimes(2);
});
