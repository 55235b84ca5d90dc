import { deleteRecord } from '@/database/records';

import type { ServiceContext } from './serviceContext';
import { runTransactionReleasingFiles } from './storedFiles';

/** Cascades to the plan, jobs and files. Linked parts and manuals stay. */
export function deleteSystem(context: ServiceContext, systemId: string): Promise<void> {
  return runTransactionReleasingFiles(context, (session) =>
    deleteRecord(session, 'systems', systemId),
  );
}
