import { savePlan } from '@/database/plans';
import { insertReminder } from '@/database/reminders';
import { calculateNextDueDate } from '@/domain/dueDate';
import type { PlanFields } from '@/domain/plan';
import type { ReminderPriority } from '@/domain/reminder';
import type { ServiceContext } from '@/services/serviceContext';

import type { DemoRecords } from './customers';
import { getDateFromToday } from './dates';

function createManualPlan(intervalMonths: number, dueDayOffset: number): PlanFields {
  return {
    mode: 'manual',
    intervalMonths,
    lastServiceDate: null,
    lastLeakCheckDate: null,
    nextServiceDate: getDateFromToday(dueDayOffset),
  };
}

/** A leak check that a demo job recorded takes the place of `dueDayOffset`. */
function createFgasPlan(intervalMonths: number, dueDayOffset: number): PlanFields {
  return {
    mode: 'fgas',
    intervalMonths,
    lastServiceDate: null,
    lastLeakCheckDate: calculateNextDueDate(getDateFromToday(dueDayOffset), -intervalMonths),
  };
}

export function seedPlanning(
  { database }: ServiceContext,
  { customerIds, systemIds, cabinetIds }: DemoRecords,
): Promise<void> {
  return database.runTransaction(async (session) => {
    await savePlan(session, systemIds.coldRoom, createFgasPlan(12, -6));
    await savePlan(session, systemIds.displayCounter, createManualPlan(6, -1));
    await savePlan(session, systemIds.roofChiller, createFgasPlan(6, 0));
    await savePlan(session, systemIds.batchFreezer, createFgasPlan(12, 6));
    await savePlan(session, systemIds.freezerStore, createFgasPlan(6, 19));
    for (const cabinetId of cabinetIds) await savePlan(session, cabinetId, createManualPlan(3, 2));

    const reminders: [string, number, string, ReminderPriority, string | null][] = [
      ['Collect fan motor', 0, '16:30', 'high', null],
      ['Call about the new ice machine', 3, '09:00', 'normal', customerIds.hotel],
      ['Calibrate the leak detector', 12, '08:00', 'low', null],
    ];
    for (const [title, dayOffset, time, priority, customerId] of reminders) {
      const at = new Date(`${getDateFromToday(dayOffset)}T${time}`).toISOString();
      await insertReminder(session, { title, at, priority, customerId });
    }
  });
}
