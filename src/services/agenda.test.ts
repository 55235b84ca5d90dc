import { updateReminder } from '@/database/reminders';

import { addClosedJob } from '../../test/jobBuilders';
import { addPlan, addPlannedRecheck, addReminder } from '../../test/planningBuilders';
import { addSystem, createTestContext } from '../../test/testContext';
import { listDayEntries, loadMonthMarkers, loadTodayCounts } from './agenda';

const SCOPE = { today: '2027-01-11', includesPlans: true, showsStatutoryDates: true };

let context;

async function addDueSystem(nextServiceDate) {
  await addPlan(context, await addSystem(context, { chargeKg: 1 }), { nextServiceDate });
}

function addLocalReminder(localTime) {
  return addReminder(context, { at: new Date(localTime).toISOString() });
}

beforeEach(async () => {
  context = await createTestContext({ isPro: true });
});

test('the counts cover what is open up to the end of today', async () => {
  for (const date of ['2026-12-01', '2027-01-10', '2027-01-11', '2027-01-12']) {
    await addDueSystem(date);
  }
  await addLocalReminder('2027-01-11T23:59');
  await addLocalReminder('2027-01-12T00:00');
  await updateReminder(context.database, await addLocalReminder('2027-01-11T08:00'), {
    done: true,
  });
  expect(await loadTodayCounts(context.database, SCOPE)).toEqual({
    overdue: 2,
    dueToday: 1,
    reminders: 1,
  });
});

test('a month has the four kinds of marker, and none from other months', async () => {
  for (const date of ['2027-01-01', '2027-01-11', '2027-02-01']) await addDueSystem(date);
  await addPlannedRecheck(context, await addSystem(context), { scheduledFor: '2027-01-31' });
  await addLocalReminder('2027-01-11T16:30');
  await addClosedJob(context, await addSystem(context), { doneDate: '2027-01-05' });
  expect(await loadMonthMarkers(context.database, SCOPE, '2027-01-20')).toEqual({
    '2027-01-01': { overdue: 1 },
    '2027-01-05': { completed: 1 },
    '2027-01-11': { upcoming: 1, reminder: 1 },
    '2027-01-31': { upcoming: 1 },
  });
});

test.each([
  ['America/New_York', '2027-11-07'],
  ['America/New_York', '2027-03-14'],
  ['Europe/Rome', '2027-10-31'],
  ['Australia/Sydney', '2027-10-03'],
])('in %s the clock-change day %s holds its first and last reminders', async (zone, date) => {
  globalThis.setProcessTimeZone(zone);
  await addLocalReminder(`${date}T00:00`);
  await addLocalReminder(`${date}T23:59`);
  const entries = await listDayEntries(context.database, SCOPE, date, { offset: 0, limit: 50 });
  expect(entries).toHaveLength(2);
  expect(await loadMonthMarkers(context.database, SCOPE, date)).toEqual({
    [date]: { reminder: 2 },
  });
});

test('the pages of a day run through reminders, services and closed jobs', async () => {
  await addLocalReminder('2027-01-11T16:30');
  await addDueSystem('2027-01-11');
  await addDueSystem('2027-01-11');
  await addClosedJob(context, await addSystem(context), { doneDate: '2027-01-11' });
  async function listTypes(offset) {
    const entries = await listDayEntries(context.database, SCOPE, SCOPE.today, {
      offset,
      limit: 2,
    });
    return entries.map((entry) => entry.type);
  }
  expect(await listTypes(0)).toEqual(['reminder', 'due']);
  expect(await listTypes(2)).toEqual(['due', 'completed']);
});
