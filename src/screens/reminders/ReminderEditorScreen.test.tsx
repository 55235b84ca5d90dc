import { act, screen, waitFor } from '@testing-library/react-native';

import { listCurrentReminders } from '@/database/reminders';

import { exportArchiveBytes, PICKED_ARCHIVE_PATH } from '../../../test/backupFixtures';
import { addReminder } from '../../../test/planningBuilders';
import { pickDateTime } from '../../../test/planningControls';
import { fillField, openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { addCustomer, createTestContext, setCurrentTime } from '../../../test/testContext';

let context;
let notifications;

const listScheduled = () => [...notifications.scheduled.values()];
const listReminders = () =>
  listCurrentReminders(context.database, '2027-01-11', { offset: 0, limit: 50 });

async function startNewReminder() {
  await renderApp(context);
  await pressButton('New job or reminder');
  await pressButton('New reminder');
  await fillField('Title', 'Order door seal');
}

beforeEach(async () => {
  setCurrentTime('2027-01-11T10:20');
  context = await createTestContext();
  notifications = context.device.notifications;
});

test('a saved reminder is listed and scheduled', async () => {
  await addCustomer(context);
  notifications.permissionStatus = 'undetermined';
  await startNewReminder();
  await pickDateTime(/^Date/, '2027-01-13T00:00');
  await pickDateTime(/^Time/, '2027-01-11T16:30');
  await pressControl('radio', 'High');
  await pressButton(/^Customer/);
  await pressButton(/Macelleria Conti/);
  await pressButton('Save');
  await screen.findByText('13 Jan 2027 · 16:30 · High priority · Macelleria Conti');
  expect(listScheduled()).toMatchObject([
    { title: 'Order door seal', at: new Date('2027-01-13T16:30'), priority: 'high' },
  ]);
});

test('a time in the past is refused', async () => {
  await startNewReminder();
  await pickDateTime(/^Time/, '2027-01-11T08:00');
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/has passed/);
  expect(await listReminders()).toEqual([]);
});

test('a refused notification prompt is explained, and the reminder is kept', async () => {
  notifications.permissionStatus = 'undetermined';
  jest.spyOn(notifications, 'requestPermission').mockResolvedValue('denied');
  await startNewReminder();
  await pressButton('Save');
  await screen.findByText('Notifications are off');
  await pressButton('OK');
  expect(await listReminders()).toHaveLength(1);
});

test('denied notifications lead to Settings', async () => {
  notifications.permissionStatus = 'denied';
  const openAppSettings = jest.spyOn(context.device.shell, 'openAppSettings');
  await startNewReminder();
  await pressButton('Open Settings');
  expect(openAppSettings).toHaveBeenCalled();
});

test('a denied calendar is explained, and the reminder is saved once', async () => {
  jest.spyOn(context.device.phoneCalendar, 'addEvent').mockResolvedValue({ status: 'denied' });
  await startNewReminder();
  await pressButton('Add to phone calendar');
  await screen.findByText(/isn’t allowed to add calendar events/);
  await pressButton('Save');
  expect(await listReminders()).toMatchObject([{ title: 'Order door seal' }]);
});

describe('an existing reminder', () => {
  let reminderId;
  beforeEach(async () => {
    reminderId = await addReminder(context);
    await renderApp(context);
    await waitFor(() => expect(listScheduled()).toHaveLength(1));
  });

  test('is rescheduled after an edit', async () => {
    await pressButton(/Collect fan motor/);
    await pickDateTime(/^Time/, '2027-01-11T18:45');
    await pressButton('Save');
    await waitFor(() =>
      expect(listScheduled()).toMatchObject([{ at: new Date('2027-01-11T18:45') }]),
    );
  });

  test('loses its notification when deleted', async () => {
    await pressButton(/Collect fan motor/);
    await pressButton('Delete reminder');
    await pressButton('Delete');
    await waitFor(() => expect(listScheduled()).toEqual([]));
  });

  test('can be ticked off and reopened in Today', async () => {
    await pressControl('checkbox', 'Done: Collect fan motor');
    await waitFor(() => expect(listScheduled()).toEqual([]));
    await pressControl('checkbox', 'Done: Collect fan motor');
    await waitFor(() => expect(listScheduled()).toHaveLength(1));
  });

  test('gives way to the reminders of a restored backup', async () => {
    const oldPhone = await createTestContext();
    await addReminder(oldPhone, { title: 'Return the cylinder' });
    const archiveBytes = await exportArchiveBytes(oldPhone);
    await context.device.fileStore.writeBytes(PICKED_ARCHIVE_PATH, archiveBytes);
    jest.spyOn(context.device.documentPicker, 'pickDocument').mockResolvedValue({
      path: PICKED_ARCHIVE_PATH,
      name: 'Backup.zip',
      sizeBytes: archiveBytes.length,
    });
    await openTab('More');
    await pressButton(/^Backup/);
    await pressButton('Import backup');
    await pressButton('Replace all data');
    await pressButton('OK');
    await waitFor(() => expect(listScheduled()).toMatchObject([{ title: 'Return the cylinder' }]));
  });

  test('opens when its notification is tapped', async () => {
    act(() => notifications.emitTap(reminderId));
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Collect fan motor');
  });

  test('does not offer the phone calendar a second time', async () => {
    await pressButton(/Collect fan motor/);
    await pressButton('Add to phone calendar');
    await pressButton('Back');
    await pressButton(/Collect fan motor/);
    await screen.findByText('Added to phone calendar');
    expect(screen.queryByRole('button', { name: 'Add to phone calendar' })).toBeNull();
  });
});
