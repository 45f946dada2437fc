import { MONTH_NAMES, WEEKDAY_NAMES } from '@Constants/Time';
import type { IsoDate } from '@Types/Records';
import type { DateRange } from '@Types/Schedule';

import { addDays, getDateParts, getWeekday } from './dates';

type NameWidth = 'long' | 'short' | 'narrow';

const NAME_LENGTHS: Record<NameWidth, number> = { long: Infinity, short: 3, narrow: 1 };

function getName(names: readonly string[], index: number, width: NameWidth): string {
  const name = names[index];
  if (name === undefined) {
    throw new RangeError(`index must be between 0 and ${names.length - 1}, received ${index}`);
  }
  return name.slice(0, NAME_LENGTHS[width]);
}

/** `weekday` 0 is Sunday. */
export function getWeekdayName(weekday: number, width: NameWidth = 'long'): string {
  return getName(WEEKDAY_NAMES, weekday, width);
}

/** `month` 1 is January. */
function getMonthName(month: number, width: NameWidth = 'long'): string {
  return getName(MONTH_NAMES, month - 1, width);
}

/** "Wednesday 13" or "Wed 13". */
export function formatWeekdayAndDay(date: IsoDate, width: NameWidth = 'long'): string {
  return `${getWeekdayName(getWeekday(date), width)} ${getDateParts(date).day}`;
}

/** "January 2027" or "Jan 2027". */
export function formatMonthAndYear(date: IsoDate, width: NameWidth = 'long'): string {
  const { year, month } = getDateParts(date);
  return `${getMonthName(month, width)} ${year}`;
}

/** "Wed 13 Jan". */
export function formatShortDate(date: IsoDate): string {
  return `${formatWeekdayAndDay(date, 'short')} ${getMonthName(getDateParts(date).month, 'short')}`;
}

/** "Wednesday 13 January 2027". */
export function formatFullDate(date: IsoDate): string {
  return `${formatWeekdayAndDay(date)} ${formatMonthAndYear(date)}`;
}

/** "Wed 13 Jan", followed by the year if it is not the year of `today`. */
export function formatDate(date: IsoDate, today: IsoDate): string {
  const { year } = getDateParts(date);
  return year === getDateParts(today).year
    ? formatShortDate(date)
    : `${formatShortDate(date)} ${year}`;
}

/** "today", "tomorrow" or "Wed 13 Jan", for use inside a sentence. */
export function formatRelativeDate(date: IsoDate, today: IsoDate): string {
  if (date === today) return 'today';
  return date === addDays(today, 1) ? 'tomorrow' : formatDate(date, today);
}

/** "11 – 17 January" or "28 Dec – 3 Jan", followed by the year if it is not that of `today`. */
export function formatDateRange({ startDate, endDate }: DateRange, today: IsoDate): string {
  const start = getDateParts(startDate);
  const end = getDateParts(endDate);
  const rangeText =
    start.month === end.month
      ? `${start.day} – ${end.day} ${getMonthName(end.month)}`
      : `${start.day} ${getMonthName(start.month, 'short')} – ${end.day} ${getMonthName(end.month, 'short')}`;
  return end.year === getDateParts(today).year ? rangeText : `${rangeText} ${end.year}`;
}
