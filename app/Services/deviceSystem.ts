import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import type { SystemService } from '@Types/Services';

const MONDAY = 1;

export const deviceSystem: SystemService = {
  generateId: randomUUID,
  getLocaleSettings() {
    const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
    return {
      use24h: uses24hourClock ?? true,
      // expo-localization numbers Sunday as 1.
      firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY,
      timeZone,
    };
  },
  openSystemSettings: () => Linking.openSettings(),
  reloadApp: () => reloadAppAsync(),
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
};
