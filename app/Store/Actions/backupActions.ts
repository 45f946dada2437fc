import type { Backup } from '@Domain/Backup/backupFile';
import type { ActionResult } from '@Types/Schedule';

import { commitData } from '../commit';
import type { PlannerStore } from '../plannerStore';

/** Replaces all data in one transaction. The free limit does not apply, and Pro is unchanged. */
export function restoreBackup(
  store: PlannerStore,
  { tasks, series, themes, settings }: Backup,
): ActionResult {
  return commitData(store, {
    tasks,
    series,
    themes,
    settings: { ...store.getState().settings, ...settings },
  });
}
