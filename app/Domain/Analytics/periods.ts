import { DAYS_PER_WEEK } from '@Constants/Time';
import type { IsoDate } from '@Types/Records';
import type { DateRange } from '@Types/Schedule';
import { formatDate, formatDateRange, formatMonthAndYear } from '@Utils/dateFormat';
import { addDays, addMonths, getMonthRange, getWeekRange } from '@Utils/dates';

const MONTH_TREND_DAY_COUNT = 30;

export type PeriodUnit = 'day' | 'week' | 'month';

/** The day, week or month that contains `date`. */
export interface Period {
  unit: PeriodUnit;
  date: IsoDate;
}

export function getPeriodRange({ unit, date }: Period, firstWeekday: number): DateRange {
  if (unit === 'day') return { startDate: date, endDate: date };
  return unit === 'week' ? getWeekRange(date, firstWeekday) : getMonthRange(date);
}

export function getTrendRange(period: Period, firstWeekday: number): DateRange {
  const { endDate } = getPeriodRange(period, firstWeekday);
  const dayCount = period.unit === 'month' ? MONTH_TREND_DAY_COUNT : DAYS_PER_WEEK;
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function shiftPeriod({ unit, date }: Period, periodCount: number): Period {
  if (unit === 'month') return { unit, date: addMonths(date, periodCount) };
  return { unit, date: addDays(date, periodCount * (unit === 'week' ? DAYS_PER_WEEK : 1)) };
}

export function formatPeriod(period: Period, firstWeekday: number, today: IsoDate): string {
  if (period.unit === 'day') return formatDate(period.date, today);
  if (period.unit === 'month') return formatMonthAndYear(period.date);
  return formatDateRange(getPeriodRange(period, firstWeekday), today);
}
