import type { ReactNode } from 'react';
import {
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
  withSpring,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { BAND_INNER_RADIUS, RING_GAP, SEGMENT_SPRING } from '@Constants/Dial';
import { usePalette } from '@Contexts/PaletteContext';
import { createTracksPath } from '@Domain/Dial/tracks';
import type { DragPreview } from '@Types/Dial';

import { AnimatedPath } from '../AnimatedPath';
import { DialCanvas } from './DialCanvas';

interface DialTracksProps {
  ringCount: number;
  preview: SharedValue<DragPreview | null>;
}

export function DialTracks({ ringCount, preview }: DialTracksProps): ReactNode {
  const palette = usePalette();
  const targetRingCount = useDerivedValue(() => preview.get()?.ringCount ?? ringCount);
  const animatedRingCount = useDerivedValue(() =>
    withSpring(targetRingCount.get(), SEGMENT_SPRING),
  );
  const animatedProps = useAnimatedProps(() => ({ d: createTracksPath(animatedRingCount.get()) }));

  return (
    <DialCanvas>
      <AnimatedPath animatedProps={animatedProps} fill={palette.track} />
      <Circle r={BAND_INNER_RADIUS - RING_GAP} fill={palette.track} fillOpacity={0.45} />
    </DialCanvas>
  );
}
