export type PriceResult =
  { status: 'available'; displayPrice: string } | { status: 'offline' } | { status: 'failed' };

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'offline' | 'failed';

export type RestoreResult =
  'purchased' | 'pending' | 'notOwned' | 'cancelled' | 'offline' | 'failed';

export interface OriginalPurchaseInfo {
  /** ISO instant at which the app itself was first acquired. */
  acquiredAt: string;
  /** `installTime` is Android's first install time, which a reinstall resets. */
  source: 'productionReceipt' | 'sandboxReceipt' | 'installTime';
}

/** `revoked` is an explicit refund. An error or an empty purchase list emits nothing. */
export type EntitlementEvent = 'purchased' | 'revoked';

/** The store's one-time Pro purchase. Store failures are results, not rejections. */
export interface Billing {
  getPrice(): Promise<PriceResult>;
  buy(): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so only the Restore button calls it. */
  restore(): Promise<RestoreResult>;
  /** `null` if the store cannot tell now. */
  getOriginalPurchaseInfo(): Promise<OriginalPurchaseInfo | null>;
  /**
   * Reports purchases that complete later, and the store's state on subscription and on each
   * return to the foreground. Returns the unsubscribe function.
   */
  subscribeToEntitlement(listener: (event: EntitlementEvent) => void): () => void;
}
