import type { IsoDate, Plan, RecurrenceSeries, Task } from '@Types/Records';
import type { ChangeContext, PlanChange, PlannedTask } from '@Types/Schedule';
import { addDays } from '@Utils/dates';

import { applyTaskInput, extractTemplate, upsertRecord } from '../taskRecords';
import { indexSeries, listOccurrences } from './expansion';
import { createNextPart, type OccurrenceEdit } from './nextPart';
import { addException, getOccurrenceDate, listSeriesParts } from './seriesRecords';

interface SeriesSplit {
  /** The plan without the occurrences, stored or virtual, on or after the split date. */
  earlierPlan: Plan;
  /** The stored occurrences after the split, other than the one that was split at. */
  laterTasks: Task[];
  laterExceptions: IsoDate[];
}

function splitSeries(plan: Plan, series: RecurrenceSeries, occurrence: PlannedTask): SeriesSplit {
  const splitDate = getOccurrenceDate(occurrence);
  const parts = listSeriesParts(plan.series, series);
  const partIds = new Set<string | undefined>(parts.map(({ id }) => id));
  const isLaterTask = (task: Task): boolean =>
    partIds.has(task.seriesId) && getOccurrenceDate(task) >= splitDate;

  const earlierSeries = plan.series.flatMap((part) => {
    const hasEnded = part.endDate !== undefined && part.endDate < splitDate;
    if (!partIds.has(part.id) || (hasEnded && part.startDate < splitDate)) return [part];
    if (part.startDate >= splitDate) return [];
    const exceptions = part.exceptions.filter((date) => date < splitDate);
    return [{ ...part, endDate: addDays(splitDate, -1), exceptions }];
  });

  return {
    earlierPlan: { tasks: plan.tasks.filter((task) => !isLaterTask(task)), series: earlierSeries },
    laterTasks: plan.tasks.filter((task) => isLaterTask(task) && task.id !== occurrence.id),
    laterExceptions: parts.flatMap((part) => part.exceptions).filter((date) => date > splitDate),
  };
}

function detachTask(task: Task): Task {
  return { ...task, seriesId: undefined, occurrenceDate: undefined };
}

/** True for a stored occurrence that equals its virtual one, as after "done" is toggled twice. */
function isUnmodifiedOccurrence(plan: Plan, task: Task): boolean {
  const template = plan.series.find(({ id }) => id === task.seriesId)?.template;
  if (!template || task.done || task.date !== task.occurrenceDate) return false;
  return JSON.stringify(extractTemplate(task)) === JSON.stringify(extractTemplate(template));
}

/** Adds `series` to the plan with `task` as its stored occurrence of `occurrenceDate`. */
export function addSeriesWithTask(
  plan: Plan,
  series: RecurrenceSeries,
  task: Task,
  occurrenceDate: IsoDate = series.startDate,
): PlanChange {
  const savedTask = { ...task, seriesId: series.id, occurrenceDate };
  return {
    plan: {
      tasks: upsertRecord(plan.tasks, savedTask),
      series: [...plan.series, addException(series, occurrenceDate)],
    },
    savedTask,
  };
}

/** Returns the occurrence of `part` on `date`, unless `part` also has one on its start date. */
function findMovedOccurrence(part: RecurrenceSeries, date: IsoDate): PlannedTask | undefined {
  const indexedSeries = [indexSeries(part)];
  const [occurrence] = [part.startDate, date].flatMap((candidateDate) =>
    listOccurrences(indexedSeries, candidateDate),
  );
  return occurrence?.date === date ? occurrence : undefined;
}

/** Applies `edit.input` to its occurrence and to every later one that has no override. */
export function updateFutureOccurrences(
  plan: Plan,
  edit: OccurrenceEdit,
  context: ChangeContext,
): PlanChange {
  const { occurrence, input } = edit;
  const { earlierPlan, laterTasks, laterExceptions } = splitSeries(plan, edit.series, occurrence);
  const storedTask = plan.tasks.find(({ id }) => id === occurrence.id);
  const unmodifiedTasks = laterTasks.filter((task) => isUnmodifiedOccurrence(plan, task));
  const modifiedTasks = laterTasks.filter((task) => !unmodifiedTasks.includes(task));

  if (!input.recurrence) {
    const savedTask = applyTaskInput(storedTask, input, context);
    const tasks = [...earlierPlan.tasks, ...[savedTask, ...modifiedTasks].map(detachTask)];
    return { plan: { tasks, series: earlierPlan.series }, savedTask };
  }

  const regeneratedDates = unmodifiedTasks.map(getOccurrenceDate);
  const hasEarlierPart = listSeriesParts(earlierPlan.series, edit.series).length > 0;
  const nextPart = {
    ...createNextPart(edit, input.recurrence, hasEarlierPart, context),
    exceptions: laterExceptions.filter((date) => !regeneratedDates.includes(date)),
  };
  const tasks = [
    ...earlierPlan.tasks,
    ...modifiedTasks.map((task) => ({ ...task, seriesId: nextPart.id })),
  ];

  const virtualTask = findMovedOccurrence(nextPart, input.date);
  if (!storedTask && !input.done && virtualTask) {
    return {
      plan: { tasks, series: [...earlierPlan.series, nextPart] },
      savedTask: virtualTask,
    };
  }
  const savedTask = applyTaskInput(storedTask, input, context);
  const occurrenceDate = virtualTask?.date ?? nextPart.startDate;
  return addSeriesWithTask(
    { tasks, series: earlierPlan.series },
    nextPart,
    savedTask,
    occurrenceDate,
  );
}

/** Removes `occurrence` and every later one. Later done tasks remain, as plain tasks. */
export function removeFutureOccurrences(
  plan: Plan,
  series: RecurrenceSeries,
  occurrence: PlannedTask,
): Plan {
  const { earlierPlan, laterTasks } = splitSeries(plan, series, occurrence);
  const doneTasks = laterTasks.filter((task) => task.done).map(detachTask);
  return { tasks: [...earlierPlan.tasks, ...doneTasks], series: earlierPlan.series };
}
