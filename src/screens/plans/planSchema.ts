import { z } from 'zod';

import type { PlanBasis } from '@/database/plans';
import type { CalendarDate } from '@/domain/calendarDate';
import { parseNumberInput } from '@/domain/decimalInput';
import {
  calculateDueDate,
  MAXIMUM_INTERVAL_MONTHS,
  type Plan,
  PLAN_MODES,
  type PlanFields,
  type PlanMode,
} from '@/domain/plan';
import type { Translate } from '@/i18n';

export type PlanValues = z.infer<typeof PLAN_VALUES_SCHEMA>;

const PLAN_VALUES_SCHEMA = z.object({
  mode: z.enum(PLAN_MODES),
  intervalText: z.string(),
  lastServiceDate: z.string().nullable(),
  /** `null` follows the last service and the interval. */
  nextServiceDate: z.string().nullable(),
  /** Only a typed date: a recorded one must not be copied to the customer's other systems. */
  lastLeakCheckDate: z.string().nullable(),
  appliesToSiblings: z.boolean(),
});

/** Where no statutory check applies, the F-gas choice needs a manual interval. */
export function resolvePlanMode(mode: PlanMode, basis: PlanBasis): PlanMode {
  return basis.statutoryIntervalMonths === null ? 'manual' : mode;
}

/** `null` unless the values give a whole number of months within the limits. */
function resolveIntervalMonths(values: PlanValues, basis: PlanBasis): number | null {
  if (resolvePlanMode(values.mode, basis) === 'fgas') return basis.statutoryIntervalMonths;
  const months = parseNumberInput(values.intervalText) ?? 0;
  return Number.isInteger(months) && months >= 1 && months <= MAXIMUM_INTERVAL_MONTHS
    ? months
    : null;
}

export function createPlanSchema(t: Translate, basis: PlanBasis) {
  return PLAN_VALUES_SCHEMA.refine((values) => resolveIntervalMonths(values, basis) !== null, {
    path: ['intervalText'],
    error: t('plans.interval.invalid', { maximum: MAXIMUM_INTERVAL_MONTHS }),
  });
}

/** `null` while the interval is invalid. */
export function toPlanFields(
  values: PlanValues,
  basis: PlanBasis,
  startDate: CalendarDate,
): Required<PlanFields> | null {
  const intervalMonths = resolveIntervalMonths(values, basis);
  if (intervalMonths === null) return null;
  const { lastServiceDate, lastLeakCheckDate } = values;
  return {
    mode: resolvePlanMode(values.mode, basis),
    intervalMonths,
    lastServiceDate,
    lastLeakCheckDate,
    nextServiceDate:
      values.nextServiceDate ?? calculateDueDate(lastServiceDate, intervalMonths, startDate),
  };
}

export function createPlanValues(
  plan: Plan | null,
  basis: PlanBasis,
  showsStatutoryDates: boolean,
): PlanValues {
  const isManual = plan?.mode === 'manual';
  const suggestsFgas = showsStatutoryDates && basis.statutoryIntervalMonths !== null;
  return {
    mode: plan?.mode ?? (suggestsFgas ? 'fgas' : 'manual'),
    intervalText: isManual ? String(plan.intervalMonths) : '',
    lastServiceDate: plan?.lastServiceDate ?? basis.recordedServiceDate,
    nextServiceDate: isManual ? plan.nextServiceDate : null,
    lastLeakCheckDate: null,
    appliesToSiblings: false,
  };
}
