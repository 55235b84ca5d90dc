import type {
  Billing,
  EntitlementEvent,
  OriginalPurchaseInfo,
  PurchaseResult,
} from '@/device/billing';

export interface FakeBillingState {
  /** What Buy answers. `offline` also applies to the price and to Restore. */
  outcome: PurchaseResult;
  /** Whether the store account already owns Pro. */
  isOwned: boolean;
  originalPurchase: OriginalPurchaseInfo | null;
}

export interface FakeBilling extends Billing {
  state: FakeBillingState;
  /** Completes a pending purchase, or refunds one. */
  emitEntitlement(event: EntitlementEvent): void;
}

export const EARLY_PURCHASE: OriginalPurchaseInfo = {
  acquiredAt: '2026-06-01T09:00:00.000Z',
  source: 'productionReceipt',
};

export function createFakeBilling(initialState: Partial<FakeBillingState> = {}): FakeBilling {
  const state: FakeBillingState = {
    outcome: 'purchased',
    isOwned: false,
    originalPurchase: null,
    ...initialState,
  };
  const listeners = new Set<(event: EntitlementEvent) => void>();
  return {
    state,
    async getPrice() {
      if (state.outcome === 'offline') return { status: 'offline' };
      return { status: 'available', displayPrice: '€39.99' };
    },
    async buy() {
      state.isOwned ||= state.outcome === 'purchased';
      return state.outcome;
    },
    async restore() {
      if (state.outcome === 'offline' || state.outcome === 'failed') return state.outcome;
      return state.isOwned ? 'purchased' : 'notOwned';
    },
    getOriginalPurchaseInfo: async () => state.originalPurchase,
    subscribeToEntitlement(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEntitlement(event) {
      listeners.forEach((listener) => listener(event));
    },
  };
}
