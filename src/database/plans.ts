import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate';
import { calculateDueDate, type Plan, type PlanFields } from '@/domain/plan';

import type { Session } from './connection';
import {
  buildSelectList,
  deleteRecord,
  insertRecord,
  queryFirstRow,
  type StoredRow,
  updateRecord,
} from './records';

/** What a new plan takes from its system and that system's closed jobs. */
export interface PlanBasis {
  systemId: string;
  customerId: string;
  statutoryIntervalMonths: number | null;
  recordedServiceDate: CalendarDate | null;
  recordedLeakCheckDate: CalendarDate | null;
}

const PLAN_COLUMNS = buildSelectList('plans', [
  'id',
  'systemId',
  'mode',
  'intervalMonths',
  'active',
  'startDate',
  'lastServiceDate',
  'nextServiceDate',
  'lastLeakCheckDate',
  'statutoryIntervalMonths',
  'leakCheckDue',
  'nextDue',
] satisfies (keyof Plan)[]);

const SELECT_PLAN_BASIS = `
  SELECT systems.id AS systemId, customer_id AS customerId,
    leak_check_interval_months AS statutoryIntervalMonths,
    (SELECT max(done_date) FROM jobs
     WHERE system_id = systems.id AND kind = 'service') AS recordedServiceDate,
    (SELECT max(done_date) FROM jobs
     WHERE system_id = systems.id AND status = 'done' AND leak_check_result IS NOT NULL
    ) AS recordedLeakCheckDate
  FROM systems`;

export async function findPlanBySystem(session: Session, systemId: string): Promise<Plan | null> {
  // Naming `systems` reloads a screen when a system edit changes the plan through its trigger.
  const row = await queryFirstRow<StoredRow<Plan>>(
    session,
    `SELECT ${PLAN_COLUMNS} FROM plans JOIN systems ON systems.id = plans.system_id
     WHERE plans.system_id = ?`,
    [systemId],
  );
  return row && { ...row, active: row.active === 1 };
}

export async function getPlanBasis(session: Session, systemId: string): Promise<PlanBasis> {
  const basis = await queryFirstRow<PlanBasis>(session, `${SELECT_PLAN_BASIS} WHERE id = ?`, [
    systemId,
  ]);
  if (!basis) throw new Error(`table=systems has no record with id=${systemId}`);
  return basis;
}

/** The other systems of the same customer that have no plan. */
export function listUnplannedSiblings(session: Session, systemId: string): Promise<PlanBasis[]> {
  return session.queryRows(
    `${SELECT_PLAN_BASIS}
     WHERE customer_id = (SELECT customer_id FROM systems WHERE id = ?1) AND id <> ?1
       AND NOT EXISTS (SELECT 1 FROM plans WHERE system_id = systems.id)`,
    [systemId],
  );
}

function resolveSchedule(basis: PlanBasis, fields: PlanFields, startDate: CalendarDate) {
  const { mode } = fields;
  const intervalMonths = mode === 'fgas' ? basis.statutoryIntervalMonths : fields.intervalMonths;
  if (intervalMonths === null) {
    throw new Error(
      `mode=fgas needs a statutory interval, and systemId=${basis.systemId} has none`,
    );
  }
  const lastServiceDate = fields.lastServiceDate ?? basis.recordedServiceDate;
  const nextServiceDate =
    fields.nextServiceDate ?? calculateDueDate(lastServiceDate, intervalMonths, startDate);
  return { mode, intervalMonths, lastServiceDate, nextServiceDate };
}

/** `fields.lastLeakCheckDate` counts only if no job has recorded a leak check. */
export function insertPlan(
  session: Session,
  basis: PlanBasis,
  fields: PlanFields,
): Promise<string> {
  const startDate = toCalendarDate(new Date());
  return insertRecord(session, 'plans', {
    ...resolveSchedule(basis, fields, startDate),
    systemId: basis.systemId,
    customerId: basis.customerId,
    statutoryIntervalMonths: basis.statutoryIntervalMonths,
    lastLeakCheckDate: basis.recordedLeakCheckDate ?? fields.lastLeakCheckDate,
    startDate,
    active: true,
  });
}

/**
 * Creates or updates the system's plan and returns its id. An update ignores
 * `fields.lastLeakCheckDate`, so that no edit can postpone a leak check.
 */
export async function savePlan(
  session: Session,
  systemId: string,
  fields: PlanFields,
): Promise<string> {
  const basis = await getPlanBasis(session, systemId);
  const plan = await findPlanBySystem(session, systemId);
  if (!plan) return insertPlan(session, basis, fields);
  await updatePlan(session, plan.id, resolveSchedule(basis, fields, plan.startDate));
  return plan.id;
}

export function updatePlan(
  session: Session,
  id: string,
  changes: Partial<PlanFields & Pick<Plan, 'active'>>,
): Promise<void> {
  return updateRecord(session, 'plans', id, changes);
}

export function deletePlan(session: Session, id: string): Promise<void> {
  return deleteRecord(session, 'plans', id);
}
