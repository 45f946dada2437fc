import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';

const DOT_SIZE = 8;

interface PageDotProps {
  pageIndex: number;
  /** The fractional index of the visible page. */
  scrollPosition: SharedValue<number>;
}

/** Stretches as its page scrolls into view. */
export function PageDot({ pageIndex, scrollPosition }: PageDotProps): ReactNode {
  const palette = usePalette();
  const animatedStyle = useAnimatedStyle(() => {
    const visibility = Math.max(0, 1 - Math.abs(scrollPosition.get() - pageIndex));
    return { width: DOT_SIZE * (1 + 2 * visibility), opacity: 0.3 + 0.7 * visibility };
  });
  return (
    <Animated.View style={[styles.dot, { backgroundColor: palette.accentText }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  dot: { height: DOT_SIZE, borderRadius: RADIUS.pill },
});
