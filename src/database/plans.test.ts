import fc from 'fast-check';

import { addCalendarDays } from '@/domain/calendarDate';
import { calculateNextDueDate } from '@/domain/dueDate';

import { addClosedJob } from '../../test/jobBuilders';
import { addPlan, editSystem } from '../../test/planningBuilders';
import { addSystem, createTestContext, setCurrentTime } from '../../test/testContext';
import { deletePlan, findPlanBySystem, updatePlan } from './plans';

let context;
let systemId;

const loadPlan = () => findPlanBySystem(context.database, systemId);

beforeEach(async () => {
  setCurrentTime('2027-01-11T10:00');
  context = await createTestContext({ isPro: true });
  systemId = await addSystem(context);
});

test.each(['manual', 'fgas'])('a new %s plan without dates is due today', async (mode) => {
  await addPlan(context, systemId, { mode });
  expect((await loadPlan()).nextDue).toBe('2027-01-11');
});

test('a manual plan counts from the last service', async () => {
  await addPlan(context, systemId, { lastServiceDate: '2026-08-31' });
  expect((await loadPlan()).nextDue).toBe('2027-02-28');
});

test('a recorded leak check overrides a typed date', async () => {
  await addClosedJob(context, systemId, {
    doneDate: '2026-03-02',
    leakCheck: { result: 'noLeak' },
  });
  await addPlan(context, systemId, { mode: 'fgas', lastLeakCheckDate: '2026-12-01' });
  expect((await loadPlan()).nextDue).toBe('2027-03-02');
});

test('a job without a leak check gives an F-gas plan no date', async () => {
  await addClosedJob(context, systemId, { doneDate: '2026-12-01' });
  await addPlan(context, systemId, { mode: 'fgas' });
  expect((await loadPlan()).nextDue).toBe('2027-01-11');
});

test('an F-gas plan is refused for a system without a statutory interval', async () => {
  await editSystem(context, systemId, { chargeKg: 1 });
  await expect(addPlan(context, systemId, { mode: 'fgas' })).rejects.toThrow('statutory interval');
});

test('saving an unchecked plan again on a later day does not postpone its check', async () => {
  await addPlan(context, systemId, { mode: 'fgas' });
  setCurrentTime('2027-02-20T10:00');
  await addPlan(context, systemId, { mode: 'fgas' });
  expect((await loadPlan()).nextDue).toBe('2027-01-11');
});

test('removing a plan and adding it again does not postpone a recorded check', async () => {
  await addClosedJob(context, systemId, {
    doneDate: '2026-01-05',
    leakCheck: { result: 'noLeak' },
  });
  await deletePlan(context.database, await addPlan(context, systemId, { mode: 'fgas' }));
  await addPlan(context, systemId, { mode: 'fgas', lastLeakCheckDate: '2027-01-10' });
  expect((await loadPlan()).nextDue).toBe('2027-01-05');
});

describe('an F-gas plan last checked on 2026-06-15', () => {
  beforeEach(() => addPlan(context, systemId, { mode: 'fgas', lastLeakCheckDate: '2026-06-15' }));

  test.each([
    [{ chargeKg: 13 }, '2026-12-15'],
    [{ hasLeakDetection: true }, '2028-06-15'],
    [{ refrigerantCode: 'R-23' }, '2026-12-15'],
    [{ label: 'Freezer' }, '2027-06-15'],
  ])('follows the system edit %j to %s', async (changes, expected) => {
    await editSystem(context, systemId, changes);
    expect((await loadPlan()).nextDue).toBe(expected);
  });

  test.each([1, null])('runs on its last interval at a charge of %s kg', async (chargeKg) => {
    await editSystem(context, systemId, { chargeKg: 13 });
    await editSystem(context, systemId, { chargeKg });
    expect(await loadPlan()).toMatchObject({
      mode: 'fgas',
      intervalMonths: 6,
      statutoryIntervalMonths: null,
      nextDue: '2026-12-15',
    });
  });

  test('is restored when a mistyped charge is corrected', async () => {
    const originalPlan = await loadPlan();
    await editSystem(context, systemId, { chargeKg: 0.1 });
    await editSystem(context, systemId, { chargeKg: 10 });
    expect(await loadPlan()).toEqual(originalPlan);
  });

  test.each([
    { mode: 'fgas', intervalMonths: 36, lastLeakCheckDate: '2027-01-10' },
    { mode: 'manual', intervalMonths: 36, lastServiceDate: '2027-01-10' },
  ])('keeps its statutory date after the plan edit %j', async (fields) => {
    await addPlan(context, systemId, fields);
    expect((await loadPlan()).leakCheckDue).toBe('2027-06-15');
  });

  test('SQLite derives the same date as calculateNextDueDate', async () => {
    const { id } = await loadPlan();
    await editSystem(context, systemId, { chargeKg: 130 });
    const monthEnds = fc.constantFrom('2026-11-30', '2027-11-30', '2027-01-31', '2027-08-31');
    await fc.assert(
      fc.asyncProperty(monthEnds, fc.integer({ min: -3, max: 3 }), async (monthEnd, dayOffset) => {
        const lastLeakCheckDate = addCalendarDays(monthEnd, dayOffset);
        await updatePlan(context.database, id, { lastLeakCheckDate });
        expect((await loadPlan()).nextDue).toBe(calculateNextDueDate(lastLeakCheckDate, 3));
      }),
    );
  });
});
