import { useTranslation } from 'react-i18next';

import {
  createCustomerSheetLoader,
  createJobReportLoader,
  createLogbookLoader,
  createVisitReportLoader,
} from '@/services/documentLoaders';
import { type DocumentLoader, printDocument, sharePdf } from '@/services/shareDocument';
import { runWithProgress } from '@/stores/dialogStore';

import { useAction } from './useAction';
import { useRequirePro } from './useRequirePro';
import { useServiceContext } from './useServiceContext';

/**
 * Returns a function that asks for Pro, prints a document with progress and opens the share sheet.
 * It resolves `false` if the user left the paywall without Pro. Call it inside `useAction`.
 */
export function usePrintAndShare(): (loadDocument: DocumentLoader) => Promise<boolean> {
  const { t } = useTranslation();
  const context = useServiceContext();
  const requirePro = useRequirePro();
  return async (loadDocument) => {
    if (!(await requirePro('documents'))) return false;
    const path = await runWithProgress(t('documents.progress'), (reportProgress) =>
      printDocument(context, loadDocument, reportProgress),
    );
    await sharePdf(context, path);
    return true;
  };
}

/** Each function shares one PDF and shows its own errors. */
export function useShareDocument() {
  const { run, isRunning } = useAction(usePrintAndShare());
  return {
    isRunning,
    shareJobReport: (jobId: string) => run(createJobReportLoader(jobId)),
    shareVisitReport: (visitId: string) => run(createVisitReportLoader(visitId)),
    shareCustomerSheet: (customerId: string) => run(createCustomerSheetLoader(customerId)),
    shareLogbook: (systemId: string) => run(createLogbookLoader(systemId)),
  };
}
