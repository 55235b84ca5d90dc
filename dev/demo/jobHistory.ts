import type { CalendarDate } from '@/domain/calendarDate';
import { calculateNextDueDate } from '@/domain/dueDate';
import type { JobKind, LeakCheckRecord, RefrigerantMovement } from '@/domain/job';

import type { DemoRecords } from './customers';
import { getDateFromToday } from './dates';

export interface DemoJob {
  systemId: string;
  kind: JobKind;
  doneDate: CalendarDate;
  /** Evaporating and condensing temperature in °C, then superheat and subcooling in K. */
  cycle: [number, number, number, number];
  leakCheck?: LeakCheckRecord;
  addedGas?: Omit<RefrigerantMovement, 'id' | 'direction'>;
  notes?: string;
  /** With photos, parts, a fault and a signature. */
  isDetailed?: boolean;
}

const NO_LEAK: LeakCheckRecord = {
  result: 'noLeak',
  method: 'electronic',
  location: '',
  repair: '',
};

function createRepairedLeak(location: string, repair: string): LeakCheckRecord {
  return { ...NO_LEAK, result: 'leakRepaired', location, repair };
}

function createJob(
  systemId: string,
  doneDate: CalendarDate,
  cycle: DemoJob['cycle'],
  details: Partial<DemoJob> = {},
): DemoJob {
  return { systemId, kind: 'service', doneDate, cycle, ...details };
}

function getDateMonthsAgo(monthCount: number): CalendarDate {
  return calculateNextDueDate(getDateFromToday(0), -monthCount);
}

/** Oldest first, which is the order of their report numbers. */
export function listDemoJobs({ systemIds }: DemoRecords): DemoJob[] {
  const { coldRoom, roofChiller, freezerStore } = systemIds;
  const checked = { leakCheck: NO_LEAK };
  return [
    createJob(coldRoom, getDateFromToday(-736), [-9, 33, 6.8, 4.4], checked),
    createJob(coldRoom, getDateFromToday(-552), [-8.5, 41, 7.6, 3.9]),
    createJob(coldRoom, getDateFromToday(-440), [-12, 34, 11.2, 1.6], {
      kind: 'repair',
      leakCheck: createRepairedLeak('Flare nut at the filter drier', 'Flare remade and tightened'),
      addedGas: {
        refrigerantCode: 'R-448A',
        quantityKg: '1.2',
        origin: 'virgin',
        facility: '',
        cylinderNumber: 'B-20417',
      },
      notes: 'Room not reaching temperature. Readings taken before the top-up.',
    }),
    createJob(coldRoom, getDateFromToday(-433), [-9, 34, 7, 4.3], {
      ...checked,
      kind: 'leakRecheck',
    }),
    createJob(coldRoom, getDateFromToday(-371), [-9.5, 32, 6.9, 4.5], checked),
    createJob(coldRoom, getDateFromToday(-188), [-8.5, 42, 7.8, 3.8]),
    createJob(coldRoom, getDateFromToday(-40), [-9.5, 35, 7.4, 4.1], {
      isDetailed: true,
      notes: 'Condenser was heavily soiled. Replaced the solenoid coil and the room probe.',
    }),

    createJob(roofChiller, getDateMonthsAgo(24), [2, 36, 5.9, 5.2], checked),
    createJob(roofChiller, getDateMonthsAgo(18), [3, 45, 6.4, 4.8], checked),
    createJob(roofChiller, getDateMonthsAgo(12), [2, 37, 6.1, 5], checked),
    createJob(roofChiller, getDateMonthsAgo(6), [2.5, 46, 6.6, 4.6], checked),

    createJob(freezerStore, getDateFromToday(-700), [-31, 32, 8.1, 3.6], checked),
    createJob(freezerStore, getDateFromToday(-520), [-30, 40, 8.6, 3.3], checked),
    createJob(freezerStore, getDateFromToday(-340), [-31, 33, 8.4, 3.4], checked),
    createJob(freezerStore, getDateFromToday(-162), [-31, 41, 9.5, 2.7], checked),
    createJob(freezerStore, getDateFromToday(-6), [-32, 31, 8.8, 3.2], {
      kind: 'repair',
      leakCheck: createRepairedLeak('Receiver outlet valve', 'Gland packing replaced'),
      addedGas: {
        refrigerantCode: 'R-404A',
        quantityKg: '8.5',
        origin: 'reclaimed',
        facility: 'Rigenera Gas, Via Po 5, Verona',
        cylinderNumber: 'R-77120',
      },
      notes: 'Called out by the leak detection alarm.',
    }),
  ].sort((first, second) => first.doneDate.localeCompare(second.doneDate));
}
