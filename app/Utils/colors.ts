import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import { DARK_CONTENT_COLOR, LIGHT_CONTENT_COLOR, MIN_TEXT_CONTRAST } from '@Constants/Colors';

extend([a11yPlugin, mixPlugin]);

export const HEX_COLOR_ERROR = 'Enter a 6-digit hex colour, such as #5B8CFF';

const HEX_INPUT_PATTERN = /^#?([0-9a-f]{6})$/i;
const CONTRAST_STEP_COUNT = 20;

/** Returns typed input as `#RRGGBB`, or `null` if it is not a 6-digit hex colour. */
export function parseHexColor(text: string): string | null {
  const digits = HEX_INPUT_PATTERN.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}

/** `ratio` is the share of `addedColor`, from 0 to 1. */
export function mixColors(baseColor: string, addedColor: string, ratio: number): string {
  return colord(baseColor).mix(addedColor, ratio, 'rgb').toHex();
}

export function applyOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}

export function getContrastRatio(firstColor: string, secondColor: string): number {
  return colord(firstColor).contrast(secondColor);
}

/** Returns white or near-black, whichever has more contrast on `fillColor`. */
export function getContentColor(fillColor: string): string {
  const lightContrast = getContrastRatio(LIGHT_CONTENT_COLOR, fillColor);
  const darkContrast = getContrastRatio(DARK_CONTENT_COLOR, fillColor);
  return lightContrast >= darkContrast ? LIGHT_CONTENT_COLOR : DARK_CONTENT_COLOR;
}

/** Mixes `color` toward `textColor` until it has `minContrast` on all `backgroundColors`. */
export function ensureContrast(
  color: string,
  textColor: string,
  backgroundColors: readonly string[],
  minContrast: number = MIN_TEXT_CONTRAST,
): string {
  for (let step = 0; step < CONTRAST_STEP_COUNT; step++) {
    const candidate = mixColors(color, textColor, step / CONTRAST_STEP_COUNT);
    const hasContrast = backgroundColors.every(
      (background) => getContrastRatio(candidate, background) >= minContrast,
    );
    if (hasContrast) return candidate;
  }
  return textColor;
}
