import { AppState, Platform } from 'react-native';

import { PRO_PRODUCT_ID } from '@/domain/proProduct';

import {
  type PurchasesResponse,
  StoreBilling,
  type StorePurchase,
  type StoreResponse,
} from '../../../modules/store-billing';
import type {
  Billing,
  EntitlementEvent,
  OriginalPurchaseInfo,
  PriceResult,
  PurchaseResult,
  RestoreResult,
} from '../billing';

type Ownership = 'purchased' | 'pending' | 'revoked' | 'none';

const OFFLINE_RESPONSES: StoreResponse[] = [
  'networkError',
  'serviceUnavailable',
  'serviceDisconnected',
];

// A new purchase after a refund leaves both records in the store, so the order matters.
const OWNERSHIP_PRECEDENCE = ['purchased', 'pending', 'revoked'] as const;

const FAILED_RESPONSE: PurchasesResponse = { response: 'error', purchases: [] };

function describeFailure(response: StoreResponse): 'cancelled' | 'offline' | 'failed' {
  if (response === 'cancelled') return 'cancelled';
  return OFFLINE_RESPONSES.includes(response) ? 'offline' : 'failed';
}

/** Acknowledges each paid purchase, which Google Play otherwise refunds after three days. */
function settlePurchases(purchases: StorePurchase[]): Ownership {
  for (const { state, unacknowledgedToken } of purchases) {
    if (state !== 'purchased' || !unacknowledgedToken) continue;
    // A failure delays nothing: each launch and return to the foreground tries again.
    StoreBilling.acknowledgePurchase(unacknowledgedToken).catch(() => undefined);
  }
  const states = purchases.map((purchase) => purchase.state);
  return OWNERSHIP_PRECEDENCE.find((state) => states.includes(state)) ?? 'none';
}

async function queryOwnership(): Promise<{ response: StoreResponse; ownership: Ownership }> {
  const { response, purchases } = await StoreBilling.queryPurchases(PRO_PRODUCT_ID).catch(
    () => FAILED_RESPONSE,
  );
  return { response, ownership: settlePurchases(purchases) };
}

async function getPrice(): Promise<PriceResult> {
  const price = await StoreBilling.queryPrice(PRO_PRODUCT_ID).catch(() => null);
  if (price?.displayPrice) return { status: 'available', displayPrice: price.displayPrice };
  return { status: price && OFFLINE_RESPONSES.includes(price.response) ? 'offline' : 'failed' };
}

async function purchasePro(): Promise<PurchaseResult> {
  const purchase = await StoreBilling.purchaseProduct(PRO_PRODUCT_ID).catch(() => FAILED_RESPONSE);
  if (purchase.response === 'pending') return 'pending';

  const { response, ownership } =
    purchase.response === 'alreadyOwned'
      ? await queryOwnership()
      : { response: purchase.response, ownership: settlePurchases(purchase.purchases) };
  return ownership === 'purchased' || ownership === 'pending'
    ? ownership
    : describeFailure(response);
}

/** Google Play has no sync, and answers from its cache: a price query shows if it is reachable. */
async function contactStore(): Promise<StoreResponse> {
  if (Platform.OS === 'ios') return StoreBilling.syncPurchases();
  return (await StoreBilling.queryPrice(PRO_PRODUCT_ID)).response;
}

async function restore(): Promise<RestoreResult> {
  const storeResponse = await contactStore().catch(() => FAILED_RESPONSE.response);
  const { response, ownership } = await queryOwnership();
  if (ownership === 'purchased' || ownership === 'pending') return ownership;
  const failure = [storeResponse, response].find((candidate) => candidate !== 'ok');
  return failure ? describeFailure(failure) : 'notOwned';
}

async function getOriginalPurchaseInfo(): Promise<OriginalPurchaseInfo | null> {
  const acquisition = await StoreBilling.getAppAcquisition().catch(() => null);
  if (!acquisition) return null;
  const receiptSource =
    acquisition.environment === 'Production' ? 'productionReceipt' : 'sandboxReceipt';
  return {
    acquiredAt: new Date(acquisition.acquiredAtMs).toISOString(),
    source: Platform.OS === 'ios' ? receiptSource : 'installTime',
  };
}

function subscribeToEntitlement(listener: (event: EntitlementEvent) => void): () => void {
  let latestQueryNumber = 0;

  async function reportOwnership() {
    const queryNumber = ++latestQueryNumber;
    const { ownership } = await queryOwnership();
    if (queryNumber !== latestQueryNumber) return;
    if (ownership === 'purchased' || ownership === 'revoked') listener(ownership);
  }

  const subscriptions = [
    StoreBilling.addListener('onPurchasesUpdated', () => void reportOwnership()),
    // Neither store reports a refund or a payment that happened while the app was suspended.
    AppState.addEventListener('change', (state) => {
      if (state === 'active') void reportOwnership();
    }),
  ];
  void reportOwnership();

  return () => {
    // Discards the answer to a query in flight.
    latestQueryNumber += 1;
    subscriptions.forEach((subscription) => subscription.remove());
  };
}

export function createBilling(): Billing {
  let activePurchase: Promise<PurchaseResult> | null = null;
  return {
    getPrice,
    buy() {
      activePurchase ??= purchasePro().finally(() => {
        activePurchase = null;
      });
      return activePurchase;
    },
    restore,
    getOriginalPurchaseInfo,
    subscribeToEntitlement,
  };
}
