import { addCalendarDays, type CalendarDate } from './calendarDate';
import { calculateNextDueDate } from './dueDate';
import type { JobKind } from './job';

export const PLAN_MODES = ['fgas', 'manual'] as const;
export const MAXIMUM_INTERVAL_MONTHS = 60;
/** How many days after today count as upcoming. */
const UPCOMING_DAY_COUNT = 7;

export type PlanMode = (typeof PLAN_MODES)[number];

export interface PlanFields {
  mode: PlanMode;
  /** In `fgas` mode, the system's statutory interval, or the last one that it had. */
  intervalMonths: number;
  lastServiceDate: CalendarDate | null;
  lastLeakCheckDate: CalendarDate | null;
  /** Defaults to `lastServiceDate` plus the interval, or to today without one. */
  nextServiceDate?: CalendarDate;
}

export interface Plan extends Required<PlanFields> {
  id: string;
  systemId: string;
  /** `false` while paused. */
  active: boolean;
  /** The day of creation, on which a leak check without a last date is due. */
  startDate: CalendarDate;
  /** `null` if the system needs no statutory check, or if that cannot be calculated. */
  statutoryIntervalMonths: number | null;
  /** Derived. `null` for a manual plan without a statutory interval. */
  leakCheckDue: CalendarDate | null;
  /** Derived: `leakCheckDue` in `fgas` mode, otherwise `nextServiceDate`. */
  nextDue: CalendarDate;
}

export interface PlanTask {
  kind: 'service' | 'leakCheck';
  dueDate: CalendarDate;
  intervalMonths: number;
}

export interface CompletedWork {
  kind: JobKind;
  doneDate: CalendarDate;
  hasLeakCheck: boolean;
}

export function getLastUpcomingDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, UPCOMING_DAY_COUNT);
}

/** Work that was never done is due on `startDate`. */
export function calculateDueDate(
  lastDate: CalendarDate | null,
  intervalMonths: number,
  startDate: CalendarDate,
): CalendarDate {
  return lastDate === null ? startDate : calculateNextDueDate(lastDate, intervalMonths);
}

/** The plan's own task and a manual plan's statutory check, earliest first. */
export function listPlanTasks(plan: Plan, showsStatutoryDates: boolean): [PlanTask, ...PlanTask[]] {
  const { mode, nextDue, intervalMonths, leakCheckDue, statutoryIntervalMonths } = plan;
  if (mode === 'fgas') return [{ kind: 'leakCheck', dueDate: nextDue, intervalMonths }];

  const service: PlanTask = { kind: 'service', dueDate: nextDue, intervalMonths };
  if (!showsStatutoryDates || leakCheckDue === null || statutoryIntervalMonths === null) {
    return [service];
  }
  const leakCheck: PlanTask = {
    kind: 'leakCheck',
    dueDate: leakCheckDue,
    intervalMonths: statutoryIntervalMonths,
  };
  return leakCheckDue <= nextDue ? [leakCheck, service] : [service, leakCheck];
}

/** Whether the plan's next job includes the leak check: it comes first, or is already due. */
export function includesLeakCheck(
  plan: Plan,
  showsStatutoryDates: boolean,
  today: CalendarDate,
): boolean {
  return listPlanTasks(plan, showsStatutoryDates).some(
    ({ kind, dueDate }, index) => kind === 'leakCheck' && (index === 0 || dueDate <= today),
  );
}

/** The dates that `work` changes. Work older than what the plan knows changes nothing. */
export function calculatePlanProgress(plan: Plan, work: CompletedWork): Partial<PlanFields> {
  const { kind, doneDate, hasLeakCheck } = work;
  const isLatest = (lastDate: CalendarDate | null) => lastDate === null || doneDate >= lastDate;
  return {
    ...(hasLeakCheck && isLatest(plan.lastLeakCheckDate) && { lastLeakCheckDate: doneDate }),
    ...(kind === 'service' &&
      isLatest(plan.lastServiceDate) && {
        lastServiceDate: doneDate,
        nextServiceDate: calculateNextDueDate(doneDate, plan.intervalMonths),
      }),
  };
}
