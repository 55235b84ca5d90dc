import { startJob } from '@/services/startJob';

import { addClosedJob, MOVEMENT } from '../../test/jobBuilders';
import { addSystem, createTestContext } from '../../test/testContext';
import { saveJobDraft } from './jobs';
import {
  getLogbookSummary,
  listLogbookEntries,
  listRecentReadings,
  listRefrigerantTotals,
} from './logbook';
import { saveRefrigerantMovement } from './refrigerantMovements';

const NO_LEAK = { result: 'noLeak', method: null, location: '', repair: '' };

async function createHistory(jobs) {
  const context = await createTestContext();
  const systemId = await addSystem(context);
  for (const job of jobs) await addClosedJob(context, systemId, job);
  return { context, database: context.database, systemId };
}

test('lists the jobs with a leak check or a movement, newest first', async () => {
  const { database, systemId } = await createHistory([
    { doneDate: '2026-01-01', leakCheck: NO_LEAK },
    { doneDate: '2026-03-01', movements: [{ quantityKg: '1.20' }, { quantityKg: '3' }] },
    { doneDate: '2026-02-01' },
  ]);
  expect(await listLogbookEntries(database, systemId)).toMatchObject([
    {
      doneDate: '2026-03-01',
      leakCheck: null,
      movements: [{ quantityKg: '1.20' }, { quantityKg: '3' }],
    },
    { doneDate: '2026-01-01', leakCheck: NO_LEAK, movements: [] },
  ]);
});

test('pages the entries', async () => {
  const { database, systemId } = await createHistory(
    ['2026-01-01', '2026-02-01', '2026-03-01'].map((doneDate) => ({
      doneDate,
      leakCheck: NO_LEAK,
    })),
  );
  expect(await listLogbookEntries(database, systemId, { offset: 1, limit: 1 })).toMatchObject([
    { doneDate: '2026-02-01' },
  ]);
});

test('an open job is in neither the logbook nor the totals', async () => {
  const { context, database, systemId } = await createHistory([]);
  const jobId = await startJob(context, { systemId, kind: 'repair' });
  await saveJobDraft(database, jobId, { leakCheck: NO_LEAK });
  await saveRefrigerantMovement(database, jobId, MOVEMENT);
  expect(await listLogbookEntries(database, systemId)).toEqual([]);
  expect(await getLogbookSummary(database, systemId)).toMatchObject({
    entryCount: 0,
    addedInServiceKg: 0,
  });
  expect(await listRefrigerantTotals(database)).toEqual([]);
});

test('the summary keeps refrigerant added at installation apart, and adds exactly', async () => {
  const { database, systemId } = await createHistory([
    {
      doneDate: '2026-01-01',
      kind: 'installation',
      leakCheck: NO_LEAK,
      movements: [{ quantityKg: '2' }],
    },
    {
      movements: [
        { quantityKg: '0.1' },
        { quantityKg: '0.2' },
        { quantityKg: '4', direction: 'recovered' },
      ],
    },
  ]);
  expect(await getLogbookSummary(database, systemId)).toEqual({
    entryCount: 2,
    lastLeakCheckDate: '2026-01-01',
    addedAtInstallationKg: 2,
    addedInServiceKg: 0.3,
    recoveredKg: 4,
  });
});

test('lists the latest jobs with readings, oldest first', async () => {
  const { database, systemId } = await createHistory([
    { doneDate: '2026-01-01', readings: { lpBar: 1 } },
    { doneDate: '2026-02-01', readings: { lpBar: 0 } },
    { doneDate: '2026-03-01', readings: { lpBar: 3 } },
    { doneDate: '2026-04-01' },
  ]);
  expect(await listRecentReadings(database, systemId, 2)).toMatchObject([
    { readings: { lpBar: 0 } },
    { readings: { lpBar: 3 } },
  ]);
});

test('totals a year from its first day to its last, by refrigerant and origin', async () => {
  const { database } = await createHistory([
    { doneDate: '2025-12-31', movements: [{ quantityKg: '50' }] },
    {
      doneDate: '2026-01-01',
      movements: [{ quantityKg: '1' }, { quantityKg: '2', origin: 'recycled' }],
    },
    {
      doneDate: '2026-12-31',
      movements: [
        { quantityKg: '9', refrigerantCode: 'R-448A' },
        { quantityKg: '8', direction: 'recovered' },
      ],
    },
    { doneDate: '2027-01-01', movements: [{ quantityKg: '50' }] },
  ]);
  expect(await listRefrigerantTotals(database)).toMatchObject([
    { year: 2027, addedKg: 50 },
    {
      refrigerantCode: 'R-448A',
      addedKg: 9,
      virginKg: 9,
      recycledKg: 0,
      reclaimedKg: 0,
      recoveredKg: 0,
    },
    {
      refrigerantCode: 'R-404A',
      addedKg: 3,
      virginKg: 1,
      recycledKg: 2,
      reclaimedKg: 0,
      recoveredKg: 8,
    },
    { year: 2025, addedKg: 50 },
  ]);
});
