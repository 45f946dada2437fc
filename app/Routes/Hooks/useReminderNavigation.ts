import { useEffect } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { useViewStore } from '@Contexts/StoreProvider';
import { useRootNavigation } from '@Hooks/useRootNavigation';
import { selectDate } from '@Store/Actions/viewActions';

/** Selects the date of a tapped reminder. An open draft or dialog stays on screen. */
export function useReminderNavigation(): void {
  const { notifications } = useServices();
  const viewStore = useViewStore();
  const navigation = useRootNavigation();

  useEffect(
    () =>
      notifications.addTapListener((date) => {
        selectDate(viewStore, date);
        if (!navigation.isFocused() && viewStore.getState().interactionLockCount === 0) {
          navigation.popTo('Home');
        }
      }),
    [notifications, viewStore, navigation],
  );
}
