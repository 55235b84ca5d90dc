import type { JobReadings } from '@/domain/job';
import { SEA_LEVEL_PRESSURE_BAR } from '@/domain/units';
import { createReadingMeasures, type ReadingName } from '@/i18n/readingFormats';

import { renderColumns, renderDetail, renderNote, renderSection } from './blocks';
import { html, type HtmlContent } from './html';
import type { DocumentLocale } from './printableDocument';
import { renderTable } from './table';

/** The low side, the high side, and air and current. */
const READING_GROUPS: ReadingName[][] = [
  ['lpBar', 'suctionTempC', 'superheatK'],
  ['hpBar', 'liquidTempC', 'subcoolingK'],
  ['ambientC', 'supplyC', 'returnC', 'currentA'],
];

function buildRows(names: ReadingName[], readings: JobReadings, { t, formats }: DocumentLocale) {
  const measures = createReadingMeasures(formats, readings);
  return names.flatMap((name) => {
    const value = readings[name];
    if (value === null) return [];
    const vacuum = name === 'lpBar' || name === 'hpBar' ? formats.formatVacuum(value) : null;
    const valueCell = html`<strong>${measures[name].format(value)}</strong>${renderDetail(vacuum)}`;
    return [[t(`jobs.readings.${name}`), valueCell]];
  });
}

/** Without it, the pressures of a job at altitude would not match its superheat and subcooling. */
function renderAltitudeNote(readings: JobReadings, { t, formats }: DocumentLocale): HtmlContent {
  const hasPressure = readings.lpBar !== null || readings.hpBar !== null;
  if (!hasPressure || readings.atmosphericBar === SEA_LEVEL_PRESSURE_BAR) return null;
  const pressure = `${formats.formatNumber(readings.atmosphericBar * 1000)}\u00a0hPa`;
  return renderNote(t('documents.report.atmosphericPressure', { pressure }));
}

export function renderReadings(readings: JobReadings, locale: DocumentLocale): HtmlContent {
  const tables = READING_GROUPS.map((names) => buildRows(names, readings, locale))
    .filter((rows) => rows.length > 0)
    .map((rows) => renderTable({ columns: [{}, { widthPercent: 41, align: 'right' }], rows }));
  if (tables.length === 0) return null;
  return renderSection(locale.t('documents.report.readings'), [
    renderColumns(tables),
    renderAltitudeNote(readings, locale),
  ]);
}
