type NativePurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'alreadyOwned' | 'failed';

export interface NativePurchase {
  token: string;
  /** Only the App Store reports `revoked`; Google Play omits a refunded purchase. */
  state: 'purchased' | 'pending' | 'revoked';
  isAcknowledged: boolean;
}

/** The contract of `modules/store-billing`. Each method rejects when its store call fails. */
export interface StoreBillingModule {
  /** Resolves to `null` if the store does not list `productId`. */
  getPrice: (productId: string) => Promise<string | null>;
  purchaseProduct: (productId: string) => Promise<NativePurchaseOutcome>;
  /** Refreshes the store's local records. On iOS it may ask the user to sign in. */
  syncPurchases: () => Promise<void>;
  listPurchases: (productId: string) => Promise<NativePurchase[]>;
  acknowledgePurchase: (token: string) => Promise<void>;
  addListener: (eventName: 'onPurchasesChanged', listener: () => void) => { remove: () => void };
}
