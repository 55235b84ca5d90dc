import type { Session } from '@/database/connection';
import { listAllClosedJobs, listAllCustomers, listAllSystems } from '@/database/exportRows';
import { listAllParts } from '@/database/parts';
import { getProfile } from '@/database/profile';
import { listClosedJobColumns } from '@/documents/closedJobTable';
import { buildCsv, type CsvCell } from '@/documents/csv';
import { buildFileName } from '@/documents/fileName';
import type { DocumentLocale } from '@/documents/printableDocument';
import { buildCustomerTable, buildPartTable, buildSystemTable } from '@/documents/recordTables';
import { toCalendarDate } from '@/domain/calendarDate';
import { LocalizedError } from '@/i18n/errors';

import type { ServiceContext } from '../serviceContext';
import { createDocumentLocale, shareCsv } from '../shareDocument';
import { groupSystemsByCustomer } from './customerSystems';

export const EXPORT_KINDS = ['customers', 'systems', 'parts', 'jobs'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

/** A job with its snapshot is far larger than its row of cells, so jobs load in batches. */
const JOB_BATCH_SIZE = 1000;

async function loadSystemTable(session: Session, { t }: DocumentLocale) {
  const sites = groupSystemsByCustomer(
    await listAllCustomers(session),
    await listAllSystems(session),
  );
  return buildSystemTable(sites, t);
}

async function loadJobTable(session: Session, locale: DocumentLocale) {
  const columns = listClosedJobColumns(locale);
  const rows: CsvCell[][] = [columns.map((column) => column.header)];
  for (let offset = 0; ; offset += JOB_BATCH_SIZE) {
    const jobs = await listAllClosedJobs(session, { offset, limit: JOB_BATCH_SIZE });
    rows.push(...jobs.map((job) => columns.map((column) => column.getCell(job))));
    if (jobs.length < JOB_BATCH_SIZE) return rows;
  }
}

const TABLE_LOADERS: Record<
  ExportKind,
  (session: Session, locale: DocumentLocale) => Promise<CsvCell[][]>
> = {
  customers: async (session, { t }) => buildCustomerTable(await listAllCustomers(session), t),
  systems: loadSystemTable,
  parts: async (session, { t }) => buildPartTable(await listAllParts(session), t),
  jobs: loadJobTable,
};

export async function exportSpreadsheet(context: ServiceContext, kind: ExportKind): Promise<void> {
  const locale = createDocumentLocale(context, await getProfile(context.database));
  const rows = await TABLE_LOADERS[kind](context.database, locale);
  // The first row is the header.
  if (rows.length === 1)
    throw new LocalizedError(`kind=${kind} has no records`, 'spreadsheets.export.empty');
  const fileName = buildFileName(
    [`${locale.t(`spreadsheets.records.${kind}`)} ${toCalendarDate(new Date())}`],
    'csv',
  );
  await shareCsv(context, fileName, buildCsv(rows, locale.formats));
}
