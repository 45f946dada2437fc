import {
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from './deviceNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

it('schedules a reminder under its id with a date trigger', async () => {
  await createDeviceNotifications().scheduleReminder({
    id: 'a',
    title: 'Essay',
    body: 'Starts now',
    triggerTime: 1000,
    date: '2027-01-13',
  });

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Essay', body: 'Starts now', sound: true, data: { date: '2027-01-13' } },
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

it('creates a channel for the permission prompt on Android only', async () => {
  await createDeviceNotifications().requestPermission();

  expect(setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it.each([
  [{ date: '2027-01-13' }, ['2027-01-13']],
  [{}, []],
])('reports a launch notification with data %j as %j', (data, expectedDates) => {
  jest
    .mocked(getLastNotificationResponse)
    .mockReturnValue({ notification: { request: { content: { data } } } });
  const listener = jest.fn();

  createDeviceNotifications().addTapListener(listener);

  expect(listener.mock.calls.flat()).toEqual(expectedDates);
});
