import {
  DAYS_PER_WEEK,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from '@Constants/Time';
import type { IsoDate } from '@Types/Records';
import type { DateRange, WallClockTime } from '@Types/Schedule';

import { createRange, wrapNumber } from './numbers';

// `Date` parses `YYYY-MM-DD` as UTC midnight, so the arithmetic here has no daylight saving.
const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;
const ISO_DATE_PATTERN = /^[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const MIN_DAYS_IN_MONTH = 28;

interface DateParts {
  year: number;
  /** 1 is January. */
  month: number;
  day: number;
}

/** A `month` or `day` outside its range carries into the next larger unit. */
function createDate(year: number, month: number, day: number): IsoDate {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function getDateParts(date: IsoDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8)),
  };
}

export function isValidDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) return false;
  const { year, month, day } = getDateParts(text);
  return day <= MIN_DAYS_IN_MONTH || day <= countDaysInMonth(year, month);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  const { year, month, day } = getDateParts(date);
  return createDate(year, month, day + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Uses the last day of the month if `day` exceeds it. */
export function createClampedDate(year: number, month: number, day: number): IsoDate {
  return createDate(year, month, Math.min(day, countDaysInMonth(year, month)));
}

export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  const { year, month, day } = getDateParts(date);
  return createClampedDate(year, month + monthCount, day);
}

/** 0 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the seven weekday numbers in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return createRange(DAYS_PER_WEEK).map((offset) => (firstWeekday + offset) % DAYS_PER_WEEK);
}

export function getWeekRange(date: IsoDate, firstWeekday: number): DateRange {
  const startDate = addDays(date, -wrapNumber(getWeekday(date) - firstWeekday, DAYS_PER_WEEK));
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(date: IsoDate): DateRange {
  const { year, month } = getDateParts(date);
  return { startDate: createDate(year, month, 1), endDate: createDate(year, month + 1, 0) };
}

export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return createRange(dayCount).map((offset) => addDays(startDate, offset));
}

/** Returns the whole weeks that cover the month of `date`, each as seven dates. */
export function listMonthWeeks(date: IsoDate, firstWeekday: number): IsoDate[][] {
  const month = getMonthRange(date);
  const dates = listDates({
    startDate: getWeekRange(month.startDate, firstWeekday).startDate,
    endDate: getWeekRange(month.endDate, firstWeekday).endDate,
  });
  return createRange(dates.length / DAYS_PER_WEEK).map((weekIndex) =>
    dates.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}

/** Reads `instant` in the device's time zone. */
export function convertToWallClock(instant: Date): WallClockTime {
  return {
    date: createDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate()),
    minuteOfDay: instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes(),
  };
}

/** A time that daylight saving skips resolves to the same offset after the transition. */
export function convertToInstant({ date, minuteOfDay }: WallClockTime): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 0, minuteOfDay);
}
