import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultData } from '@Domain/defaultData';
import { createSchedule, type Schedule } from '@Domain/schedule';
import type { Plan, PlannerData } from '@Types/Records';
import type { KeyValueStorage, SystemService } from '@Types/Services';

import { openRepository, type Repository } from './Persistence/repository';

type StoreSystem = Pick<SystemService, 'generateId' | 'getLocaleSettings'>;

export interface PlannerState extends PlannerData {
  /** The index of `tasks` and `series`. */
  schedule: Schedule;
  /** The plan before the latest change, if that change can be undone. */
  undoSnapshot: Plan | null;
  /** Records that were unreadable at launch and that the user has not been told about. */
  invalidRecordCount: number;
}

/** The persisted data. The functions in `Actions/` change it. */
export interface PlannerStore extends StoreApi<PlannerState> {
  repository: Repository;
  system: StoreSystem;
}

export function createPlannerStore(storage: KeyValueStorage, system: StoreSystem): PlannerStore {
  const defaultData = createDefaultData(system.getLocaleSettings().use24h);
  const { repository, data, invalidRecordCount } = openRepository(storage, defaultData.settings);
  const store = createStore<PlannerState>(() => ({
    ...data,
    schedule: createSchedule(data),
    undoSnapshot: null,
    invalidRecordCount,
  }));
  return { ...store, repository, system };
}
