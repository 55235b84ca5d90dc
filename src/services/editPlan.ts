import {
  insertPlan,
  listUnplannedSiblings,
  type PlanBasis,
  savePlan,
  updatePlan,
} from '@/database/plans';
import { assertPro } from '@/database/profile';
import type { PlanFields, PlanMode } from '@/domain/plan';

import type { ServiceContext } from './serviceContext';

/** An F-gas plan needs a statutory interval; a manual plan suits any system. */
export function filterEligibleSystems(systems: PlanBasis[], mode: PlanMode): PlanBasis[] {
  return systems.filter((system) => mode === 'manual' || system.statutoryIntervalMonths !== null);
}

/**
 * With `appliesToSiblings`, the customer's eligible systems without a plan get the same one. Each
 * keeps its own statutory interval and recorded dates. Returns how many plans were saved.
 */
export function saveSystemPlan(
  { database }: ServiceContext,
  systemId: string,
  { appliesToSiblings, ...fields }: PlanFields & { appliesToSiblings: boolean },
): Promise<number> {
  return database.runTransaction(async (session) => {
    await assertPro(session, 'plans');
    await savePlan(session, systemId, fields);
    if (!appliesToSiblings) return 1;

    const siblings = filterEligibleSystems(
      await listUnplannedSiblings(session, systemId),
      fields.mode,
    );
    for (const sibling of siblings) {
      const lastServiceDate = sibling.recordedServiceDate ?? fields.lastServiceDate;
      await insertPlan(session, sibling, { ...fields, lastServiceDate });
    }
    return 1 + siblings.length;
  });
}

/** Pausing hides a plan's dates and moves none of them. */
export function setPlanActive(
  { database }: ServiceContext,
  planId: string,
  active: boolean,
): Promise<void> {
  return database.runTransaction(async (session) => {
    await assertPro(session, 'plans');
    await updatePlan(session, planId, { active });
  });
}
