import { getJobCopies } from '@/database/visitJobCopies';
import { findClosedJob } from '@/database/closedJobs';
import { findCustomer } from '@/database/customers';
import { getLogbookSummary, listLogbookEntries } from '@/database/logbook';
import { getProfile } from '@/database/profile';
import { getSystemDueDates } from '@/database/systemDueDates';
import { findSystem, listCustomerSystems } from '@/database/systems';
import { findJobVisit, findVisit } from '@/database/visits';
import { buildCustomerSheet } from '@/documents/customerSheet';
import { buildJobReport } from '@/documents/jobReport';
import { buildLogbookReport } from '@/documents/logbookReport';
import { buildVisitReport } from '@/documents/visitReport';
import { toCalendarDate } from '@/domain/calendarDate';

import type { DocumentLoader } from './shareDocument';

export function createJobReportLoader(jobId: string): DocumentLoader {
  return async (session, locale) => {
    const job = await findClosedJob(session, jobId);
    const isInVisit = (await findJobVisit(session, jobId)) !== null;
    return job && buildJobReport({ ...job, isInVisit }, locale);
  };
}

export function createVisitReportLoader(visitId: string): DocumentLoader {
  return async (session, locale) => {
    const visit = await findVisit(session, visitId);
    if (!visit) return null;
    const { number, doneDate, snapshot } = visit;
    if (!number || !doneDate || !snapshot) throw new Error(`visitId=${visitId} is not finished`);
    const jobCopies = await getJobCopies(session, visitId);
    const entries = visit.entries.map((entry) => ({
      ...entry,
      job: jobCopies.get(entry.id) ?? null,
    }));
    return buildVisitReport({ ...visit, number, doneDate, snapshot, entries }, locale);
  };
}

export function createCustomerSheetLoader(customerId: string): DocumentLoader {
  return async (session, locale) => {
    const customer = await findCustomer(session, customerId);
    if (!customer) return null;
    const profile = await getProfile(session);
    return buildCustomerSheet(
      {
        profile,
        customer,
        systems: await listCustomerSystems(session, customerId),
        dueDatesBySystemId: await getSystemDueDates(
          session,
          customerId,
          profile.showsStatutoryDates,
        ),
        today: toCalendarDate(new Date()),
      },
      locale,
    );
  };
}

export function createLogbookLoader(systemId: string): DocumentLoader {
  return async (session, locale) => {
    const system = await findSystem(session, systemId);
    const customer = system && (await findCustomer(session, system.customerId));
    if (!system || !customer) return null;
    return buildLogbookReport(
      {
        profile: await getProfile(session),
        customer,
        system,
        summary: await getLogbookSummary(session, systemId),
        entries: (await listLogbookEntries(session, systemId)).reverse(),
        today: toCalendarDate(new Date()),
      },
      locale,
    );
  };
}
