import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@Constants/Time';
import type { IsoDate } from '@Types/Records';
import type { Interval, WallClockTime } from '@Types/Schedule';
import { addDays } from '@Utils/dates';

import { listDayEntries, type Schedule } from './schedule';

const DEFAULT_SEARCH_START_MIN = 9 * MINUTES_PER_HOUR;

interface FreeHourQuery {
  date: IsoDate;
  durationMin: number;
  now: WallClockTime;
}

function getSearchStart(date: IsoDate, now: WallClockTime): WallClockTime {
  if (date !== now.date) return { date, minuteOfDay: DEFAULT_SEARCH_START_MIN };
  const minuteOfDay = Math.ceil(now.minuteOfDay / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
  return minuteOfDay < MINUTES_PER_DAY
    ? { date, minuteOfDay }
    : { date: addDays(date, 1), minuteOfDay: 0 };
}

function hasOverlap(
  intervals: readonly Interval[],
  startMin: number,
  durationMin: number,
): boolean {
  return intervals.some(
    (interval) => interval.startMin < startMin + durationMin && startMin < interval.endMin,
  );
}

/** Returns the first whole hour at which `durationMin` is free, or else the first hour searched. */
export function findNextFreeHour(
  schedule: Schedule,
  { date, durationMin, now }: FreeHourQuery,
): WallClockTime {
  const searchStart = getSearchStart(date, now);
  const entries = listDayEntries(schedule, searchStart.date);
  const nextDayEntries = listDayEntries(schedule, addDays(searchStart.date, 1));

  for (
    let startMin = searchStart.minuteOfDay;
    startMin < MINUTES_PER_DAY;
    startMin += MINUTES_PER_HOUR
  ) {
    const isOccupied =
      hasOverlap(entries, startMin, durationMin) ||
      hasOverlap(nextDayEntries, startMin - MINUTES_PER_DAY, durationMin);
    if (!isOccupied) return { date: searchStart.date, minuteOfDay: startMin };
  }
  return searchStart;
}
