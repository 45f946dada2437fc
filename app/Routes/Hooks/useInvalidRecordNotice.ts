import { useEffect } from 'react';

import { useDialogs } from '@Contexts/DialogContext';
import { usePlannerStore } from '@Contexts/StoreProvider';
import { acknowledgeInvalidRecords } from '@Store/Actions/settingsActions';

export function useInvalidRecordNotice(): void {
  const store = usePlannerStore();
  const { showNotice } = useDialogs();

  useEffect(() => {
    if (store.getState().invalidRecordCount === 0) return;
    acknowledgeInvalidRecords(store);
    void showNotice({
      title: 'Some saved data could not be read',
      message:
        'It has been set aside on this phone, not deleted, and everything else opened normally. If you have a backup, you can restore it in Settings.',
    });
  }, [store, showNotice]);
}
