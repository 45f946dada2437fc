import type { StoreOutcome } from '@Types/Billing';

export const STORE_TIMEOUT_MS = 15_000;

export const STORE_OUTCOME_MESSAGES: Record<StoreOutcome, string> = {
  purchased: 'Dayring Pro is unlocked',
  cancelled: 'Purchase cancelled. You have not been charged.',
  pending: 'Purchase pending. Pro unlocks as soon as the payment is approved.',
  unavailable: 'Store unavailable, try again',
  notOwned: 'No purchase to restore on this store account',
};
