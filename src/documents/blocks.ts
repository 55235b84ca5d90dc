import { type Html, html, type HtmlContent } from './html';

/** A fact with an empty or `null` value is left out. */
export interface Fact {
  label: string;
  value: string | null;
}

export interface Panel {
  label: string;
  heading: string;
  /** Unlabelled text under the heading, such as an address. */
  text?: string;
  facts: Fact[];
}

export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** A line of small grey text, or nothing if `text` is empty. */
export function renderDetail(text: string | null): HtmlContent {
  return text && html`<p class="secondary multiline">${text}</p>`;
}

export function renderNote(text: string): Html {
  return html`<p class="secondary note">${text}</p>`;
}

/** A section stays on one page unless `canBreak` is set, which long content needs. */
export function renderSection(
  title: string,
  content: HtmlContent,
  { canBreak = false } = {},
): Html {
  return html`<section class="${canBreak ? '' : 'unbreakable'}">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** The user's text with its line breaks, or nothing if it is blank. */
export function renderTextSection(title: string, text: string): HtmlContent {
  if (text.trim() === '') return null;
  return renderSection(title, html`<p class="paragraph">${text.trim()}</p>`, { canBreak: true });
}

/** Equal columns with a gutter between them. */
export function renderColumns(columns: HtmlContent[]): Html {
  return html`<table>
    <tr>
      ${columns.map((column, index) => [
        index > 0 && html`<td class="gutter"></td>`,
        html`<td>${column}</td>`,
      ])}
    </tr>
  </table>`;
}

function renderPanel({ label, heading, text, facts }: Panel): Html {
  const rows = facts
    .filter(({ value }) => value)
    .map(
      (fact) =>
        html`<tr>
          <th>${fact.label}</th>
          <td>${fact.value}</td>
        </tr>`,
    );
  return html`<div class="panel">
    <p class="label">${label}</p>
    <p class="prominent">${heading}</p>
    <p class="multiline">${text}</p>
    <table class="fields">
      ${rows}
    </table>
  </div>`;
}

/** The columns under the title that say who and what the document is about. */
export function renderSummary(panels: Panel[]): Html {
  return html`<div class="summary">${renderColumns(panels.map(renderPanel))}</div>`;
}

/** A tinted strip with the few results that the reader looks for first. */
export function renderHighlights(facts: Fact[]): HtmlContent {
  const cells = facts
    .filter(({ value }) => value)
    .map(
      ({ label, value }) =>
        html`<td>
          <p class="label">${label}</p>
          <p class="prominent">${value}</p>
        </td>`,
    );
  if (cells.length === 0) return null;
  return html`<table class="highlights">
    <tr>
      ${cells}
    </tr>
  </table>`;
}
