import Big from 'big.js';

import type { CalendarDate } from './calendarDate';
import type { JobKind, JobReadings, LeakCheckRecord, RefrigerantMovement } from './job';
import type { BusinessDetails } from './profile';
import { findRefrigerant } from './refrigerants/catalog';

/** How many of a system's latest jobs with readings the trend charts show. */
export const TREND_JOB_COUNT = 24;

/** A closed job that recorded a leak check or moved refrigerant. */
export interface LogbookEntry extends Pick<
  BusinessDetails,
  'businessName' | 'technicianName' | 'certificateNumber'
> {
  /** The job's id. */
  id: string;
  kind: JobKind;
  doneDate: CalendarDate;
  reportNumber: string;
  leakCheck: LeakCheckRecord | null;
  movements: RefrigerantMovement[];
}

/** Over a system's whole logbook. */
export interface LogbookSummary {
  entryCount: number;
  lastLeakCheckDate: CalendarDate | null;
  /** Regulation (EU) 2024/573 Art. 7 keeps this apart from `addedInServiceKg`. */
  addedAtInstallationKg: number;
  addedInServiceKg: number;
  recoveredKg: number;
}

export interface DatedReadings {
  doneDate: CalendarDate;
  readings: JobReadings;
}

/** One refrigerant's movements in one year, over all closed jobs. */
export interface RefrigerantTotal {
  year: number;
  refrigerantCode: string;
  addedKg: number;
  virginKg: number;
  recycledKg: number;
  reclaimedKg: number;
  recoveredKg: number;
}

/** `null` for an unlisted refrigerant, whose GWP belongs to a system and not to its name. */
export function calculateAddedTonnes({
  refrigerantCode,
  addedKg,
}: RefrigerantTotal): number | null {
  const refrigerant = findRefrigerant(refrigerantCode);
  return refrigerant && Big(addedKg).times(refrigerant.gwp).div(1000).toNumber();
}
