import { savePlan } from '@/database/plans';
import { insertReminder } from '@/database/reminders';

/** A manual 6-month plan unless `fields` say otherwise. Without dates it is due today. */
export function addPlan({ database }, systemId, fields = {}) {
  return savePlan(database, systemId, {
    mode: 'manual',
    intervalMonths: 6,
    lastServiceDate: null,
    lastLeakCheckDate: null,
    ...fields,
  });
}

/** Due in an hour unless `fields` say otherwise. */
export function addReminder({ database }, fields = {}) {
  return insertReminder(database, {
    title: 'Collect fan motor',
    at: new Date(Date.now() + 3_600_000).toISOString(),
    priority: 'normal',
    customerId: null,
    ...fields,
  });
}
