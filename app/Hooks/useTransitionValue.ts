import { type DerivedValue, useDerivedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@Constants/Tokens';

/** Returns a shared value that starts at `target` and animates to each new `target`. */
export function useTransitionValue(target: number): DerivedValue<number> {
  return useDerivedValue(() => withTiming(target, { duration: TRANSITION_DURATION_MS }));
}
