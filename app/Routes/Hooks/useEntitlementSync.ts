import { useEffect } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { usePlannerStore, useViewStore } from '@Contexts/StoreProvider';
import { setProUnlocked } from '@Store/Actions/settingsActions';
import { SAVE_FAILED_TOAST, setToast } from '@Store/Actions/toastActions';
import { selectIsPro } from '@Store/selectors';

/** Applies deferred purchases and refunds that the store reports. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const store = usePlannerStore();
  const viewStore = useViewStore();

  useEffect(
    () =>
      billing.addEntitlementListener((isOwned) => {
        if (isOwned === selectIsPro(store.getState())) return;
        if (setProUnlocked(store, isOwned) === 'writeFailed') {
          setToast(viewStore, SAVE_FAILED_TOAST);
        }
      }),
    [billing, store, viewStore],
  );
}
