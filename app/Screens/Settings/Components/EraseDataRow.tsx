import type { ReactNode } from 'react';

import { useDialogs } from '@Contexts/DialogContext';
import { useServices } from '@Contexts/ServicesContext';
import { usePlannerStore } from '@Contexts/StoreProvider';
import { useResultHandler } from '@Hooks/useResultHandler';
import { useToast } from '@Hooks/useToast';
import { eraseAllData } from '@Store/Actions/settingsActions';
import type { ConfirmRequest } from '@Types/Dialogs';

import { useAsyncOperation } from '../Hooks/useAsyncOperation';
import { SettingsRow } from './SettingsRow';

const CONFIRMATIONS: readonly ConfirmRequest[] = [
  {
    title: 'Erase all data?',
    message:
      'This removes every task, theme and setting from this phone. If you bought Pro, Restore purchase brings it back.',
    confirmLabel: 'Erase',
    isDestructive: true,
  },
  {
    title: 'Are you sure?',
    message: 'This cannot be undone. To keep a copy, cancel and export a backup first.',
    confirmLabel: 'Erase everything',
    isDestructive: true,
  },
];

export function EraseDataRow(): ReactNode {
  const { backupFiles } = useServices();
  const store = usePlannerStore();
  const { confirmAction } = useDialogs();
  const handleResult = useResultHandler();
  const showToast = useToast();

  async function requestErase(): Promise<void> {
    for (const confirmation of CONFIRMATIONS) {
      if (!(await confirmAction(confirmation))) return;
    }
    backupFiles.deleteExportedFiles();
    if (handleResult(eraseAllData(store))) showToast({ message: 'All data erased' });
  }

  const [, startErase] = useAsyncOperation(requestErase, 'Could not erase your data');
  return <SettingsRow icon="trash" tone="dangerText" label="Erase all data" onPress={startErase} />;
}
