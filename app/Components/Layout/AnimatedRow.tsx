import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@Constants/Tokens';

const ENTERING = FadeIn.duration(TRANSITION_DURATION_MS);
const LAYOUT = LinearTransition.duration(TRANSITION_DURATION_MS);

/** A list row that fades in, and slides when its position changes. */
export function AnimatedRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Animated.View entering={ENTERING} layout={LAYOUT}>
      {children}
    </Animated.View>
  );
}
