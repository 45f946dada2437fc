import { BADGE_RADIUS, BAND_INNER_RADIUS, DIAL_RADIUS } from '@Constants/Dial';
import type { OverflowBadge, Point, Segment, SegmentEdge } from '@Types/Dial';

import { crossesMidnight } from '../timeSlots';
import { isSegmentVisible } from './layout';
import {
  getArcLength,
  getDialPoint,
  getDistance,
  getMiddleMinute,
  getMiddleRadius,
  getMinuteDelta,
  getPointMinute,
  getPointRadius,
} from './polar';

const QUARTER_HOUR_MINUTES = 15;
const LAST_QUARTER_HOUR_MIN = 1425;

export interface HitTargets {
  segments: readonly Segment[];
  badges: readonly OverflowBadge[];
  /** The minimum touch target, in dial units. */
  targetSize: number;
}

export type DialHit =
  | { kind: 'badge' }
  | { kind: 'segment'; segment: Segment }
  | { kind: 'freeTime'; startMin: number }
  | { kind: 'none' };

export function containsPoint(segment: Segment, point: Point): boolean {
  'worklet';
  const minute = getPointMinute(point);
  const radius = getPointRadius(point);
  return (
    minute >= segment.startMin &&
    minute < segment.endMin &&
    radius >= segment.innerRadius &&
    radius <= segment.outerRadius
  );
}

function isNearRing(segment: Segment, point: Point, targetSize: number): boolean {
  'worklet';
  const targetThickness = Math.max(targetSize, segment.outerRadius - segment.innerRadius);
  return Math.abs(getPointRadius(point) - getMiddleRadius(segment)) <= targetThickness / 2;
}

/** The signed distance from `minuteOfDay` to `point` along the ring of `segment`. */
function getArcOffset(segment: Segment, minuteOfDay: number, point: Point): number {
  'worklet';
  return getArcLength(getMinuteDelta(minuteOfDay, getPointMinute(point)), getMiddleRadius(segment));
}

function findNearestShortSegment(
  segments: readonly Segment[],
  point: Point,
  targetSize: number,
): Segment | undefined {
  'worklet';
  let nearestSegment: Segment | undefined;
  let nearestDistance = Infinity;
  for (const segment of segments) {
    const middleMinute = getMiddleMinute(segment);
    const middleRadius = getMiddleRadius(segment);
    const isShort = getArcLength(segment.endMin - segment.startMin, middleRadius) < targetSize;
    const isInTarget =
      Math.abs(getArcOffset(segment, middleMinute, point)) <= targetSize / 2 &&
      isNearRing(segment, point, targetSize);
    const distance = getDistance(point, getDialPoint(middleMinute, middleRadius));
    if (isShort && isInTarget && distance < nearestDistance) {
      nearestSegment = segment;
      nearestDistance = distance;
    }
  }
  return nearestSegment;
}

/** Tries the badges, the segment under `point`, then the nearest short segment. */
export function findDialHit({ segments, badges, targetSize }: HitTargets, point: Point): DialHit {
  'worklet';
  const isOnBadge = badges.some(
    ({ minuteOfDay }) =>
      getDistance(point, getDialPoint(minuteOfDay, BADGE_RADIUS)) <= targetSize / 2,
  );
  if (isOnBadge) return { kind: 'badge' };

  const visibleSegments = segments.filter(isSegmentVisible);
  const segment =
    visibleSegments.find((candidate) => containsPoint(candidate, point)) ??
    findNearestShortSegment(visibleSegments, point, targetSize);
  if (segment) return { kind: 'segment', segment };

  const radius = getPointRadius(point);
  if (radius < BAND_INNER_RADIUS || radius > DIAL_RADIUS) return { kind: 'none' };
  const quarterHourMin =
    Math.round(getPointMinute(point) / QUARTER_HOUR_MINUTES) * QUARTER_HOUR_MINUTES;
  return { kind: 'freeTime', startMin: Math.min(quarterHourMin, LAST_QUARTER_HOUR_MIN) };
}

/** Returns the edge whose resize handle is at `point`. Each target lies outside the segment. */
export function findHandleEdge(
  segment: Segment,
  point: Point,
  targetSize: number,
): SegmentEdge | undefined {
  'worklet';
  if (!isNearRing(segment, point, targetSize)) return undefined;
  const distanceBeforeStart = -getArcOffset(segment, segment.startMin, point);
  const distanceAfterEnd = getArcOffset(segment, segment.endMin, point);
  const isOnStart = distanceBeforeStart > 0 && distanceBeforeStart <= targetSize;
  const isOnEnd =
    distanceAfterEnd >= 0 && distanceAfterEnd <= targetSize && !crossesMidnight(segment.slot);

  if (isOnStart && isOnEnd) return distanceBeforeStart < distanceAfterEnd ? 'start' : 'end';
  if (isOnStart) return 'start';
  return isOnEnd ? 'end' : undefined;
}
