import { SNAP_INTERVAL_MINUTES } from '@Constants/Dial';
import type { Point, Segment } from '@Types/Dial';
import type { TimeSlot } from '@Types/Records';

import { containsPoint, findDialHit, findHandleEdge, type HitTargets } from './hitTesting';
import { getDistance, getMinuteDelta, getPointMinute, getPointRadius } from './polar';
import { type AdjustmentMode, adjustSlot } from './slotAdjustment';

/** The pointer must travel this far before the drag changes anything. */
const TOUCH_SLOP = 4;
/** Closer to the centre than this, the pointer's angle is too unstable to use. */
const DEAD_ZONE_RADIUS = 24;

export interface DragState {
  taskId: string;
  mode: AdjustmentMode;
  originalSlot: TimeSlot;
  slot: TimeSlot;
  pointer: Point;
  /** The pointer's total rotation. It does not wrap, so a clamped segment stays at its limit. */
  offsetMin: number;
  hasMoved: boolean;
}

function createDrag({ taskId, slot }: Segment, mode: AdjustmentMode, pointer: Point): DragState {
  'worklet';
  return { taskId, mode, originalSlot: slot, slot, pointer, offsetMin: 0, hasMoved: false };
}

/** Returns a resize if `pointer` is on a handle of `selectedSegment`. */
export function startHandleDrag(
  targets: HitTargets,
  selectedSegment: Segment | undefined,
  pointer: Point,
): DragState | null {
  'worklet';
  const edge = selectedSegment && findHandleEdge(selectedSegment, pointer, targets.targetSize);
  return edge ? createDrag(selectedSegment, edge, pointer) : null;
}

/** Returns the move or resize that a long press at `pointer` starts. */
export function startLongPressDrag(
  targets: HitTargets,
  selectedSegment: Segment | undefined,
  pointer: Point,
): DragState | null {
  'worklet';
  const hit = findDialHit(targets, pointer);
  const segment = hit.kind === 'segment' && !hit.segment.isContinuation ? hit.segment : undefined;
  const moveDrag = segment ? createDrag(segment, 'move', pointer) : null;
  // A handle's target may cover a neighbouring segment, which a long press must still move.
  if (segment && containsPoint(segment, pointer)) return moveDrag;
  return startHandleDrag(targets, selectedSegment, pointer) ?? moveDrag;
}

export function updateDrag(drag: DragState, pointer: Point): DragState {
  'worklet';
  const isWithinSlop = !drag.hasMoved && getDistance(drag.pointer, pointer) < TOUCH_SLOP;
  if (isWithinSlop || getPointRadius(pointer) < DEAD_ZONE_RADIUS) return drag;

  const offsetMin =
    drag.offsetMin + getMinuteDelta(getPointMinute(drag.pointer), getPointMinute(pointer));
  // A task that is not on the snap grid keeps its exact time when it is dragged back.
  const isAtOrigin = Math.abs(offsetMin) < SNAP_INTERVAL_MINUTES / 2;
  const slot = isAtOrigin ? drag.originalSlot : adjustSlot(drag.originalSlot, drag.mode, offsetMin);
  return { ...drag, slot, pointer, offsetMin, hasMoved: true };
}
