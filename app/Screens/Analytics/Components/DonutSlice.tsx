import type { ReactNode } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';

import { AnimatedPath } from '@Components/AnimatedPath';
import { createSectorPath } from '@Domain/Dial/paths';
import { useTransitionValue } from '@Hooks/useTransitionValue';
import type { Sector } from '@Types/Dial';

export function DonutSlice({
  startMin,
  endMin,
  innerRadius,
  outerRadius,
  color,
}: Sector & { color: string }): ReactNode {
  const animatedStart = useTransitionValue(startMin);
  const animatedEnd = useTransitionValue(endMin);
  const animatedProps = useAnimatedProps(() => ({
    d: createSectorPath({
      startMin: animatedStart.get(),
      endMin: animatedEnd.get(),
      innerRadius,
      outerRadius,
    }),
  }));
  return <AnimatedPath animatedProps={animatedProps} fill={color} />;
}
