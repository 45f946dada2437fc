import { type ReactNode, useId } from 'react';
import { createAnimatedComponent, useAnimatedProps } from 'react-native-reanimated';
import { Defs, G, Path, Text, TextPath } from 'react-native-svg';

import { MINUTES_PER_DAY } from '@Constants/Time';
import { FONTS } from '@Constants/Tokens';
import { createSectorPath } from '@Domain/Dial/paths';
import type { ArcTitle } from '@Domain/Dial/segmentLabel';
import { crossesMidnight } from '@Domain/timeSlots';
import type { Segment } from '@Types/Dial';
import { clampNumber } from '@Utils/numbers';

import { AnimatedPath } from '../AnimatedPath';
import type { SegmentColors } from './segmentColors';
import { type DialMotion, useSegmentFrame } from './useSegmentFrame';

const AnimatedGroup = createAnimatedComponent(G);

interface SegmentShapeProps {
  segment: Segment;
  colors: SegmentColors;
  title: ArcTitle | undefined;
  motion: DialMotion;
}

/** The SVG part of a segment: its sector and its title. */
export function SegmentShape({ segment, colors, title, motion }: SegmentShapeProps): ReactNode {
  const titlePathId = useId();
  const frame = useSegmentFrame(segment, motion);
  const isStartClipped = segment.isContinuation;
  const isOvernight = crossesMidnight(segment.slot);

  const sectorProps = useAnimatedProps(() => {
    const { startMin, endMin, innerRadius, outerRadius, fill, opacity } = frame.get();
    const sector = {
      startMin,
      endMin: startMin + (endMin - startMin) * fill,
      innerRadius,
      outerRadius,
    };
    const isEndClipped = isOvernight && Math.round(sector.endMin) >= MINUTES_PER_DAY;
    return { d: createSectorPath(sector, isStartClipped, isEndClipped), opacity };
  });
  const titleProps = useAnimatedProps(() => {
    const { labelOpacity, displacement } = frame.get();
    // On Android, a group with `opacity` allocates a dial-sized bitmap on each frame.
    return { fillOpacity: labelOpacity * clampNumber(1 - 2 * displacement, 0, 1) };
  });

  return (
    <>
      <AnimatedPath
        testID={`segment-${segment.taskId}`}
        animatedProps={sectorProps}
        fill={colors.fill}
        stroke={colors.outline}
      />
      {title && (
        <AnimatedGroup animatedProps={titleProps}>
          <Defs>
            <Path id={titlePathId} d={title.path} />
          </Defs>
          <Text fill={colors.content} fontFamily={FONTS.semiBold} fontSize={title.fontSize}>
            <TextPath href={`#${titlePathId}`}>{title.text}</TextPath>
          </Text>
        </AnimatedGroup>
      )}
    </>
  );
}
