import type { CalendarDate } from './calendarDate';
import type { JobSnapshot } from './job';

export const MINIMUM_VISIT_SYSTEM_COUNT = 2;

export type VisitSnapshot = Pick<JobSnapshot, 'business' | 'customer'>;

export interface VisitEntry {
  id: string;
  /** `null` if the system was deleted after the visit was finished. */
  systemId: string | null;
  systemLabel: string;
  /** A finished visit has only `done` and `skipped` entries. */
  status: 'pending' | 'inProgress' | 'done' | 'skipped';
  /** `null` if the entry is pending or skipped, or if its system was deleted with its jobs. */
  jobId: string | null;
  skipReason: string | null;
}

/** Several systems of one customer, serviced together and signed for once. */
export interface Visit {
  id: string;
  customerId: string;
  entries: VisitEntry[];
  /** The fields below are set when the visit is finished, and never change afterwards. */
  number: string | null;
  doneDate: CalendarDate | null;
  /** In a finished visit, `null` means that the customer was not available. */
  signaturePath: string | null;
  signerName: string;
  logoPath: string | null;
  snapshot: VisitSnapshot | null;
}

export function listRemainingEntries(entries: VisitEntry[]): VisitEntry[] {
  return entries.filter(({ status }) => status === 'pending' || status === 'inProgress');
}

/** The first remaining entry after the one of `jobId`, wrapping around to the start. */
export function findNextEntry(entries: VisitEntry[], jobId: string): VisitEntry | null {
  const index = entries.findIndex((entry) => entry.jobId === jobId);
  const otherEntries = [...entries.slice(index + 1), ...entries.slice(0, Math.max(index, 0))];
  return listRemainingEntries(otherEntries)[0] ?? null;
}

export function canFinishVisit(entries: VisitEntry[]): boolean {
  return (
    listRemainingEntries(entries).length === 0 && entries.some(({ status }) => status === 'done')
  );
}
