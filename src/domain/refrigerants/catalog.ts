import { buildSearchText, splitSearchTerms } from '../searchText';
import { CODE_ALIASES, COMMON_NAMES } from './aliases';
import properties from './data/properties.json';

/** ISO 817: the letter is toxicity (A lower, B higher) and the rest is flammability. */
export type SafetyClass = 'A1' | 'A2L' | 'A2' | 'A3' | 'B1' | 'B2L';

export interface Refrigerant {
  code: string;
  safetyClass: SafetyClass;
  /** Unrounded, over all components. */
  gwp: number;
  glide: boolean;
  /** Dew minus bubble temperature at atmospheric pressure. */
  glideK: number;
  criticalTemperatureC: number | null;
  /** A pure fluid has one component: itself. */
  composition: readonly { code: string; massPercent: number }[];
  /** The part of `gwp` that comes from gases in Annex I of Regulation (EU) 2024/573. */
  hfcGwp: number;
  /** The share of gases in Annex II section 1, from 0 to 1. */
  hfoMassFraction: number;
  ozoneDepletingMassFraction: number;
}

const REFRIGERANTS = properties as readonly Refrigerant[];
const REFRIGERANTS_BY_CODE = new Map(REFRIGERANTS.map((entry) => [entry.code, entry]));
const CODE_PREFIX_PATTERN = /^(?:r|hfc|hfo|hcfc|cfc)(?=\d)/;

/** `R-404A`, `r 404 a` and `HFC-404A` all give `404a`. */
function buildCodeKey(text: string): string {
  return buildSearchText([text]).replace(CODE_PREFIX_PATTERN, '');
}

/** In numeric order of code. */
export function listRefrigerants(): readonly Refrigerant[] {
  return REFRIGERANTS;
}

/** `code` must be canonical; pass typed text through `normalizeRefrigerantCode` first. */
export function findRefrigerant(code: string): Refrigerant | null {
  return REFRIGERANTS_BY_CODE.get(code) ?? null;
}

const CODES_BY_KEY = new Map(REFRIGERANTS.map(({ code }) => [buildCodeKey(code), code]));

/** The canonical code that `text` names, or `null` if it names no listed refrigerant. */
export function normalizeRefrigerantCode(text: string): string | null {
  const key = buildCodeKey(text);
  return CODES_BY_KEY.get(key) ?? CODE_ALIASES.get(key) ?? null;
}

/** Matches the start of a code, or a chemical or trade name. An exact code comes first. */
export function searchRefrigerants(query: string): readonly Refrigerant[] {
  const key = buildCodeKey(query);
  if (key === '' || key === 'r') return REFRIGERANTS;

  const terms = splitSearchTerms(query);
  const isNumber = /^\d+$/.test(key);
  const matches = REFRIGERANTS.filter(({ code }) => {
    if (buildCodeKey(code).startsWith(key)) return true;
    const names = buildSearchText(COMMON_NAMES[code] ?? []);
    return !isNumber && terms.every((term) => names.includes(term));
  });
  const exactCode = normalizeRefrigerantCode(query);
  return matches.sort((a, b) => Number(b.code === exactCode) - Number(a.code === exactCode));
}

export function isBlend(refrigerant: Refrigerant): boolean {
  return refrigerant.composition.length > 1;
}
