import { strToU8, zipSync } from 'fflate';

import { getColumnLetters } from '@/domain/spreadsheets/sheet';
import { importSheet, previewImport } from '@/services/spreadsheets/importSheet';
import { readSpreadsheet } from '@/services/spreadsheets/readSpreadsheet';

export const PICKED_SHEET_PATH = 'cache/picked';
export const DATE_STYLE = 1;
export const FIVE_DIGIT_STYLE = 2;

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function buildCellXml(cell, reference) {
  if (typeof cell === 'string')
    return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  const { value, style } = typeof cell === 'number' ? { value: cell, style: 0 } : cell;
  return `<c r="${reference}" s="${style}"><v>${value}</v></c>`;
}

function buildSheetXml(rows) {
  const rowXml = rows.map((row, rowIndex) => {
    const cells = row.map((cell, index) =>
      buildCellXml(cell, `${getColumnLetters(index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowXml.join('')}</sheetData></worksheet>`;
}

/** A compressed .xlsx file. A cell is text, a number, or `{ value, style }`. */
export function buildWorkbook(...sheets) {
  const joinSheets = (buildXml) => sheets.map((_rows, index) => buildXml(index + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${joinSheets((id) => `<sheet name="Sheet${id}" sheetId="${id}" r:id="rId${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${joinSheets((id) => `<Relationship Id="rId${id}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet${id}.xml"/>`)}<Relationship Id="styles" Type="${RELATIONSHIP_TYPE}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      sheets.map((rows, index) => [`xl/worksheets/sheet${index + 1}.xml`, buildSheetXml(rows)]),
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
