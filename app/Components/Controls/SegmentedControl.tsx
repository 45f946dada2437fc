import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useTransitionValue } from '@Hooks/useTransitionValue';

import { AppText } from '../AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const palette = usePalette();
  const widthPercent = 100 / options.length;
  const selectedIndex = useTransitionValue(options.findIndex((option) => option.value === value));
  const indicatorStyle = useAnimatedStyle(() => ({
    left: `${selectedIndex.get() * widthPercent}%`,
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.face }]}
    >
      <Animated.View style={[styles.indicatorSlot, { width: `${widthPercent}%` }, indicatorStyle]}>
        <View style={[styles.indicator, { backgroundColor: palette.accent }]} />
      </Animated.View>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        >
          <AppText
            color={option.value === value ? palette.onAccent : palette.mutedText}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.card },
  indicatorSlot: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  indicator: { flex: 1, borderRadius: RADIUS.tile },
  option: { flex: 1, minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
