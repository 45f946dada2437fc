import type { Interval } from '@Types/Schedule';

/**
 * Returns the layer index of each interval, in input order. Intervals are visited by start time,
 * ties in input order, and each takes the lowest layer in which it overlaps nothing.
 */
export function assignLayers(intervals: readonly Interval[]): number[] {
  'worklet';
  const count = intervals.length;
  // Each key packs a start and an input index, so the sort needs no comparator callback.
  const sortKeys = new Uint32Array(count);
  for (let index = 0; index < count; index++) {
    sortKeys[index] = (intervals[index]?.startMin ?? 0) * count + index;
  }
  sortKeys.sort();

  const layerIndexes = new Array<number>(count);
  const layerEnds: number[] = [];
  let layerIndex = 0;
  let previousStartMin = 0;
  for (let rank = 0; rank < count; rank++) {
    const index = (sortKeys[rank] ?? 0) % count;
    const interval = intervals[index];
    if (!interval) continue;
    const { startMin, endMin } = interval;
    // At an unchanged start, the layers that were just scanned are still occupied.
    if (startMin !== previousStartMin) layerIndex = 0;
    previousStartMin = startMin;
    while ((layerEnds[layerIndex] ?? 0) > startMin) layerIndex++;
    layerEnds[layerIndex] = endMin;
    layerIndexes[index] = layerIndex;
  }
  return layerIndexes;
}
