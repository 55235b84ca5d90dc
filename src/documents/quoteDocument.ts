import type { Customer } from '@/domain/customer';
import type { Profile } from '@/domain/profile';
import { hasCalloutFee, type Quote } from '@/domain/quote';
import { calculateLineAmount, calculateQuoteTotals, type QuoteTotals } from '@/domain/quoteTotals';
import type { System } from '@/domain/system';
import { describeLineQty, describeTax } from '@/i18n/quoteTexts';

import {
  joinDetails,
  renderColumns,
  renderDetail,
  renderHighlights,
  renderSummary,
  renderTextSection,
} from './blocks';
import { buildDocument, listNumberAndDate } from './frame';
import { type Html, html, type HtmlContent } from './html';
import { buildCustomerPanel, buildSystemPanel, buildTechnicianPanel } from './panels';
import type { DocumentLocale, PrintableDocument } from './printableDocument';
import { renderTable, renderTableSection } from './table';

export interface PrintedQuote {
  profile: Profile;
  quote: Quote;
  customer: Customer;
  system: System | null;
}

function renderLines(quote: Quote, { t, formats }: DocumentLocale): HtmlContent {
  const formatAmount = (amount: string) => formats.formatMoney(amount, quote.currency);
  const rows: HtmlContent[][] = quote.lines.map((line) => [
    html`<p class="multiline">${line.description.trim()}</p>`,
    describeLineQty(line, t, formats),
    line.unit !== 'lump' && line.unitPrice !== null && formatAmount(line.unitPrice),
    formatAmount(calculateLineAmount(line, quote.currency)),
  ]);
  if (hasCalloutFee(quote)) {
    rows.push([
      t('quotes.calloutFee'),
      t('quotes.unit.lump'),
      null,
      formatAmount(quote.calloutFee),
    ]);
  }
  return renderTableSection(t('quotes.lines.title'), {
    columns: [
      { title: t('quotes.document.position'), widthPercent: 6 },
      { title: t('quotes.line.description') },
      { title: t('documents.quantity'), widthPercent: 14, align: 'right' },
      { title: t('quotes.line.unitPrice'), widthPercent: 17, align: 'right' },
      { title: t('quotes.line.amount'), widthPercent: 18, align: 'right' },
    ],
    rows: rows.map((cells, index) => [index + 1, ...cells]),
  });
}

function renderTotals(quote: Quote, totals: QuoteTotals, { t, formats }: DocumentLocale): Html {
  const formatAmount = (amount: string) => formats.formatMoney(amount, quote.currency);
  const table = renderTable({
    columns: [{}, { align: 'right' }],
    rows: [
      [t('quotes.totals.subtotal'), formatAmount(totals.subtotal)],
      [describeTax(quote.taxPct, t, formats), formatAmount(totals.tax)],
    ],
    totalRow: [t('quotes.totals.total'), formatAmount(totals.total)].map(
      (text) => html`<p class="prominent">${text}</p>`,
    ),
  });
  // The code is printed because a symbol such as $ or kr serves several currencies.
  const currencyNote = renderDetail(t('quotes.document.currency', { currency: quote.currency }));
  return html`<section class="unbreakable" style="break-before: avoid">
    ${renderColumns([currencyNote, table])}
  </section>`;
}

/** `reference` names the quote, because the signature can be alone on the last page. */
function renderAcceptance(reference: string, { t }: DocumentLocale): Html {
  const renderBlank = (label: string) =>
    html`<div class="signature-box"></div>
      <p class="signature-line secondary">${label}</p>`;
  return html`<section class="unbreakable">
    <h2>${t('quotes.document.acceptance')}</h2>
    ${renderDetail(reference)}
    ${renderColumns([renderBlank(t('documents.date')), renderBlank(t('documents.signature.title'))])}
  </section>`;
}

export function buildQuoteDocument(
  { profile, quote, customer, system }: PrintedQuote,
  locale: DocumentLocale,
): PrintableDocument {
  const { t, formats } = locale;
  const totals = calculateQuoteTotals(quote);
  const total = formats.formatMoney(totals.total, quote.currency);
  const numberedTitle = t('quotes.numberedTitle', { number: quote.number });
  const date = formats.formatDate(quote.issueDate);
  const panels = [
    buildCustomerPanel(customer, locale),
    system ? buildSystemPanel(system, locale) : buildTechnicianPanel(profile, locale),
  ];
  return buildDocument(
    {
      business: profile,
      logoPath: profile.logoPath,
      title: t('quotes.quote'),
      subtitle: quote.subject.trim(),
      references: listNumberAndDate(quote.number, date, locale),
      nameParts: [numberedTitle, customer.name],
      body: [
        renderSummary(panels.filter(({ heading }) => heading !== '')),
        renderHighlights([
          { label: t('quotes.totals.total'), value: total },
          { label: t('quotes.validUntil'), value: formats.formatDate(quote.validUntil) },
        ]),
        renderLines(quote, locale),
        renderTotals(quote, totals, locale),
        renderTextSection(t('quotes.notes'), quote.notes),
        renderAcceptance(joinDetails([numberedTitle, date, total]), locale),
      ],
    },
    locale,
  );
}
