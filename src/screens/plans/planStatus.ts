import { type CalendarDate, countDaysBetween } from '@/domain/calendarDate';
import { getDueStatus } from '@/domain/dueItem';
import { listPlanTasks, type Plan, type PlanTask } from '@/domain/plan';
import type { Translate } from '@/i18n';
import type { DateFormats } from '@/i18n/dateFormats';
import type { IconName, Tone } from '@/theme';

import { DUE_STATUS_STYLES } from '../today/dueStatusStyles';

interface PlanStatus {
  icon: IconName;
  tone: Tone;
  title: string;
  lines: string[];
}

interface PlanStatusContext {
  t: Translate;
  formats: DateFormats;
  today: CalendarDate;
  showsStatutoryDates: boolean;
}

/** The heading of a system's plan card. */
export function describePlanStatus(plan: Plan | null, context: PlanStatusContext): PlanStatus {
  const { t, formats, today, showsStatutoryDates } = context;
  if (!plan) {
    const lines = [t('plans.card.noPlanHint')];
    return { icon: 'calendar', tone: 'primary', title: t('plans.card.noPlan'), lines };
  }

  const describeTask = ({ kind, dueDate }: PlanTask) =>
    t(`plans.card.other.${kind}`, { date: formats.formatDate(dueDate) });
  const tasks = listPlanTasks(plan, showsStatutoryDates);
  if (!plan.active) {
    const lines = tasks.map(describeTask);
    return { icon: 'pause', tone: 'neutral', title: t('plans.paused'), lines };
  }

  const [{ kind, dueDate, intervalMonths }, ...otherTasks] = tasks;
  const status = getDueStatus(dueDate, today);
  const date = formats.formatDate(dueDate);
  const dueText = status === 'overdue' ? t('plans.card.wasDue', { date }) : date;
  return {
    ...DUE_STATUS_STYLES[status],
    ...(status === 'upcoming' && { tone: 'primary' }),
    title: t(`plans.card.${kind}.${status}`, { count: Math.abs(countDaysBetween(today, dueDate)) }),
    lines: [
      `${dueText} · ${t('plans.card.every', { count: intervalMonths })}`,
      ...otherTasks.map(describeTask),
    ],
  };
}
