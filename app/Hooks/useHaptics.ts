import { useServices } from '@Contexts/ServicesContext';
import { usePlannerStore } from '@Contexts/StoreProvider';
import type { HapticEffect } from '@Types/Services';

/** Returns `playHaptic`, which does nothing while the haptics setting is off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics } = useServices();
  const store = usePlannerStore();
  return (effect) => {
    if (store.getState().settings.haptics) haptics.playEffect(effect);
  };
}
