import { MINUTES_PER_DAY } from '@Constants/Time';
import type { Sector } from '@Types/Dial';

import { getArcMinutes, getDialPoint, getMiddleRadius, RADIANS_PER_MINUTE } from './polar';

const CORNER_RADIUS = 5;
/** Separates adjacent sectors. It takes at most `MAX_INSET_RATIO` of a short sector. */
const EDGE_INSET = 0.8;
const MAX_INSET_RATIO = 0.08;
/** A shorter arc becomes a line: on iOS, rounding can turn it into a full circle. */
const MIN_ARC_MINUTES = 0.1;
const COORDINATE_PRECISION = 10_000;

function formatPoint(minuteOfDay: number, radius: number): string {
  'worklet';
  const { x, y } = getDialPoint(minuteOfDay, radius);
  return `${Math.round(x * COORDINATE_PRECISION) / COORDINATE_PRECISION} ${Math.round(y * COORDINATE_PRECISION) / COORDINATE_PRECISION}`;
}

function formatArc(fromMinute: number, toMinute: number, radius: number): string {
  'worklet';
  const minuteCount = Math.abs(toMinute - fromMinute);
  if (minuteCount < MIN_ARC_MINUTES) return `L${formatPoint(toMinute, radius)}`;
  const largeArcFlag = minuteCount > MINUTES_PER_DAY / 2 ? 1 : 0;
  const sweepFlag = toMinute > fromMinute ? 1 : 0;
  return `A${radius} ${radius} 0 ${largeArcFlag} ${sweepFlag} ${formatPoint(toMinute, radius)}`;
}

function formatCircle(radius: number, sweepFlag: 0 | 1): string {
  'worklet';
  const halfCircle = `A${radius} ${radius} 0 0 ${sweepFlag} 0`;
  return `M0 ${-radius}${halfCircle} ${radius}${halfCircle} ${-radius}Z`;
}

/** The largest radius, up to `CORNER_RADIUS`, at which the four corners do not intersect. */
function getCornerRadius(minuteCount: number, innerRadius: number, outerRadius: number): number {
  'worklet';
  const sine = Math.sin(Math.min((minuteCount * RADIANS_PER_MINUTE) / 2, 1));
  return Math.min(
    CORNER_RADIUS,
    (outerRadius - innerRadius) / 2,
    (innerRadius * sine) / (1 - sine),
    (outerRadius * sine) / (1 + sine),
  );
}

interface Corner {
  /** The minutes between the sector's edge and the corner's tangent point on the arc. */
  arcOffsetMin: number;
  /** The radius of the corner's tangent point on the sector's edge. */
  edgeRadius: number;
}

/** `centerRadius` is the distance from the centre of the dial to the centre of the corner. */
function getCorner(cornerRadius: number, centerRadius: number): Corner {
  'worklet';
  const angle = Math.asin(cornerRadius / centerRadius);
  return { arcOffsetMin: angle / RADIANS_PER_MINUTE, edgeRadius: centerRadius * Math.cos(angle) };
}

/** Returns an annular sector whose rounded corners lie inside its start and end. */
export function createSectorPath(
  sector: Sector,
  isStartSquare = false,
  isEndSquare = false,
): string {
  'worklet';
  const { innerRadius, outerRadius } = sector;
  const minuteCount = sector.endMin - sector.startMin;
  if (minuteCount < MIN_ARC_MINUTES) return 'M0 0';
  if (minuteCount >= MINUTES_PER_DAY) {
    return formatCircle(outerRadius, 1) + formatCircle(innerRadius, 0);
  }

  const insetMin = Math.min(
    getArcMinutes(EDGE_INSET, getMiddleRadius(sector)),
    minuteCount * MAX_INSET_RATIO,
  );
  const startMin = sector.startMin + insetMin;
  const endMin = sector.endMin - insetMin;
  const cornerRadius = getCornerRadius(endMin - startMin, innerRadius, outerRadius);
  const startRadius = isStartSquare ? 0 : cornerRadius;
  const endRadius = isEndSquare ? 0 : cornerRadius;
  const outerStart = getCorner(startRadius, outerRadius - startRadius);
  const outerEnd = getCorner(endRadius, outerRadius - endRadius);
  const innerEnd = getCorner(endRadius, innerRadius + endRadius);
  const innerStart = getCorner(startRadius, innerRadius + startRadius);
  const startCornerCommand = isStartSquare ? 'L' : `A${startRadius} ${startRadius} 0 0 1 `;
  const endCornerCommand = isEndSquare ? 'L' : `A${endRadius} ${endRadius} 0 0 1 `;

  return [
    `M${formatPoint(startMin, outerStart.edgeRadius)}`,
    startCornerCommand + formatPoint(startMin + outerStart.arcOffsetMin, outerRadius),
    formatArc(startMin + outerStart.arcOffsetMin, endMin - outerEnd.arcOffsetMin, outerRadius),
    endCornerCommand + formatPoint(endMin, outerEnd.edgeRadius),
    `L${formatPoint(endMin, innerEnd.edgeRadius)}`,
    endCornerCommand + formatPoint(endMin - innerEnd.arcOffsetMin, innerRadius),
    formatArc(endMin - innerEnd.arcOffsetMin, startMin + innerStart.arcOffsetMin, innerRadius),
    startCornerCommand + formatPoint(startMin, innerStart.edgeRadius),
    'Z',
  ].join('');
}

/** Runs anticlockwise when `toMinute` is less than `fromMinute`. */
export function createArcPath(fromMinute: number, toMinute: number, radius: number): string {
  return `M${formatPoint(fromMinute, radius)}${formatArc(fromMinute, toMinute, radius)}`;
}

export function createRadialLinePath(
  minuteOfDay: number,
  fromRadius: number,
  toRadius: number,
): string {
  return `M${formatPoint(minuteOfDay, fromRadius)}L${formatPoint(minuteOfDay, toRadius)}`;
}
