import {
  BAND_INTERVALS_MONTHS,
  BAND_THRESHOLDS,
  DETECTOR_BAND_INDEX,
  HERMETIC_LIMITS,
  LEAK_CHECK_RULES,
  type LeakCheckRule,
  RESIDENTIAL_LIMIT_KG,
  type RuleQuantities,
} from './leakCheckRules';
import { findRefrigerant, type Refrigerant } from './refrigerants/catalog';

export interface LeakCheckInput {
  refrigerantCode: string;
  chargeKg: number | null;
  hasLeakDetection: boolean;
  isHermeticallySealed: boolean;
  isResidential: boolean;
  /** Used only if `refrigerantCode` is not listed. */
  customGwp?: number | null;
}

type Exemption = 'hermetic' | 'residential';

export type LeakCheckReason =
  | 'thresholdReached'
  | 'belowThreshold'
  | 'notRegulated'
  | Exemption
  | 'unknownCharge'
  | 'unknownGwp'
  | 'unknownComposition';

export interface LeakCheckAssessment extends RuleQuantities {
  status: 'required' | 'notRequired' | 'unknown';
  /** `null` unless `status` is `required`. */
  intervalMonths: number | null;
  reason: LeakCheckReason;
  /** Of the whole charge; `null` without a charge or a GWP. The rules count `hfcTonnes`. */
  co2EquivalentTonnes: number | null;
  /** The rule with the shortest interval, or the one nearest to requiring a check. */
  decidingRule: LeakCheckRule | null;
  /** 0 to 3: how many of `BAND_THRESHOLDS[decidingRule]` the charge reaches. */
  bandIndex: number | null;
  /** The least charge that shortens the interval or starts the checks. */
  nextBand: { chargeKg: number; intervalMonths: number } | null;
  isDetectorMandatory: boolean;
}

type Gas = Pick<Refrigerant, 'gwp' | 'hfcGwp' | 'hfoMassFraction' | 'ozoneDepletingMassFraction'>;

interface RuleOutcome {
  rule: LeakCheckRule;
  bandIndex: number;
  exemption: Exemption | null;
  intervalMonths: number | null;
}

const UNKNOWN_ASSESSMENT = {
  status: 'unknown',
  intervalMonths: null,
  co2EquivalentTonnes: null,
  hfcTonnes: 0,
  hfoKg: 0,
  ozoneDepletingKg: 0,
  decidingRule: null,
  bandIndex: null,
  nextBand: null,
  isDetectorMandatory: false,
} as const;

/** A value on a boundary belongs to the higher band, and float error must not move it below. */
function reachesLimit(quantity: number, limit: number): boolean {
  return quantity >= limit - 1e-9;
}

function calculateQuantities(gas: Gas, chargeKg: number): RuleQuantities {
  return {
    hfcTonnes: (chargeKg * gas.hfcGwp) / 1000,
    hfoKg: chargeKg * gas.hfoMassFraction,
    ozoneDepletingKg: chargeKg * gas.ozoneDepletingMassFraction,
  };
}

function findExemption(
  rule: LeakCheckRule,
  gas: Gas,
  chargeKg: number,
  input: LeakCheckInput,
): Exemption | null {
  if (!input.isHermeticallySealed) return null;
  const quantities = calculateQuantities(gas, chargeKg);
  const isUnderLimit = (name: LeakCheckRule) =>
    !reachesLimit(quantities[name], HERMETIC_LIMITS[name]);

  if (rule === 'ozoneDepletingKg') return isUnderLimit(rule) ? 'hermetic' : null;
  if (isUnderLimit('hfcTonnes') && isUnderLimit('hfoKg')) return 'hermetic';
  return input.isResidential && !reachesLimit(chargeKg, RESIDENTIAL_LIMIT_KG)
    ? 'residential'
    : null;
}

/** One outcome for each rule that covers a component of `gas`, shortest interval first. */
function applyRules(gas: Gas, chargeKg: number, input: LeakCheckInput): RuleOutcome[] {
  const quantities = calculateQuantities(gas, chargeKg);
  const outcomes = LEAK_CHECK_RULES.filter((rule) => quantities[rule] > 0).map((rule) => {
    const bandIndex = BAND_THRESHOLDS[rule].filter((limit) =>
      reachesLimit(quantities[rule], limit),
    ).length;
    const exemption = bandIndex > 0 ? findExemption(rule, gas, chargeKg, input) : null;
    const baseMonths = exemption ? null : BAND_INTERVALS_MONTHS[bandIndex];
    const factor = input.hasLeakDetection && rule !== 'ozoneDepletingKg' ? 2 : 1;
    return { rule, bandIndex, exemption, intervalMonths: baseMonths ? baseMonths * factor : null };
  });

  const getThresholdRatio = ({ rule }: RuleOutcome) => quantities[rule] / BAND_THRESHOLDS[rule][0];
  return outcomes.sort((a, b) =>
    a.intervalMonths === null && b.intervalMonths === null
      ? getThresholdRatio(b) - getThresholdRatio(a)
      : (a.intervalMonths ?? Infinity) - (b.intervalMonths ?? Infinity),
  );
}

function findNextBand(
  gas: Gas,
  chargeKg: number,
  intervalMonths: number | null,
  input: LeakCheckInput,
): LeakCheckAssessment['nextBand'] {
  const quantitiesPerKg = calculateQuantities(gas, 1);
  const boundariesKg = LEAK_CHECK_RULES.flatMap((rule) =>
    [...BAND_THRESHOLDS[rule], HERMETIC_LIMITS[rule]].map((limit) => limit / quantitiesPerKg[rule]),
  )
    .concat(RESIDENTIAL_LIMIT_KG)
    .filter((boundaryKg) => boundaryKg > chargeKg && Number.isFinite(boundaryKg))
    .sort((a, b) => a - b);

  for (const boundaryKg of boundariesKg) {
    const nextMonths = applyRules(gas, boundaryKg, input)[0]?.intervalMonths;
    if (nextMonths && nextMonths < (intervalMonths ?? Infinity)) {
      return { chargeKg: boundaryKg, intervalMonths: nextMonths };
    }
  }
  return null;
}

function assessGas(gas: Gas, chargeKg: number, input: LeakCheckInput): LeakCheckAssessment {
  const outcomes = applyRules(gas, chargeKg, input);
  const [outcome] = outcomes;
  const intervalMonths = outcome?.intervalMonths ?? null;
  const reasonWithoutCheck = outcome ? (outcome.exemption ?? 'belowThreshold') : 'notRegulated';
  return {
    ...calculateQuantities(gas, chargeKg),
    status: intervalMonths === null ? 'notRequired' : 'required',
    intervalMonths,
    reason: intervalMonths === null ? reasonWithoutCheck : 'thresholdReached',
    co2EquivalentTonnes: (chargeKg * gas.gwp) / 1000,
    decidingRule: outcome?.rule ?? null,
    bandIndex: outcome?.bandIndex ?? null,
    nextBand: findNextBand(gas, chargeKg, intervalMonths, input),
    isDetectorMandatory: outcomes.some(
      ({ rule, bandIndex }) => rule !== 'ozoneDepletingKg' && bandIndex === DETECTOR_BAND_INDEX,
    ),
  };
}

/** Counts the gas as an HFC. It may contain HFO, so "no check" needs an exemption that holds anyway. */
function assessUnlistedGas(
  gwp: number,
  chargeKg: number,
  input: LeakCheckInput,
): LeakCheckAssessment {
  const gas = { gwp, hfcGwp: gwp, hfoMassFraction: 0, ozoneDepletingMassFraction: 0 };
  const assessment = assessGas(gas, chargeKg, input);
  const isCertainlyExempt =
    Boolean(assessment.bandIndex) &&
    findExemption('hfoKg', { ...gas, hfoMassFraction: 1 }, chargeKg, input) !== null;
  if (assessment.status === 'required' || isCertainlyExempt) return assessment;

  const { co2EquivalentTonnes, hfcTonnes } = assessment;
  return { ...UNKNOWN_ASSESSMENT, reason: 'unknownComposition', co2EquivalentTonnes, hfcTonnes };
}

/** The statutory leak-check interval of stationary equipment in the EU. */
export function assessLeakCheck(input: LeakCheckInput): LeakCheckAssessment {
  const { refrigerantCode, chargeKg, customGwp } = input;
  if (chargeKg === null || !Number.isFinite(chargeKg) || chargeKg <= 0) {
    return { ...UNKNOWN_ASSESSMENT, reason: 'unknownCharge' };
  }
  const refrigerant = findRefrigerant(refrigerantCode);
  if (refrigerant) return assessGas(refrigerant, chargeKg, input);
  if (typeof customGwp === 'number' && customGwp >= 0)
    return assessUnlistedGas(customGwp, chargeKg, input);
  return { ...UNKNOWN_ASSESSMENT, reason: 'unknownGwp' };
}
