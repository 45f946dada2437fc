import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTransitionValue } from '@Hooks/useTransitionValue';

interface TrendBarProps {
  /** The height as a share of the parent's, from 0 to 1. */
  ratio: number;
  color: string;
}

export function TrendBar({ ratio, color }: TrendBarProps): ReactNode {
  const animatedRatio = useTransitionValue(ratio);
  const heightStyle = useAnimatedStyle(() => ({ height: `${animatedRatio.get() * 100}%` }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, heightStyle]} />;
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', bottom: 0, left: '20%', right: '20%', borderRadius: 7 },
});
