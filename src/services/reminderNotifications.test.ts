import { updateProfile } from '@/database/profile';
import { deleteReminder, updateReminder } from '@/database/reminders';

import { addPlannedRecheck, addReminder } from '../../test/planningBuilders';
import { addCustomer, addSystem, createTestContext } from '../../test/testContext';
import { requestNotificationPermission, syncReminderNotifications } from './reminderNotifications';

let context;
let notifications;

const getInstantInHours = (hourCount) => new Date(Date.now() + hourCount * 3_600_000).toISOString();

async function listSyncedIds() {
  await syncReminderNotifications(context);
  return [...notifications.scheduled.keys()];
}

beforeEach(async () => {
  context = await createTestContext();
  notifications = context.device.notifications;
});

test('a notification has the title, customer, time and priority of its reminder', async () => {
  const at = getInstantInHours(2);
  const customerId = await addCustomer(context);
  const id = await addReminder(context, { at, customerId, priority: 'high' });
  await syncReminderNotifications(context);
  expect([...notifications.scheduled.values()]).toEqual([
    {
      id,
      title: 'Collect fan motor',
      body: 'Macelleria Conti',
      at: new Date(at),
      priority: 'high',
    },
  ]);
});

test.each([
  ['completed', (id) => updateReminder(context.database, id, { done: true })],
  ['deleted', (id) => deleteReminder(context.database, id)],
  ['past', (id) => updateReminder(context.database, id, { at: getInstantInHours(-1) })],
])('a %s reminder loses its notification', async (_state, changeReminder) => {
  const id = await addReminder(context);
  expect(await listSyncedIds()).toEqual([id]);
  await changeReminder(id);
  expect(await listSyncedIds()).toEqual([]);
});

test('only the earliest 60 of 70 reminders are scheduled', async () => {
  const ids = [];
  for (let hourCount = 70; hourCount > 0; hourCount--) {
    ids.unshift(await addReminder(context, { at: getInstantInHours(hourCount) }));
  }
  expect(await listSyncedIds()).toEqual(ids.slice(0, 60));
});

test('a slow sync cannot bring back a reminder that a later sync removed', async () => {
  const id = await addReminder(context);
  let laterSync;
  jest.spyOn(notifications, 'configureChannels').mockImplementationOnce(async () => {
    await deleteReminder(context.database, id);
    laterSync = syncReminderNotifications(context);
    await new Promise((resolve) => setTimeout(resolve, 20));
  });
  await syncReminderNotifications(context);
  await laterSync;
  expect(notifications.scheduled.size).toBe(0);
});

test('a recheck does not alert while statutory dates are off', async () => {
  await addReminder(context, { jobId: await addPlannedRecheck(context, await addSystem(context)) });
  await updateProfile(context.database, { showsStatutoryDates: false });
  expect(await listSyncedIds()).toEqual([]);
});

test('granting the permission schedules the existing reminders', async () => {
  notifications.permissionStatus = 'undetermined';
  const id = await addReminder(context);
  expect(await listSyncedIds()).toEqual([]);
  await requestNotificationPermission(context);
  expect([...notifications.scheduled.keys()]).toEqual([id]);
});
