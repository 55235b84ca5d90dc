import type { BusinessDetails } from '@/domain/profile';

import { type Fact, joinDetails, renderDetail } from './blocks';
import { buildFileName } from './fileName';
import { embedImage, type Html, html, type HtmlContent } from './html';
import type { DocumentLocale, PrintableDocument } from './printableDocument';
import { DOCUMENT_STYLES } from './styles';

export interface TitleBlock {
  title: string;
  subtitle?: string;
  /** The number and dates, printed to the right of the title. */
  references: Fact[];
}

export interface DocumentFrame extends TitleBlock {
  business: BusinessDetails;
  logoPath: string | null;
  /** The file name's parts, most identifying first. */
  nameParts: string[];
  body: HtmlContent;
}

function renderLetterhead(
  { business, logoPath }: DocumentFrame,
  { t }: DocumentLocale,
): HtmlContent {
  const { businessName, address, phone, email, taxNumber } = business;
  if (![logoPath, businessName, address, phone, email, taxNumber].some(Boolean)) return null;
  const name = html`<p class="business-name">${businessName}</p>`;
  const details = [
    address.replace(/,?\s*\n\s*/g, ', '),
    joinDetails([phone, email]),
    taxNumber && t('documents.taxNumber', { number: taxNumber }),
  ].map(renderDetail);
  const logo = logoPath && embedImage({ path: logoPath, kind: 'logo', label: t('documents.logo') });
  return html`<table class="letterhead">
    <tr>
      <td style="width: ${logo ? 36 : 48}%">${logo || name}</td>
      <td class="right">${logo && name}${details}</td>
    </tr>
  </table>`;
}

export function listNumberAndDate(number: string, date: string, { t }: DocumentLocale): Fact[] {
  return [
    { label: t('documents.number'), value: number },
    { label: t('documents.date'), value: date },
  ];
}

export function renderTitleBlock({ title, subtitle, references }: TitleBlock): Html {
  return html`<table class="title-block">
    <tr>
      <td>
        <h1>${title}</h1>
        ${subtitle && html`<p class="subtitle">${subtitle}</p>`}
      </td>
      ${references.map(
        ({ label, value }) =>
          html`<td class="reference">
            <p class="label">${label}</p>
            <p class="prominent">${value}</p>
          </td>`,
      )}
    </tr>
  </table>`;
}

/** A complete page with the letterhead and title. The printer adapter adds the margins. */
export function buildDocument(frame: DocumentFrame, locale: DocumentLocale): PrintableDocument {
  return {
    fileName: buildFileName(frame.nameParts, 'pdf'),
    content: html`<!doctype html>
      <html lang="${locale.language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
          <title>${joinDetails(frame.nameParts)}</title>
          ${DOCUMENT_STYLES}
        </head>
        <body>
          ${renderLetterhead(frame, locale)} ${renderTitleBlock(frame)} ${frame.body}
        </body>
      </html>`,
  };
}
