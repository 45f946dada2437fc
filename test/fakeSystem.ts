import type { LocaleSettings } from '@Types/Services';

import { generateId } from './factories';

export const LOCALE_SETTINGS: LocaleSettings = {
  use24h: true,
  firstWeekday: 1,
  timeZone: 'America/New_York',
};

export function createFakeSystem() {
  return {
    generateId,
    getLocaleSettings: jest.fn(() => LOCALE_SETTINGS),
    openSystemSettings: jest.fn(() => Promise.resolve()),
    reloadApp: jest.fn(() => Promise.resolve()),
    setColorScheme: jest.fn(),
  };
}
