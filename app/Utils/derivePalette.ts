import { DANGER_COLOR, LIGHT_CONTENT_COLOR, SHADOW_COLOR } from '@Constants/Colors';
import type { Palette } from '@Types/Palette';
import type { ThemeColors } from '@Types/Records';

import { applyOpacity, ensureContrast, getContentColor, mixColors } from './colors';

export function derivePalette({ bg, face, text, accent }: ThemeColors): Palette {
  const isDark = getContentColor(bg) === LIGHT_CONTENT_COLOR;
  const surface = mixColors(bg, text, 0.07);
  const gradientTop = mixColors(bg, accent, 0.1);
  const track = mixColors(face, text, 0.045);
  const textBackgrounds = [bg, surface, gradientTop, face, track];

  return {
    isDark,
    background: bg,
    gradientTop,
    face,
    track,
    surface,
    controlFill: applyOpacity(text, 0.07),
    border: mixColors(bg, text, 0.15),
    scrim: applyOpacity(SHADOW_COLOR, isDark ? 0.64 : 0.42),
    shadow: applyOpacity(SHADOW_COLOR, isDark ? 0.4 : 0.16),
    text,
    mutedText: ensureContrast(mixColors(bg, text, 0.72), text, textBackgrounds),
    accent,
    accentText: ensureContrast(accent, text, textBackgrounds),
    onAccent: getContentColor(accent),
    danger: DANGER_COLOR,
    dangerText: ensureContrast(DANGER_COLOR, text, textBackgrounds),
  };
}
