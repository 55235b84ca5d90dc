/** What starting and closing a job needs from its system's plan. */
import type { Session } from '@/database/connection';
import { findPlanBySystem, updatePlan } from '@/database/plans';
import { getProfile } from '@/database/profile';
import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate';
import {
  calculatePlanProgress,
  type CompletedWork,
  getLastUpcomingDate,
  includesLeakCheck,
  listPlanTasks,
} from '@/domain/plan';
import { isPro } from '@/domain/proPolicy';

/**
 * Call inside the transaction that closes a job. Returns the system's next due date, or `null`
 * without an active plan. A paused plan also advances, so that its dates are right on resuming.
 */
export async function advancePlan(
  session: Session,
  { systemId, ...work }: CompletedWork & { systemId: string },
): Promise<CalendarDate | null> {
  const plan = await findPlanBySystem(session, systemId);
  if (!plan) return null;
  await updatePlan(session, plan.id, calculatePlanProgress(plan, work));

  const advancedPlan = await findPlanBySystem(session, systemId);
  if (!advancedPlan?.active) return null;
  const { showsStatutoryDates } = await getProfile(session);
  return listPlanTasks(advancedPlan, showsStatutoryDates)[0].dueDate;
}

/** Whether a job with this `planId` must record a leak-check result before it closes. */
export async function isLeakCheckRequired(
  session: Session,
  { systemId, planId }: { systemId: string; planId?: string | null },
): Promise<boolean> {
  if (!planId) return false;
  const plan = await findPlanBySystem(session, systemId);
  if (!plan) return false;
  const { showsStatutoryDates } = await getProfile(session);
  return includesLeakCheck(plan, showsStatutoryDates, toCalendarDate(new Date()));
}

/** The id of the system's plan if Today lists it as overdue, due or upcoming. */
export async function findDuePlanId(
  session: Session,
  systemId: string,
  today: CalendarDate,
): Promise<string | null> {
  const plan = await findPlanBySystem(session, systemId);
  if (!plan?.active) return null;
  const { proSource, showsStatutoryDates } = await getProfile(session);
  const [{ dueDate }] = listPlanTasks(plan, showsStatutoryDates);
  return isPro(proSource) && dueDate <= getLastUpcomingDate(today) ? plan.id : null;
}
