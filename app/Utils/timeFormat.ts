import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@Constants/Time';
import type { TimeSlot } from '@Types/Records';

const NOON_HOUR = 12;

function convertTo12Hour(hour: number): number {
  return hour % NOON_HOUR || NOON_HOUR;
}

/** "21:30" or "9:30 p.m.". A `minuteOfDay` of 1440 or more wraps into the next day. */
export function formatTime(minuteOfDay: number, use24h: boolean): string {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR) % HOURS_PER_DAY;
  const minuteText = String(minuteOfDay % MINUTES_PER_HOUR).padStart(2, '0');
  if (use24h) return `${hour}:${minuteText}`;
  return `${convertTo12Hour(hour)}:${minuteText} ${hour < NOON_HOUR ? 'a.m.' : 'p.m.'}`;
}

/** "21" or "9p". */
export function formatHourLabel(hour: number, use24h: boolean): string {
  if (use24h) return String(hour);
  return `${convertTo12Hour(hour)}${hour < NOON_HOUR ? 'a' : 'p'}`;
}

/** "9:00 – 10:30", or "9:00 to 10:30" with the `separator` for screen readers. */
export function formatTimeRange(
  { startMin, durationMin }: TimeSlot,
  use24h: boolean,
  separator: '–' | 'to' = '–',
): string {
  return `${formatTime(startMin, use24h)} ${separator} ${formatTime(startMin + durationMin, use24h)}`;
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(durationMin: number): string {
  const hourCount = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minuteCount = durationMin % MINUTES_PER_HOUR;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** "2 h" or "22.3 h". */
export function formatHours(durationMin: number): string {
  return `${Math.round((durationMin * 10) / MINUTES_PER_HOUR) / 10} h`;
}
