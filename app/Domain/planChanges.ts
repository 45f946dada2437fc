import type { Plan, RecurrenceSeries } from '@Types/Records';
import type { ChangeContext, EditScope, PlanChange, PlannedTask, TaskInput } from '@Types/Schedule';

import { findFirstOccurrence } from './Recurrence/expansion';
import {
  addSeriesWithTask,
  removeFutureOccurrences,
  updateFutureOccurrences,
} from './Recurrence/seriesChanges';
import {
  addException,
  createSeriesRecord,
  findTaskSeries,
  getTaskRecurrence,
} from './Recurrence/seriesRecords';
import { applyTaskInput, extractTemplate, upsertRecord } from './taskRecords';

export interface TaskEdit {
  task: PlannedTask;
  input: TaskInput;
  /** Has no effect on a task that does not repeat. */
  scope: EditScope;
}

/** Returns the input that would leave `task` unchanged. */
export function getTaskInput(allSeries: readonly RecurrenceSeries[], task: PlannedTask): TaskInput {
  return {
    ...extractTemplate(task),
    date: task.date,
    done: task.done,
    recurrence: getTaskRecurrence(allSeries, task),
  };
}

/** Adds a task, or a series if `input.recurrence` is set. */
export function addPlanTask(plan: Plan, input: TaskInput, context: ChangeContext): PlanChange {
  const task = applyTaskInput(undefined, input, context);
  if (!input.recurrence) {
    return { plan: { tasks: [...plan.tasks, task], series: plan.series }, savedTask: task };
  }

  const series = createSeriesRecord(input, input.recurrence, context);
  const firstOccurrence = findFirstOccurrence(series);
  if (input.done || !firstOccurrence) return addSeriesWithTask(plan, series, task);
  return {
    plan: { tasks: plan.tasks, series: [...plan.series, series] },
    savedTask: firstOccurrence,
  };
}

export function updatePlanTask(
  plan: Plan,
  { task, input, scope }: TaskEdit,
  context: ChangeContext,
): PlanChange {
  const series = findTaskSeries(plan.series, task);
  if (series && scope === 'future') {
    return updateFutureOccurrences(plan, { series, occurrence: task, input }, context);
  }

  if (series && task.isVirtual) {
    const savedTask = {
      ...applyTaskInput(undefined, input, context),
      seriesId: series.id,
      occurrenceDate: task.date,
    };
    const nextSeries = upsertRecord(plan.series, addException(series, task.date));
    return { plan: { tasks: [...plan.tasks, savedTask], series: nextSeries }, savedTask };
  }

  const storedTask = plan.tasks.find(({ id }) => id === task.id);
  const savedTask = applyTaskInput(storedTask, input, context);
  if (!series && input.recurrence) {
    return addSeriesWithTask(plan, createSeriesRecord(input, input.recurrence, context), savedTask);
  }
  return { plan: { tasks: upsertRecord(plan.tasks, savedTask), series: plan.series }, savedTask };
}

export function removePlanTask(plan: Plan, task: PlannedTask, scope: EditScope): Plan {
  const series = findTaskSeries(plan.series, task);
  if (series && scope === 'future') return removeFutureOccurrences(plan, series, task);
  if (series && task.isVirtual) {
    return {
      tasks: plan.tasks,
      series: upsertRecord(plan.series, addException(series, task.date)),
    };
  }
  return { tasks: plan.tasks.filter(({ id }) => id !== task.id), series: plan.series };
}
