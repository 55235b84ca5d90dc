import { findPlanBySystem } from '@/database/plans';
import { ProRequiredError } from '@/domain/proPolicy';

import { addClosedJob } from '../../test/jobBuilders';
import { addPlan } from '../../test/planningBuilders';
import { addCustomer, addSystem, createTestContext } from '../../test/testContext';
import { saveSystemPlan } from './editPlan';

const FGAS_PLAN = {
  mode: 'fgas',
  intervalMonths: 12,
  lastServiceDate: null,
  lastLeakCheckDate: '2026-10-01',
  appliesToSiblings: true,
};

test('the free tier cannot save a plan', async () => {
  const context = await createTestContext();
  await expect(saveSystemPlan(context, await addSystem(context), FGAS_PLAN)).rejects.toThrow(
    ProRequiredError,
  );
});

describe('applying a plan to the other systems', () => {
  let context;
  let customerId;

  async function applyPlanTo(siblingId, fields = FGAS_PLAN) {
    await saveSystemPlan(context, await addSystem(context, { customerId }), fields);
    return findPlanBySystem(context.database, siblingId);
  }

  beforeEach(async () => {
    context = await createTestContext({ isPro: true });
    customerId = await addCustomer(context);
  });

  test('gives each its own statutory interval', async () => {
    const siblingId = await addSystem(context, { customerId, chargeKg: 13 });
    expect(await applyPlanTo(siblingId)).toMatchObject({
      intervalMonths: 6,
      nextDue: '2027-04-01',
    });
  });

  test('keeps a recorded leak check', async () => {
    const siblingId = await addSystem(context, { customerId });
    const leakCheck = { result: 'noLeak' };
    await addClosedJob(context, siblingId, { doneDate: '2026-02-01', leakCheck });
    expect((await applyPlanTo(siblingId)).nextDue).toBe('2027-02-01');
  });

  test('gives no F-gas plan to a system below the threshold', async () => {
    expect(await applyPlanTo(await addSystem(context, { customerId, chargeKg: 1 }))).toBeNull();
  });

  test('gives a manual plan to a system below the threshold', async () => {
    const siblingId = await addSystem(context, { customerId, chargeKg: 1 });
    const fields = { ...FGAS_PLAN, mode: 'manual', nextServiceDate: '2027-05-05' };
    expect((await applyPlanTo(siblingId, fields)).nextDue).toBe('2027-05-05');
  });

  test('leaves an existing plan as it is', async () => {
    const siblingId = await addSystem(context, { customerId });
    await addPlan(context, siblingId);
    expect((await applyPlanTo(siblingId)).mode).toBe('manual');
  });

  test('leaves other customers alone', async () => {
    expect(await applyPlanTo(await addSystem(context))).toBeNull();
  });
});
