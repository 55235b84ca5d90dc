// The figures of Regulation (EU) 2024/573 Art. 5 and 2024/590 Art. 21. See docs/fgas-rules.md.

/** What a rule counts: tonnes CO2e of HFC and PFC, kg of HFO, or kg of ozone-depleting gas. */
export type LeakCheckRule = 'hfcTonnes' | 'hfoKg' | 'ozoneDepletingKg';
export type RuleQuantities = Record<LeakCheckRule, number>;

/** Where rules give the same interval, the first one is named. */
export const LEAK_CHECK_RULES: readonly LeakCheckRule[] = [
  'hfcTonnes',
  'hfoKg',
  'ozoneDepletingKg',
];

/** The quantities at which bands 1, 2 and 3 start. Band 0 needs no check. */
export const BAND_THRESHOLDS: Record<LeakCheckRule, readonly [number, number, number]> = {
  hfcTonnes: [5, 50, 500],
  hfoKg: [1, 10, 100],
  ozoneDepletingKg: [3, 30, 300],
};

/** By band index, without leak detection. */
export const BAND_INTERVALS_MONTHS: readonly (number | null)[] = [null, 12, 6, 3];

export const DETECTOR_BAND_INDEX = 3;

/** Labelled hermetically sealed equipment is exempt below these quantities. */
export const HERMETIC_LIMITS: RuleQuantities = { hfcTonnes: 10, hfoKg: 2, ozoneDepletingKg: 6 };

/** In a residential building, hermetically sealed equipment is exempt below this charge. */
export const RESIDENTIAL_LIMIT_KG = 3;
