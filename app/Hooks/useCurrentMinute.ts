import { useViewState } from '@Contexts/StoreProvider';
import type { IsoDate } from '@Types/Records';

/** Returns `undefined` unless `date` is today. The caller re-renders each minute while it is. */
export function useCurrentMinute(date: IsoDate): number | undefined {
  return useViewState((state) => (state.today === date ? state.currentMinute : undefined));
}
