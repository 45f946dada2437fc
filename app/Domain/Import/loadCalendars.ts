import type { CalendarSource, LoadedCalendar } from '@Types/Calendar';
import type { DateRange } from '@Types/Schedule';
import { addDays, convertToInstant } from '@Utils/dates';

/** Reads every calendar. One that fails has `hasError`, and the others are still read. */
export async function loadCalendars(
  source: CalendarSource,
  range: DateRange,
): Promise<LoadedCalendar[]> {
  const start = convertToInstant({ date: range.startDate, minuteOfDay: 0 });
  const end = convertToInstant({ date: addDays(range.endDate, 1), minuteOfDay: 0 });

  // Sequential, because the Android module shares one date formatter between its threads.
  const calendars: LoadedCalendar[] = [];
  for (const calendar of await source.getCalendars()) {
    const events = await source.getEvents(calendar.id, start, end).catch(() => null);
    calendars.push({ ...calendar, events: events ?? [], hasError: events === null });
  }
  return calendars;
}
