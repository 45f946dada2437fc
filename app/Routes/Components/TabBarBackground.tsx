import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { RADIUS, TAB_BAR } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { applyOpacity } from '@Utils/colors';

const NOTCH_HALF_WIDTH = 60;
const NOTCH_CURVES = 'c26 0 18 38 60 38 c42 0 34 -38 60 -38';

function createBarPath(width: number, height: number): string {
  const cornerRadius = RADIUS.sheet;
  return [
    `M0 ${height}V${TAB_BAR.topInset + cornerRadius}q0 ${-cornerRadius} ${cornerRadius} ${-cornerRadius}`,
    `H${width / 2 - NOTCH_HALF_WIDTH}${NOTCH_CURVES}`,
    `H${width - cornerRadius}q${cornerRadius} 0 ${cornerRadius} ${cornerRadius}V${height}Z`,
  ].join('');
}

/** The notched bar, over a gradient that fades out the content that scrolls beneath it. */
export function TabBarBackground({ height }: { height: number }): ReactNode {
  const palette = usePalette();
  const { width } = useSafeAreaFrame();
  return (
    <View aria-hidden style={styles.background}>
      <LinearGradient
        colors={[applyOpacity(palette.background, 0), palette.background]}
        locations={[0, (1.3 * TAB_BAR.topInset) / height]}
      >
        <Svg width={width} height={height}>
          <Path d={createBarPath(width, height)} fill={palette.surface} />
        </Svg>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
