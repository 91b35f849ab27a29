export interface BillingStatus {
  isPremium: boolean;
  /** False when no store is connected: nothing can be bought or restored. */
  isStoreAvailable: boolean;
  /** The store's localized price and period, or null without a store. */
  priceLabel: string | null;
}

type BillingFailure = 'refused' | 'timeout' | 'unavailable';

export class BillingError extends Error {
  override name = 'BillingError';

  constructor(readonly reason: BillingFailure) {
    super(`The store operation failed with reason "${reason}"`);
  }
}

/** Only the server makes a user premium: a store reports its purchases to the server. */
export interface BillingService {
  getStatus: () => Promise<BillingStatus>;
  /** Resolves with the new status, or rejects with a BillingError and leaves the user free. */
  purchase: () => Promise<BillingStatus>;
  /** Resolves with `isPremium: false` when there is nothing to restore. */
  restore: () => Promise<BillingStatus>;
  /** Returns the unsubscribe function. */
  onStatusChange: (listener: (status: BillingStatus) => void) => () => void;
}
