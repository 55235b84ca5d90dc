import type { Session } from '@/database/connection';
import {
  findPlanBySystem,
  getPlanBasis,
  listUnplannedSiblings,
  type PlanBasis,
} from '@/database/plans';
import { findSystem } from '@/database/systems';
import type { Plan } from '@/domain/plan';
import type { System } from '@/domain/system';

export interface PlanEditorData {
  system: System;
  plan: Plan | null;
  basis: PlanBasis;
  siblings: PlanBasis[];
}

export async function loadPlanEditorData(
  session: Session,
  systemId: string,
): Promise<PlanEditorData | null> {
  const system = await findSystem(session, systemId);
  if (!system) return null;
  return {
    system,
    plan: await findPlanBySystem(session, systemId),
    basis: await getPlanBasis(session, systemId),
    siblings: await listUnplannedSiblings(session, systemId),
  };
}
