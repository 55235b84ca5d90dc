import { addCalendarDays, type CalendarDate, toCalendarDate } from './calendarDate';
import { countPendingItems } from './checklist';
import { calculateNextDueDate } from './dueDate';
import type { Job, JobDraft } from './job';
import { deriveReadings } from './jobReadings';

export type CloseBlocker = 'checklist' | 'leakCheck';

export function findCloseBlocker(
  { checklist, leakCheck }: Pick<Job, 'checklist' | 'leakCheck'>,
  requiresLeakCheck: boolean,
): CloseBlocker | null {
  if (countPendingItems(checklist) > 0) return 'checklist';
  return requiresLeakCheck && !leakCheck ? 'leakCheck' : null;
}

/**
 * The instants that can be a job's `doneAt`. An earlier starting day comes first, so that late
 * paperwork extends no deadline. Empty before a recheck's window opens.
 */
export function listDoneAtOptions(job: Pick<Job, 'startedAt' | 'earliestDate'>, now: Date): Date[] {
  const startedAt = job.startedAt ? new Date(job.startedAt) : now;
  const options = toCalendarDate(startedAt) < toCalendarDate(now) ? [startedAt, now] : [now];
  return options.filter(
    (instant) => job.earliestDate === null || toCalendarDate(instant) >= job.earliestDate,
  );
}

/** Drops the text of fields that the final answers hide. An open job keeps it, to allow an undo. */
export function finalizeDraft(draft: JobDraft, refrigerantCode: string): JobDraft {
  const { checklistTemplateId, isCustomerUnavailable, checklist, readings, leakCheck, notes } =
    draft;
  return {
    checklistTemplateId,
    isCustomerUnavailable,
    checklist: checklist.map((item) => ({
      ...item,
      faultNote: item.status === 'checked' ? item.faultNote.trim() : '',
    })),
    readings: deriveReadings(readings, refrigerantCode),
    leakCheck: leakCheck && {
      ...leakCheck,
      location: leakCheck.result === 'noLeak' ? '' : leakCheck.location.trim(),
      repair: leakCheck.result === 'leakRepaired' ? leakCheck.repair.trim() : '',
    },
    notes: notes.trim(),
  };
}

/** Regulation (EU) 2024/573 Art. 4(5): after 24 hours of operation and within one month. */
export function calculateRecheckWindow(repairDate: CalendarDate) {
  return {
    earliestDate: addCalendarDays(repairDate, 1),
    latestDate: calculateNextDueDate(repairDate, 1),
  };
}
