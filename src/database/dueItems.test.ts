import { addPlan, addPlannedRecheck } from '../../test/planningBuilders';
import { addCustomer, addSystem, createTestContext } from '../../test/testContext';
import { listDueGroups } from './dueItems';
import { updatePlan } from './plans';

const SCOPE = { today: '2027-01-11', includesPlans: true, showsStatutoryDates: true };

let context;

function listGroups({ filter = 'all', page = { offset: 0, limit: 50 }, ...scope } = {}) {
  return listDueGroups(context.database, { ...SCOPE, ...scope }, filter, page);
}

async function listItems(options) {
  const groups = await listGroups(options);
  return groups.flatMap((group) => group.items.map(({ kind, dueDate }) => `${kind} ${dueDate}`));
}

async function addDueSystem(nextServiceDate, fields = {}) {
  const systemId = await addSystem(context, { chargeKg: 1, ...fields });
  return addPlan(context, systemId, { nextServiceDate });
}

beforeEach(async () => {
  context = await createTestContext({ isPro: true });
});

test.each([
  ['all', ['service 2025-05-01', 'service 2027-01-11', 'service 2027-01-18']],
  ['overdue', ['service 2025-05-01']],
  ['dueToday', ['service 2027-01-11']],
])('the filter %s lists its dates, earliest first', async (filter, expected) => {
  for (const date of ['2027-01-19', '2027-01-18', '2027-01-11', '2025-05-01']) {
    await addDueSystem(date);
  }
  expect(await listItems({ filter })).toEqual(expected);
});

test('a page holds whole customers, with their systems by date and then label', async () => {
  const customerId = await addCustomer(context, { name: 'Supermercato "Aurora"' });
  await addDueSystem('2027-01-02');
  await addDueSystem('2027-01-15', { customerId, label: 'Cabinet 10' });
  await addDueSystem('2027-01-15', { customerId, label: 'Cabinet 2' });
  await addDueSystem('2027-01-05', { customerId, label: 'Freezer "A"' });
  await addDueSystem('2027-01-09');

  const groups = await listGroups({ page: { offset: 1, limit: 1 } });
  expect(groups.map(({ name, items }) => [name, items.map((item) => item.systemLabel)])).toEqual([
    ['Supermercato "Aurora"', ['Freezer "A"', 'Cabinet 2', 'Cabinet 10']],
  ]);
});

test('a paused plan is left out', async () => {
  await updatePlan(context.database, await addDueSystem('2027-01-11'), { active: false });
  expect(await listItems()).toEqual([]);
});

test('plans are left out of the free tier', async () => {
  await addDueSystem('2027-01-11');
  expect(await listItems({ includesPlans: false })).toEqual([]);
});

describe('a manual plan with a statutory date of 2027-01-09', () => {
  async function addManualPlan(nextServiceDate) {
    const lastLeakCheckDate = '2026-01-09';
    await addPlan(context, await addSystem(context), { lastLeakCheckDate, nextServiceDate });
  }

  test.each([
    ['2027-06-01', ['leakCheck 2027-01-09']],
    ['2027-01-14', ['leakCheck 2027-01-09', 'service 2027-01-14']],
    ['2027-01-09', ['serviceAndLeakCheck 2027-01-09']],
    ['2027-01-02', ['serviceAndLeakCheck 2027-01-02']],
  ])('and a service on %s lists %j', async (nextServiceDate, expected) => {
    await addManualPlan(nextServiceDate);
    expect(await listItems()).toEqual(expected);
  });

  test('lists only the service when statutory dates are off', async () => {
    await addManualPlan('2027-01-14');
    expect(await listItems({ showsStatutoryDates: false })).toEqual(['service 2027-01-14']);
  });
});

describe('a planned recheck', () => {
  beforeEach(async () => addPlannedRecheck(context, await addSystem(context)));

  test('is listed while its window is open, by its last day', async () => {
    expect(await listItems()).toEqual(['leakRecheck 2027-02-10']);
  });

  test('is overdue only after its window', async () => {
    expect(await listItems({ filter: 'overdue', today: '2027-02-10' })).toEqual([]);
    expect(await listItems({ filter: 'overdue', today: '2027-02-11' })).toHaveLength(1);
  });

  test('is hidden when statutory dates are off', async () => {
    expect(await listItems({ showsStatutoryDates: false })).toEqual([]);
  });
});
