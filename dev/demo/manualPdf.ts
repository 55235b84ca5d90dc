/** A minimal PDF writer for the demo manuals: A4, Helvetica, text, tables and line drawings. */
import { Buffer } from 'buffer';

export interface DrawnPage {
  /** PDF content stream operators. The origin is the bottom left corner. */
  operators: string[];
  /** What text extraction gives for the page. */
  lines: string[];
}

export interface PageContent {
  heading: string;
  /** One string for each printed line. */
  lines?: string[];
  table?: { columnOffsets: number[]; rows: string[][] };
  draw?(page: DrawnPage): void;
}

const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const MARGIN = 48;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const LINE_HEIGHT = 24;
const ROW_HEIGHT = 34;

export function drawText(
  page: DrawnPage,
  text: string,
  [x, y]: [number, number],
  font = '/Regular 14',
) {
  page.operators.push(`BT ${font} Tf ${x} ${y} Td (${text.replace(/[\\()]/g, '\\$&')}) Tj ET`);
  page.lines.push(text);
}

function drawPage(title: string, content: PageContent, pageNumber: number): DrawnPage {
  const page: DrawnPage = { operators: [], lines: [] };
  page.operators.push(`0.06 0.3 0.5 rg 0 ${PAGE_HEIGHT - 14} ${PAGE_WIDTH} 14 re f`);
  drawText(page, content.heading, [MARGIN, 760], '/Bold 28');
  page.operators.push('0 g');

  let y = 716;
  for (const line of content.lines ?? []) {
    drawText(page, line, [MARGIN, y]);
    y -= LINE_HEIGHT;
  }
  content.table?.rows.forEach((cells, rowIndex) => {
    y -= ROW_HEIGHT;
    const background = `${MARGIN} ${y - 12} ${CONTENT_WIDTH} ${ROW_HEIGHT} re f`;
    if (rowIndex % 2 === 0) page.operators.push(`0.92 0.94 0.97 rg ${background} 0 g`);
    cells.forEach((cell, columnIndex) => {
      const x = MARGIN + 10 + (content.table?.columnOffsets[columnIndex] ?? 0);
      drawText(
        page,
        cell,
        [x, y],
        rowIndex === 0 || columnIndex === 0 ? '/Bold 13' : '/Regular 13',
      );
    });
  });
  content.draw?.(page);
  drawText(page, `${title} · ${pageNumber}`, [MARGIN, 40], '/Regular 10');
  return page;
}

function serializePdf(pages: DrawnPage[]): Uint8Array {
  const defineFont = (name: string) =>
    `<< /Type /Font /Subtype /Type1 /BaseFont /${name} /Encoding /WinAnsiEncoding >>`;
  const fonts = `/Regular ${defineFont('Helvetica')} /Bold ${defineFont('Helvetica-Bold')}`;
  // Objects 1 and 2 are the catalog and the page tree; each page adds itself and its content.
  const pageReferences = pages.map((_, index) => `${3 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length}
      /MediaBox [0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}] /Resources << /Font << ${fonts} >> >> >>`,
    ...pages.flatMap(({ operators }, index) => {
      const stream = operators.join('\n');
      return [
        `<< /Type /Page /Parent 2 0 R /Contents ${4 + 2 * index} 0 R >>`,
        `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}

/** All text must be Latin-1. */
export function buildManualPdf(title: string, contents: PageContent[]) {
  const pages = contents.map((content, index) => drawPage(title, content, index + 1));
  return { bytes: serializePdf(pages), pageTexts: pages.map((page) => page.lines.join('\n')) };
}
