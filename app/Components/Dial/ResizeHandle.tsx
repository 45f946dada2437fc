import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { HANDLE_RADIUS } from '@Constants/Dial';
import { RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import {
  getArcMinutes,
  getDialPoint,
  getMiddleRadius,
  RADIANS_PER_MINUTE,
} from '@Domain/Dial/polar';
import type { Segment, SegmentEdge } from '@Types/Dial';

import { Icon } from '../Icon';
import { getCenteredStyle, getTranslation } from './dialPosition';
import { type DialMotion, useSegmentFrame } from './useSegmentFrame';

interface ResizeHandleProps {
  segment: Segment;
  edge: SegmentEdge;
  scale: number;
  motion: DialMotion;
}

export function ResizeHandle({ segment, edge, scale, motion }: ResizeHandleProps): ReactNode {
  const palette = usePalette();
  const frame = useSegmentFrame(segment, motion);
  const animatedStyle = useAnimatedStyle(() => {
    const sector = frame.get();
    const radius = getMiddleRadius(sector);
    const offsetMin = getArcMinutes(HANDLE_RADIUS + 1, radius);
    const minuteOfDay = edge === 'start' ? sector.startMin - offsetMin : sector.endMin + offsetMin;
    return {
      transform: [
        ...getTranslation(getDialPoint(minuteOfDay, radius), scale),
        { rotate: `${minuteOfDay * RADIANS_PER_MINUTE}rad` },
      ],
    };
  });

  return (
    <Animated.View
      testID={`resize-handle-${edge}`}
      style={[
        getCenteredStyle(scale, 2 * HANDLE_RADIUS * scale),
        styles.handle,
        { backgroundColor: palette.text, borderColor: palette.face },
        animatedStyle,
      ]}
    >
      <Icon
        name={edge === 'start' ? 'caret-back' : 'caret-forward'}
        size={12 * scale}
        color={palette.face}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: { borderRadius: RADIUS.pill, borderWidth: 2, pointerEvents: 'none' },
});
