import type { ReactNode } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { usePlannerStore, useViewState } from '@Contexts/StoreProvider';
import { serializeBackup } from '@Domain/Backup/backupFile';

import { useAsyncOperation } from '../Hooks/useAsyncOperation';
import { SettingsRow } from './SettingsRow';

/** Shows no success message, because the share sheet does not report a cancellation. */
export function ExportBackupRow(): ReactNode {
  const { backupFiles } = useServices();
  const store = usePlannerStore();
  const today = useViewState((state) => state.today);
  const [isBusy, exportBackup] = useAsyncOperation(
    () =>
      backupFiles.shareFile(
        `dayring-backup-${today}.json`,
        serializeBackup(store.getState(), new Date()),
      ),
    'Could not export the backup',
  );

  return (
    <SettingsRow
      icon="share-outline"
      label="Export backup"
      isBusy={isBusy}
      onPress={exportBackup}
    />
  );
}
