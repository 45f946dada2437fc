import type { CalendarEvent, CalendarSource, DeviceCalendar } from '@Types/Calendar';

export interface FakeCalendarOptions {
  calendars: readonly DeviceCalendar[];
  events: readonly CalendarEvent[];
  /** `timeout` and `fail` apply to the listing of calendars. */
  mode?: 'denied' | 'timeout' | 'fail';
  /** The calendar whose events cannot be read. */
  failingCalendarId?: string;
}

export interface FakeCalendar extends CalendarSource {
  setOptions: (changes: Partial<FakeCalendarOptions>) => void;
}

export function createFakeCalendar(initialOptions: FakeCalendarOptions): FakeCalendar {
  let options = initialOptions;
  const hasPermission = (): Promise<boolean> => Promise.resolve(options.mode !== 'denied');

  return {
    hasPermission,
    requestPermission: hasPermission,
    getCalendars() {
      if (options.mode === 'timeout') return new Promise(() => undefined);
      if (options.mode) {
        return Promise.reject(new Error(`Fake calendar is in mode "${options.mode}"`));
      }
      return Promise.resolve([...options.calendars]);
    },
    getEvents(calendarId, start, end) {
      if (calendarId === options.failingCalendarId) {
        return Promise.reject(new Error(`calendarId ${calendarId} is set to fail`));
      }
      return Promise.resolve(
        options.events.filter(
          (event) =>
            event.calendarId === calendarId &&
            new Date(event.startDate) <= end &&
            new Date(event.endDate) >= start,
        ),
      );
    },
    setOptions(changes) {
      options = { ...options, ...changes };
    },
  };
}
