import { useEffect, useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { useViewState, useViewStore } from '@Contexts/StoreProvider';
import { useForegroundEffect } from '@Hooks/useForegroundEffect';
import { setFirstWeekday } from '@Store/Actions/viewActions';

/**
 * Reads the device's locale again on foreground. Hermes keeps the time zone of the launch, so a
 * zone change reloads the app once no draft, dialog or gesture is open.
 */
export function useLocaleSync(): void {
  const { system } = useServices();
  const viewStore = useViewStore();
  const [launchTimeZone] = useState(() => system.getLocaleSettings().timeZone);
  const [hasTimeZoneChanged, setHasTimeZoneChanged] = useState(false);
  const shouldReload = useViewState(
    (state) => hasTimeZoneChanged && state.interactionLockCount === 0,
  );

  useForegroundEffect(() => {
    const { firstWeekday, timeZone } = system.getLocaleSettings();
    setFirstWeekday(viewStore, firstWeekday);
    setHasTimeZoneChanged(timeZone !== null && timeZone !== launchTimeZone);
  });

  useEffect(() => {
    if (shouldReload) void system.reloadApp();
  }, [shouldReload, system]);
}
