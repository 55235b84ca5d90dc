import type { CalendarDate } from './calendarDate';
import type { Customer } from './customer';

/** A plan's next service or leak check, or the recheck of a repaired leak. */
export interface DueItem {
  id: string;
  kind: 'service' | 'leakCheck' | 'serviceAndLeakCheck' | 'leakRecheck';
  dueDate: CalendarDate;
  /** The first day of a recheck's window. */
  earliestDate: CalendarDate | null;
  /** `null` for a recheck. */
  planId: string | null;
  /** Set only for a recheck. */
  jobId: string | null;
  systemId: string;
  systemLabel: string;
  refrigerantCode: string;
}

export interface DueGroup extends Pick<
  Customer,
  'id' | 'name' | 'address' | 'openingHours' | 'accessNotes'
> {
  /** The business's number, or else the on-site contact's. */
  phone: string;
  firstDueDate: CalendarDate;
  /** Earliest first. */
  items: DueItem[];
}

/** What decides which items exist. */
export interface DueScope {
  today: CalendarDate;
  includesPlans: boolean;
  showsStatutoryDates: boolean;
}

export type DueStatus = 'overdue' | 'dueToday' | 'upcoming';

export function getDueStatus(dueDate: CalendarDate, today: CalendarDate): DueStatus {
  if (dueDate < today) return 'overdue';
  return dueDate === today ? 'dueToday' : 'upcoming';
}
