/** Reads what read-excel-file leaves out of a workbook: visibility, formats, errors and merges. */
import { type NumberFormat, parseNumberFormat } from '@/domain/spreadsheets/numberFormat';

const XML_ENTITIES: Record<string, string> = { quot: '"', apos: "'", lt: '<', gt: '>', amp: '&' };
/** The other built-in formats have no mask, and no unit but the computer's own currency. */
const BUILT_IN_FORMAT_CODES = [
  ['9', '0%'],
  ['10', '0.00%'],
] as const;
/** Captures the attributes, the formula if there is one, and the value. */
const CELL_PATTERN =
  /<(?:\w+:)?c( [^>]*[^/])>\s*(<(?:\w+:)?f\b[^>]*>(?:[^<]*<\/(?:\w+:)?f>)?)?\s*(?:<(?:\w+:)?v>([^<]*))?/g;

export interface CellAddress {
  rowIndex: number;
  columnIndex: number;
}

export type CellDetail = CellAddress & ({ format: NumberFormat } | { errorText: string });

function listTags(xml: string, tagName: string): string[] {
  return xml.match(new RegExp(`<(?:\\w+:)?${tagName} [^>]*>`, 'g')) ?? [];
}

function getElementXml(xml: string, tagName: string): string {
  return new RegExp(`<(?:\\w+:)?${tagName}\\b.*</(?:\\w+:)?${tagName}>`, 's').exec(xml)?.[0] ?? '';
}

function getAttribute(tag: string, name: string): string {
  const value = new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
  return value.replace(/&(#?)(\w+);/g, (_entity, hash: string, code: string) =>
    hash ? String.fromCodePoint(Number(`0${code}`)) : (XML_ENTITIES[code] ?? ''),
  );
}

function parseAddress(reference: string): CellAddress {
  const [, letters = '', digits] = /([A-Z]+)(\d+)/.exec(reference) ?? [];
  const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

/** The worksheets that have a tab in Excel. `sheetIndex` counts the hidden ones too. */
export function listVisibleSheets(workbookXml: string, relationshipsXml: string) {
  const relationships = listTags(relationshipsXml, 'Relationship');
  return listTags(workbookXml, 'sheet').flatMap((tag, sheetIndex) => {
    const relationship = relationships.find(
      (candidate) => getAttribute(candidate, 'Id') === getAttribute(tag, 'id'),
    );
    const isHidden = /hidden/i.test(getAttribute(tag, 'state'));
    if (!relationship || isHidden || !getAttribute(relationship, 'Type').endsWith('/worksheet'))
      return [];
    const path = getAttribute(relationship, 'Target').replace(/^(\/xl\/)?/, 'xl/');
    return [{ sheetIndex, path }];
  });
}

/** For each cell style, its number format, or `null` if that adds nothing to the value. */
export function listStyleFormats(stylesXml: string): (NumberFormat | null)[] {
  const formatCodes = new Map<string, string>(BUILT_IN_FORMAT_CODES);
  for (const tag of listTags(getElementXml(stylesXml, 'numFmts'), 'numFmt'))
    formatCodes.set(getAttribute(tag, 'numFmtId'), getAttribute(tag, 'formatCode'));
  return listTags(getElementXml(stylesXml, 'cellXfs'), 'xf').map((tag) => {
    const format = parseNumberFormat(formatCodes.get(getAttribute(tag, 'numFmtId')) ?? '');
    return format.unit || format.mask ? format : null;
  });
}

export function countFilledRows(sheetXml: string): number {
  return sheetXml.split(/<\/(?:\w+:)?row>/).filter((rowXml) => /[<:](v|is)>/.test(rowXml)).length;
}

/** The cells that have one of `styleFormats`, or a formula without a result. */
export function listCellDetails(
  sheetXml: string,
  styleFormats: (NumberFormat | null)[],
): CellDetail[] {
  const details: CellDetail[] = [];
  for (const [, attributes = '', formula, value] of sheetXml.matchAll(CELL_PATTERN)) {
    const format = styleFormats[Number(/ s="(\d+)"/.exec(attributes)?.[1] ?? 0)];
    // A program other than Excel can write a formula without calculating it.
    const isUncalculated = formula && !value && !attributes.includes(' t="str"');
    const hasError = isUncalculated || attributes.includes(' t="e"');
    if (!hasError && !format) continue;
    const address = parseAddress(/ r="(\w+)"/.exec(attributes)?.[1] ?? '');
    if (hasError) details.push({ ...address, errorText: value || '#VALUE!' });
    else if (format) details.push({ ...address, format });
  }
  return details;
}

export function listMergedRanges(sheetXml: string): { first: CellAddress; last: CellAddress }[] {
  return listTags(sheetXml, 'mergeCell').map((tag) => {
    const [first = '', last = first] = getAttribute(tag, 'ref').split(':');
    return { first: parseAddress(first), last: parseAddress(last) };
  });
}
