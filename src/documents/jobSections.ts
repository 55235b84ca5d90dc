import type { ClosedJob, JobPhoto, RefrigerantMovement, UsedPart } from '@/domain/job';
import { listLeakCheckFacts } from '@/i18n/logbookTexts';

import { type Fact, renderDetail, renderTextSection } from './blocks';
import { describeChecklist, renderChecklist } from './checklistSection';
import { html, type HtmlContent } from './html';
import { renderPhotoRows } from './photoSection';
import type { DocumentLocale } from './printableDocument';
import { renderReadings } from './readingsSection';
import { renderTableSection } from './table';

function renderLeakCheck(
  { leakCheck, snapshot }: ClosedJob,
  { t, formats }: DocumentLocale,
): HtmlContent {
  if (!leakCheck) return null;
  const recheckFact = {
    label: t('documents.leakCheck.recheckDue'),
    value: snapshot.recheckDue && formats.formatDate(snapshot.recheckDue),
  };
  const facts = [...listLeakCheckFacts(leakCheck, t), recheckFact].filter(({ value }) => value);
  return renderTableSection(t('documents.leakCheck.title'), {
    columns: [
      { title: t('documents.leakCheck.result'), widthPercent: 20 },
      ...facts.map(({ label }) => ({ title: label })),
    ],
    rows: [
      [
        html`<strong>${t(`jobs.leakResult.${leakCheck.result}`)}</strong>`,
        ...facts.map(({ value }) => html`<p class="multiline">${value}</p>`),
      ],
    ],
  });
}

function renderMovements(movements: RefrigerantMovement[], { t, formats }: DocumentLocale) {
  return renderTableSection(t('documents.system.refrigerant'), {
    columns: [
      { title: t('documents.movement.operation'), widthPercent: 20 },
      { title: t('documents.system.refrigerant'), widthPercent: 18 },
      { title: t('documents.movement.origin') },
      { title: t('documents.movement.cylinder'), widthPercent: 16 },
      { title: t('documents.quantity'), widthPercent: 13, align: 'right' },
    ],
    rows: movements.map((movement) => [
      t(`jobs.direction.${movement.direction}`),
      movement.refrigerantCode,
      [movement.origin && t(`jobs.origin.${movement.origin}`), renderDetail(movement.facility)],
      movement.cylinderNumber,
      html`<strong>${formats.mass.format(Number(movement.quantityKg))}</strong>`,
    ]),
  });
}

function renderParts(parts: UsedPart[], { t, formats }: DocumentLocale): HtmlContent {
  return renderTableSection(t('documents.report.parts'), {
    columns: [
      { title: t('documents.report.partCode'), widthPercent: 20 },
      { title: t('documents.report.part') },
      { title: t('documents.quantity'), widthPercent: 13, align: 'right' },
    ],
    rows: parts.map(({ code, name, qty }) => [
      code,
      name,
      html`<strong>${formats.formatQuantity(qty)}</strong>`,
    ]),
  });
}

export function listJobHighlights(job: ClosedJob, locale: DocumentLocale): Fact[] {
  const { t, formats } = locale;
  const { kind, checklist, leakCheck, snapshot } = job;
  return [
    { label: t('documents.job'), value: t(`jobs.kind.${kind}`) },
    { label: t('documents.report.checklist'), value: describeChecklist(checklist, locale) },
    {
      label: t('documents.leakCheck.title'),
      value: leakCheck && t(`jobs.leakResult.${leakCheck.result}`),
    },
    {
      label: t('documents.nextDue'),
      value: snapshot.nextDue && formats.formatDate(snapshot.nextDue),
    },
  ];
}

/** What was done in a job. A section without content is left out. */
export function renderJobSections(
  job: ClosedJob,
  photoRows: JobPhoto[][],
  locale: DocumentLocale,
): HtmlContent {
  return [
    renderChecklist(job.checklist, locale),
    renderReadings(job.readings, locale),
    renderLeakCheck(job, locale),
    renderMovements(job.movements, locale),
    renderParts(job.snapshot.parts, locale),
    renderTextSection(locale.t('documents.report.notes'), job.notes),
    renderPhotoRows(photoRows, locale),
  ];
}
