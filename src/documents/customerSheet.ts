import type { CalendarDate } from '@/domain/calendarDate';
import type { Customer } from '@/domain/customer';
import { assessLeakCheck } from '@/domain/leakCheck';
import type { Profile } from '@/domain/profile';
import type { System } from '@/domain/system';
import { formatRuleQuantity } from '@/i18n/leakCheckText';

import { type Panel, renderDetail, renderNote, renderSummary, renderTextSection } from './blocks';
import { buildDocument } from './frame';
import { html, type HtmlContent } from './html';
import { buildCustomerPanel, describeModel } from './panels';
import type { DocumentLocale, PrintableDocument } from './printableDocument';
import { renderTableSection } from './table';

export interface CustomerSheet {
  profile: Profile;
  customer: Customer;
  systems: System[];
  dueDatesBySystemId: Map<string, CalendarDate>;
  today: CalendarDate;
}

const UNKNOWN_VALUE = '–';

function buildSitePanel(customer: Customer, { t }: DocumentLocale): Panel | null {
  const facts = [
    { label: t('documents.customer.businessType'), value: customer.businessType },
    { label: t('documents.customer.openingHours'), value: customer.openingHours },
    { label: t('documents.customer.accessNotes'), value: customer.accessNotes },
  ];
  if (!facts.some(({ value }) => value)) return null;
  return { label: t('documents.sheet.site'), heading: '', facts };
}

function sumKnownValues(values: (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length > 0 ? knownValues.reduce((sum, value) => sum + value) : null;
}

function renderSystems(
  { systems, dueDatesBySystemId }: CustomerSheet,
  locale: DocumentLocale,
): HtmlContent {
  const { t, formats } = locale;
  const title = t('documents.sheet.systems');
  if (systems.length === 0) return renderTextSection(title, t('documents.sheet.noSystems'));

  const tonnages = systems.map((system) => assessLeakCheck(system).co2EquivalentTonnes);
  const formatAmounts = (chargeKg: number | null, tonnes: number | null) => [
    chargeKg === null ? UNKNOWN_VALUE : formats.mass.format(chargeKg),
    tonnes === null ? UNKNOWN_VALUE : formatRuleQuantity('hfcTonnes', tonnes, formats),
  ];
  const rows = systems.map((system, index) => {
    const { label, serial, warrantyUntil, refrigerantCode, chargeKg } = system;
    const dueDate = dueDatesBySystemId.get(system.id);
    const warranty =
      warrantyUntil && t('documents.system.warranty', { date: formats.formatDate(warrantyUntil) });
    return [
      [html`<strong>${label}</strong>`, renderDetail(describeModel(system))],
      [serial || UNKNOWN_VALUE, renderDetail(warranty)],
      refrigerantCode || UNKNOWN_VALUE,
      ...formatAmounts(chargeKg, tonnages[index] ?? null),
      dueDate ? formats.formatDate(dueDate) : UNKNOWN_VALUE,
    ];
  });
  const totalChargeKg = sumKnownValues(systems.map(({ chargeKg }) => chargeKg));
  return [
    renderTableSection(title, {
      columns: [
        { title: t('documents.system.title') },
        { title: t('documents.system.serial'), widthPercent: 24 },
        { title: t('documents.system.refrigerant'), widthPercent: 13.5 },
        { title: t('documents.system.charge'), widthPercent: 12, align: 'right' },
        { title: t('documents.system.co2Equivalent'), widthPercent: 12, align: 'right' },
        { title: t('documents.nextDue'), widthPercent: 15, align: 'right' },
      ],
      rows,
      totalRow: [
        t('documents.sheet.systemCount', { count: systems.length }),
        null,
        null,
        ...formatAmounts(totalChargeKg, sumKnownValues(tonnages)),
        null,
      ],
    }),
    tonnages.includes(null) && renderNote(t('documents.sheet.incompleteTotals')),
  ];
}

export function buildCustomerSheet(
  sheet: CustomerSheet,
  locale: DocumentLocale,
): PrintableDocument {
  const { t, formats } = locale;
  const { profile, customer, today } = sheet;
  const title = t('documents.sheet.title');
  const panels = [buildCustomerPanel(customer, locale), buildSitePanel(customer, locale)];
  return buildDocument(
    {
      business: profile,
      logoPath: profile.logoPath,
      title,
      references: [{ label: t('documents.date'), value: formats.formatDate(today) }],
      nameParts: [`${title} ${today}`, customer.name],
      body: [renderSummary(panels.filter((panel) => panel !== null)), renderSystems(sheet, locale)],
    },
    locale,
  );
}
