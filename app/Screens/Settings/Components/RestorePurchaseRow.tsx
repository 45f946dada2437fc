import type { ReactNode } from 'react';

import { STORE_OUTCOME_MESSAGES } from '@Constants/Billing';
import { usePurchase } from '@Hooks/usePurchase';
import { useToast } from '@Hooks/useToast';
import type { ToastRequest } from '@Store/viewStore';
import type { StoreOutcome } from '@Types/Billing';

import { SettingsRow } from './SettingsRow';

const TOAST_KINDS: Partial<Record<StoreOutcome, ToastRequest['kind']>> = {
  purchased: 'success',
  unavailable: 'error',
};

export function RestorePurchaseRow(): ReactNode {
  const showToast = useToast();
  const { pendingCall, startCall } = usePurchase((outcome) =>
    showToast({ kind: TOAST_KINDS[outcome] ?? 'info', message: STORE_OUTCOME_MESSAGES[outcome] }),
  );
  return (
    <SettingsRow
      icon="refresh"
      label="Restore purchase"
      isBusy={pendingCall !== null}
      onPress={() => startCall('restore')}
    />
  );
}
