import { getProfile, updateProfile } from '@/database/profile';
import type {
  EntitlementEvent,
  OriginalPurchaseInfo,
  PurchaseResult,
  RestoreResult,
} from '@/device/billing';
import { FIRST_RELEASE_DATE, PRO_RELEASE_DATE } from '@/domain/proProduct';
import type { ProSource } from '@/domain/profile';

import type { ServiceContext } from './serviceContext';

function isEarlyPurchase({ acquiredAt, source }: OriginalPurchaseInfo): boolean {
  // Apple's sandbox, which App Review uses, always reports 2013.
  if (source === 'sandboxReceipt') return false;
  // An install time follows the phone's clock, so a date before the first release is wrong.
  if (source === 'installTime' && acquiredAt < FIRST_RELEASE_DATE) return false;
  return acquiredAt < PRO_RELEASE_DATE;
}

/** Legacy Pro is permanent: no store event replaces it. */
function storeProSource({ database }: ServiceContext, proSource: ProSource): Promise<void> {
  return database.runTransaction(async (session) => {
    const storedSource = (await getProfile(session)).proSource;
    if (storedSource === 'legacy' || storedSource === proSource) return;
    await updateProfile(session, { proSource });
  });
}

export function applyEntitlementEvent(
  context: ServiceContext,
  event: EntitlementEvent,
): Promise<void> {
  return storeProSource(context, event === 'purchased' ? 'purchase' : 'none');
}

/** Grants Pro to someone who bought the paid app. Resolves whether the user is such a buyer. */
export async function unlockLegacyPro(context: ServiceContext): Promise<boolean> {
  if ((await getProfile(context.database)).proSource === 'legacy') return true;
  const purchaseInfo = await context.device.billing.getOriginalPurchaseInfo();
  if (!purchaseInfo || !isEarlyPurchase(purchaseInfo)) return false;
  await storeProSource(context, 'legacy');
  return true;
}

export async function buyPro(context: ServiceContext): Promise<PurchaseResult> {
  const result = await context.device.billing.buy();
  if (result === 'purchased') await storeProSource(context, 'purchase');
  return result;
}

export async function restorePro(context: ServiceContext): Promise<RestoreResult> {
  const result = await context.device.billing.restore();
  if (result === 'purchased') await storeProSource(context, 'purchase');
  // Restore signs the user in to the store, so a receipt that launch could not read may be there.
  if (result === 'notOwned' && (await unlockLegacyPro(context))) return 'purchased';
  return result;
}
