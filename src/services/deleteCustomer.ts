import { deleteRecord } from '@/database/records';

import type { ServiceContext } from './serviceContext';
import { runTransactionReleasingFiles } from './storedFiles';

/** Cascades to systems, plans, jobs, visits, quotes and files. Reminders stay, unlinked. */
export function deleteCustomer(context: ServiceContext, customerId: string): Promise<void> {
  return runTransactionReleasingFiles(context, (session) =>
    deleteRecord(session, 'customers', customerId),
  );
}
