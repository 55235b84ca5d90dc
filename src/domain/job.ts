import type { CalendarDate } from './calendarDate';
import type { CustomerFields } from './customer';
import type { BusinessDetails } from './profile';
import type { SystemFields } from './system';

export const JOB_KINDS = ['service', 'repair', 'installation', 'leakRecheck'] as const;
export const LEAK_CHECK_RESULTS = ['noLeak', 'leakFound', 'leakRepaired'] as const;
export const LEAK_CHECK_METHODS = ['electronic', 'bubble', 'dye', 'pressure', 'indirect'] as const;
export const REFRIGERANT_ORIGINS = ['virgin', 'recycled', 'reclaimed'] as const;
export const JOB_PHOTO_KINDS = ['before', 'after'] as const;

/** A report inlines every photo, and the phone must hold that HTML in memory. */
export const MAXIMUM_JOB_PHOTO_COUNT = 40;

export type JobKind = (typeof JOB_KINDS)[number];
export type JobStatus = 'planned' | 'inProgress' | 'done' | 'cancelled';
export type LeakCheckResult = (typeof LEAK_CHECK_RESULTS)[number];
export type LeakCheckMethod = (typeof LEAK_CHECK_METHODS)[number];
export type RefrigerantOrigin = (typeof REFRIGERANT_ORIGINS)[number];

export interface ChecklistItem {
  text: string;
  status: 'pending' | 'checked' | 'notApplicable';
  /** Empty unless a checked item revealed a fault. */
  faultNote: string;
}

export interface JobReadings {
  /** The atmospheric pressure that applied to the gauge pressures `lpBar` and `hpBar`. */
  atmosphericBar: number;
  lpBar: number | null;
  hpBar: number | null;
  suctionTempC: number | null;
  liquidTempC: number | null;
  superheatK: number | null;
  subcoolingK: number | null;
  ambientC: number | null;
  supplyC: number | null;
  returnC: number | null;
  currentA: number | null;
}

export interface LeakCheckRecord {
  result: LeakCheckResult;
  method: LeakCheckMethod | null;
  location: string;
  repair: string;
}

export interface RefrigerantMovement {
  id: string;
  direction: 'added' | 'recovered';
  refrigerantCode: string;
  /** An exact decimal. */
  quantityKg: string;
  /** `null` for recovered refrigerant. */
  origin: RefrigerantOrigin | null;
  /** Name, address and certificate of the recycling or reclamation facility. */
  facility: string;
  cylinderNumber: string;
}

export interface JobPhoto {
  id: string;
  kind: (typeof JOB_PHOTO_KINDS)[number];
  path: string;
}

export interface UsedPart {
  code: string;
  name: string;
  /** An exact decimal. */
  qty: string;
}

/** The records that a closed job's report prints, as they were at the close. */
export interface JobSnapshot {
  business: BusinessDetails;
  customer: CustomerFields;
  system: SystemFields;
  parts: UsedPart[];
  nextDue: CalendarDate | null;
  /** The last day for the recheck that a repaired leak scheduled. */
  recheckDue: CalendarDate | null;
}

export interface Job {
  id: string;
  systemId: string;
  /** Set if the job is a plan's due service. */
  planId: string | null;
  kind: JobKind;
  status: JobStatus;
  /** For a planned recheck, the last day of its window. */
  scheduledFor: CalendarDate;
  /** The first day of a planned recheck's window. */
  earliestDate: CalendarDate | null;
  startedAt: string | null;
  checklistTemplateId: string | null;
  checklist: ChecklistItem[];
  readings: JobReadings;
  leakCheck: LeakCheckRecord | null;
  notes: string;
  signaturePath: string | null;
  signerName: string;
  isCustomerUnavailable: boolean;
  /** The fields below are `null` until the job is closed, and never change afterwards. */
  doneAt: string | null;
  doneDate: CalendarDate | null;
  reportNumber: string | null;
  logoPath: string | null;
  snapshot: JobSnapshot | null;
}

/** Everything that a report prints about one job. None of it changes after the close. */
export interface ClosedJob extends Job {
  doneDate: CalendarDate;
  reportNumber: string;
  snapshot: JobSnapshot;
  movements: RefrigerantMovement[];
  photos: JobPhoto[];
}

/** A job with the sums of its refrigerant movements. A sum is `null` without such a movement. */
export interface JobWithRefrigerant extends Job {
  addedKg: number | null;
  recoveredKg: number | null;
}

/** The fields that the job screen saves on every change. */
export type JobDraft = Pick<
  Job,
  'checklistTemplateId' | 'checklist' | 'readings' | 'leakCheck' | 'notes' | 'isCustomerUnavailable'
>;

export function isJobOpen({ status }: Pick<Job, 'status'>): boolean {
  return status === 'planned' || status === 'inProgress';
}
