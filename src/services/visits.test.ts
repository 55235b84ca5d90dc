import { findJob } from '@/database/jobs';
import { findPlanBySystem } from '@/database/plans';
import { updateProfile } from '@/database/profile';
import { deleteRecord } from '@/database/records';
import { updateSystem } from '@/database/systems';
import { findVisit } from '@/database/visits';
import { toCalendarDate } from '@/domain/calendarDate';
import { ProRequiredError } from '@/domain/proPolicy';
import { EMPTY_SYSTEM_FIELDS } from '@/domain/system';

import { addAnsweredJob } from '../../test/jobBuilders';
import { addPlan } from '../../test/planningBuilders';
import { addCustomer, addSystem, createTestContext } from '../../test/testContext';
import { cancelJob, closeJob } from './closeJob';
import { cancelVisit, finishVisit, openVisitEntry, skipVisitEntries, startVisit } from './visits';

const SIGNATURE = { pngBase64: 'AA==', signerName: 'Store manager' };

let context;
let customerId;
let systemIds;
let visitId;

const loadVisit = () => findVisit(context.database, visitId);
const listStatuses = async () => (await loadVisit()).entries.map(({ status }) => status);

async function closeSystemJob(index) {
  const jobId = await addAnsweredJob(context, systemIds[index]);
  await closeJob(context, jobId);
  return jobId;
}

async function skipRemainingEntries() {
  const entryIds = (await loadVisit()).entries.map(({ id }) => id);
  await skipVisitEntries(context, visitId, entryIds, 'No access');
}

beforeEach(async () => {
  context = await createTestContext({ isPro: true });
  customerId = await addCustomer(context);
  systemIds = [];
  for (const label of ['Cabinet 1', 'Cabinet 2']) {
    systemIds.push(await addSystem(context, { customerId, label, chargeKg: 1 }));
    await addPlan(context, systemIds.at(-1));
  }
  visitId = await startVisit(context, customerId, systemIds);
});

test('starting again resumes the open visit', async () => {
  expect(await startVisit(context, customerId, [])).toBe(visitId);
});

test('a new visit needs Pro', async () => {
  await cancelVisit(context, visitId);
  await updateProfile(context.database, { proSource: 'none' });
  await expect(startVisit(context, customerId, systemIds)).rejects.toThrow(ProRequiredError);
});

test('a plan’s job that was open before the visit joins it', async () => {
  await cancelVisit(context, visitId);
  await addAnsweredJob(context, systemIds[1]);
  visitId = await startVisit(context, customerId, systemIds);
  expect(await listStatuses()).toEqual(['pending', 'inProgress']);
});

test('skipping leaves a system due and a closed job in the visit', async () => {
  await closeSystemJob(0);
  await skipRemainingEntries();
  expect(await listStatuses()).toEqual(['done', 'skipped']);
  const { nextDue } = await findPlanBySystem(context.database, systemIds[1]);
  expect(nextDue).toBe(toCalendarDate(new Date()));
});

test('opening a skipped entry resumes its job', async () => {
  const jobId = await addAnsweredJob(context, systemIds[0]);
  await skipRemainingEntries();
  expect(await openVisitEntry(context, visitId, (await loadVisit()).entries[0].id)).toBe(jobId);
  expect(await listStatuses()).toEqual(['inProgress', 'skipped']);
});

test('skipping cancels a job in which nothing was entered', async () => {
  const jobId = await openVisitEntry(context, visitId, (await loadVisit()).entries[0].id);
  await skipRemainingEntries();
  expect((await findJob(context.database, jobId)).status).toBe('cancelled');
});

test('cancelling a job makes its entry pending again', async () => {
  await cancelJob(context, await addAnsweredJob(context, systemIds[0]));
  expect(await listStatuses()).toEqual(['pending', 'pending']);
});

test('a deleted system leaves an open visit', async () => {
  await deleteRecord(context.database, 'systems', systemIds[0]);
  expect((await loadVisit()).entries).toMatchObject([{ systemLabel: 'Cabinet 2' }]);
});

test('a visit with a remaining entry cannot be signed', async () => {
  await closeSystemJob(0);
  await expect(finishVisit(context, visitId, SIGNATURE)).rejects.toThrow('remaining entry');
  expect(await context.device.fileStore.listDirectory('files')).toEqual([]);
});

test('signing a visit leaves its closed jobs unchanged', async () => {
  const jobId = await closeSystemJob(0);
  const closedJob = await findJob(context.database, jobId);
  await skipRemainingEntries();
  await finishVisit(context, visitId, SIGNATURE);
  expect(await findJob(context.database, jobId)).toEqual(closedJob);
});

test('later work and renames do not change a signed visit', async () => {
  await closeSystemJob(0);
  await skipRemainingEntries();
  await finishVisit(context, visitId, SIGNATURE);
  const signedVisit = await loadVisit();

  await closeSystemJob(1);
  await updateSystem(context.database, systemIds[1], { ...EMPTY_SYSTEM_FIELDS, label: 'Other' });
  await expect(finishVisit(context, visitId, null)).rejects.toThrow('is not open');
  expect(await loadVisit()).toEqual(signedVisit);
  expect(signedVisit).toMatchObject({ signerName: 'Store manager', number: expect.any(String) });
});
