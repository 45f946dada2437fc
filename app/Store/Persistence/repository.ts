import type { PlannerData, Settings } from '@Types/Records';
import type { KeyValueStorage } from '@Types/Services';

import { createRequiredValues, loadData } from './loadData';
import { writeTransaction } from './transaction';

/** Each method returns whether it succeeded. After a failure, the stored data is unchanged. */
export interface Repository {
  writeData: (changes: Partial<PlannerData>) => boolean;
  eraseData: (defaultSettings: Settings) => boolean;
}

interface OpenedRepository {
  repository: Repository;
  data: PlannerData;
  invalidRecordCount: number;
}

export function openRepository(
  storage: KeyValueStorage,
  defaultSettings: Settings,
): OpenedRepository {
  const loadResult = loadData(storage, defaultSettings);
  let { pendingValues } = loadResult;

  function writeData(changes: Partial<PlannerData>): boolean {
    const values = { ...pendingValues };
    for (const [key, value] of Object.entries(changes)) values[key] = JSON.stringify(value);
    try {
      writeTransaction(storage, values);
    } catch {
      return false;
    }
    pendingValues = {};
    return true;
  }

  /** Also rolls back an interrupted transaction. After a failure, the next write retries both. */
  function flushPendingValues(): void {
    writeData({});
  }

  function eraseData(settings: Settings): boolean {
    try {
      storage.clearAll();
    } catch {
      return false;
    }
    pendingValues = createRequiredValues(settings);
    flushPendingValues();
    return true;
  }

  flushPendingValues();
  return {
    repository: { writeData, eraseData },
    data: loadResult.data,
    invalidRecordCount: loadResult.invalidRecordCount,
  };
}
