/** Lengths are in dial units, which equal points on a dial of this size. */
export const DIAL_SIZE = 366;
export const DIAL_RADIUS = DIAL_SIZE / 2;
export const LABEL_RADIUS = 170;
export const TICK_RADIUS = 155;
export const BAND_OUTER_RADIUS = 151;
export const BAND_INNER_RADIUS = 73;
export const BADGE_RADIUS = 140;
export const RING_GAP = 3;
export const SEGMENT_LIFT = 4;
export const HANDLE_RADIUS = 12;

export const MIN_RING_COUNT = 2;
export const MAX_LAYER_COUNT = 4;

export const SNAP_INTERVAL_MINUTES = 5;
export const LONG_PRESS_DURATION_MS = 300;

export const SEGMENT_SPRING = { mass: 1, stiffness: 900, damping: 52 } as const;
