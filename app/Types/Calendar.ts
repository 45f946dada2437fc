export interface DeviceCalendar {
  id: string;
  title: string;
  color: string | null;
  isReadOnly: boolean;
}

export interface CalendarEvent {
  /** Shared by all occurrences of a recurring event. */
  id: string;
  calendarId: string;
  title: string | null;
  notes: string | null;
  /** ISO 8601 instants. */
  startDate: string;
  endDate: string;
  allDay: boolean;
}

export interface CalendarSource {
  /** Does not prompt. */
  hasPermission: () => Promise<boolean>;
  /** Resolves to whether read access is granted. */
  requestPermission: () => Promise<boolean>;
  getCalendars: () => Promise<DeviceCalendar[]>;
  /** Resolves to the events that overlap the range and are not cancelled. */
  getEvents: (calendarId: string, start: Date, end: Date) => Promise<CalendarEvent[]>;
}

export interface LoadedCalendar extends DeviceCalendar {
  /** Empty if `hasError`. */
  events: readonly CalendarEvent[];
  hasError: boolean;
}
