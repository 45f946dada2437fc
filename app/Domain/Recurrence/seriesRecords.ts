import type { IsoDate, RecurrencePattern, RecurrenceSeries } from '@Types/Records';
import type { ChangeContext, PlannedTask, TaskInput } from '@Types/Schedule';
import { getDateParts } from '@Utils/dates';

import { extractTemplate } from '../taskRecords';

export function getRootSeriesId(series: RecurrenceSeries): string {
  return series.rootSeriesId ?? series.id;
}

export function getOccurrenceDate(task: PlannedTask): IsoDate {
  return task.occurrenceDate ?? task.date;
}

/** Returns `undefined` for a task that does not repeat. */
export function findTaskSeries(
  allSeries: readonly RecurrenceSeries[],
  task: PlannedTask,
): RecurrenceSeries | undefined {
  return allSeries.find(({ id }) => id === task.seriesId);
}

/** Returns every series that shares the root of `series`, itself included. */
export function listSeriesParts(
  allSeries: readonly RecurrenceSeries[],
  series: RecurrenceSeries,
): RecurrenceSeries[] {
  return allSeries.filter((part) => getRootSeriesId(part) === getRootSeriesId(series));
}

/**
 * Returns the pattern that `task` repeats with. `endDate` comes from the last part of the series,
 * because the end date of an earlier part only marks a split.
 */
export function getTaskRecurrence(
  allSeries: readonly RecurrenceSeries[],
  task: PlannedTask,
): RecurrencePattern | null {
  const series = findTaskSeries(allSeries, task);
  if (!series) return null;
  const lastPart = listSeriesParts(allSeries, series).reduce((latest, part) =>
    part.startDate > latest.startDate ? part : latest,
  );
  return { rule: series.rule, weekdays: series.weekdays, endDate: lastPart.endDate };
}

/** Returns a series that starts on `input.date`. */
export function createSeriesRecord(
  input: TaskInput,
  { rule, weekdays, endDate }: RecurrencePattern,
  context: ChangeContext,
): RecurrenceSeries {
  const id = context.generateId();
  return {
    id,
    rootSeriesId: id,
    rule,
    weekdays: rule === 'weekly' ? weekdays : [],
    dayOfMonth: rule === 'monthly' ? getDateParts(input.date).day : undefined,
    startDate: input.date,
    endDate,
    template: extractTemplate(input),
    exceptions: [],
  };
}

export function addException(series: RecurrenceSeries, date: IsoDate): RecurrenceSeries {
  if (series.exceptions.includes(date)) return series;
  return { ...series, exceptions: [...series.exceptions, date] };
}
