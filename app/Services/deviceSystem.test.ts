import { getCalendars } from 'expo-localization';

import { deviceSystem } from './deviceSystem';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

describe('getLocaleSettings', () => {
  it('converts firstWeekday 1 to Sunday', () => {
    jest
      .mocked(getCalendars)
      .mockReturnValue([{ uses24hourClock: false, firstWeekday: 1, timeZone: 'America/New_York' }]);

    expect(deviceSystem.getLocaleSettings()).toEqual({
      use24h: false,
      firstWeekday: 0,
      timeZone: 'America/New_York',
    });
  });

  it('defaults null values to 24-hour time and Monday', () => {
    jest
      .mocked(getCalendars)
      .mockReturnValue([{ uses24hourClock: null, firstWeekday: null, timeZone: null }]);

    expect(deviceSystem.getLocaleSettings()).toEqual({
      use24h: true,
      firstWeekday: 1,
      timeZone: null,
    });
  });
});
