import { CARD_TINT_OPACITY } from '@Constants/Tokens';
import type { Palette } from '@Types/Palette';

import { ensureContrast, mixColors } from './colors';

/** The WCAG AA ratio for icons and control outlines. */
const MIN_GRAPHIC_CONTRAST = 3;

interface TintColors {
  fill: string;
  mutedText: string;
  /** The tint colour, adjusted to be readable as text on `fill`. */
  text: string;
  /** The tint colour, adjusted to be visible as an icon or outline on `fill`. */
  graphic: string;
}

// The contrast search is too slow to repeat for each card, and cards share few colours.
const tintsByPalette = new WeakMap<Palette, Map<string, TintColors>>();

function deriveTintColors(palette: Palette, tintColor: string): TintColors {
  const fill = mixColors(palette.background, tintColor, CARD_TINT_OPACITY);
  return {
    fill,
    mutedText: ensureContrast(palette.mutedText, palette.text, [fill]),
    text: ensureContrast(tintColor, palette.text, [fill]),
    graphic: ensureContrast(tintColor, palette.text, [fill], MIN_GRAPHIC_CONTRAST),
  };
}

/** Returns the colours of a card or button that is tinted with `tintColor`. */
export function getTintColors(palette: Palette, tintColor: string): TintColors {
  const tintsByColor = tintsByPalette.get(palette) ?? new Map<string, TintColors>();
  const tint = tintsByColor.get(tintColor) ?? deriveTintColors(palette, tintColor);
  tintsByColor.set(tintColor, tint);
  tintsByPalette.set(palette, tintsByColor);
  return tint;
}
