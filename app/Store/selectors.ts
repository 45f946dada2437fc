import { FREE_TASK_LIMIT } from '@Constants/Limits';
import { BUILT_IN_THEMES, DEFAULT_THEME } from '@Constants/Themes';
import type { Theme } from '@Types/Records';

import type { PlannerState } from './plannerStore';

export function selectIsPro(state: PlannerState): boolean {
  return state.settings.proUnlocked;
}

export function selectUse24h(state: PlannerState): boolean {
  return state.settings.use24h;
}

/** The number of tasks that can still be created; `Infinity` with Pro. */
export function selectRemainingTaskCount(state: PlannerState): number {
  return selectIsPro(state) ? Infinity : Math.max(0, FREE_TASK_LIMIT - state.tasks.length);
}

export function selectActiveTheme({ themes, settings }: PlannerState): Theme {
  return [...BUILT_IN_THEMES, ...themes].find(({ id }) => id === settings.themeId) ?? DEFAULT_THEME;
}
