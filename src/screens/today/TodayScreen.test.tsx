import { act, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Path } from 'react-native-svg';

import { listOpenSystemJobs } from '@/database/jobs';
import { lightTheme } from '@/theme';

import { addPlan, addPlannedRecheck, addReminder } from '../../../test/planningBuilders';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import {
  addCustomer,
  addSystem,
  createTestContext,
  setCurrentTime,
} from '../../../test/testContext';

let context;

async function addDueSystem(nextServiceDate, fields = {}) {
  const systemId = await addSystem(context, { chargeKg: 1, ...fields });
  await addPlan(context, systemId, { nextServiceDate });
  return systemId;
}

beforeEach(async () => {
  setCurrentTime('2027-01-11T10:00');
  context = await createTestContext({ isPro: true });
});

test('acceptance check 5: a plan due yesterday is overdue in Today and red in the calendar', async () => {
  await addDueSystem('2027-01-10');
  await renderApp(context);
  expect(await screen.findByRole('button', { name: 'Cold room' })).toHaveTextContent(/1 day late/);

  await pressButton('Calendar');
  const day = await screen.findByRole('radio', { name: /10 January, Overdue: 1$/ });
  expect(within(day).UNSAFE_getByType(Path).props.fill).toBe(lightTheme.colors.danger);
  await pressControl('radio', /10 January/);
  expect(await screen.findByText('Macelleria Conti · Service')).toBeOnTheScreen();
});

describe('due 2027-03-01, at 23:30 that day in São Paulo', () => {
  beforeEach(async () => {
    globalThis.setProcessTimeZone('America/Sao_Paulo');
    setCurrentTime('2027-03-02T02:30:00Z');
    AppState.addEventListener.mockClear();
    await addDueSystem('2027-03-01');
    await renderApp(context);
  });

  test('field case 11: it is shown as 1 March and not overdue', async () => {
    expect(await screen.findByRole('button', { name: 'Cold room' })).toHaveTextContent(/Today/);
    expect(screen.getByRole('checkbox', { name: 'Overdue: 0' })).toBeOnTheScreen();
    await pressButton('Calendar');
    expect(await screen.findByRole('radio', { name: / 1 March, Upcoming: 1$/ })).toBeChecked();
  });

  test('it is overdue when the app returns after midnight', async () => {
    await screen.findByRole('checkbox', { name: 'Due today: 1' });
    setCurrentTime('2027-03-02T03:05:00Z');
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    expect(await screen.findByRole('checkbox', { name: 'Overdue: 1' })).toBeOnTheScreen();
  });
});

test('a group shows how to get in, and calls and navigates', async () => {
  const customerId = await addCustomer(context, {
    address: 'Via Roma 14',
    contactPhone: '333 555 0117',
    openingHours: '07:30–13:00',
    accessNotes: 'Use the yard',
  });
  await addDueSystem('2027-01-11', { customerId });
  const openDialer = jest.spyOn(context.device.shell, 'openDialer');
  const openDirections = jest.spyOn(context.device.shell, 'openDirections');
  await renderApp(context);
  expect(await screen.findByRole('button', { name: 'Macelleria Conti' })).toHaveTextContent(
    /Via Roma 14.*Open 07:30–13:00.*Use the yard/,
  );
  await pressButton(/^Call/);
  await pressButton(/^Navigate/);
  expect(openDialer).toHaveBeenCalledWith('333 555 0117');
  expect(openDirections).toHaveBeenCalledWith('Via Roma 14');
});

test('a large group is collapsed until it is expanded', async () => {
  const customerId = await addCustomer(context);
  for (let number = 1; number <= 30; number++) {
    await addDueSystem('2027-01-11', { customerId, label: `Cabinet ${number}` });
  }
  await renderApp(context);
  expect(await screen.findAllByText(/^Cabinet/)).toHaveLength(3);
  await pressButton('Show all 30');
  expect(screen.getAllByText(/^Cabinet/)).toHaveLength(30);
});

test('tapping a due service opens the job of its plan', async () => {
  const systemId = await addDueSystem('2027-01-11');
  await renderApp(context);
  await pressButton(/Cold room/);
  expect(await screen.findByRole('heading', { name: 'Cold room' })).toBeOnTheScreen();
  expect(await listOpenSystemJobs(context.database, systemId)).toMatchObject([
    { kind: 'service', planId: expect.any(String) },
  ]);
});

test('tapping a service months away in the calendar starts no job', async () => {
  const systemId = await addDueSystem('2027-02-01');
  await renderApp(context);
  await pressButton('Calendar');
  await pressButton('Next month');
  await pressButton(/Cold room/);
  expect(await screen.findByText('Service in 21 days')).toBeOnTheScreen();
  expect(await listOpenSystemJobs(context.database, systemId)).toEqual([]);
});

test('the reminder of a recheck opens its job', async () => {
  const jobId = await addPlannedRecheck(context, await addSystem(context));
  await addReminder(context, { title: 'Recheck the leak', jobId });
  await renderApp(context);
  await pressButton(/Recheck the leak/);
  expect(await screen.findByRole('heading', { name: 'Cold room' })).toBeOnTheScreen();
});

test('a counter narrows the list to its items', async () => {
  await addDueSystem('2027-01-10');
  await addDueSystem('2027-01-11', { label: 'Roof chiller' });
  await renderApp(context);
  await pressControl('checkbox', 'Due today: 1');
  expect(await screen.findByText('Roof chiller')).toBeOnTheScreen();
  expect(screen.queryByText('Cold room')).toBeNull();
});

test('without due work it says that nothing is due', async () => {
  await addDueSystem('2027-06-01');
  await renderApp(context);
  expect(await screen.findByRole('heading', { name: 'Nothing due' })).toBeOnTheScreen();
});

describe('in the free tier', () => {
  beforeEach(async () => {
    context = await createTestContext();
  });

  test('only reminders are listed', async () => {
    await addDueSystem('2027-01-10');
    await addReminder(context);
    await renderApp(context);
    expect(await screen.findByText('Collect fan motor')).toBeOnTheScreen();
    expect(screen.queryByText('Cold room')).toBeNull();
  });

  test('the note on plans opens the paywall', async () => {
    await renderApp(context);
    await pressButton('See what Pro adds');
    expect(await screen.findByRole('button', { name: /^Restore purchase/ })).toBeOnTheScreen();
  });

  test('a first launch leads to the P/T slider', async () => {
    await renderApp(context);
    await pressButton(/Read a P\/T value/);
    expect(screen.getByRole('tab', { name: 'Tools' })).toBeSelected();
  });
});

test('a failed read shows one error, and a retry loads the list', async () => {
  await addDueSystem('2027-01-10');
  const connection = await context.device.sqlDriver.openDatabase();
  let isFailing = true;
  jest.spyOn(context.device.sqlDriver, 'openDatabase').mockResolvedValue({
    ...connection,
    queryRows: (sql, parameters) =>
      isFailing && sql.includes('customers')
        ? Promise.reject(new Error('disk I/O error'))
        : connection.queryRows(sql, parameters),
  });
  await renderApp(context);
  expect(await screen.findAllByText(/disk I\/O error/)).toHaveLength(1);

  isFailing = false;
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: 'Cold room' })).toBeOnTheScreen();
});
