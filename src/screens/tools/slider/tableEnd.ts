import { findRefrigerant } from '@/domain/refrigerants/catalog';
import { findSaturationTable } from '@/domain/saturation';
import type { Translate } from '@/i18n';
import type { Formats } from '@/i18n/formats';

/** Of the listed refrigerants, only this one freezes within the tables' range. */
const TRIPLE_POINTS_C: Record<string, number> = { 'R-744': -56.6 };
/** A table that stops this near the critical temperature was cut by it. */
const CRITICAL_MARGIN_K = 2.5;

/** Why the slider stops at its lower or upper end. */
export function describeTableEnd(
  refrigerantCode: string,
  end: 'lower' | 'upper',
  t: Translate,
  formats: Formats,
): string {
  const table = findSaturationTable(refrigerantCode);
  if (!table) return t('tools.result.noTable');
  const { format } = formats.temperature;

  if (end === 'lower') {
    const triplePointC = TRIPLE_POINTS_C[refrigerantCode];
    return triplePointC === undefined
      ? t('tools.slider.tableStart', { temperature: format(table.minimumTemperatureC) })
      : t('tools.slider.triplePoint', { temperature: format(triplePointC) });
  }
  const criticalC = findRefrigerant(refrigerantCode)?.criticalTemperatureC ?? Infinity;
  return criticalC - table.maximumTemperatureC < CRITICAL_MARGIN_K
    ? t('tools.slider.criticalPoint', { temperature: format(criticalC) })
    : t('tools.slider.tableEnd', { temperature: format(table.maximumTemperatureC) });
}
