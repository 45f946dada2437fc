import type { ReactNode } from 'react';

import { useDialogs } from '@Contexts/DialogContext';
import { useServices } from '@Contexts/ServicesContext';
import { usePlannerStore } from '@Contexts/StoreProvider';
import { MAX_BACKUP_BYTE_COUNT, OVERSIZED_BACKUP_ERROR } from '@Domain/Backup/backupFile';
import { parseBackup } from '@Domain/Backup/parseBackup';
import { useResultHandler } from '@Hooks/useResultHandler';
import { useToast } from '@Hooks/useToast';
import { restoreBackup } from '@Store/Actions/backupActions';

import { useAsyncOperation } from '../Hooks/useAsyncOperation';
import { RestoreDialog } from './RestoreDialog';
import { SettingsRow } from './SettingsRow';

export function RestoreBackupRow(): ReactNode {
  const { backupFiles } = useServices();
  const store = usePlannerStore();
  const { openDialog, showNotice } = useDialogs();
  const handleResult = useResultHandler();
  const showToast = useToast();

  function reportRejection(cause: string): Promise<undefined> {
    return showNotice({ title: 'Could not restore', message: `${cause} Nothing was changed.` });
  }

  async function restoreFromFile(): Promise<void> {
    const file = await backupFiles.pickFile(MAX_BACKUP_BYTE_COUNT);
    if (file.status === 'cancelled') return;
    if (file.status === 'tooLarge') return reportRejection(OVERSIZED_BACKUP_ERROR);
    const { backup, error } = parseBackup(file.text);
    if (!backup) return reportRejection(error);

    const isConfirmed = await openDialog<true>((props) => (
      <RestoreDialog backup={backup} {...props} />
    ));
    if (isConfirmed && handleResult(restoreBackup(store, backup))) {
      showToast({ message: 'Backup restored' });
    }
  }

  const [isBusy, startRestore] = useAsyncOperation(restoreFromFile, 'Could not read that file');
  return (
    <SettingsRow
      icon="folder-open"
      label="Restore from backup"
      isBusy={isBusy}
      onPress={startRestore}
    />
  );
}
