import { isBlend, type Refrigerant } from '@/domain/refrigerants/catalog';

import type { Formats } from './formats';
import type { Translate } from './index';

/** "GWP 1386". A value under 10 keeps its decimals, since R-290 has 0.02. */
export function describeGwp(gwp: number, t: Translate, formats: Formats): string {
  return `${t('tools.gwp')}\u00a0${formats.formatInput(Number(gwp.toFixed(gwp < 10 ? 3 : 0)))}`;
}

/** The glide of a blend, by default at atmospheric pressure, or "Pure fluid". */
export function describeGlide(
  refrigerant: Refrigerant,
  t: Translate,
  formats: Formats,
  glideK = refrigerant.glideK,
): string {
  if (!isBlend(refrigerant)) return t('tools.pureFluid');
  return t('tools.glide', { glide: formats.temperatureDifference.format(glideK) });
}
