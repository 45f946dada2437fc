import { useEffect, useEffectEvent } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SWEEP_TIMING = { duration: 300, easing: Easing.out(Easing.quad) };
const FILL_TIMING = { duration: 350, easing: Easing.out(Easing.cubic) };
const POP_TIMING = { duration: 100 };
const POP_SPRING = { mass: 1, stiffness: 520, damping: 20, energyThreshold: 1e-4 };

export interface SaveAnimation {
  taskId: string;
  /** While true, the segment is hidden and the animation has not started. */
  isPaused: boolean;
  onFinish: () => void;
}

/** Each progress value runs from 0 to 1. */
export interface DialEntrance {
  sweepProgress: SharedValue<number>;
  /** The task that `fillProgress` and `popProgress` apply to. */
  savedTaskId: string | undefined;
  fillProgress: SharedValue<number>;
  popProgress: SharedValue<number>;
}

/** Drives the sweep of all segments on mount, and the fill-and-pop of a saved task. */
export function useDialEntrance(saveAnimation: SaveAnimation | undefined): DialEntrance {
  const sweepProgress = useSharedValue(0);
  const fillProgress = useSharedValue(0);
  const popProgress = useSharedValue(0);
  const runningTaskId = saveAnimation?.isPaused ? undefined : saveAnimation?.taskId;
  const notifyFinish = useEffectEvent(() => saveAnimation?.onFinish());

  useEffect(() => sweepProgress.set(withTiming(1, SWEEP_TIMING)), [sweepProgress]);

  useEffect(() => {
    fillProgress.set(0);
    popProgress.set(0);
    if (runningTaskId === undefined) return;

    const handleFinish = (): void => notifyFinish();
    const handlePopEnd = (isFinished?: boolean): void => {
      'worklet';
      if (isFinished) scheduleOnRN(handleFinish);
    };
    fillProgress.set(
      withTiming(1, FILL_TIMING, (isFinished) => {
        if (isFinished) {
          popProgress.set(
            withSequence(withTiming(1, POP_TIMING), withSpring(0, POP_SPRING, handlePopEnd)),
          );
        }
      }),
    );
  }, [runningTaskId, fillProgress, popProgress]);

  return { sweepProgress, savedTaskId: saveAnimation?.taskId, fillProgress, popProgress };
}
