import type { ReactNode } from 'react';
import { useAnimatedProps } from 'react-native-reanimated';

import { createSectorPath } from '@Domain/Dial/paths';
import type { Segment } from '@Types/Dial';
import { clampNumber } from '@Utils/numbers';

import { AnimatedPath } from '../AnimatedPath';
import { type DialMotion, useSegmentFrame } from './useSegmentFrame';

/** Stacked translucent strokes approximate a blur, which would be rasterised on each frame. */
const STROKE_WIDTHS = [4, 8, 12, 17, 22];

interface SegmentGlowProps {
  segment: Segment;
  color: string;
  motion: DialMotion;
}

export function SegmentGlow({ segment, color, motion }: SegmentGlowProps): ReactNode {
  const frame = useSegmentFrame(segment, motion);
  const animatedProps = useAnimatedProps(() => ({
    d: createSectorPath(frame.get()),
    opacity: clampNumber(frame.get().glow, 0, 1),
  }));

  return STROKE_WIDTHS.map((strokeWidth) => (
    <AnimatedPath
      key={strokeWidth}
      animatedProps={animatedProps}
      fill="none"
      stroke={color}
      strokeOpacity={0.08}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  ));
}
