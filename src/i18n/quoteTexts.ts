import type { QuoteLine } from '@/domain/quote';

import type { Translate } from './index';
import type { NumberFormats } from './numberFormats';

/** Such as `1.5 kg`, `2 × 3 h` or `Lump sum`. */
export function describeLineQty(line: QuoteLine, t: Translate, formats: NumberFormats): string {
  if (line.kind === 'labour') {
    const hours = `${formats.formatQuantity(line.hours ?? 0)}\u00a0${t('quotes.unit.hour')}`;
    return line.workers === 1 ? hours : `${line.workers}\u00a0×\u00a0${hours}`;
  }
  if (line.unit === 'lump') return t('quotes.unit.lump');
  return `${formats.formatQuantity(line.qty)}\u00a0${t(`quotes.unit.${line.unit}`)}`;
}

export function describeTax(taxPct: string, t: Translate, formats: NumberFormats): string {
  return t('quotes.totals.tax', { rate: formats.formatQuantity(taxPct) });
}
