import { getCalendars, listEvents, requestCalendarPermissions } from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import { deviceCalendar } from './deviceCalendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
  requestCalendarPermissions: jest.fn().mockResolvedValue({ granted: true }),
}));

const EVENT_FIELDS = {
  id: '17',
  calendarId: '3',
  title: 'Dentist',
  notes: 'Room 4',
  startDate: '2027-01-13T15:00:00.000Z',
  endDate: '2027-01-13T16:00:00.000Z',
  allDay: false,
};

/** A native event has its fields on the prototype, so spreading it copies nothing. */
function readNativeEvent(overrides: object) {
  jest
    .mocked(listEvents)
    .mockResolvedValue([Object.create({ ...EVENT_FIELDS, status: 'confirmed', ...overrides })]);
  return deviceCalendar.getEvents('3', new Date('2027-01-13T00:00'), new Date('2027-01-14T00:00'));
}

describe('getEvents', () => {
  it('copies the fields of a native event', async () => {
    expect(await readNativeEvent({})).toStrictEqual([EVENT_FIELDS]);
  });

  it('accepts a null title and notes', async () => {
    expect(await readNativeEvent({ title: null, notes: null })).toMatchObject([
      { title: null, notes: null },
    ]);
  });

  it('reads a date that has Persian digits', async () => {
    expect(await readNativeEvent({ startDate: '۲۰۲۷-۰۱-۱۳T۱۵:۰۰:۰۰.۰۰۰Z' })).toEqual([
      EVENT_FIELDS,
    ]);
  });

  it('omits a cancelled event', async () => {
    expect(
      await readNativeEvent({ status: Platform.select({ ios: 'cancelled', android: 'canceled' }) }),
    ).toEqual([]);
  });

  it('starts an all-day event at local midnight', async () => {
    const startDate = Platform.select({
      ios: '2027-01-13T05:00:00.000Z',
      android: '2027-01-13T00:00:00.000Z',
    });

    expect(await readNativeEvent({ allDay: true, startDate })).toMatchObject([
      { startDate: '2027-01-13T05:00:00.000Z' },
    ]);
  });
});

it('lists the visible calendars with their write access', async () => {
  jest.mocked(getCalendars).mockResolvedValue([
    {
      id: '1',
      title: 'Timetable',
      color: null,
      allowsModifications: false,
      isVisible: Platform.select({ android: true }),
    },
    { id: '2', title: 'Hidden', color: '#FF0000', allowsModifications: true, isVisible: false },
  ]);

  expect(await deviceCalendar.getCalendars()).toEqual([
    { id: '1', title: 'Timetable', color: null, isReadOnly: true },
  ]);
});

it('requests permission without write access on Android', async () => {
  const requestAndroidPermission = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('granted');

  expect(await deviceCalendar.requestPermission()).toBe(true);
  expect([
    requestAndroidPermission.mock.calls,
    jest.mocked(requestCalendarPermissions).mock.calls,
  ]).toEqual(
    Platform.select({ android: [[['android.permission.READ_CALENDAR']], []], ios: [[], [[]]] }),
  );
});
