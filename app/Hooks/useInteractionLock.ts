import { useEffect } from 'react';

import { useViewStore } from '@Contexts/StoreProvider';
import { acquireInteractionLock } from '@Store/Actions/viewActions';

/** Defers the date rollover and reloads while the caller is mounted and `isActive`. */
export function useInteractionLock(isActive = true): void {
  const viewStore = useViewStore();
  useEffect(
    () => (isActive ? acquireInteractionLock(viewStore) : undefined),
    [viewStore, isActive],
  );
}
