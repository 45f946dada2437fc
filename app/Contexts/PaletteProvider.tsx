import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { selectActiveTheme } from '@Store/selectors';
import { derivePalette } from '@Utils/derivePalette';

import { PaletteContext } from './PaletteContext';
import { useServices } from './ServicesContext';
import { usePlannerState } from './StoreProvider';

/** Provides the active theme's palette and applies it to the system UI. */
export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  const { system } = useServices();
  const palette = derivePalette(usePlannerState(selectActiveTheme));

  useEffect(() => {
    void setBackgroundColorAsync(palette.background);
    system.setColorScheme(palette.isDark ? 'dark' : 'light');
  }, [palette.background, palette.isDark, system]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
