import { useEffect, useState } from 'react';

import { STORE_TIMEOUT_MS } from '@Constants/Billing';
import { useServices } from '@Contexts/ServicesContext';

type PriceState =
  { status: 'loading' | 'unavailable' } | { status: 'ready'; localizedPrice: string };

/** A price that arrives after the timeout replaces the `unavailable` state. */
export function useProductPrice(): { price: PriceState; reloadPrice: () => void } {
  const { billing } = useServices();
  const [price, setPrice] = useState<PriceState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(() => setPrice({ status: 'unavailable' }), STORE_TIMEOUT_MS);
    function settlePrice(nextPrice: PriceState): void {
      clearTimeout(timer);
      if (isCurrent) setPrice(nextPrice);
    }

    billing.getProduct().then(
      ({ localizedPrice }) => settlePrice({ status: 'ready', localizedPrice }),
      () => settlePrice({ status: 'unavailable' }),
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [billing, attemptCount]);

  function reloadPrice(): void {
    setPrice({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { price, reloadPrice };
}
