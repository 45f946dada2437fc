import { BAND_INNER_RADIUS } from '@Constants/Dial';
import { MINUTES_PER_DAY } from '@Constants/Time';

import { getRing } from './layout';
import { createSectorPath } from './paths';

/** Returns one full ring for each layer. `ringCount` is fractional during an animation. */
export function createTracksPath(ringCount: number): string {
  'worklet';
  let path = '';
  for (let layerIndex = 0; layerIndex < ringCount; layerIndex++) {
    const { innerRadius, outerRadius } = getRing(layerIndex, ringCount);
    if (outerRadius <= BAND_INNER_RADIUS) break;
    path += createSectorPath({
      startMin: 0,
      endMin: MINUTES_PER_DAY,
      innerRadius: Math.max(innerRadius, BAND_INNER_RADIUS),
      outerRadius,
    });
  }
  return path;
}
