import { insertJob } from '@/database/jobs';
import { savePlan } from '@/database/plans';
import { insertReminder } from '@/database/reminders';
import { findSystem, updateSystem } from '@/database/systems';
import { prepareJob } from '@/services/startJob';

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

export async function editSystem({ database }, systemId, changes) {
  const { id, customerId, nameplatePath, ...fields } = await findSystem(database, systemId);
  await updateSystem(database, systemId, { ...fields, ...changes });
}

/** The recheck of a leak repaired on 2027-01-10, unless `fields` say otherwise. */
export async function addPlannedRecheck({ database }, systemId, fields = {}) {
  return insertJob(database, {
    ...(await prepareJob(database, { systemId, kind: 'leakRecheck' })),
    status: 'planned',
    earliestDate: '2027-01-11',
    scheduledFor: '2027-02-10',
    ...fields,
  });
}
