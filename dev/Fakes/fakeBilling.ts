import { STORE_TIMEOUT_MS } from '@Constants/Billing';
import type { Billing } from '@Types/Billing';

const LATE_RESPONSE_DELAY_MS = STORE_TIMEOUT_MS + 5000;

/** `timeout` never answers any call; `late` answers a purchase or restore after the timeout. */
export const BILLING_MODES = ['succeed', 'cancel', 'pending', 'fail', 'timeout', 'late'] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

export interface FakeBilling extends Billing {
  setMode: (mode: BillingMode) => void;
  /** Completes a pending purchase (`true`) or issues a refund (`false`). */
  emitEntitlement: (isOwned: boolean) => void;
}

export function createFakeBilling(
  initialMode: BillingMode = 'succeed',
  isInitiallyOwned = false,
): FakeBilling {
  let mode = initialMode;
  let isOwned = isInitiallyOwned;
  const listeners = new Set<(isOwned: boolean) => void>();

  async function connectToStore(): Promise<void> {
    if (mode === 'fail') throw new Error('Fake billing is in mode "fail"');
    if (mode === 'timeout') await new Promise(() => undefined);
  }

  async function waitForTransaction(): Promise<void> {
    await connectToStore();
    if (mode === 'late') {
      await new Promise((resolve) => setTimeout(resolve, LATE_RESPONSE_DELAY_MS));
    }
  }

  return {
    async getProduct() {
      await connectToStore();
      return { id: 'fake_pro', localizedPrice: '$9.99' };
    },
    async buy() {
      if (mode === 'fail') return 'unavailable';
      await waitForTransaction();
      if (mode === 'cancel') return 'cancelled';
      if (mode === 'pending') return 'pending';
      isOwned = true;
      return 'purchased';
    },
    async restore() {
      await waitForTransaction();
      return isOwned;
    },
    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setMode(nextMode) {
      mode = nextMode;
    },
    emitEntitlement(isNowOwned) {
      isOwned = isNowOwned;
      listeners.forEach((listener) => listener(isOwned));
    },
  };
}
