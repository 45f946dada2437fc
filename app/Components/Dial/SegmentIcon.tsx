import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getDialPoint, getMiddleMinute, getMiddleRadius } from '@Domain/Dial/polar';
import { getIconSize, MAX_ICON_SIZE } from '@Domain/Dial/segmentLabel';
import type { Segment } from '@Types/Dial';
import type { IconName } from '@Types/Icons';

import { Icon } from '../Icon';
import { getCenteredStyle, getTranslation } from './dialPosition';
import { type DialMotion, useSegmentFrame } from './useSegmentFrame';

interface SegmentIconProps {
  segment: Segment;
  name: IconName;
  color: string;
  /** The distance from the middle of the segment while its title is shown. */
  offsetMin: number;
  scale: number;
  motion: DialMotion;
}

export function SegmentIcon({
  segment,
  name,
  color,
  offsetMin,
  scale,
  motion,
}: SegmentIconProps): ReactNode {
  const frame = useSegmentFrame(segment, motion);
  const animatedStyle = useAnimatedStyle(() => {
    const sector = frame.get();
    const minuteOfDay = getMiddleMinute(sector) + offsetMin * (1 - sector.displacement);
    const iconSize = getIconSize(sector);
    return {
      opacity: iconSize === 0 ? 0 : sector.labelOpacity,
      transform: [
        ...getTranslation(getDialPoint(minuteOfDay, getMiddleRadius(sector)), scale),
        { scale: iconSize / MAX_ICON_SIZE },
      ],
    };
  });

  return (
    <Animated.View style={[getCenteredStyle(scale, 2 * MAX_ICON_SIZE * scale), animatedStyle]}>
      <Icon name={name} size={MAX_ICON_SIZE * scale} color={color} />
    </Animated.View>
  );
}
