import { DAYS_PER_WEEK } from '@Constants/Time';
import type { IsoDate, RecurrencePattern, RecurrenceSeries, TaskTemplate } from '@Types/Records';
import type { ChangeContext, PlannedTask, TaskInput } from '@Types/Schedule';
import { countDaysBetween, getWeekday } from '@Utils/dates';

import { getDayOfMonth } from './expansion';
import { createSeriesRecord, getOccurrenceDate, getRootSeriesId } from './seriesRecords';

export interface OccurrenceEdit {
  series: RecurrenceSeries;
  occurrence: PlannedTask;
  input: TaskInput;
}

/** Applies only the differences between `before` and `after`, so overrides do not propagate. */
function mergeTemplate(
  base: TaskTemplate,
  before: TaskTemplate,
  after: TaskTemplate,
): TaskTemplate {
  function getField<Key extends keyof TaskTemplate>(key: Key): TaskTemplate[Key] {
    return after[key] === before[key] ? base[key] : after[key];
  }
  return {
    title: getField('title'),
    startMin: getField('startMin'),
    durationMin: getField('durationMin'),
    colorHex: getField('colorHex'),
    iconKey: getField('iconKey'),
    notes: getField('notes'),
  };
}

/** Unless the user edited `weekdays`, a new date replaces the occurrence's weekday among them. */
function moveWeekday({ series, occurrence, input }: OccurrenceEdit, weekdays: number[]): number[] {
  const isPatternEdited = weekdays.join() !== series.weekdays.join();
  const newWeekday = getWeekday(input.date);
  if (isPatternEdited || input.date === occurrence.date || weekdays.includes(newWeekday)) {
    return weekdays;
  }
  const originalWeekday = [getOccurrenceDate(occurrence), occurrence.date]
    .map(getWeekday)
    .find((weekday) => weekdays.includes(weekday));
  return weekdays.map((weekday) => (weekday === originalWeekday ? newWeekday : weekday)).sort();
}

/** Moving the first occurrence, or postponing one by a week or more, moves the start. */
function getStartDate({ occurrence, input }: OccurrenceEdit, hasEarlierPart: boolean): IsoDate {
  const splitDate = getOccurrenceDate(occurrence);
  if (input.date === occurrence.date) return splitDate;
  const isPostponed = countDaysBetween(splitDate, input.date) >= DAYS_PER_WEEK;
  return isPostponed || !hasEarlierPart ? input.date : splitDate;
}

/** Returns the series that continues `edit.series` from the edited occurrence onward. */
export function createNextPart(
  edit: OccurrenceEdit,
  recurrence: RecurrencePattern,
  hasEarlierPart: boolean,
  context: ChangeContext,
): RecurrenceSeries {
  const { series, occurrence, input } = edit;
  const part = createSeriesRecord(input, recurrence, context);
  const weekdays = moveWeekday(edit, part.weekdays);
  const keepsDayOfMonth =
    input.date === occurrence.date && series.rule === 'monthly' && part.rule === 'monthly';
  return {
    ...part,
    rootSeriesId: getRootSeriesId(series),
    weekdays,
    dayOfMonth: keepsDayOfMonth ? getDayOfMonth(series) : part.dayOfMonth,
    startDate: getStartDate(edit, hasEarlierPart),
    template: mergeTemplate(series.template, occurrence, input),
  };
}
