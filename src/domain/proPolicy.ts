import type { ProSource } from './profile';

export const FREE_CUSTOMER_LIMIT = 3;

/** Everything that needs Pro. Anything else is free, including reading restored Pro data. */
export const PRO_FEATURES = ['unlimitedCustomers', 'plans', 'quotes', 'documents'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

export class ProRequiredError extends Error {
  constructor(readonly feature: ProFeature) {
    super(`feature=${feature} requires Pro`);
  }
}

export function isPro(proSource: ProSource): boolean {
  return proSource !== 'none';
}

export function canAddCustomers(
  proSource: ProSource,
  existingCount: number,
  addedCount = 1,
): boolean {
  return isPro(proSource) || addedCount === 0 || existingCount + addedCount <= FREE_CUSTOMER_LIMIT;
}
