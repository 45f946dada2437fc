import type { TimeSlot } from '@Types/Records';
import type { DayEntry } from '@Types/Schedule';

const MIN_FREE_MINUTES = 15;

export interface DayRow {
  entry: DayEntry;
  /** The free time between all earlier entries and this one. */
  precedingGap?: TimeSlot;
}

/** `entries` must be in chronological order. */
export function listDayRows(entries: readonly DayEntry[]): DayRow[] {
  let latestEndMin = entries[0]?.startMin ?? 0;
  return entries.map((entry) => {
    const gap = { startMin: latestEndMin, durationMin: entry.startMin - latestEndMin };
    latestEndMin = Math.max(latestEndMin, entry.endMin);
    return gap.durationMin >= MIN_FREE_MINUTES ? { entry, precedingGap: gap } : { entry };
  });
}
