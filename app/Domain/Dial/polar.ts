import { MINUTES_PER_DAY } from '@Constants/Time';
import type { Point, Ring } from '@Types/Dial';
import type { Interval } from '@Types/Schedule';
import { wrapNumber } from '@Utils/numbers';

export const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;

/** Midnight is at the top and time runs clockwise. */
export function getDialPoint(minuteOfDay: number, radius: number): Point {
  'worklet';
  const angle = minuteOfDay * RADIANS_PER_MINUTE;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Returns a fractional minute in `[0, 1440)`. */
export function getPointMinute({ x, y }: Point): number {
  'worklet';
  return wrapNumber(Math.atan2(x, -y) / RADIANS_PER_MINUTE, MINUTES_PER_DAY);
}

export function getPointRadius({ x, y }: Point): number {
  'worklet';
  return Math.hypot(x, y);
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the shorter rotation from `fromMinute` to `toMinute`; clockwise is positive. */
export function getMinuteDelta(fromMinute: number, toMinute: number): number {
  'worklet';
  const halfDay = MINUTES_PER_DAY / 2;
  return wrapNumber(toMinute - fromMinute + halfDay, MINUTES_PER_DAY) - halfDay;
}

export function getArcLength(minuteCount: number, radius: number): number {
  'worklet';
  return minuteCount * RADIANS_PER_MINUTE * radius;
}

export function getArcMinutes(arcLength: number, radius: number): number {
  'worklet';
  return arcLength / radius / RADIANS_PER_MINUTE;
}

export function getMiddleRadius({ innerRadius, outerRadius }: Ring): number {
  'worklet';
  return (innerRadius + outerRadius) / 2;
}

export function getMiddleMinute({ startMin, endMin }: Interval): number {
  'worklet';
  return (startMin + endMin) / 2;
}
