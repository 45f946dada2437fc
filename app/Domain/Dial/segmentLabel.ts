import { MINUTES_PER_DAY } from '@Constants/Time';
import type { Sector } from '@Types/Dial';

import { createArcPath } from './paths';
import { getArcLength, getArcMinutes, getMiddleMinute, getMiddleRadius } from './polar';

export const MAX_ICON_SIZE = 18;
const MIN_ICON_SIZE = 10;
const ICON_GAP = 6;
const EDGE_PADDING = 6;
const MIN_TITLE_THICKNESS = 20;
const MIN_TRUNCATED_LENGTH = 6;
/** The ends of a longer title would rotate far enough to read upside down. */
const MAX_LABEL_MINUTES = 300;

// Text on a path is drawn one UTF-16 unit at a time on a phone, which breaks emoji and scripts
// that join or reorder their letters. Those titles appear in the cards and the centre instead.
const EMOJI_PATTERN = /[\uD800-\uDFFF\u2300-\u2BFF]|\uFE0F|\u200D/g;
const PATH_SAFE_PATTERN =
  /^[\u0020-\u02AF\u0370-\u0482\u048A-\u052F\u1E00-\u1EFF\u2010-\u2027\u20A0-\u20BF\u3041-\u3096\u30A0-\u30FF\u4E00-\u9FFF\uAC00-\uD7AF]+$/;

/** Approximate advance widths in em. The first matching pattern applies. */
const GLYPH_WIDTHS: readonly [RegExp, number][] = [
  [/[ iljI.,:;!'’|]/, 0.27],
  [/[tfr1()-]/, 0.41],
  [/[mwMW@…жмшщюЖМШЩЮ]/, 0.92],
  [/[\u3041-\uD7AF]/, 1],
  [/[A-ZА-Я]/, 0.68],
];
const DEFAULT_GLYPH_WIDTH = 0.59;

export interface ArcTitle {
  text: string;
  fontSize: number;
  /** The baseline, from the first glyph onward. */
  path: string;
}

export interface SegmentLabel {
  /** The icon's distance from the middle of the segment. */
  iconOffsetMin: number;
  title?: ArcTitle;
}

/** Returns 0 if no icon fits in `sector`. */
export function getIconSize(sector: Sector): number {
  'worklet';
  const arcLength = getArcLength(sector.endMin - sector.startMin, getMiddleRadius(sector));
  const iconSize = Math.min(
    MAX_ICON_SIZE,
    (sector.outerRadius - sector.innerRadius) * 0.66,
    arcLength * 0.7,
  );
  return iconSize < MIN_ICON_SIZE ? 0 : iconSize;
}

function estimateTextWidth(text: string, fontSize: number): number {
  let emCount = 0;
  for (const character of text) {
    emCount +=
      GLYPH_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_GLYPH_WIDTH;
  }
  return emCount * fontSize;
}

/** Returns `text`, truncated if necessary, or `undefined` if too little of it fits. */
function fitText(text: string, fontSize: number, maxWidth: number): string | undefined {
  const ellipsisWidth = estimateTextWidth('…', fontSize);
  let width = 0;
  let truncatedLength = 0;
  for (const character of text) {
    width += estimateTextWidth(character, fontSize);
    if (width > maxWidth) {
      return truncatedLength < MIN_TRUNCATED_LENGTH
        ? undefined
        : `${text.slice(0, truncatedLength).trimEnd()}…`;
    }
    if (width + ellipsisWidth <= maxWidth) truncatedLength += 1;
  }
  return text;
}

/** Centres the icon and, where it fits, the title on `sector`. */
export function layOutSegmentLabel(sector: Sector, title: string): SegmentLabel {
  const thickness = sector.outerRadius - sector.innerRadius;
  const plainTitle = title.normalize('NFC').replace(EMOJI_PATTERN, '').trim();
  if (thickness < MIN_TITLE_THICKNESS || !PATH_SAFE_PATTERN.test(plainTitle)) {
    return { iconOffsetMin: 0 };
  }

  const radius = getMiddleRadius(sector);
  const iconSize = getIconSize(sector);
  const fontSize = Math.min(13, thickness / 2);
  const arcLength = getArcLength(
    Math.min(sector.endMin - sector.startMin, MAX_LABEL_MINUTES),
    radius,
  );
  const text = fitText(plainTitle, fontSize, arcLength - 2 * EDGE_PADDING - iconSize - ICON_GAP);
  if (text === undefined) return { iconOffsetMin: 0 };

  // Text runs anticlockwise in the lower half of the dial, so that it is upright.
  const middleMinute = getMiddleMinute(sector);
  const direction = Math.abs(middleMinute - MINUTES_PER_DAY / 2) < MINUTES_PER_DAY / 4 ? -1 : 1;
  const labelStart = -(iconSize + ICON_GAP + estimateTextWidth(text, fontSize)) / 2;
  const textStartMin =
    middleMinute + direction * getArcMinutes(labelStart + iconSize + ICON_GAP, radius);
  const baselineRadius = radius - direction * fontSize * 0.34;

  return {
    iconOffsetMin: direction * getArcMinutes(labelStart + iconSize / 2, radius),
    title: {
      text,
      fontSize,
      path: createArcPath(
        textStartMin,
        textStartMin + direction * MAX_LABEL_MINUTES,
        baselineRadius,
      ),
    },
  };
}
