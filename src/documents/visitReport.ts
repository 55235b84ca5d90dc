import type { CalendarDate } from '@/domain/calendarDate';
import { hasFault } from '@/domain/checklist';
import type { ClosedJob } from '@/domain/job';
import type { Visit, VisitEntry, VisitSnapshot } from '@/domain/visit';
import { describeMovement } from '@/i18n/logbookTexts';

import {
  type Fact,
  joinDetails,
  renderDetail,
  renderHighlights,
  renderNote,
  renderSummary,
} from './blocks';
import { describeChecklist } from './checklistSection';
import { buildDocument, listNumberAndDate, renderTitleBlock } from './frame';
import { type Html, html, type HtmlContent } from './html';
import { listJobHighlights, renderJobSections } from './jobSections';
import { buildCustomerPanel, buildSystemPanel, buildTechnicianPanel } from './panels';
import { arrangePhotoRows } from './photoSection';
import type { DocumentLocale, PrintableDocument } from './printableDocument';
import { renderSignature } from './signatureSection';
import { renderTableSection } from './table';

/** Bounds the memory that printing needs, however many systems and photos a visit has. */
export const MAXIMUM_VISIT_PHOTO_COUNT = 120;

interface ReportedEntry extends VisitEntry {
  /** `null` if the entry was skipped. */
  job: ClosedJob | null;
}

export interface FinishedVisit extends Visit {
  number: string;
  doneDate: CalendarDate;
  snapshot: VisitSnapshot;
  entries: ReportedEntry[];
}

/** The largest number of photo rows per job that keeps the whole visit within its limit. */
function calculatePhotoRowLimit(jobs: ClosedJob[]): number {
  const countPhotos = (rowLimit: number) =>
    jobs.reduce((sum, { photos }) => sum + Math.min(photos.length, rowLimit * 2), 0);
  let rowLimit = MAXIMUM_VISIT_PHOTO_COUNT / 2;
  while (countPhotos(rowLimit) > MAXIMUM_VISIT_PHOTO_COUNT) rowLimit -= 1;
  return rowLimit;
}

function listVisitHighlights(
  visit: FinishedVisit,
  jobs: ClosedJob[],
  locale: DocumentLocale,
): Fact[] {
  const { t, formats } = locale;
  const done = visit.entries.filter(({ status }) => status === 'done').length;
  const faults = jobs.flatMap(({ checklist }) => checklist.filter(hasFault));
  const leakChecks = jobs.flatMap(({ leakCheck }) => leakCheck ?? []);
  const leaks = leakChecks.filter(({ result }) => result !== 'noLeak');
  return [
    {
      label: t('documents.visit.completed'),
      value: t('documents.visit.completedCount', { done, total: visit.entries.length }),
    },
    { label: t('documents.visit.faults'), value: formats.formatNumber(faults.length) },
    {
      label: t('documents.visit.leaks'),
      value: leakChecks.length > 0 ? formats.formatNumber(leaks.length) : null,
    },
  ];
}

function renderOutcome({ job, skipReason }: ReportedEntry, locale: DocumentLocale): HtmlContent {
  const { t, formats } = locale;
  if (!job) {
    return [html`<strong>${t('documents.visit.skipped')}</strong>`, renderDetail(skipReason)];
  }

  const { checklist, leakCheck, movements } = job;
  const faults = checklist.filter(hasFault);
  const outcome =
    joinDetails([
      describeChecklist(checklist, locale),
      leakCheck && t(`jobs.leakResult.${leakCheck.result}`),
    ]) || t(`jobs.kind.${job.kind}`);
  const needsAttention = faults.length > 0 || (leakCheck && leakCheck.result !== 'noLeak');
  return [
    needsAttention ? html`<strong>${outcome}</strong>` : outcome,
    faults.map(({ faultNote }) => renderDetail(faultNote.trim())),
    movements.map((movement) => renderDetail(describeMovement(movement, t, formats))),
  ];
}

function renderEntryTable(entries: ReportedEntry[], locale: DocumentLocale): HtmlContent {
  const { t, formats } = locale;
  return renderTableSection(t('documents.visit.summary'), {
    columns: [
      { widthPercent: 4.5 },
      { title: t('documents.system.title'), widthPercent: 25 },
      { title: t('documents.leakCheck.result') },
      { title: t('documents.visit.report'), widthPercent: 12 },
      { title: t('documents.nextDue'), widthPercent: 17, align: 'right' },
    ],
    rows: entries.map((entry, index) => [
      renderDetail(String(index + 1)),
      entry.systemLabel,
      renderOutcome(entry, locale),
      entry.job?.reportNumber,
      entry.job?.snapshot.nextDue && formats.formatDate(entry.job.snapshot.nextDue),
    ]),
  });
}

function renderJobPage(
  job: ClosedJob,
  position: number,
  photoRowLimit: number,
  locale: DocumentLocale,
): Html {
  const { t, formats } = locale;
  const { heading, text, facts } = buildSystemPanel(job.snapshot.system, locale);
  const photoRows = arrangePhotoRows(job.photos).slice(0, photoRowLimit);
  const omittedCount = job.photos.length - photoRows.flat().length;
  return html`<div class="job-page">
    ${renderTitleBlock({
      title: `${position}. ${heading}`,
      subtitle: job.snapshot.customer.name,
      references: [
        { label: t('documents.visit.report'), value: job.reportNumber },
        { label: t('documents.date'), value: formats.formatDate(job.doneDate) },
      ],
    })}
    <p class="system-line">
      ${joinDetails([
        text,
        ...facts.map((fact) => fact.value && t('documents.labelledValue', { ...fact })),
      ])}
    </p>
    ${renderHighlights(listJobHighlights(job, locale))} ${renderJobSections(job, photoRows, locale)}
    ${
      omittedCount > 0 &&
      renderNote(
        t('documents.report.omittedPhotos', { count: omittedCount, number: job.reportNumber }),
      )
    }
  </div>`;
}

/** A summary page, then each job from a new page, then the one signature. */
export function buildVisitReport(visit: FinishedVisit, locale: DocumentLocale): PrintableDocument {
  const { t, formats } = locale;
  const { business, customer } = visit.snapshot;
  const jobs = visit.entries.flatMap(({ job }) => job ?? []);
  const photoRowLimit = calculatePhotoRowLimit(jobs);
  const title = t('documents.visit.title');
  const numberedTitle = `${title} ${visit.number}`;
  const date = formats.formatDate(visit.doneDate);
  return buildDocument(
    {
      business,
      logoPath: visit.logoPath,
      title,
      references: listNumberAndDate(visit.number, date, locale),
      nameParts: [numberedTitle, customer.name],
      body: [
        renderSummary([
          buildCustomerPanel(customer, locale),
          buildTechnicianPanel(business, locale),
        ]),
        renderHighlights(listVisitHighlights(visit, jobs, locale)),
        renderEntryTable(visit.entries, locale),
        visit.entries.map(
          ({ job }, index) => job && renderJobPage(job, index + 1, photoRowLimit, locale),
        ),
        renderSignature(
          {
            ...visit,
            business,
            unsignedText: t('documents.signature.unavailable'),
            reference: joinDetails([numberedTitle, date]),
            statement: t('documents.visit.signOff'),
          },
          locale,
        ),
      ],
    },
    locale,
  );
}
