import { deleteRecord } from '@/database/records';

import type { ServiceContext } from './serviceContext';
import { runTransactionReleasingFiles } from './storedFiles';

/** Deletes the manual with its pages, index entries, system links and files. */
export function deleteManual(context: ServiceContext, manualId: string): Promise<void> {
  return runTransactionReleasingFiles(context, (session) =>
    deleteRecord(session, 'manuals', manualId),
  );
}
