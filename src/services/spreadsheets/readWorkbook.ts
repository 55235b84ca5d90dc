import Big from 'big.js';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { type Cell, MAXIMUM_ROW_COUNT, type Sheet } from '@/domain/spreadsheets/sheet';

import { createRowLimitError, createSizeLimitError } from './importErrors';

/** A workbook within the row limit unpacks to less than this. */
const MAXIMUM_UNPACKED_BYTES = 150 * 1024 * 1024;
/** Excel shows 15 digits; the ones after them are binary rounding noise. */
const EXCEL_PRECISION = 15;

function unpackXmlParts(bytes: Uint8Array) {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes > MAXIMUM_UNPACKED_BYTES) throw createSizeLimitError(unpackedBytes);
      return true;
    },
  });
}

/** For each cell style, the digit count of its `00000` number format, or 0. */
function listPaddedWidths(stylesXml: string): number[] {
  const formats = Array.from(stylesXml.matchAll(/<numFmt [^>]*>/g), ([tag]) => tag);
  const cellStyles = /<cellXfs.*<\/cellXfs>/s.exec(stylesXml)?.[0] ?? '';
  return Array.from(cellStyles.matchAll(/<xf [^>]*>/g), ([styleTag]) => {
    const formatId = /numFmtId="\d+"/.exec(styleTag)?.[0];
    const format = formats.find((tag) => formatId && tag.includes(formatId));
    return /formatCode="(00+)"/.exec(format ?? '')?.[1]?.length ?? 0;
  });
}

/** The library ignores number formats, so a code shown as `00123` is turned into that text. */
function restoreLeadingZeros(sheetXml: string, paddedWidths: number[]): string {
  return sheetXml.replace(
    /<c (r="\w+") s="(\d+)"(?: t="n")?><v>(\d+)<\/v>/g,
    (cellXml, reference: string, styleIndex: string, digits: string) => {
      const width = paddedWidths[Number(styleIndex)];
      return width ? `<c ${reference} t="str"><v>${digits.padStart(width, '0')}</v>` : cellXml;
    },
  );
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'number') return { decimal: Big(value).prec(EXCEL_PRECISION).toFixed() };
  // The library gives a date cell as midnight UTC.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return String(value ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = unpackXmlParts(bytes);
  const paddedWidths = listPaddedWidths(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const [name, content] of Object.entries(parts)) {
    if (!/^xl\/worksheets\/[^/]+$/.test(name)) continue;
    const sheetXml = strFromU8(content);
    const filledRowCount = sheetXml
      .split('</row>')
      .filter((rowXml) => /<(v|is)>/.test(rowXml)).length;
    if (filledRowCount > MAXIMUM_ROW_COUNT + 1) throw createRowLimitError(filledRowCount);
    if (paddedWidths.some(Boolean))
      parts[name] = strToU8(restoreLeadingZeros(sheetXml, paddedWidths));
  }
  // The library inflates a large entry in a Worker, which Hermes lacks. A stored entry needs none.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }).buffer);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(convertCell)),
    isCsv: false,
  }));
}
