import { listRefrigerantTotals } from '@/database/logbook';
import { updateCustomer } from '@/database/customers';
import { addJobPart } from '@/database/jobParts';
import { insertJobPhoto, listJobPhotos } from '@/database/jobPhotos';
import { findJob, saveJobDraft } from '@/database/jobs';
import { findPart } from '@/database/parts';
import { findPlanBySystem } from '@/database/plans';
import { updateProfile } from '@/database/profile';
import { saveRefrigerantMovement } from '@/database/refrigerantMovements';
import { findSystem, updateSystem } from '@/database/systems';
import { EMPTY_CUSTOMER_FIELDS } from '@/domain/customer';
import { MAXIMUM_JOB_PHOTO_COUNT } from '@/domain/job';
import { EMPTY_SYSTEM_FIELDS } from '@/domain/system';

import { addAnsweredJob, createLeakCheck, MOVEMENT } from '../../test/jobBuilders';
import { addPart } from '../../test/partBuilders';
import { addPlan } from '../../test/planningBuilders';
import { addSystem, createTestContext, setCurrentTime } from '../../test/testContext';
import { cancelJob, closeJob } from './closeJob';
import { addJobPhotos, signJob } from './jobFiles';
import { startJob } from './startJob';

let context;
let database;
let systemId;

beforeEach(async () => {
  context = await createTestContext({ isPro: true });
  ({ database } = context);
  systemId = await addSystem(context, { chargeKg: 1 });
});

async function dumpTables() {
  const tables = await database.queryRows(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'manual%'`,
  );
  return Promise.all(tables.map(({ name }) => database.queryRows(`SELECT * FROM ${name}`)));
}

/** A context whose transactions fail at their statement with the index `failingIndex`. */
function createFailingContext(failingIndex) {
  let statementIndex = 0;
  const injectFailure =
    (run) =>
    (...parameters) =>
      statementIndex++ === failingIndex
        ? Promise.reject(new Error('injected'))
        : run(...parameters);
  const runTransaction = (work) =>
    database.runTransaction((session) =>
      work({
        ...session,
        runStatement: injectFailure(session.runStatement),
        queryRows: injectFailure(session.queryRows),
      }),
    );
  return { ...context, database: { ...database, runTransaction } };
}

async function addFgasSystem() {
  const fgasSystemId = await addSystem(context);
  await addPlan(context, fgasSystemId, { mode: 'fgas' });
  return fgasSystemId;
}

test('field case 12: a close at 00:30 in Rome counts from the local day', async () => {
  globalThis.setProcessTimeZone('Europe/Rome');
  setCurrentTime('2027-06-30T22:30:00Z');
  await addPlan(context, systemId, { intervalMonths: 6 });
  const jobId = await addAnsweredJob(context, systemId);
  await closeJob(context, jobId);
  expect(await findJob(database, jobId)).toMatchObject({
    doneDate: '2027-07-01',
    reportNumber: '2027-0001',
    snapshot: { nextDue: '2028-01-01' },
  });
  expect((await findPlanBySystem(database, systemId)).nextDue).toBe('2028-01-01');
});

test('late paperwork counts from the day of the work', async () => {
  setCurrentTime('2027-01-04T12:00');
  await addPlan(context, systemId, { intervalMonths: 3 });
  const jobId = await addAnsweredJob(context, systemId);
  await closeJob(context, jobId, new Date('2026-12-30T12:00'));
  expect((await findPlanBySystem(database, systemId)).nextDue).toBe('2027-03-30');
});

test('a pending item blocks the close', async () => {
  const jobId = await startJob(context, { systemId, kind: 'service' });
  await expect(closeJob(context, jobId)).rejects.toThrow('blocker=checklist');
});

test('an F-gas plan’s job must answer the leak check', async () => {
  const jobId = await addAnsweredJob(context, await addFgasSystem());
  await expect(closeJob(context, jobId)).rejects.toThrow('blocker=leakCheck');
});

test('closing twice consumes the parts and a report number once', async () => {
  const partId = await addPart(context, { qty: '5' });
  const jobId = await addAnsweredJob(context, systemId);
  await addJobPart(database, jobId, partId, '2');
  await Promise.all([closeJob(context, jobId), closeJob(context, jobId)]);
  expect((await findPart(database, partId)).qty).toBe('3');
  expect((await findJob(database, jobId)).reportNumber).toMatch(/-0001$/);
});

test('a failure at any statement of the close changes nothing', async () => {
  const leakCheck = createLeakCheck('leakRepaired');
  const jobId = await addAnsweredJob(context, await addFgasSystem(), { leakCheck });
  await addJobPart(database, jobId, await addPart(context, { qty: '5' }), '2');
  const initialTables = await dumpTables();

  let failingIndex = 0;
  for (; ; failingIndex++) {
    const error = await closeJob(createFailingContext(failingIndex), jobId).catch((cause) => cause);
    if (!error) break;
    expect(error.message).toBe('injected');
    expect(await dumpTables()).toEqual(initialTables);
  }
  expect(failingIndex).toBeGreaterThan(15);
  expect((await findJob(database, jobId)).status).toBe('done');
});

test('later edits do not change a closed job', async () => {
  await updateProfile(database, { businessName: 'Frigo', logoPath: 'files/first.png' });
  const jobId = await addAnsweredJob(context, systemId);
  await closeJob(context, jobId);

  const { customerId } = await findSystem(database, systemId);
  await updateProfile(database, { businessName: 'Other', logoPath: 'files/second.png' });
  await updateCustomer(database, customerId, { ...EMPTY_CUSTOMER_FIELDS, name: 'Other' });
  await updateSystem(database, systemId, { ...EMPTY_SYSTEM_FIELDS, label: 'Other' });
  expect(await findJob(database, jobId)).toMatchObject({
    logoPath: 'files/first.png',
    snapshot: {
      business: { businessName: 'Frigo' },
      customer: { name: 'Macelleria Conti' },
      system: { label: 'Cold room' },
    },
  });
});

test.each([
  ['a draft', (jobId) => saveJobDraft(database, jobId, { notes: 'Late' })],
  ['a photo', (jobId) => insertJobPhoto(database, jobId, 'after', 'files/late.jpg')],
  ['a signature', (jobId) => signJob(context, jobId, { pngBase64: 'AA==', signerName: 'Late' })],
  ['refrigerant', (jobId) => saveRefrigerantMovement(database, jobId, {})],
  ['a cancellation', (jobId) => cancelJob(context, jobId)],
])('a closed job refuses %s', async (_name, write) => {
  const jobId = await addAnsweredJob(context, systemId);
  await closeJob(context, jobId);
  await expect(write(jobId)).rejects.toThrow('is not open');
});

test('a photo past the limit is refused, and the earlier ones stay', async () => {
  const jobId = await addAnsweredJob(context, systemId);
  await context.device.fileStore.writeText('cache/photo', 'photo');
  const sourcePaths = Array(MAXIMUM_JOB_PHOTO_COUNT + 1).fill('cache/photo');
  await expect(addJobPhotos(context, jobId, 'before', sourcePaths)).rejects.toMatchObject({
    translationKey: 'jobs.photos.limit',
  });
  expect(await listJobPhotos(database, jobId)).toHaveLength(MAXIMUM_JOB_PHOTO_COUNT);
});

test('cancelling deletes the job’s files and leaves its plan due', async () => {
  await addPlan(context, systemId);
  const { nextDue } = await findPlanBySystem(database, systemId);
  const jobId = await addAnsweredJob(context, systemId);
  await context.device.fileStore.writeText('cache/photo', 'photo');
  await addJobPhotos(context, jobId, 'before', ['cache/photo']);
  await signJob(context, jobId, { pngBase64: 'AA==', signerName: 'Manager' });

  await cancelJob(context, jobId);
  expect(await context.device.fileStore.listDirectory('files')).toEqual([]);
  expect((await findPlanBySystem(database, systemId)).nextDue).toBe(nextDue);
  expect(await startJob(context, { systemId, kind: 'service' })).not.toBe(jobId);
});

test('refrigerant counts in the year in which the work was done', async () => {
  setCurrentTime('2028-01-02T09:00');
  const jobId = await addAnsweredJob(context, systemId);
  await saveRefrigerantMovement(database, jobId, MOVEMENT);
  await closeJob(context, jobId, new Date('2027-12-31T16:00'));
  expect(await listRefrigerantTotals(database)).toMatchObject([{ year: 2027, addedKg: 1 }]);
});
