import type { Palette } from '@Types/Palette';
import type { PlannedTask } from '@Types/Schedule';
import { getContentColor, getContrastRatio, mixColors } from '@Utils/colors';

const DONE_COLOR_RATIO = 0.38;
/** Below this ratio against the track, a fill is indistinguishable without an outline. */
const MIN_FILL_CONTRAST = 1.08;

export interface SegmentColors {
  fill: string;
  content: string;
  outline: string;
}

export function getSegmentColors({ colorHex, done }: PlannedTask, palette: Palette): SegmentColors {
  const fill = done ? mixColors(palette.face, colorHex, DONE_COLOR_RATIO) : colorHex;
  const needsOutline =
    getContrastRatio(colorHex, palette.track) < MIN_FILL_CONTRAST ||
    getContrastRatio(colorHex, palette.face) < MIN_FILL_CONTRAST;
  return {
    fill,
    content: getContentColor(fill),
    outline: needsOutline ? palette.mutedText : 'none',
  };
}
