import { AppState, Platform } from 'react-native';

import type { Billing, PurchaseResult } from '@Types/Billing';
import type { NativePurchase, StoreBillingModule } from '@Types/StoreBillingModule';

const PRO_PRODUCT_ID = 'dayring_pro_lifetime';

function hasState(purchases: readonly NativePurchase[], state: NativePurchase['state']): boolean {
  return purchases.some((purchase) => purchase.state === state);
}

/** Also acknowledges completed purchases. The next call retries a failed acknowledgement. */
async function listPurchases(module: StoreBillingModule): Promise<NativePurchase[]> {
  const purchases = await module.listPurchases(PRO_PRODUCT_ID);
  const unacknowledged = purchases.filter(
    ({ state, isAcknowledged }) => state !== 'pending' && !isAcknowledged,
  );
  void Promise.allSettled(unacknowledged.map(({ token }) => module.acknowledgePurchase(token)));
  return purchases;
}

/** Resolves to `undefined` unless the store confirms either ownership or a refund. */
async function getEntitlement(module: StoreBillingModule): Promise<boolean | undefined> {
  const purchases = await listPurchases(module);
  if (hasState(purchases, 'purchased')) return true;
  if (hasState(purchases, 'revoked')) return false;
  if (Platform.OS !== 'android' || purchases.length > 0) return undefined;

  // An empty list means a refund only if Google Play has just proved to be reachable.
  if ((await module.getPrice(PRO_PRODUCT_ID)) === null) return undefined;
  return (await listPurchases(module)).length === 0 ? false : undefined;
}

async function purchaseProduct(module: StoreBillingModule): Promise<PurchaseResult> {
  const outcome = await module.purchaseProduct(PRO_PRODUCT_ID);
  if (outcome === 'cancelled' || outcome === 'pending') return outcome;
  if (outcome === 'failed') return 'unavailable';

  // A completed purchase counts even if this query, which acknowledges it, fails.
  const purchases = await listPurchases(module).catch(() => []);
  if (outcome === 'purchased' || hasState(purchases, 'purchased')) return 'purchased';
  return hasState(purchases, 'pending') ? 'pending' : 'unavailable';
}

export function createStoreBilling(module: StoreBillingModule): Billing {
  return {
    async getProduct() {
      const localizedPrice = await module.getPrice(PRO_PRODUCT_ID);
      if (localizedPrice === null) {
        throw new Error(`The store has no product with id ${PRO_PRODUCT_ID}`);
      }
      return { id: PRO_PRODUCT_ID, localizedPrice };
    },

    buy: () => purchaseProduct(module).catch(() => 'unavailable'),

    async restore() {
      const [syncResult] = await Promise.allSettled([module.syncPurchases()]);
      if (hasState(await listPurchases(module), 'purchased')) return true;
      // After a failed sync, an empty list does not show that there is nothing to restore.
      if (syncResult.status === 'rejected') throw syncResult.reason;
      return false;
    },

    addEntitlementListener(listener) {
      async function reportEntitlement(): Promise<void> {
        // An error never changes the entitlement; the next foreground checks again.
        const isOwned = await getEntitlement(module).catch(() => undefined);
        if (isOwned !== undefined) listener(isOwned);
      }

      const subscriptions = [
        module.addListener('onPurchasesChanged', () => void reportEntitlement()),
        AppState.addEventListener('change', (status) => {
          if (status === 'active') void reportEntitlement();
        }),
      ];
      void reportEntitlement();
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
