import { MINUTES_PER_DAY } from '@Constants/Time';
import type { IsoDate, Plan, Task } from '@Types/Records';
import type { DayEntry, PlannedTask } from '@Types/Schedule';
import { addDays } from '@Utils/dates';

import { type IndexedSeries, indexSeries, listOccurrences } from './Recurrence/expansion';
import { crossesMidnight, getClippedEnd } from './timeSlots';

/** A plan indexed by date, so that reading one day does not scan the history. */
export interface Schedule {
  tasksByDate: ReadonlyMap<IsoDate, readonly Task[]>;
  indexedSeries: readonly IndexedSeries[];
}

export interface TaskTotals {
  taskCount: number;
  doneCount: number;
  plannedMin: number;
  completedMin: number;
}

export function createSchedule({ tasks, series }: Plan): Schedule {
  const tasksByDate = new Map<IsoDate, Task[]>();
  for (const task of tasks) {
    const dateTasks = tasksByDate.get(task.date);
    if (dateTasks) dateTasks.push(task);
    else tasksByDate.set(task.date, [task]);
  }
  return { tasksByDate, indexedSeries: series.map(indexSeries) };
}

/** Returns the stored tasks and virtual occurrences that start on `date`, unsorted. */
export function listDateTasks(schedule: Schedule, date: IsoDate): PlannedTask[] {
  return listOccurrences(schedule.indexedSeries, date).concat(schedule.tasksByDate.get(date) ?? []);
}

function createDayEntry(task: PlannedTask): DayEntry {
  return { task, startMin: task.startMin, endMin: getClippedEnd(task), isContinuation: false };
}

function createContinuation(task: PlannedTask): DayEntry {
  const endMin = task.startMin + task.durationMin - MINUTES_PER_DAY;
  return { task, startMin: 0, endMin, isContinuation: true };
}

// The title is the last sort key so that storing an occurrence does not reorder equal times.
function compareEntries(first: DayEntry, second: DayEntry): number {
  return (
    first.startMin - second.startMin ||
    second.endMin - first.endMin ||
    first.task.title.localeCompare(second.task.title)
  );
}

/** Returns everything that is shown on `date`, continuations included, in chronological order. */
export function listDayEntries(schedule: Schedule, date: IsoDate): DayEntry[] {
  const continuations = listDateTasks(schedule, addDays(date, -1))
    .filter(crossesMidnight)
    .map(createContinuation);
  return continuations
    .concat(listDateTasks(schedule, date).map(createDayEntry))
    .sort(compareEntries);
}

export function calculateTotals(tasks: readonly PlannedTask[]): TaskTotals {
  const totals = { taskCount: tasks.length, doneCount: 0, plannedMin: 0, completedMin: 0 };
  for (const task of tasks) {
    totals.plannedMin += task.durationMin;
    if (task.done) {
      totals.doneCount += 1;
      totals.completedMin += task.durationMin;
    }
  }
  return totals;
}

/** A task counts in full on its own date, so continuations are excluded. */
export function calculateDayTotals(entries: readonly DayEntry[]): TaskTotals {
  return calculateTotals(entries.filter((entry) => !entry.isContinuation).map(({ task }) => task));
}
