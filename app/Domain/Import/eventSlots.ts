import { MIN_DURATION_MINUTES } from '@Constants/Limits';
import { MINUTES_PER_DAY } from '@Constants/Time';
import type { CalendarEvent } from '@Types/Calendar';
import type { IsoDate, TimeSlot } from '@Types/Records';
import type { DateRange } from '@Types/Schedule';
import { addDays, convertToWallClock, countDaysBetween, listDates } from '@Utils/dates';

export interface DatedSlot extends TimeSlot {
  date: IsoDate;
}

/** Returns the wall-clock minutes from the start of `originDate` to `instant`. */
function getMinuteOffset(originDate: IsoDate, instant: string): number {
  const { date, minuteOfDay } = convertToWallClock(new Date(instant));
  return countDaysBetween(originDate, date) * MINUTES_PER_DAY + minuteOfDay;
}

function createDatedSlot(originDate: IsoDate, startOffset: number, endOffset: number): DatedSlot {
  const dayOffset = Math.floor(startOffset / MINUTES_PER_DAY);
  return {
    date: addDays(originDate, dayOffset),
    startMin: startOffset - dayOffset * MINUTES_PER_DAY,
    durationMin: Math.max(endOffset - startOffset, MIN_DURATION_MINUTES),
  };
}

/**
 * Returns the times of the tasks that `event` becomes: none if it lies outside `range`, one for an
 * event of up to 24 hours, and otherwise one for each of its dates within `range`.
 */
export function listEventSlots(event: CalendarEvent, range: DateRange): DatedSlot[] {
  const dates = listDates(range);
  const startOffset = getMinuteOffset(range.startDate, event.startDate);
  // An event without a length still occupies its first minute.
  const endOffset = Math.max(getMinuteOffset(range.startDate, event.endDate), startOffset + 1);
  if (endOffset <= 0 || startOffset >= dates.length * MINUTES_PER_DAY) return [];
  if (endOffset - startOffset <= MINUTES_PER_DAY) {
    return [createDatedSlot(range.startDate, startOffset, endOffset)];
  }

  return dates.flatMap((_date, dayOffset) => {
    const partStart = Math.max(startOffset, dayOffset * MINUTES_PER_DAY);
    const partEnd = Math.min(endOffset, (dayOffset + 1) * MINUTES_PER_DAY);
    return partStart < partEnd ? [createDatedSlot(range.startDate, partStart, partEnd)] : [];
  });
}
