import { useState } from 'react';

import { usePlannerStore } from '@Contexts/StoreProvider';
import { getContrastError, getThemeNameError, type ThemeDraft } from '@Domain/themeValidation';
import { useResultHandler } from '@Hooks/useResultHandler';
import { useToast } from '@Hooks/useToast';
import { saveTheme } from '@Store/Actions/themeActions';
import { selectActiveTheme } from '@Store/selectors';
import type { Theme, ThemeColors } from '@Types/Records';
import { HEX_COLOR_ERROR, parseHexColor } from '@Utils/colors';
import { normalizeLine } from '@Utils/text';

import { COLOR_ROLES, type ColorRole } from '../themeRoles';

interface ThemeForm {
  /** The text of each field as typed. */
  draft: ThemeDraft;
  /** A colour whose text is invalid has its initial value. */
  colors: ThemeColors;
  activeRole: ColorRole;
  errors: { name?: string; color?: string; contrast?: string };
  hasUnsavedChanges: boolean;
  setActiveRole: (role: ColorRole) => void;
  setField: (field: keyof ThemeDraft, text: string) => void;
  /** Returns whether the theme was saved. */
  submitForm: () => boolean;
}

/** A new theme, for which `theme` is `undefined`, starts with the active theme's colours. */
export function useThemeForm(theme: Theme | undefined): ThemeForm {
  const store = usePlannerStore();
  const handleResult = useResultHandler();
  const showToast = useToast();
  const [initialDraft] = useState<ThemeDraft>(() => {
    const { bg, face, text, accent } = theme ?? selectActiveTheme(store.getState());
    return { name: theme?.name ?? '', bg, face, text, accent };
  });
  const [draft, setDraft] = useState(initialDraft);
  const [activeRole, setActiveRole] = useState<ColorRole>('bg');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const getColor = (role: ColorRole): string => parseHexColor(draft[role]) ?? initialDraft[role];
  const colors = {
    bg: getColor('bg'),
    face: getColor('face'),
    text: getColor('text'),
    accent: getColor('accent'),
  };
  const name = normalizeLine(draft.name);
  const nameError = getThemeNameError(name);
  const contrastError = getContrastError(colors);

  function submitForm(): boolean {
    setHasSubmitted(true);
    const invalidRole = COLOR_ROLES.find((role) => parseHexColor(draft[role]) === null);
    if (invalidRole) setActiveRole(invalidRole);
    // The field with the error may be scrolled out of view.
    const error = nameError ?? (invalidRole ? HEX_COLOR_ERROR : contrastError);
    if (error) showToast({ kind: 'error', message: 'Theme not saved', description: error });
    return (
      !error &&
      handleResult(saveTheme(store, { name, ...colors }, theme?.id), { proReason: 'themes' })
    );
  }

  return {
    draft,
    colors,
    activeRole,
    errors: {
      name: hasSubmitted ? nameError : undefined,
      color:
        hasSubmitted && parseHexColor(draft[activeRole]) === null ? HEX_COLOR_ERROR : undefined,
      contrast: contrastError,
    },
    hasUnsavedChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    setActiveRole,
    setField: (field, text) => setDraft({ ...draft, [field]: text }),
    submitForm,
  };
}
