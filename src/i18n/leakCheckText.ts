import type { LeakCheckAssessment } from '@/domain/leakCheck';
import type { LeakCheckRule } from '@/domain/leakCheckRules';

import type { Formats } from './formats';
import type { Translate } from './index';

/** The law's own units, whatever the user's mass unit. */
export const RULE_UNITS: Record<LeakCheckRule, string> = {
  hfcTonnes: 't',
  hfoKg: 'kg',
  ozoneDepletingKg: 'kg',
};

export function formatRuleQuantity(
  rule: LeakCheckRule,
  quantity: number,
  formats: Formats,
): string {
  const digits =
    rule === 'hfcTonnes' ? formats.formatNumber(quantity, 1) : formats.formatQuantity(quantity, 2);
  return `${digits}\u00a0${RULE_UNITS[rule]}`;
}

/** "Leak check every 12 months", "No statutory leak check" or "Cannot calculate". */
export function describeLeakCheckStatus(assessment: LeakCheckAssessment, t: Translate): string {
  return t(`fgas.status.${assessment.status}`, { months: assessment.intervalMonths });
}

/** The rule that decided the interval, or why there is none. */
export function describeLeakCheckReason(
  assessment: LeakCheckAssessment,
  hasLeakDetection: boolean,
  t: Translate,
  formats: Formats,
): string {
  const { reason, decidingRule } = assessment;
  if (reason !== 'thresholdReached') return t(`fgas.reason.${reason}`);
  const rule = decidingRule ?? 'hfcTonnes';
  const ruleText = t(`fgas.rule.${rule}`, {
    quantity: formatRuleQuantity(rule, assessment[rule], formats),
  });
  const isDoubled = hasLeakDetection && rule !== 'ozoneDepletingKg';
  return isDoubled ? `${ruleText} ${t('fgas.doubled')}` : ruleText;
}

export function getRegulationName({ decidingRule }: LeakCheckAssessment, t: Translate): string {
  return t(decidingRule === 'ozoneDepletingKg' ? 'fgas.ozoneRegulation' : 'fgas.regulation');
}
