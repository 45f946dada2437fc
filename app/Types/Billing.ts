interface Product {
  id: string;
  localizedPrice: string;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'pending' | 'unavailable';

/** The result of a purchase or a restore. */
export type StoreOutcome = PurchaseResult | 'notOwned';

export interface Billing {
  /** Rejects when the store is unavailable. */
  getProduct: () => Promise<Product>;
  buy: () => Promise<PurchaseResult>;
  /** Resolves to whether Pro is owned. Rejects when the store is unavailable. */
  restore: () => Promise<boolean>;
  /** Reports a deferred purchase (`true`) or a refund (`false`). Returns the unsubscribe function. */
  addEntitlementListener: (listener: (isOwned: boolean) => void) => () => void;
}
