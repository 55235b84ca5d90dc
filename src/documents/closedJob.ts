import type { CalendarDate } from '@/domain/calendarDate';
import type { Job, JobPhoto, JobSnapshot, RefrigerantMovement } from '@/domain/job';

/** Everything that a report prints about one job. None of it changes after the close. */
export interface ClosedJob extends Job {
  doneDate: CalendarDate;
  reportNumber: string;
  snapshot: JobSnapshot;
  movements: RefrigerantMovement[];
  photos: JobPhoto[];
}
