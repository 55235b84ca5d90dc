import { screen } from '@testing-library/react-native';

import { findPlanBySystem } from '@/database/plans';
import { updateProfile } from '@/database/profile';

import { addPlan, editSystem } from '../../../test/planningBuilders';
import { pickDateTime } from '../../../test/planningControls';
import { fillField, openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import {
  addCustomer,
  addSystem,
  createTestContext,
  setCurrentTime,
} from '../../../test/testContext';

let context;
let customerId;
let systemId;

const loadPlan = (id = systemId) => findPlanBySystem(context.database, id);

async function openSystem() {
  await renderApp(context);
  await openTab('Customers');
  await pressButton(/Macelleria Conti/);
  await pressButton(/Cold room/);
}

async function openNewPlan(systemChanges = {}) {
  await editSystem(context, systemId, systemChanges);
  await openSystem();
  await pressButton(/Add a service plan/);
  await screen.findByRole('button', { name: 'Save plan' });
}

beforeEach(async () => {
  setCurrentTime('2027-01-11T10:00');
  context = await createTestContext({ isPro: true });
  customerId = await addCustomer(context);
  systemId = await addSystem(context, { customerId });
});

test.each([
  [10, '39.2 t', '12 months'],
  [13, '51.0 t', '6 months'],
])('acceptance check 3: %i kg of R-404A shows %s and %s', async (chargeKg, tonnes, interval) => {
  await openNewPlan({ chargeKg });
  expect(screen.getByRole('radio', { name: 'F-gas' })).toBeChecked();
  expect(screen.getByText(tonnes)).toBeOnTheScreen();
  expect(screen.getByText(interval)).toBeOnTheScreen();
});

test.each([
  [10, '24 months'],
  [13, '12 months'],
])(
  'acceptance check 4: with leak detection turned on, %i kg shows %s',
  async (chargeKg, interval) => {
    await openNewPlan({ chargeKg });
    await pressButton('Edit system details');
    await pressControl('switch', /^Leak detection/);
    await pressButton(/^Save( system)?$/);
    await screen.findByRole('button', { name: 'Save plan' });
    expect(await screen.findByText(interval)).toBeOnTheScreen();
  },
);

test('a new F-gas plan counts from the typed last check', async () => {
  await openNewPlan();
  await pickDateTime(/^Last check/, '2026-01-05T12:00');
  await pressButton('Save plan');
  expect(await screen.findByText('Leak check 6 days late')).toBeOnTheScreen();
  expect(screen.getByText('Was due 5 Jan 2027 · every 12 months')).toBeOnTheScreen();
});

test('below the threshold, the F-gas choice requires a manual interval', async () => {
  await openNewPlan({ chargeKg: 1 });
  await pressControl('radio', 'F-gas');
  await pressButton('Save plan');
  expect(await screen.findByRole('alert')).toHaveTextContent(/whole number of months/);
  await fillField('Interval in months', '4');
  await pressButton('Save plan');
  expect(await loadPlan()).toMatchObject({ mode: 'manual', intervalMonths: 4 });
});

test.each(['0', '1,5', '61'])('the interval %s is refused', async (text) => {
  await openNewPlan({ chargeKg: 1 });
  await fillField('Interval in months', text);
  await pressButton('Save plan');
  expect(await screen.findByRole('alert')).toHaveTextContent(/from 1 to 60/);
  expect(await loadPlan()).toBeNull();
});

test('the plan can be applied to the systems that have none', async () => {
  const siblingId = await addSystem(context, { customerId, label: 'Freezer', chargeKg: 1 });
  await openNewPlan({ chargeKg: 1 });
  await pressControl('radio', '3 months');
  await pickDateTime(/^Last service/, '2026-11-29T12:00');
  await pressControl('switch', 'Also apply to 1 other system');
  await pressButton('Save plan');
  expect(await loadPlan(siblingId)).toMatchObject({ intervalMonths: 3, nextDue: '2027-02-28' });
});

test('a system edit that makes a check overdue reaches Today', async () => {
  await editSystem(context, systemId, { hasLeakDetection: true });
  await addPlan(context, systemId, { mode: 'fgas', lastLeakCheckDate: '2026-01-05' });
  await openSystem();
  await pressButton(/^Leak check in/);
  await pressButton('Edit system details');
  await pressControl('switch', /^Leak detection/);
  await pressButton(/^Save( system)?$/);
  for (let screenCount = 0; screenCount < 3; screenCount++) await pressButton('Back');
  await openTab(/^Today/);
  expect(await screen.findByRole('checkbox', { name: 'Overdue: 1' })).toBeOnTheScreen();
  expect(screen.getByText('6 days late')).toBeOnTheScreen();
});

describe('an existing F-gas plan', () => {
  beforeEach(() => addPlan(context, systemId, { mode: 'fgas', lastLeakCheckDate: '2026-06-15' }));

  async function openPlan() {
    await openSystem();
    await pressButton(/Leak check in 155 days/);
    await screen.findByRole('button', { name: 'Save plan' });
  }

  test('has no field for its last check', async () => {
    await openPlan();
    expect(screen.getByText('15 Jun 2026')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Last check/ })).toBeNull();
  });

  test('can be paused', async () => {
    await openPlan();
    await pressButton('Pause plan');
    await screen.findByRole('button', { name: 'Resume plan' });
    expect(await loadPlan()).toMatchObject({ active: false, nextDue: '2027-06-15' });
  });

  test('can be removed', async () => {
    await openPlan();
    await pressButton('Remove plan');
    await pressButton('Remove');
    expect(await screen.findByText('Add a service plan')).toBeOnTheScreen();
  });

  test('asks for a manual interval after the charge drops', async () => {
    await editSystem(context, systemId, { chargeKg: 1 });
    await openSystem();
    expect(await screen.findByText(/keeps its last one/)).toBeOnTheScreen();
  });

  test('stays readable in the free tier, where editing opens the paywall', async () => {
    await updateProfile(context.database, { proSource: 'none' });
    await openSystem();
    await pressButton(/Leak check in 155 days/);
    expect(await screen.findByRole('button', { name: /^Restore purchase/ })).toBeOnTheScreen();
  });
});
