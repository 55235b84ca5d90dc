import { saveRefrigerantMovement } from '@/database/refrigerantMovements';
import { listOpenSystemJobs } from '@/database/jobs';

import { addAnsweredJob, createLeakCheck, MOVEMENT } from '../../test/jobBuilders';
import { addSystem, createTestContext, setCurrentTime } from '../../test/testContext';
import { cancelJob, closeJob } from './closeJob';

let context;
let systemId;

async function closeWithResult(result, date, kind = 'repair') {
  setCurrentTime(`${date}T15:00`);
  const leakCheck = createLeakCheck(result);
  await closeJob(context, await addAnsweredJob(context, systemId, { kind, leakCheck }));
}

async function repairLeak(systemFields = {}, profile = {}) {
  context = await createTestContext(profile);
  systemId = await addSystem(context, systemFields);
  await closeWithResult('leakRepaired', '2027-01-31');
}

const listRechecks = () => listOpenSystemJobs(context.database, systemId);
const listOpenReminders = () =>
  context.database.queryRows('SELECT * FROM reminders WHERE done = 0');

test('field case 23: a repaired leak plans a recheck in its legal window', async () => {
  await repairLeak();
  expect(await listRechecks()).toMatchObject([
    {
      kind: 'leakRecheck',
      status: 'planned',
      earliestDate: '2027-02-01',
      scheduledFor: '2027-02-28',
    },
  ]);
});

test('a free user gets a reminder for the recheck, a day after the repair', async () => {
  await repairLeak();
  expect(await listOpenReminders()).toMatchObject([
    {
      title: 'Leak recheck by 28 Feb 2027: Cold room',
      at: new Date('2027-02-01T15:00').toISOString(),
    },
  ]);
});

test.each([
  ['a system that needs no checks', { chargeKg: 1 }, {}],
  ['a user who turned statutory dates off', {}, { showsStatutoryDates: false }],
])('%s gets no recheck', async (_name, systemFields, profile) => {
  await repairLeak(systemFields, profile);
  expect(await listRechecks()).toEqual([]);
});

test('a system with an unknown charge gets a recheck', async () => {
  await repairLeak({ chargeKg: null });
  expect(await listRechecks()).toHaveLength(1);
});

test('a second repair on the same day adds no second recheck', async () => {
  await repairLeak();
  await closeWithResult('leakRepaired', '2027-01-31');
  expect(await listRechecks()).toHaveLength(1);
});

test('a recheck cannot close before its window', async () => {
  await repairLeak();
  await expect(closeWithResult('noLeak', '2027-01-31', 'leakRecheck')).rejects.toThrow(
    'precedes earliestDate=2027-02-01',
  );
});

test.each(['leakRecheck', 'service'])(
  'a leak check in a %s job within the window settles the recheck and its reminder',
  async (kind) => {
    await repairLeak();
    await closeWithResult('noLeak', '2027-02-03', kind);
    expect(await listRechecks()).toEqual([]);
    expect(await listOpenReminders()).toEqual([]);
  },
);

test('a leak repaired at the recheck plans another one', async () => {
  await repairLeak();
  await closeWithResult('leakRepaired', '2027-02-03', 'leakRecheck');
  expect(await listRechecks()).toMatchObject([{ scheduledFor: '2027-03-03' }]);
});

test('cancelling a recheck completes its reminder', async () => {
  await repairLeak();
  await cancelJob(context, (await listRechecks())[0].id);
  expect(await listOpenReminders()).toEqual([]);
});

test('a recheck with recorded refrigerant is not replaced by another leak check', async () => {
  await repairLeak();
  const [recheck] = await listRechecks();
  await saveRefrigerantMovement(context.database, recheck.id, MOVEMENT);
  await closeWithResult('noLeak', '2027-02-03');
  expect(await listRechecks()).toMatchObject([{ id: recheck.id, status: 'inProgress' }]);
});
