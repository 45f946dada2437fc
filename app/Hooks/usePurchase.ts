import { useRef, useState } from 'react';

import { STORE_TIMEOUT_MS } from '@Constants/Billing';
import { useServices } from '@Contexts/ServicesContext';
import { usePlannerStore } from '@Contexts/StoreProvider';
import { setProUnlocked } from '@Store/Actions/settingsActions';
import type { StoreOutcome } from '@Types/Billing';

import { useResultHandler } from './useResultHandler';

type StoreCall = 'buy' | 'restore';

interface Purchase {
  /** The call that has neither answered nor timed out. */
  pendingCall: StoreCall | null;
  startCall: (call: StoreCall) => Promise<void>;
}

/** `onOutcome` receives `unavailable` at the timeout, and then the store's answer if one comes. */
export function usePurchase(onOutcome: (outcome: StoreOutcome) => void): Purchase {
  const { billing } = useServices();
  const store = usePlannerStore();
  const handleResult = useResultHandler();
  const [pendingCall, setPendingCall] = useState<StoreCall | null>(null);
  const latestCallId = useRef(0);

  async function callStore(call: StoreCall): Promise<StoreOutcome> {
    if (call === 'buy') return billing.buy();
    return (await billing.restore()) ? 'purchased' : 'notOwned';
  }

  async function startCall(call: StoreCall): Promise<void> {
    if (pendingCall !== null) return;
    latestCallId.current += 1;
    const callId = latestCallId.current;

    function reportOutcome(outcome: StoreOutcome | undefined): void {
      if (callId !== latestCallId.current) return;
      setPendingCall(null);
      if (outcome) onOutcome(outcome);
    }

    setPendingCall(call);
    const timer = setTimeout(() => reportOutcome('unavailable'), STORE_TIMEOUT_MS);
    const outcome = await callStore(call).catch((): StoreOutcome => 'unavailable');
    clearTimeout(timer);
    const hasWriteFailed = outcome === 'purchased' && !handleResult(setProUnlocked(store, true));
    reportOutcome(hasWriteFailed ? undefined : outcome);
  }

  return { pendingCall, startCall };
}
