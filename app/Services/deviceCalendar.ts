import {
  EntityTypes,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import type { CalendarEvent, CalendarSource } from '@Types/Calendar';
import { convertToInstant } from '@Utils/dates';

// On Android, expo-calendar's permission calls include write access, which the app never holds.
const READ_PERMISSION = 'android.permission.READ_CALENDAR';
/** iOS and Android spell the status differently. */
const CANCELLED_STATUSES: readonly string[] = ['cancelled', 'canceled'];

/** The code points of zero in the Arabic, Persian, Devanagari, Bengali and Myanmar digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];

/** The Android module formats its ISO strings with the digits of the device's locale. */
function convertDigitsToAscii(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const digits = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero);
    return String(digits.find((digit) => digit >= 0 && digit <= 9) ?? character);
  });
}

function convertEventTime(time: string | Date, isAllDay: boolean): string {
  const instant = new Date(
    typeof time === 'string' ? convertDigitsToAscii(time) : time,
  ).toISOString();
  if (!isAllDay || Platform.OS !== 'android') return instant;
  // Android bounds an all-day event by UTC midnights, whatever the device's time zone.
  return convertToInstant({ date: instant.slice(0, 10), minuteOfDay: 0 }).toISOString();
}

/** Copies the fields, because `event` is a native object. */
function convertEvent(event: ExpoCalendarEvent): CalendarEvent {
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title ?? null,
    notes: event.notes ?? null,
    startDate: convertEventTime(event.startDate, event.allDay),
    endDate: convertEventTime(event.endDate ?? event.startDate, event.allDay),
    allDay: event.allDay,
  };
}

export const deviceCalendar: CalendarSource = {
  async hasPermission() {
    if (Platform.OS === 'android') return PermissionsAndroid.check(READ_PERMISSION);
    return (await getCalendarPermissions()).granted;
  },

  async requestPermission() {
    if (Platform.OS === 'android') {
      return (await PermissionsAndroid.request(READ_PERMISSION)) === 'granted';
    }
    return (await requestCalendarPermissions()).granted;
  },

  async getCalendars() {
    const calendars = await getCalendars(EntityTypes.EVENT);
    // Android lists hidden calendars but returns no events for them.
    return calendars
      .filter((calendar) => calendar.isVisible !== false)
      .map((calendar) => ({
        id: calendar.id,
        title: calendar.title || 'Untitled calendar',
        color: calendar.color ?? null,
        isReadOnly: !calendar.allowsModifications,
      }));
  },

  async getEvents(calendarId, start, end) {
    const events = await listEvents([calendarId], start, end);
    return events.filter((event) => !CANCELLED_STATUSES.includes(event.status)).map(convertEvent);
  },
};
