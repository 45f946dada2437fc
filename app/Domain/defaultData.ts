import { DEFAULT_THEME } from '@Constants/Themes';
import type { PlannerData } from '@Types/Records';

/** Returns the data of a fresh install. `use24h` is the device's clock format. */
export function createDefaultData(use24h: boolean): PlannerData {
  return {
    tasks: [],
    series: [],
    themes: [],
    settings: {
      use24h,
      themeId: DEFAULT_THEME.id,
      haptics: true,
      defaultDurationMin: 60,
      proUnlocked: false,
      onboardingCompleted: false,
      disabledCalendarIds: [],
      reminderLeadMin: null,
    },
  };
}
