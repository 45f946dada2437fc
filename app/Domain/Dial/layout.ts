import {
  BAND_INNER_RADIUS,
  BAND_OUTER_RADIUS,
  MAX_LAYER_COUNT,
  MIN_RING_COUNT,
  RING_GAP,
} from '@Constants/Dial';
import type { DialLayout, OverflowBadge, Ring, Segment, SegmentLayout } from '@Types/Dial';
import type { TimeSlot } from '@Types/Records';
import type { DayEntry } from '@Types/Schedule';
import { clampNumber } from '@Utils/numbers';

import { getClippedEnd } from '../timeSlots';
import { assignLayers } from './layering';
import { getMiddleMinute } from './polar';

/** Hidden segments whose middles are closer than this share a badge, so badges never overlap. */
const BADGE_SPACING_MINUTES = 90;

type SegmentInput = Omit<Segment, 'layerIndex' | keyof Ring>;

export function getRing(layerIndex: number, ringCount: number): Ring {
  'worklet';
  const ringPitch = (BAND_OUTER_RADIUS - BAND_INNER_RADIUS + RING_GAP) / ringCount;
  const outerRadius = BAND_OUTER_RADIUS - layerIndex * ringPitch;
  return { innerRadius: outerRadius - ringPitch + RING_GAP, outerRadius };
}

export function isSegmentVisible(segment: SegmentLayout): boolean {
  'worklet';
  return segment.layerIndex < MAX_LAYER_COUNT;
}

export function findSegment(layout: DialLayout | null, taskId: string | null): Segment | undefined {
  'worklet';
  return layout?.segments.find((segment) => segment.taskId === taskId);
}

function layOutSegments(inputs: readonly SegmentInput[]): DialLayout {
  'worklet';
  const layerIndexes = assignLayers(inputs);
  const layerCount = Math.max(0, ...layerIndexes) + 1;
  const ringCount = clampNumber(layerCount, MIN_RING_COUNT, MAX_LAYER_COUNT);

  const segments = inputs.map(({ taskId, slot, isContinuation, startMin, endMin }, index) => {
    const layerIndex = layerIndexes[index] ?? 0;
    const { innerRadius, outerRadius } = getRing(Math.min(layerIndex, ringCount - 1), ringCount);
    return { taskId, slot, isContinuation, startMin, endMin, layerIndex, innerRadius, outerRadius };
  });
  return { ringCount, segments };
}

/** `segments` has the order of `entries`. */
export function createDialLayout(entries: readonly DayEntry[]): DialLayout {
  return layOutSegments(
    entries.map(({ task, isContinuation, startMin, endMin }) => ({
      taskId: task.id,
      slot: { startMin: task.startMin, durationMin: task.durationMin },
      isContinuation,
      startMin,
      endMin,
    })),
  );
}

/** Returns `layout` with the segment of `taskId` at `slot` and all layers reassigned. */
export function moveSegment(layout: DialLayout, taskId: string, slot: TimeSlot): DialLayout {
  'worklet';
  const { startMin } = slot;
  const endMin = getClippedEnd(slot);
  return layOutSegments(
    layout.segments.map((segment) =>
      segment.taskId === taskId ? { ...segment, slot, startMin, endMin } : segment,
    ),
  );
}

export function listOverflowBadges({ segments }: DialLayout): OverflowBadge[] {
  const middleMinutes = segments
    .filter((segment) => !isSegmentVisible(segment))
    .map(getMiddleMinute)
    .sort((first, second) => first - second);

  const badges: OverflowBadge[] = [];
  for (const minuteOfDay of middleMinutes) {
    const lastBadge = badges.at(-1);
    if (lastBadge && minuteOfDay - lastBadge.minuteOfDay < BADGE_SPACING_MINUTES) {
      lastBadge.hiddenCount += 1;
    } else badges.push({ minuteOfDay, hiddenCount: 1 });
  }
  return badges;
}
