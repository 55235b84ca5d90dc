import type { JobReadings } from '@/domain/job';
import { SEA_LEVEL_PRESSURE_BAR } from '@/domain/units';
import { formatReading, type ReadingName } from '@/i18n/readingFormats';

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

function buildRow(name: ReadingName, readings: JobReadings, { t, formats }: DocumentLocale) {
  const gaugeBar = name === 'lpBar' || name === 'hpBar' ? readings[name] : null;
  const vacuum = gaugeBar === null ? null : formats.formatVacuum(gaugeBar);
  return [
    t(`jobs.readings.${name}`),
    html`<strong>${formatReading(name, readings, formats)}</strong>${renderDetail(vacuum)}`,
  ];
}

/** Without it, the pressures of a job at altitude would not match its superheat and subcooling. */
function renderAltitudeNote(readings: JobReadings, { t, formats }: DocumentLocale): HtmlContent {
  const hasPressure = readings.lpBar !== null || readings.hpBar !== null;
  if (!hasPressure || readings.atmosphericBar === SEA_LEVEL_PRESSURE_BAR) return null;
  const pressure = `${formats.formatNumber(readings.atmosphericBar * 1000)}\u00a0hPa`;
  return renderNote(t('documents.report.atmosphericPressure', { pressure }));
}

export function renderReadings(readings: JobReadings, locale: DocumentLocale): HtmlContent {
  const tables = READING_GROUPS.map((names) => names.filter((name) => readings[name] !== null))
    .filter((names) => names.length > 0)
    .map((names) =>
      renderTable({
        columns: [{}, { widthPercent: 41, align: 'right' }],
        rows: names.map((name) => buildRow(name, readings, locale)),
      }),
    );
  if (tables.length === 0) return null;
  return renderSection(locale.t('documents.report.readings'), [
    renderColumns(tables),
    renderAltitudeNote(readings, locale),
  ]);
}
