import { renderSection } from './blocks';
import { type Html, html, type HtmlContent } from './html';

export interface Column {
  /** The table has no header row if no column has a title. */
  title?: string;
  /** Columns without a width share the remaining space. */
  widthPercent?: number;
  align?: 'right';
}

export interface Table {
  columns: Column[];
  rows: HtmlContent[][];
  /** A bold last row. */
  totalRow?: HtmlContent[];
}

/** A longer table would leave too much of a page empty if it moved to the next one whole. */
const MAXIMUM_UNBROKEN_ROW_COUNT = 5;

export function renderTable({ columns, rows, totalRow }: Table): Html {
  const renderCells = (cells: HtmlContent[]) =>
    cells.map((cell, index) => html`<td class="${columns[index]?.align}">${cell}</td>`);
  const header =
    columns.some(({ title }) => title) &&
    html`<thead>
      <tr>
        ${columns.map(({ title, align }) => html`<th class="${align}">${title}</th>`)}
      </tr>
    </thead>`;
  return html`<table class="ruled">
    <colgroup>
      ${columns.map(
        ({ widthPercent }) =>
          html`<col style="width: ${widthPercent ? `${widthPercent}%` : 'auto'}" />`,
      )}
    </colgroup>
    ${header}
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${renderCells(cells)}
          </tr>`,
      )}
      ${
        totalRow &&
        html`<tr class="total">
          ${renderCells(totalRow)}
        </tr>`
      }
    </tbody>
  </table>`;
}

/** A titled table, or nothing if it has no rows. */
export function renderTableSection(title: string, table: Table): HtmlContent {
  if (table.rows.length === 0) return null;
  return renderSection(title, renderTable(table), {
    canBreak: table.rows.length > MAXIMUM_UNBROKEN_ROW_COUNT,
  });
}
