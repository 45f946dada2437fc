import { createSchedule } from '@Domain/schedule';
import type { Plan, PlannerData } from '@Types/Records';
import type { ActionResult, ChangeContext } from '@Types/Schedule';

import type { PlannerStore } from './plannerStore';
import { selectIsPro, selectRemainingTaskCount } from './selectors';

const DATA_KEYS = ['tasks', 'series', 'themes', 'settings'] as const;

export interface CommitOptions {
  isUndoable?: boolean;
}

export function createChangeContext(store: PlannerStore): ChangeContext {
  return { generateId: store.system.generateId, timestamp: new Date().toISOString() };
}

/** Persists the keys of `nextData` that changed, and updates the state only if that succeeds. */
export function commitData(
  store: PlannerStore,
  nextData: Partial<PlannerData>,
  { isUndoable = false }: CommitOptions = {},
): ActionResult {
  const state = store.getState();
  const changes = { ...nextData };
  for (const key of DATA_KEYS) {
    if (changes[key] === state[key]) delete changes[key];
  }
  if (!store.repository.writeData(changes)) return 'writeFailed';

  if (changes.tasks || changes.series) {
    const previousPlan = { tasks: state.tasks, series: state.series };
    store.setState({
      ...changes,
      schedule: createSchedule({ ...previousPlan, ...changes }),
      undoSnapshot: isUndoable ? previousPlan : null,
    });
  } else {
    store.setState(changes);
  }
  return 'saved';
}

/** Commits a plan if the user's tier allows it. Only undo and restore add tasks without it. */
export function commitPlan(
  store: PlannerStore,
  { tasks, series }: Plan,
  options?: CommitOptions,
): ActionResult {
  const state = store.getState();
  if (series !== state.series && !selectIsPro(state)) return 'proRequired';
  if (tasks.length - state.tasks.length > selectRemainingTaskCount(state)) return 'limitReached';
  return commitData(store, { tasks, series }, options);
}
