import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@Contexts/PaletteContext';

/** Fills the screen with the theme's gradient and keeps `children` below the status bar. */
export function ScreenBackground({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[palette.gradientTop, palette.background]}
      locations={[0, 0.36]}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
