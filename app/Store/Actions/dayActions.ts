import {
  copyPlanTasks,
  listIncompleteTasks,
  listStandaloneTasks,
  movePlanTasks,
  selectShiftableTasks,
  shiftPlanTasks,
  type ShiftSelection,
} from '@Domain/dayChanges';
import type { IsoDate } from '@Types/Records';
import type { ActionResult, WallClockTime } from '@Types/Schedule';

import { commitPlan, createChangeContext } from '../commit';
import type { PlannerStore } from '../plannerStore';
import { selectIsPro } from '../selectors';

interface ShiftOutcome extends ShiftSelection {
  result: ActionResult;
}

/** Writes nothing if no task can shift. */
export function shiftRemainingTasks(
  store: PlannerStore,
  now: WallClockTime,
  delayMin: number,
): ShiftOutcome {
  const state = store.getState();
  const selection = selectShiftableTasks(state.schedule, {
    now,
    delayMin,
    isPro: selectIsPro(state),
  });
  if (selection.tasks.length === 0) return { ...selection, result: 'saved' };
  const plan = shiftPlanTasks(state, selection.tasks, delayMin, createChangeContext(store));
  return { ...selection, result: commitPlan(store, plan, { isUndoable: true }) };
}

export function copyDayTasks(
  store: PlannerStore,
  sourceDate: IsoDate,
  targetDate: IsoDate,
): ActionResult {
  const state = store.getState();
  const tasks = listStandaloneTasks(state.schedule, sourceDate);
  return commitPlan(store, copyPlanTasks(state, tasks, targetDate, createChangeContext(store)), {
    isUndoable: true,
  });
}

export function rescheduleIncompleteTasks(
  store: PlannerStore,
  sourceDate: IsoDate,
  targetDate: IsoDate,
): ActionResult {
  const state = store.getState();
  const tasks = listIncompleteTasks(state.schedule, sourceDate);
  return commitPlan(store, movePlanTasks(state, tasks, targetDate, createChangeContext(store)), {
    isUndoable: true,
  });
}
