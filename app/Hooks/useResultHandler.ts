import { usePlannerStore } from '@Contexts/StoreProvider';
import { SAVE_FAILED_TOAST } from '@Store/Actions/toastActions';
import type { ToastRequest } from '@Store/viewStore';
import type { PaywallReason } from '@Types/Navigation';
import type { ActionResult } from '@Types/Schedule';

import { useRootNavigation } from './useRootNavigation';
import { useToast } from './useToast';

interface ResultOptions {
  /** The Paywall's reason for `proRequired`. Defaults to `recurrence`. */
  proReason?: PaywallReason;
  /** Shown with an Undo button for `saved`. */
  undoToast?: ToastRequest;
}

/** Returns `handleResult`, which reports an action's result and returns whether it was `saved`. */
export function useResultHandler(): (result: ActionResult, options?: ResultOptions) => boolean {
  const store = usePlannerStore();
  const navigation = useRootNavigation();
  const showToast = useToast();

  return (result, { proReason = 'recurrence', undoToast } = {}) => {
    switch (result) {
      case 'saved':
        if (undoToast) showToast({ ...undoToast, undoSnapshot: store.getState().undoSnapshot });
        return true;
      case 'limitReached':
        navigation.navigate('Paywall', { reason: 'taskLimit' });
        return false;
      case 'proRequired':
        navigation.navigate('Paywall', { reason: proReason });
        return false;
      case 'writeFailed':
        showToast(SAVE_FAILED_TOAST);
        return false;
    }
  };
}
