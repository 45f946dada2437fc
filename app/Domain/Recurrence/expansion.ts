import type { IsoDate, RecurrenceSeries } from '@Types/Records';
import type { PlannedTask } from '@Types/Schedule';
import { addDays, countDaysInMonth, getDateParts, getWeekday } from '@Utils/dates';

const MONDAY = 1;
const FRIDAY = 5;
/** Every rule matches at least once in this many consecutive days. */
const MAX_PERIOD_DAYS = 31;

/** A series prepared for lookups whose cost does not depend on its age. */
export interface IndexedSeries {
  series: RecurrenceSeries;
  exceptionDates: ReadonlySet<IsoDate>;
}

interface CalendarDay {
  weekday: number;
  dayOfMonth: number;
  daysInMonth: number;
}

export function indexSeries(series: RecurrenceSeries): IndexedSeries {
  return { series, exceptionDates: new Set(series.exceptions) };
}

export function getDayOfMonth(series: RecurrenceSeries): number {
  return series.dayOfMonth ?? getDateParts(series.startDate).day;
}

function matchesRule(series: RecurrenceSeries, day: CalendarDay): boolean {
  switch (series.rule) {
    case 'daily':
      return true;
    case 'weekdays':
      return day.weekday >= MONDAY && day.weekday <= FRIDAY;
    case 'weekly':
      return series.weekdays.includes(day.weekday);
    case 'monthly':
      return day.dayOfMonth === Math.min(getDayOfMonth(series), day.daysInMonth);
  }
}

function createOccurrence({ id, template }: RecurrenceSeries, date: IsoDate): PlannedTask {
  return {
    id: `${id}:${date}`,
    title: template.title,
    startMin: template.startMin,
    durationMin: template.durationMin,
    colorHex: template.colorHex,
    iconKey: template.iconKey,
    notes: template.notes,
    date,
    done: false,
    seriesId: id,
    occurrenceDate: date,
    isVirtual: true,
  };
}

/** Returns the virtual occurrences that start on `date`. */
export function listOccurrences(
  indexedSeries: readonly IndexedSeries[],
  date: IsoDate,
): PlannedTask[] {
  const { year, month, day } = getDateParts(date);
  const calendarDay = {
    weekday: getWeekday(date),
    dayOfMonth: day,
    daysInMonth: countDaysInMonth(year, month),
  };

  const occurrences: PlannedTask[] = [];
  for (const { series, exceptionDates } of indexedSeries) {
    const isActive = date >= series.startDate && date <= (series.endDate ?? date);
    if (isActive && matchesRule(series, calendarDay) && !exceptionDates.has(date)) {
      occurrences.push(createOccurrence(series, date));
    }
  }
  return occurrences;
}

/** Returns the first virtual occurrence within one period of the start of `series`. */
export function findFirstOccurrence(series: RecurrenceSeries): PlannedTask | undefined {
  const indexedSeries = [indexSeries(series)];
  for (let dayOffset = 0; dayOffset < MAX_PERIOD_DAYS; dayOffset++) {
    const [occurrence] = listOccurrences(indexedSeries, addDays(series.startDate, dayOffset));
    if (occurrence) return occurrence;
  }
  return undefined;
}
