import { createContext, useContext } from 'react';

import { DEFAULT_THEME } from '@Constants/Themes';
import type { Palette } from '@Types/Palette';
import { derivePalette } from '@Utils/derivePalette';

/** The default value serves the error screen, which renders without the store. */
export const PaletteContext = createContext<Palette>(derivePalette(DEFAULT_THEME));

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
