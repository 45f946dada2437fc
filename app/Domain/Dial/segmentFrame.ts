import { SEGMENT_LIFT } from '@Constants/Dial';
import type { DragPreview, Segment } from '@Types/Dial';

import { findSegment, isSegmentVisible } from './layout';

const DIMMED_OPACITY = 0.62;

const FRAME_KEYS = [
  'startMin',
  'endMin',
  'innerRadius',
  'outerRadius',
  'opacity',
  'glow',
  'displacement',
] as const;

/**
 * The animated values of a segment. `glow` is 1 while it is lifted, and `displacement` is 1 while
 * a drag holds it away from its stored position.
 */
export type SegmentFrame = Record<(typeof FRAME_KEYS)[number], number>;

export function getSegmentFrame(storedSegment: Segment, preview: DragPreview | null): SegmentFrame {
  'worklet';
  const segment = findSegment(preview, storedSegment.taskId) ?? storedSegment;
  const isDragged = preview?.taskId === segment.taskId;
  const isLifted = isDragged && preview.isLifted;
  const lift = isLifted ? SEGMENT_LIFT : 0;
  const visibleOpacity = preview?.isLifted && !isDragged ? DIMMED_OPACITY : 1;
  const isDisplaced =
    segment.startMin !== storedSegment.startMin ||
    segment.endMin !== storedSegment.endMin ||
    segment.innerRadius !== storedSegment.innerRadius ||
    segment.outerRadius !== storedSegment.outerRadius;

  return {
    startMin: segment.startMin,
    endMin: segment.endMin,
    innerRadius: segment.innerRadius - lift,
    outerRadius: segment.outerRadius + lift,
    opacity: isDragged || isSegmentVisible(segment) ? visibleOpacity : 0,
    glow: isLifted ? 1 : 0,
    displacement: isDisplaced ? 1 : 0,
  };
}

export function areFramesEqual(first: SegmentFrame, second: SegmentFrame): boolean {
  'worklet';
  return FRAME_KEYS.every((key) => first[key] === second[key]);
}
