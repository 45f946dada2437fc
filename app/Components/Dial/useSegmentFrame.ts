import {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { SEGMENT_LIFT, SEGMENT_SPRING } from '@Constants/Dial';
import { MINUTES_PER_DAY } from '@Constants/Time';
import { areFramesEqual, getSegmentFrame, type SegmentFrame } from '@Domain/Dial/segmentFrame';
import type { DragPreview, Segment } from '@Types/Dial';
import { clampNumber } from '@Utils/numbers';

import type { DialEntrance } from './useDialEntrance';

/** The share of the sweep by which a segment at 24:00 starts later than one at 0:00. */
const SWEEP_STAGGER = 0.45;

export interface DialMotion extends DialEntrance {
  preview: SharedValue<DragPreview | null>;
}

interface AnimatedFrame extends SegmentFrame {
  /** The drawn share of the segment, from its start. */
  fill: number;
  labelOpacity: number;
}

/** Returns the current frame of `segment`, which springs to each new position on the UI thread. */
export function useSegmentFrame(segment: Segment, motion: DialMotion): DerivedValue<AnimatedFrame> {
  const { preview, sweepProgress, fillProgress, popProgress } = motion;
  const isSavedTask = motion.savedTaskId === segment.taskId;
  const springFrame = useSharedValue(getSegmentFrame(segment, null));

  useAnimatedReaction(
    () => getSegmentFrame(segment, preview.get()),
    (targetFrame, previousFrame) => {
      if (!areFramesEqual(targetFrame, previousFrame ?? springFrame.get())) {
        springFrame.set(withSpring(targetFrame, SEGMENT_SPRING));
      }
    },
  );

  return useDerivedValue(() => {
    const frame = springFrame.get();
    const sweepDelay = (SWEEP_STAGGER * frame.startMin) / MINUTES_PER_DAY;
    const sweepFill = clampNumber((sweepProgress.get() - sweepDelay) / (1 - SWEEP_STAGGER), 0, 1);
    const fill = isSavedTask ? fillProgress.get() : sweepFill;
    const popOffset = isSavedTask ? popProgress.get() * SEGMENT_LIFT : 0;
    const opacity = clampNumber(frame.opacity, 0, 1);
    return {
      ...frame,
      innerRadius: frame.innerRadius + popOffset,
      outerRadius: frame.outerRadius + popOffset,
      opacity,
      fill,
      // The label fades in during the last quarter of the fill.
      labelOpacity: opacity * clampNumber(fill * 4 - 3, 0, 1),
    };
  });
}
