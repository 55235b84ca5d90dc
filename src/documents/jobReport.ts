import type { ClosedJob } from '@/domain/job';

import { joinDetails, renderHighlights, renderSummary } from './blocks';
import { buildDocument, listNumberAndDate } from './frame';
import { listJobHighlights, renderJobSections } from './jobSections';
import { buildCustomerPanel, buildSystemPanel } from './panels';
import { arrangePhotoRows } from './photoSection';
import type { DocumentLocale, PrintableDocument } from './printableDocument';
import { renderSignature } from './signatureSection';

interface ReportedJob extends ClosedJob {
  /** The customer signs a visit once, on its own report. */
  isInVisit: boolean;
}

function describeMissingSignature(job: ReportedJob, { t }: DocumentLocale): string {
  if (job.isCustomerUnavailable) return t('documents.signature.unavailable');
  return job.isInVisit ? t('documents.signature.inVisit') : t('documents.signature.notSigned');
}

export function buildJobReport(job: ReportedJob, locale: DocumentLocale): PrintableDocument {
  const { t, formats } = locale;
  const { business, customer, system } = job.snapshot;
  const title = t('documents.report.title');
  const numberedTitle = `${title} ${job.reportNumber}`;
  const date = formats.formatDate(job.doneDate);
  return buildDocument(
    {
      business,
      logoPath: job.logoPath,
      title,
      references: listNumberAndDate(job.reportNumber, date, locale),
      nameParts: [numberedTitle, customer.name, system.label],
      body: [
        renderSummary([buildCustomerPanel(customer, locale), buildSystemPanel(system, locale)]),
        renderHighlights(listJobHighlights(job, locale)),
        renderJobSections(job, arrangePhotoRows(job.photos), locale),
        renderSignature(
          {
            ...job,
            business,
            unsignedText: describeMissingSignature(job, locale),
            reference: joinDetails([numberedTitle, date]),
          },
          locale,
        ),
      ],
    },
    locale,
  );
}
