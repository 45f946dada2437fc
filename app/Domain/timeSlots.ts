import { MINUTES_PER_DAY } from '@Constants/Time';
import type { TimeSlot } from '@Types/Records';

export function crossesMidnight({ startMin, durationMin }: TimeSlot): boolean {
  'worklet';
  return startMin + durationMin > MINUTES_PER_DAY;
}

export function areSlotsEqual(first: TimeSlot, second: TimeSlot): boolean {
  'worklet';
  return first.startMin === second.startMin && first.durationMin === second.durationMin;
}

/** Returns the end of `slot`, clipped at midnight. */
export function getClippedEnd({ startMin, durationMin }: TimeSlot): number {
  'worklet';
  return Math.min(startMin + durationMin, MINUTES_PER_DAY);
}
