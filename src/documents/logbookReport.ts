import type { CalendarDate } from '@/domain/calendarDate';
import type { Customer } from '@/domain/customer';
import { assessLeakCheck } from '@/domain/leakCheck';
import type { LogbookEntry, LogbookSummary } from '@/domain/logbook';
import type { Profile } from '@/domain/profile';
import type { System } from '@/domain/system';
import {
  describeCertificate,
  describeLeakCheckDetails,
  describeMovement,
  describeMovementDetails,
  listSummaryFacts,
} from '@/i18n/logbookTexts';

import {
  joinDetails,
  type Panel,
  renderDetail,
  renderHighlights,
  renderNote,
  renderSummary,
  renderTextSection,
} from './blocks';
import { buildDocument } from './frame';
import { html, type HtmlContent } from './html';
import { buildCustomerPanel, buildSystemPanel, buildTechnicianPanel } from './panels';
import type { DocumentLocale, PrintableDocument } from './printableDocument';
import { renderTableSection } from './table';

export interface Logbook {
  profile: Profile;
  customer: Customer;
  system: System;
  summary: LogbookSummary;
  /** Oldest first. */
  entries: LogbookEntry[];
  today: CalendarDate;
}

function buildObligationsPanel({ system, profile }: Logbook, { t }: DocumentLocale): Panel {
  const { status, intervalMonths, decidingRule } = assessLeakCheck(system);
  const describeFlag = (flag: boolean) => (flag ? t('documents.yes') : t('documents.no'));
  const interval =
    status === 'required'
      ? t('logbook.interval', { months: intervalMonths })
      : t(`logbook.intervalStatus.${status}`);
  const regulation =
    decidingRule === 'ozoneDepletingKg' ? t('fgas.ozoneRegulation') : t('fgas.regulation');
  return {
    label: joinDetails([t('documents.leakCheck.title'), profile.showsStatutoryDates && regulation]),
    heading: profile.showsStatutoryDates ? interval : '',
    facts: [
      { label: t('documents.system.leakDetection'), value: describeFlag(system.hasLeakDetection) },
      { label: t('documents.system.hermetic'), value: describeFlag(system.isHermeticallySealed) },
    ],
  };
}

function buildEntryRow(entry: LogbookEntry, { t, formats }: DocumentLocale): HtmlContent[] {
  const { leakCheck, technicianName, businessName } = entry;
  return [
    [
      html`<strong>${formats.formatDate(entry.doneDate)}</strong>`,
      renderDetail(`${t(`jobs.kind.${entry.kind}`)}\n${entry.reportNumber}`),
    ],
    leakCheck && [
      leakCheck.result === 'noLeak'
        ? t('jobs.leakResult.noLeak')
        : html`<strong>${t(`jobs.leakResult.${leakCheck.result}`)}</strong>`,
      renderDetail(describeLeakCheckDetails(leakCheck, t)),
    ],
    entry.movements.map((movement) => [
      html`<p>${describeMovement(movement, t, formats)}</p>`,
      renderDetail(describeMovementDetails(movement, t)),
    ]),
    [technicianName, renderDetail(businessName), renderDetail(describeCertificate(entry, t))],
  ];
}

function renderEntries(entries: LogbookEntry[], locale: DocumentLocale): HtmlContent {
  const { t } = locale;
  if (entries.length === 0)
    return renderTextSection(t('logbook.sections.records'), t('logbook.empty.title'));
  return renderTableSection(t('logbook.sections.records'), {
    columns: [
      { title: t('documents.date'), widthPercent: 15 },
      { title: t('documents.leakCheck.title') },
      { title: t('documents.system.refrigerant') },
      { title: t('documents.technician'), widthPercent: 25 },
    ],
    rows: entries.map((entry) => buildEntryRow(entry, locale)),
  });
}

/** Each record names the technician and the certificate number that its job was closed with. */
export function buildLogbookReport(logbook: Logbook, locale: DocumentLocale): PrintableDocument {
  const { t, formats } = locale;
  const { profile, customer, system, summary, entries, today } = logbook;
  const title = t('logbook.title');
  return buildDocument(
    {
      business: profile,
      logoPath: profile.logoPath,
      title,
      references: [{ label: t('documents.date'), value: formats.formatDate(today) }],
      nameParts: [`${title} ${today}`, customer.name, system.label],
      body: [
        renderSummary([buildCustomerPanel(customer, locale), buildSystemPanel(system, locale)]),
        renderSummary([
          buildTechnicianPanel(profile, locale),
          buildObligationsPanel(logbook, locale),
        ]),
        renderHighlights(listSummaryFacts(summary, t, formats)),
        renderEntries(entries, locale),
        renderNote(t('logbook.disclaimer')),
      ],
    },
    locale,
  );
}
