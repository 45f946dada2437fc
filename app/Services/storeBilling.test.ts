import { Platform } from 'react-native';

import type { NativePurchase } from '@Types/StoreBillingModule';

import { createStoreBilling } from './storeBilling';

jest.useFakeTimers();

const STORE_ERROR = new Error('Injected fault');

function createBilling(...states: NativePurchase['state'][]) {
  const module = {
    getPrice: jest.fn().mockResolvedValue('9,99 €'),
    purchaseProduct: jest.fn().mockResolvedValue('purchased'),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    listPurchases: jest
      .fn()
      .mockResolvedValue(
        states.map((state) => ({ state, token: `${state}-token`, isAcknowledged: false })),
      ),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  return { module, billing: createStoreBilling(module) };
}

async function collectEntitlements({ billing }: ReturnType<typeof createBilling>) {
  const entitlements: boolean[] = [];
  billing.addEntitlementListener((isOwned) => entitlements.push(isOwned));
  await jest.runAllTimersAsync();
  return entitlements;
}

describe('getProduct', () => {
  it('returns the price as the store formats it', async () => {
    expect(await createBilling().billing.getProduct()).toEqual({
      id: 'dayring_pro_lifetime',
      localizedPrice: '9,99 €',
    });
  });

  it('rejects when the store does not list the product', async () => {
    const { module, billing } = createBilling();
    module.getPrice.mockResolvedValue(null);

    await expect(billing.getProduct()).rejects.toThrow('no product');
  });
});

describe('buy', () => {
  it.each([
    ['purchased', [], 'purchased'],
    ['cancelled', [], 'cancelled'],
    ['pending', [], 'pending'],
    ['failed', [], 'unavailable'],
    ['alreadyOwned', ['purchased'], 'purchased'],
    ['alreadyOwned', ['pending'], 'pending'],
    ['alreadyOwned', [], 'unavailable'],
  ] as const)(
    'maps outcome %s with purchases %j to %s',
    async (outcome, states, expectedResult) => {
      const { module, billing } = createBilling(...states);
      module.purchaseProduct.mockResolvedValue(outcome);

      expect(await billing.buy()).toBe(expectedResult);
    },
  );

  it.each([
    ['purchaseProduct', 'unavailable'],
    ['listPurchases', 'purchased'],
    ['acknowledgePurchase', 'purchased'],
  ] as const)('when %s rejects resolves to %s', async (methodName, expectedResult) => {
    const { module, billing } = createBilling('purchased');
    module[methodName].mockRejectedValue(STORE_ERROR);

    expect(await billing.buy()).toBe(expectedResult);
  });

  it('acknowledges a completed purchase but not a pending one', async () => {
    const { module, billing } = createBilling('purchased', 'pending');

    await billing.buy();

    expect(module.acknowledgePurchase.mock.calls).toEqual([['purchased-token']]);
  });
});

describe('restore', () => {
  it('does not grant a pending purchase', async () => {
    expect(await createBilling('pending').billing.restore()).toBe(false);
  });

  it('finds a purchase even if the sync fails', async () => {
    const { module, billing } = createBilling('purchased');
    module.syncPurchases.mockRejectedValue(STORE_ERROR);

    expect(await billing.restore()).toBe(true);
  });

  it('rejects if the sync fails and there is no purchase', async () => {
    const { module, billing } = createBilling();
    module.syncPurchases.mockRejectedValue(STORE_ERROR);

    await expect(billing.restore()).rejects.toBe(STORE_ERROR);
  });
});

describe('addEntitlementListener', () => {
  it('reports a pending purchase once it completes', async () => {
    const setup = createBilling('pending');
    const entitlements = await collectEntitlements(setup);
    setup.module.listPurchases.mockResolvedValue([{ state: 'purchased' }]);

    const [, emitChange] = setup.module.addListener.mock.lastCall;
    emitChange();
    await jest.runAllTimersAsync();

    expect(entitlements).toEqual([true]);
  });

  it('reports a revoked purchase as a refund', async () => {
    expect(await collectEntitlements(createBilling('revoked'))).toEqual([false]);
  });

  it('reports an empty purchase list as a refund on Android only', async () => {
    expect(await collectEntitlements(createBilling())).toEqual(
      Platform.select({ android: [false], ios: [] }),
    );
  });

  it.each(['getPrice', 'listPurchases'] as const)(
    'reports nothing when %s rejects',
    async (methodName) => {
      const setup = createBilling();
      setup.module[methodName].mockRejectedValue(STORE_ERROR);

      expect(await collectEntitlements(setup)).toEqual([]);
    },
  );
});
