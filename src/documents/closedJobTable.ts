import type { Job, JobWithRefrigerant } from '@/domain/job';
import type { Measure } from '@/i18n/measureFormats';

import type { CsvCell } from './csv';
import type { DocumentLocale } from './printableDocument';

export interface JobColumn {
  header: string;
  getCell(job: JobWithRefrigerant): CsvCell;
}

/** The columns of the closed jobs' CSV export, in the user's units, from each job's snapshot. */
export function listClosedJobColumns({ t, formats }: DocumentLocale): JobColumn[] {
  const { pressure, temperature, temperatureDifference, mass } = formats;

  function createColumn(
    header: string,
    getValue: (job: JobWithRefrigerant) => CsvCell | undefined,
  ): JobColumn {
    return { header, getCell: (job) => getValue(job) ?? null };
  }

  function createMeasureColumn(
    label: string,
    measure: Measure,
    getMetricValue: (job: JobWithRefrigerant) => number | null,
    getMeasure = (_job: Job) => measure,
  ) {
    return createColumn(`${label} (${measure.symbol})`, (job) => {
      const metricValue = getMetricValue(job);
      return metricValue === null
        ? null
        : Number(getMeasure(job).fromMetric(metricValue).toFixed(measure.fractionDigits));
    });
  }

  return [
    createColumn(t('spreadsheets.jobColumns.reportNumber'), (job) => job.reportNumber),
    createColumn(t('spreadsheets.jobColumns.date'), (job) => job.doneDate),
    createColumn(t('spreadsheets.jobColumns.kind'), (job) => t(`jobs.kind.${job.kind}`)),
    createColumn(t('spreadsheets.columns.customerName'), (job) => job.snapshot?.customer.name),
    createColumn(t('spreadsheets.columns.address'), (job) => job.snapshot?.customer.address),
    ...(['label', 'serial', 'refrigerantCode'] as const).map((field) =>
      createColumn(t(`spreadsheets.columns.${field}`), (job) => job.snapshot?.system[field]),
    ),
    ...(['lpBar', 'hpBar'] as const).map((field) =>
      createMeasureColumn(
        t(`jobs.readings.${field}`),
        pressure,
        (job) => job.readings[field],
        (job) => formats.createGaugePressureMeasure(job.readings.atmosphericBar),
      ),
    ),
    ...(['suctionTempC', 'liquidTempC', 'ambientC', 'supplyC', 'returnC'] as const).map((field) =>
      createMeasureColumn(t(`jobs.readings.${field}`), temperature, (job) => job.readings[field]),
    ),
    ...(['superheatK', 'subcoolingK'] as const).map((field) =>
      createMeasureColumn(
        t(`jobs.readings.${field}`),
        temperatureDifference,
        (job) => job.readings[field],
      ),
    ),
    createColumn(`${t('jobs.readings.currentA')} (A)`, (job) => job.readings.currentA),
    createColumn(
      t('spreadsheets.jobColumns.leakCheck'),
      ({ leakCheck }) => leakCheck && t(`jobs.leakResult.${leakCheck.result}`),
    ),
    createMeasureColumn(t('jobs.direction.added'), mass, (job) => job.addedKg),
    createMeasureColumn(t('jobs.direction.recovered'), mass, (job) => job.recoveredKg),
    createColumn(t('spreadsheets.records.parts'), (job) =>
      job.snapshot?.parts
        .map(({ qty, name }) => `${formats.formatQuantity(qty)} × ${name}`)
        .join('\n'),
    ),
    createColumn(t('spreadsheets.jobColumns.faults'), (job) =>
      job.checklist
        .filter((item) => item.faultNote)
        .map((item) => `${item.text}: ${item.faultNote}`)
        .join('\n'),
    ),
    createColumn(t('spreadsheets.jobColumns.notes'), (job) => job.notes),
    createColumn(t('spreadsheets.jobColumns.signer'), (job) => job.signerName),
  ];
}
