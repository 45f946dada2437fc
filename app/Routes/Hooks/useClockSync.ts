import { useEffect, useState } from 'react';

import { MILLISECONDS_PER_MINUTE } from '@Constants/Time';
import { useViewStore } from '@Contexts/StoreProvider';
import { useForegroundEffect } from '@Hooks/useForegroundEffect';
import { updateClock } from '@Store/Actions/viewActions';
import { convertToWallClock } from '@Utils/dates';

/** Updates the view store's clock at each minute boundary and on foreground. */
export function useClockSync(): void {
  const viewStore = useViewStore();
  // The system suspends timers in the background, so each foreground restarts the timer.
  const [foregroundCount, setForegroundCount] = useState(0);
  useForegroundEffect(() => setForegroundCount((count) => count + 1));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function handleTick(): void {
      updateClock(viewStore, convertToWallClock(new Date()));
      timer = setTimeout(
        handleTick,
        MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE),
      );
    }
    handleTick();
    return () => clearTimeout(timer);
  }, [viewStore, foregroundCount]);
}
