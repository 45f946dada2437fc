import {
  addPlanTask,
  getTaskInput,
  removePlanTask,
  type TaskEdit,
  updatePlanTask,
} from '@Domain/planChanges';
import { extractTemplate } from '@Domain/taskRecords';
import type { IsoDate, TimeSlot } from '@Types/Records';
import type {
  ActionResult,
  EditScope,
  PlannedTask,
  TaskInput,
  TaskReference,
} from '@Types/Schedule';

import { commitData, type CommitOptions, commitPlan, createChangeContext } from '../commit';
import type { PlannerStore } from '../plannerStore';

export interface SaveOutcome {
  result: ActionResult;
  /** Exists in the store only if `result` is `saved`. */
  savedTask: TaskReference;
}

export function addTask(store: PlannerStore, input: TaskInput): SaveOutcome {
  const { plan, savedTask } = addPlanTask(store.getState(), input, createChangeContext(store));
  return { result: commitPlan(store, plan), savedTask };
}

export function updateTask(
  store: PlannerStore,
  edit: TaskEdit,
  options?: CommitOptions,
): SaveOutcome {
  const { plan, savedTask } = updatePlanTask(store.getState(), edit, createChangeContext(store));
  return { result: commitPlan(store, plan, options), savedTask };
}

export function setTaskDone(store: PlannerStore, task: PlannedTask, done: boolean): ActionResult {
  const input = { ...getTaskInput(store.getState().series, task), done };
  return updateTask(store, { task, input, scope: 'single' }).result;
}

/** Moves or resizes `task` on its date. */
export function setTaskSlot(
  store: PlannerStore,
  task: PlannedTask,
  { startMin, durationMin }: TimeSlot,
  scope: EditScope,
): SaveOutcome {
  const input = { ...getTaskInput(store.getState().series, task), startMin, durationMin };
  return updateTask(store, { task, input, scope }, { isUndoable: true });
}

export function duplicateTask(store: PlannerStore, task: PlannedTask, date: IsoDate): ActionResult {
  return addTask(store, { ...extractTemplate(task), date, done: false, recurrence: null }).result;
}

export function deleteTask(store: PlannerStore, task: PlannedTask, scope: EditScope): ActionResult {
  const plan = removePlanTask(store.getState(), task, scope);
  // Stopping a series is the only change to one that does not need Pro.
  return scope === 'future'
    ? commitData(store, plan, { isUndoable: true })
    : commitPlan(store, plan, { isUndoable: true });
}

export function discardUndoSnapshot(store: PlannerStore): void {
  store.setState({ undoSnapshot: null });
}

/** Restores the undo snapshot, without the limit and Pro checks. */
export function undoPlanChange(store: PlannerStore): ActionResult {
  return commitData(store, store.getState().undoSnapshot ?? {});
}
