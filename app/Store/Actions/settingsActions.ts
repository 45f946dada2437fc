import { createDefaultData } from '@Domain/defaultData';
import { createSchedule } from '@Domain/schedule';
import type { Settings } from '@Types/Records';
import type { ActionResult } from '@Types/Schedule';

import { commitData } from '../commit';
import type { PlannerStore } from '../plannerStore';

export function updateSettings(store: PlannerStore, changes: Partial<Settings>): ActionResult {
  return commitData(store, { settings: { ...store.getState().settings, ...changes } });
}

export function setProUnlocked(store: PlannerStore, proUnlocked: boolean): ActionResult {
  return updateSettings(store, {
    proUnlocked,
    proVerifiedAt: proUnlocked ? new Date().toISOString() : undefined,
  });
}

export function eraseAllData(store: PlannerStore): ActionResult {
  const data = createDefaultData(store.system.getLocaleSettings().use24h);
  if (!store.repository.eraseData(data.settings)) return 'writeFailed';
  store.setState({ ...data, schedule: createSchedule(data), undoSnapshot: null });
  return 'saved';
}

export function acknowledgeInvalidRecords(store: PlannerStore): void {
  store.setState({ invalidRecordCount: 0 });
}
