import { getCalendars } from 'expo-localization';

import { DAYS_PER_WEEK } from '@Constants/Time';
import { deviceSystem } from '@Services/deviceSystem';
import type { Haptics, SystemService } from '@Types/Services';

const VIBRATION_DURATION_MS = 5;

export const browserSystem: SystemService = {
  ...deviceSystem,
  // In a browser, expo-localization passes on the `Intl` numbering: 1 is Monday and 7 is Sunday.
  getLocaleSettings: () => ({
    ...deviceSystem.getLocaleSettings(),
    firstWeekday: (getCalendars()[0].firstWeekday ?? 1) % DAYS_PER_WEEK,
  }),
  openSystemSettings: () => Promise.reject(new Error('A browser has no system settings')),
  reloadApp: () => Promise.resolve(location.reload()),
  setColorScheme: (colorScheme) => {
    document.documentElement.style.colorScheme = colorScheme;
  },
};

export const browserHaptics: Haptics = {
  playEffect() {
    if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
      navigator.vibrate(VIBRATION_DURATION_MS);
    }
  },
};
