import { strToU8, zipSync } from 'fflate';

import { getColumnLetters } from '@/domain/spreadsheets/sheet';
import { importSheet, previewImport } from '@/services/spreadsheets/importSheet';
import { readSpreadsheet } from '@/services/spreadsheets/readSpreadsheet';

export const PICKED_SHEET_PATH = 'cache/picked';

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const FIRST_CUSTOM_FORMAT_ID = 164;

function buildCellXml(cell, reference, formatCodes) {
  if (cell === null) return '';
  if (typeof cell === 'string')
    return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  const {
    value = '',
    format,
    formula,
    type = 'n',
  } = typeof cell === 'number' ? { value: cell } : cell;
  const styleIndex = format ? formatCodes.indexOf(format) : 0;
  const formulaXml = formula ? `<f>${formula}</f>` : '';
  return `<c r="${reference}" s="${styleIndex}" t="${type}">${formulaXml}<v>${value}</v></c>`;
}

function buildSheetXml({ rows, mergedRanges = [] }, formatCodes) {
  const rowXml = rows.map((row, rowIndex) => {
    const cells = row.map((cell, index) =>
      buildCellXml(cell, `${getColumnLetters(index)}${rowIndex + 1}`, formatCodes),
    );
    return row.length === 0 ? '' : `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  const mergeXml = mergedRanges.map((range) => `<mergeCell ref="${range}"/>`);
  return `<worksheet><sheetData>${rowXml.join('')}</sheetData><mergeCells>${mergeXml.join('')}</mergeCells></worksheet>`;
}

function buildStylesXml(formatCodes) {
  const formats = formatCodes.map(
    (code, index) =>
      `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${code.replaceAll('"', '&quot;')}"/>`,
  );
  const styles = formatCodes.map(
    (_code, index) => `<xf numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}"/>`,
  );
  return `<styleSheet><numFmts>${formats.join('')}</numFmts><cellXfs>${styles.join('')}</cellXfs></styleSheet>`;
}

/**
 * A compressed .xlsx file. A sheet is its rows, or `{ rows, mergedRanges, state, type }`.
 * A cell is `null`, text, a number, or `{ value, format, formula, type }`.
 */
export function buildWorkbook(...sheetInputs) {
  const sheets = sheetInputs.map((sheet) => (Array.isArray(sheet) ? { rows: sheet } : sheet));
  const cells = sheets.flatMap((sheet) => sheet.rows.flat());
  const formatCodes = [...new Set(['General', ...cells.flatMap((cell) => cell?.format ?? [])])];
  const joinSheets = (buildXml) =>
    sheets.map((sheet, index) => buildXml(index + 1, sheet)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${joinSheets((id, { state = 'visible' }) => `<sheet name="Sheet${id}" sheetId="${id}" state="${state}" r:id="rId${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${joinSheets((id, { type = 'worksheet' }) => `<Relationship Id="rId${id}" Type="${RELATIONSHIP_TYPE}/${type}" Target="worksheets/sheet${id}.xml"/>`)}<Relationship Id="styles" Type="${RELATIONSHIP_TYPE}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': buildStylesXml(formatCodes),
    ...Object.fromEntries(
      sheets.map((sheet, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        buildSheetXml(sheet, formatCodes),
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
  );
}

/** The settings that the import screen starts from. `content` is text or bytes. */
export async function readImportSettings({ device }, kind, content) {
  await device.fileStore.writeBytes(
    PICKED_SHEET_PATH,
    typeof content === 'string' ? strToU8(content) : content,
  );
  const [sheet] = (await readSpreadsheet(device.fileStore, PICKED_SHEET_PATH, kind)).sheets;
  const { headerRowIndex, mapping } = sheet;
  return { kind, sheet, headerRowIndex, mapping, decimalSeparator: null, dateOrder: null };
}

/** Imports `content` and returns the preview that the user saw before. */
export async function importContent(context, kind, content, choices = {}) {
  const settings = { ...(await readImportSettings(context, kind, content)), ...choices };
  const preview = await previewImport(context, settings);
  await importSheet(context, settings);
  return preview;
}
