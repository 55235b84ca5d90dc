import { addDays } from 'date-fns/addDays';

import type { Session } from '@/database/connection';
import { insertJob, listOpenSystemJobs, updateOpenJob } from '@/database/jobs';
import { getProfile } from '@/database/profile';
import { completeJobReminders, insertReminder } from '@/database/reminders';
import type { DeviceLocale } from '@/device/shell';
import { toCalendarDate } from '@/domain/calendarDate';
import type { LeakCheckResult } from '@/domain/job';
import { calculateRecheckWindow } from '@/domain/jobClosing';
import { assessLeakCheck } from '@/domain/leakCheck';
import type { System } from '@/domain/system';
import { getTranslator } from '@/i18n';
import { createFormats } from '@/i18n/formats';

import { prepareJob } from './startJob';

interface RecordedLeakCheck {
  system: System;
  result: LeakCheckResult;
  doneAt: Date;
  locale: DeviceLocale;
}

/** A system with an unknown charge may be subject to checks, so it gets its recheck too. */
export function isRecheckRequired(system: System, showsStatutoryDates: boolean): boolean {
  return showsStatutoryDates && assessLeakCheck(system).status !== 'notRequired';
}

/** The window of the recheck that closing with this leak check schedules, if there is one. */
export async function findRecheckWindow(
  session: Session,
  { system, result, doneAt }: RecordedLeakCheck,
) {
  if (result !== 'leakRepaired') return null;
  const { showsStatutoryDates } = await getProfile(session);
  if (!isRecheckRequired(system, showsStatutoryDates)) return null;
  return calculateRecheckWindow(toCalendarDate(doneAt));
}

async function scheduleRecheck(session: Session, check: RecordedLeakCheck) {
  const recheckWindow = await findRecheckWindow(session, check);
  if (!recheckWindow) return;
  const { earliestDate, latestDate } = recheckWindow;
  const { system, doneAt, locale } = check;
  const profile = await getProfile(session);
  const openJobs = await listOpenSystemJobs(session, system.id);
  if (openJobs.some((job) => job.earliestDate === earliestDate)) return;

  const jobId = await insertJob(session, {
    ...(await prepareJob(session, { systemId: system.id, kind: 'leakRecheck' })),
    status: 'planned',
    earliestDate,
    scheduledFor: latestDate,
  });
  await insertReminder(session, {
    title: getTranslator(profile.language)('jobs.recheck.reminderTitle', {
      system: system.label,
      date: createFormats(profile, locale).formatDate(latestDate),
    }),
    at: addDays(doneAt, 1).toISOString(),
    priority: 'high',
    customerId: system.customerId,
    jobId,
  });
}

/**
 * Call inside the transaction that closes a job with a leak check, after the job is marked done.
 * The check replaces each planned recheck whose window has opened, and a repair schedules one.
 */
export async function updateRechecks(session: Session, check: RecordedLeakCheck): Promise<void> {
  const doneDate = toCalendarDate(check.doneAt);
  for (const { id, status, earliestDate } of await listOpenSystemJobs(session, check.system.id)) {
    if (status !== 'planned' || earliestDate === null || earliestDate > doneDate) continue;
    await updateOpenJob(session, id, { status: 'cancelled' });
    await completeJobReminders(session, id);
  }
  await scheduleRecheck(session, check);
}
