import { MINUTES_PER_DAY } from '@Constants/Time';
import type { IsoDate, Plan, Task } from '@Types/Records';
import type { ChangeContext, PlannedTask, WallClockTime } from '@Types/Schedule';
import { addDays } from '@Utils/dates';

import { getTaskInput, updatePlanTask } from './planChanges';
import { listDayEntries, type Schedule } from './schedule';
import { createTaskRecord, updateTaskRecord } from './taskRecords';
import { crossesMidnight } from './timeSlots';

export type ShiftSkipReason = 'done' | 'imported' | 'midnight' | 'continuation' | 'readOnly';

interface ShiftQuery {
  now: WallClockTime;
  delayMin: number;
  isPro: boolean;
}

export interface ShiftSelection {
  tasks: PlannedTask[];
  /** One element for each remaining task that is skipped. */
  skipReasons: ShiftSkipReason[];
}

function getSkipReason(
  task: PlannedTask,
  { now, delayMin, isPro }: ShiftQuery,
): ShiftSkipReason | undefined {
  if (task.done) return 'done';
  if (task.date !== now.date) return 'continuation';
  if (task.sourceEventId !== undefined) return 'imported';
  if (task.isVirtual && !isPro) return 'readOnly';
  const shiftedSlot = { startMin: task.startMin + delayMin, durationMin: task.durationMin };
  const newlyCrossesMidnight = crossesMidnight(shiftedSlot) && !crossesMidnight(task);
  return newlyCrossesMidnight || shiftedSlot.startMin >= MINUTES_PER_DAY ? 'midnight' : undefined;
}

/** Partitions today's tasks that have not ended into shiftable and skipped ones. */
export function selectShiftableTasks(schedule: Schedule, query: ShiftQuery): ShiftSelection {
  const selection: ShiftSelection = { tasks: [], skipReasons: [] };
  for (const { task, endMin } of listDayEntries(schedule, query.now.date)) {
    if (endMin <= query.now.minuteOfDay) continue;
    const skipReason = getSkipReason(task, query);
    if (skipReason) selection.skipReasons.push(skipReason);
    else selection.tasks.push(task);
  }
  return selection;
}

/** An occurrence among `tasks` changes for its own date only. */
export function shiftPlanTasks(
  plan: Plan,
  tasks: readonly PlannedTask[],
  delayMin: number,
  context: ChangeContext,
): Plan {
  return tasks.reduce((currentPlan, task) => {
    const input = { ...getTaskInput(currentPlan.series, task), startMin: task.startMin + delayMin };
    return updatePlanTask(currentPlan, { task, input, scope: 'single' }, context).plan;
  }, plan);
}

/** Returns the stored tasks of `date` that are neither occurrences nor imported events. */
export function listStandaloneTasks(schedule: Schedule, date: IsoDate): Task[] {
  return (schedule.tasksByDate.get(date) ?? []).filter(
    (task) => task.seriesId === undefined && task.sourceEventId === undefined,
  );
}

export function listIncompleteTasks(schedule: Schedule, date: IsoDate): Task[] {
  return listStandaloneTasks(schedule, date).filter((task) => !task.done);
}

/** Incomplete tasks move to the next date, or to `today` from a past date. */
export function getRescheduleDate(date: IsoDate, today: IsoDate): IsoDate {
  return date < today ? today : addDays(date, 1);
}

export function copyPlanTasks(
  plan: Plan,
  tasks: readonly PlannedTask[],
  date: IsoDate,
  context: ChangeContext,
): Plan {
  const copies = tasks.map((task) => createTaskRecord(task, date, context));
  return { tasks: [...plan.tasks, ...copies], series: plan.series };
}

export function movePlanTasks(
  plan: Plan,
  tasks: readonly Task[],
  date: IsoDate,
  context: ChangeContext,
): Plan {
  const movedTasks = new Set(tasks);
  return {
    tasks: plan.tasks.map((task) =>
      movedTasks.has(task) ? updateTaskRecord(task, { date }, context) : task,
    ),
    series: plan.series,
  };
}
