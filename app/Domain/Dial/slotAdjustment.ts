import { SNAP_INTERVAL_MINUTES } from '@Constants/Dial';
import { MIN_DURATION_MINUTES } from '@Constants/Limits';
import { MINUTES_PER_DAY } from '@Constants/Time';
import type { SegmentEdge } from '@Types/Dial';
import type { TimeSlot } from '@Types/Records';
import { clampNumber } from '@Utils/numbers';

import { crossesMidnight } from '../timeSlots';

const LAST_START_MIN = MINUTES_PER_DAY - SNAP_INTERVAL_MINUTES;

/** `move` keeps the duration; an edge resizes. */
export type AdjustmentMode = 'move' | SegmentEdge;

function snapMinute(minuteOfDay: number): number {
  'worklet';
  return Math.round(minuteOfDay / SNAP_INTERVAL_MINUTES) * SNAP_INTERVAL_MINUTES;
}

/** Moves `slot`, or one edge of it, by `offsetMin`. The result is snapped and clamped. */
export function adjustSlot(slot: TimeSlot, mode: AdjustmentMode, offsetMin: number): TimeSlot {
  'worklet';
  const endMin = slot.startMin + slot.durationMin;

  if (mode === 'move') {
    const lastStartMin = crossesMidnight(slot)
      ? LAST_START_MIN
      : MINUTES_PER_DAY - slot.durationMin;
    const startMin = clampNumber(snapMinute(slot.startMin + offsetMin), 0, lastStartMin);
    return { startMin, durationMin: slot.durationMin };
  }

  if (mode === 'start') {
    const firstStartMin = Math.max(0, endMin - MINUTES_PER_DAY);
    const lastStartMin = Math.min(
      endMin - MIN_DURATION_MINUTES,
      Math.max(LAST_START_MIN, slot.startMin),
    );
    const startMin = clampNumber(
      snapMinute(slot.startMin + offsetMin),
      firstStartMin,
      lastStartMin,
    );
    return { startMin, durationMin: endMin - startMin };
  }

  const maxDurationMin = crossesMidnight(slot) ? MINUTES_PER_DAY : MINUTES_PER_DAY - slot.startMin;
  const durationMin = clampNumber(
    snapMinute(endMin + offsetMin) - slot.startMin,
    MIN_DURATION_MINUTES,
    maxDurationMin,
  );
  return { startMin: slot.startMin, durationMin };
}
