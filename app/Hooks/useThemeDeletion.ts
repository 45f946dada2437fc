import { useDialogs } from '@Contexts/DialogContext';
import { usePlannerStore } from '@Contexts/StoreProvider';
import { deleteTheme } from '@Store/Actions/themeActions';
import type { Theme } from '@Types/Records';

import { useResultHandler } from './useResultHandler';

/** Returns `requestThemeDelete`, which prompts and resolves to whether `theme` was deleted. */
export function useThemeDeletion(): (theme: Theme) => Promise<boolean> {
  const store = usePlannerStore();
  const { confirmAction } = useDialogs();
  const handleResult = useResultHandler();

  return async (theme) => {
    const isConfirmed = await confirmAction({
      title: 'Delete this theme?',
      message: `“${theme.name}” will be removed for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed && handleResult(deleteTheme(store, theme.id));
  };
}
