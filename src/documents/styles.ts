import { lightTheme } from '@/theme/tokens';

import { Html } from './html';

const { paper, text, textSecondary, primary, border, background } = lightTheme.colors;

/**
 * Tables and blocks only: the phones' print engines break pages unreliably inside flex and grid.
 * WebKit ignores `break-after: avoid`, so a heading also reserves room for the rows below it.
 */
export const DOCUMENT_STYLES = new Html([
  `<style>
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  font: 9.5pt/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: ${text}; background: ${paper}; overflow-wrap: break-word;
}
table { width: 100%; border-collapse: collapse; table-layout: fixed; font: inherit; }
th, td { text-align: left; vertical-align: top; font-weight: 400; }
tr, .unbreakable { break-inside: avoid; page-break-inside: avoid; }
strong { font-weight: 700; }
.right { text-align: right; }
.secondary { color: ${textSecondary}; font-size: 8.5pt; font-weight: 400; }
.multiline { white-space: pre-line; }
.label {
  color: ${textSecondary}; font-size: 7pt; font-weight: 700;
  letter-spacing: 0.06em; text-transform: uppercase;
}

.letterhead { border-bottom: 2pt solid ${primary}; }
.letterhead td { padding-bottom: 9pt; vertical-align: middle; }
.business-name { font-size: 13pt; font-weight: 700; line-height: 1.25; }
.logo { display: block; max-width: 170pt; max-height: 46pt; }

.title-block { margin-top: 13pt; table-layout: auto; }
.title-block td { vertical-align: bottom; }
.title-block .reference { width: 1%; padding-left: 20pt; text-align: right; white-space: nowrap; }
h1 { color: ${primary}; font-size: 22pt; line-height: 1.12; letter-spacing: -0.02em; }
.subtitle { margin-top: 2pt; color: ${textSecondary}; font-size: 11pt; }
.prominent { font-size: 11pt; font-weight: 700; }

.job-page { break-before: page; page-break-before: always; }
.job-page .title-block { margin: 0 0 7pt; }
.system-line { padding-top: 6pt; border-top: 2pt solid ${primary}; font-size: 8.5pt; }
.job-page h1 { font-size: 16pt; }
.job-page .subtitle { font-size: 9.5pt; }

.summary { margin-top: 13pt; }
.summary tr { break-inside: auto; page-break-inside: auto; }
.gutter { width: 22pt; }
.panel > .label { margin-bottom: 5pt; padding-bottom: 3pt; border-bottom: 0.75pt solid ${text}; }
.fields { margin-top: 3pt; table-layout: auto; }
.fields th, .ruled td > .secondary:first-child { line-height: 12.35pt; }
.fields th { width: 1%; padding-right: 12pt; color: ${textSecondary}; font-size: 8.5pt; white-space: nowrap; }
.fields td { white-space: pre-line; overflow-wrap: anywhere; }

.highlights { margin-top: 12pt; background: ${background}; }
.highlights td { padding: 6pt 9pt; vertical-align: bottom; }
.highlights td + td { border-left: 1.5pt solid ${paper}; }
.highlights .prominent { color: ${primary}; line-height: 1.25; padding-top: 2pt; }

section { margin-top: 13pt; }
h2 {
  padding-bottom: 3pt; color: ${primary}; font-size: 11.5pt;
  break-inside: avoid; page-break-inside: avoid; break-after: avoid;
}
section:not(.unbreakable) > h2::after { content: ''; display: block; height: 60pt; margin-bottom: -60pt; }
.paragraph { padding-top: 5pt; border-top: 0.75pt solid ${text}; white-space: pre-line; }
.note { margin-top: 6pt; break-before: avoid; }

.ruled { border-top: 0.75pt solid ${text}; }
.ruled th, .ruled td { padding: 2.75pt 5pt; border-bottom: 0.75pt solid ${border}; }
.ruled th { padding: 3.5pt 5pt; vertical-align: bottom; color: ${textSecondary}; font-size: 8pt; font-weight: 700; }
.ruled tr > :first-child { padding-left: 0; }
.ruled tr > :last-child { padding-right: 0; }
.ruled .total td { border-top: 0.75pt solid ${text}; border-bottom: 0; font-weight: 700; }
.ruled .total { break-before: avoid; }
.mark { width: 9.5pt; height: 9.5pt; vertical-align: -1.25pt; color: ${primary}; }

.photo-row + .photo-row, section + .photo-row { padding-top: 9pt; }
.photo-row .gutter { width: 10pt; }
.photo-frame { height: 192pt; background: ${background}; text-align: center; vertical-align: middle; }
.photo { display: block; margin: 0 auto; max-width: 100%; max-height: 192pt; }
.photo-caption { padding: 3pt 0 2pt; }
.missing-image { color: ${textSecondary}; font-size: 8.5pt; font-style: italic; }

.statement { margin: 8pt 0; }
.signature-box { height: 55pt; padding: 3pt 0 2pt; vertical-align: bottom; }
.signature { display: block; max-width: 100%; max-height: 50pt; }
.signature-line { padding-top: 4pt; border-top: 0.75pt solid ${text}; }
</style>`,
]);
