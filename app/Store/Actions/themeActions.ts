import { BUILT_IN_THEMES, DEFAULT_THEME } from '@Constants/Themes';
import { upsertRecord } from '@Domain/taskRecords';
import type { ThemeDraft } from '@Domain/themeValidation';
import type { ActionResult } from '@Types/Schedule';

import { commitData } from '../commit';
import type { PlannerStore } from '../plannerStore';
import { selectIsPro } from '../selectors';
import { updateSettings } from './settingsActions';

export function activateTheme(store: PlannerStore, themeId: string): ActionResult {
  const isBuiltIn = BUILT_IN_THEMES.some(({ id }) => id === themeId);
  return isBuiltIn || selectIsPro(store.getState())
    ? updateSettings(store, { themeId })
    : 'proRequired';
}

/** Creates a custom theme, or replaces the one with `themeId`, and activates it. */
export function saveTheme(store: PlannerStore, values: ThemeDraft, themeId?: string): ActionResult {
  const state = store.getState();
  if (!selectIsPro(state)) return 'proRequired';
  const theme = { id: themeId ?? store.system.generateId(), builtIn: false, ...values };
  return commitData(store, {
    themes: upsertRecord(state.themes, theme),
    settings: { ...state.settings, themeId: theme.id },
  });
}

export function deleteTheme(store: PlannerStore, themeId: string): ActionResult {
  const { themes, settings } = store.getState();
  return commitData(store, {
    themes: themes.filter(({ id }) => id !== themeId),
    settings: settings.themeId === themeId ? { ...settings, themeId: DEFAULT_THEME.id } : settings,
  });
}
