import { REFRIGERANT_ORIGINS } from '@/domain/job';
import { calculateAddedTonnes, type RefrigerantTotal } from '@/domain/logbook';
import { describeAddedOrigin } from '@/i18n/logbookTexts';

import { buildCsv } from './csv';
import type { DocumentLocale } from './printableDocument';

const FRACTION_DIGITS = 3;

function roundAmount(amount: number | null): number | null {
  return amount === null ? null : Number(amount.toFixed(FRACTION_DIGITS));
}

/** Masses are in the user's unit, which each header names. */
export function buildRefrigerantTotalsCsv(
  totals: RefrigerantTotal[],
  { t, formats }: DocumentLocale,
): string {
  const { mass } = formats;
  const massLabels = [
    t('jobs.direction.added'),
    ...REFRIGERANT_ORIGINS.map((origin) => describeAddedOrigin(origin, t)),
    t('jobs.direction.recovered'),
  ];
  const header = [
    t('logbook.totals.year'),
    t('documents.system.refrigerant'),
    ...massLabels.map((label) => `${label} (${mass.symbol})`),
    `${t('logbook.totals.addedTonnes')} (t)`,
  ];
  const rows = totals.map((total) => {
    const originKg = REFRIGERANT_ORIGINS.map((origin) => total[`${origin}Kg`]);
    const masses = [total.addedKg, ...originKg, total.recoveredKg].map((kg) => mass.fromMetric(kg));
    return [
      total.year,
      total.refrigerantCode,
      ...[...masses, calculateAddedTonnes(total)].map(roundAmount),
    ];
  });
  return buildCsv([header, ...rows], formats);
}
