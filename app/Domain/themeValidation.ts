import { MIN_TEXT_CONTRAST } from '@Constants/Colors';
import { MAX_THEME_NAME_LENGTH } from '@Constants/Limits';
import type { ThemeColors } from '@Types/Records';
import { getContrastRatio } from '@Utils/colors';
import { derivePalette } from '@Utils/derivePalette';
import { getLengthError } from '@Utils/text';

export interface ThemeDraft extends ThemeColors {
  name: string;
}

/** `name` must be trimmed. */
export function getThemeNameError(name: string): string | undefined {
  return name === '' ? 'Enter a name' : getLengthError(name, MAX_THEME_NAME_LENGTH);
}

/** Returns why the text colour is unreadable, or `undefined` if it is readable everywhere. */
export function getContrastError(colors: ThemeColors): string | undefined {
  const { background, surface, gradientTop, face } = derivePalette(colors);
  const areas = [
    { areaName: 'background', fills: [background, surface, gradientTop] },
    { areaName: 'dial face', fills: [face] },
  ];
  for (const { areaName, fills } of areas) {
    const ratio = Math.min(...fills.map((fill) => getContrastRatio(colors.text, fill)));
    if (ratio < MIN_TEXT_CONTRAST) {
      return `Text is too hard to read on the ${areaName} (contrast ${ratio}, needs ${MIN_TEXT_CONTRAST}). Make one of them lighter or darker.`;
    }
  }
  return undefined;
}
