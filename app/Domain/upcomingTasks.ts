import { MINUTES_PER_DAY } from '@Constants/Time';
import type { DayEntry } from '@Types/Schedule';

/** `currentMinute` is `undefined` throughout this module when the date is not today. */
type CurrentMinute = number | undefined;

/** Returns the minutes until the task ends, or `undefined` unless it is in progress. */
export function getRemainingMinutes(
  entry: DayEntry,
  currentMinute: CurrentMinute,
): number | undefined {
  if (currentMinute === undefined || entry.task.done) return undefined;
  if (currentMinute < entry.startMin || currentMinute >= entry.endMin) return undefined;
  const endMin = entry.task.startMin + entry.task.durationMin;
  return endMin - (entry.isContinuation ? MINUTES_PER_DAY : 0) - currentMinute;
}

/** Returns today's entries that are neither done nor over, or all entries of another date. */
export function listUpcomingEntries(
  entries: readonly DayEntry[],
  currentMinute: CurrentMinute,
): readonly DayEntry[] {
  if (currentMinute === undefined) return entries;
  return entries.filter(({ task, endMin }) => !task.done && endMin > currentMinute);
}

/** Returns the next entry to start or, if none is left, one that is still running. */
export function findNextEntry(
  entries: readonly DayEntry[],
  currentMinute: CurrentMinute,
): DayEntry | undefined {
  const upcomingEntries = listUpcomingEntries(entries, currentMinute);
  const nextEntry = upcomingEntries.find(
    (entry) => !entry.isContinuation && entry.startMin > (currentMinute ?? -1),
  );
  return nextEntry ?? upcomingEntries[0];
}
