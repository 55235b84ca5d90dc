import { getJob, updateOpenJob } from '@/database/jobs';
import { findPlanBySystem, updatePlan } from '@/database/plans';
import { updateProfile } from '@/database/profile';

import { addPlan } from '../../test/planningBuilders';
import { addSystem, createTestContext, setCurrentTime } from '../../test/testContext';
import { advancePlan, findDuePlanId, isLeakCheckRequired } from './advancePlan';
import { closeJob } from './closeJob';
import { startJob } from './startJob';

let context;
let systemId;

const loadPlan = () => findPlanBySystem(context.database, systemId);

function recordWork(work) {
  return advancePlan(context.database, {
    systemId,
    kind: 'service',
    doneDate: '2027-01-11',
    hasLeakCheck: false,
    ...work,
  });
}

beforeEach(async () => {
  setCurrentTime('2027-01-11T10:00');
  context = await createTestContext({ isPro: true });
  systemId = await addSystem(context);
});

describe('closing the job of a manual plan', () => {
  async function closePlanJob(intervalMonths) {
    systemId = await addSystem(context, { chargeKg: 1 });
    const planId = await addPlan(context, systemId, { intervalMonths });
    const jobId = await startJob(context, { systemId, kind: 'service', planId });
    await updateOpenJob(context.database, jobId, { checklist: [], isCustomerUnavailable: true });
    await closeJob(context, jobId);
    const { snapshot } = await getJob(context.database, jobId);
    return [(await loadPlan()).nextDue, snapshot.nextDue];
  }

  test('field case 10: closed 2026-11-29 with 3 months is next due 2027-02-28', async () => {
    setCurrentTime('2026-11-29T15:00');
    expect(await closePlanJob(3)).toEqual(['2027-02-28', '2027-02-28']);
  });

  test('field case 12: closed at 00:30 on 2027-07-01 in Rome is next due 2028-01-01', async () => {
    globalThis.setProcessTimeZone('Europe/Rome');
    setCurrentTime('2027-06-30T22:30:00Z');
    expect(await closePlanJob(6)).toEqual(['2028-01-01', '2028-01-01']);
  });

  test.each([
    ['America/Los_Angeles', '2027-02-15T07:30:00Z', '2027-03-14'],
    ['America/Santiago', '2027-08-06T03:30:00Z', '2027-09-05'],
    ['Pacific/Auckland', '2027-03-03T11:30:00Z', '2027-04-04'],
  ])('in %s counts local days across a daylight-saving change', async (zone, instant, expected) => {
    globalThis.setProcessTimeZone(zone);
    setCurrentTime(instant);
    expect(await closePlanJob(1)).toEqual([expected, expected]);
  });
});

test('a system without a plan has no next due date', async () => {
  expect(await recordWork()).toBeNull();
});

test('a paused plan advances but gives no next due date', async () => {
  await updatePlan(context.database, await addPlan(context, systemId), { active: false });
  expect(await recordWork()).toBeNull();
  expect((await loadPlan()).nextDue).toBe('2027-07-11');
});

describe('an F-gas plan due on 2027-01-05', () => {
  let planId;
  beforeEach(async () => {
    planId = await addPlan(context, systemId, { mode: 'fgas', lastLeakCheckDate: '2026-01-05' });
  });

  test.each(['service', 'repair'])('stays due after a %s without a leak check', async (kind) => {
    expect(await recordWork({ kind })).toBe('2027-01-05');
  });

  test('advances after a repair that records a leak check', async () => {
    expect(await recordWork({ kind: 'repair', hasLeakCheck: true })).toBe('2028-01-11');
  });

  test('counts a late close from the day of the work', async () => {
    expect(await recordWork({ doneDate: '2027-01-04', hasLeakCheck: true })).toBe('2028-01-04');
  });

  test('ignores a check older than the last one', async () => {
    await recordWork({ hasLeakCheck: true });
    expect(await recordWork({ doneDate: '2026-12-01', hasLeakCheck: true })).toBe('2028-01-11');
  });

  test('requires a leak check of its own job only', async () => {
    expect(await isLeakCheckRequired(context.database, { systemId, planId })).toBe(true);
    expect(await isLeakCheckRequired(context.database, { systemId, planId: null })).toBe(false);
  });

  test.each([
    ['2026-12-28', false],
    ['2026-12-29', true],
    ['2027-03-01', true],
  ])('on %s is due: %s', async (today, isDue) => {
    expect(await findDuePlanId(context.database, systemId, today)).toBe(isDue ? planId : null);
  });

  test('is never due in the free tier', async () => {
    await updateProfile(context.database, { proSource: 'none' });
    expect(await findDuePlanId(context.database, systemId, '2027-01-11')).toBeNull();
  });
});

describe('a manual plan', () => {
  test('is not advanced by a repair', async () => {
    await addPlan(context, systemId, { nextServiceDate: '2027-02-01' });
    await recordWork({ kind: 'repair', hasLeakCheck: true });
    expect((await loadPlan()).nextDue).toBe('2027-02-01');
  });

  test('gives its statutory date when that comes before the next service', async () => {
    await addPlan(context, systemId, { lastLeakCheckDate: '2026-03-01' });
    expect(await recordWork()).toBe('2027-03-01');
  });

  test.each([
    ['comes first', '2026-01-14', '2027-02-01', true, true],
    ['is also overdue', '2026-01-08', '2027-01-02', true, true],
    ['comes later', '2026-06-01', '2027-01-11', true, false],
    ['is turned off', '2026-01-14', '2027-02-01', false, false],
  ])(
    'requires a leak check by whether its statutory date %s',
    async (_name, lastLeakCheckDate, nextServiceDate, isShown, expected) => {
      await updateProfile(context.database, { showsStatutoryDates: isShown });
      const planId = await addPlan(context, systemId, { lastLeakCheckDate, nextServiceDate });
      expect(await isLeakCheckRequired(context.database, { systemId, planId })).toBe(expected);
    },
  );
});
