import { type ReactNode, useRef } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useHaptics } from '@Hooks/useHaptics';

import { AppText } from '../AppText';
import { Touchable } from './Touchable';

const ROW_HEIGHT = MIN_TOUCH_TARGET;
const PADDING_ROW_COUNT = 2;

interface WheelProps {
  /** The accessible name of the group. */
  label: string;
  options: readonly { label: string; value: number }[];
  value: number;
  onChange: (value: number) => void;
}

/** A snapping list whose middle row is selected. Tapping a row also selects it. */
export function Wheel({ label, options, value, onChange }: WheelProps): ReactNode {
  const palette = usePalette();
  const playHaptic = useHaptics();
  const scrollView = useRef<ScrollView>(null);

  function scrollToValue(targetValue: number): void {
    const index = options.findIndex((option) => option.value === targetValue);
    // An animated scroll would select every row that it passes.
    scrollView.current?.scrollTo({ y: index * ROW_HEIGHT, animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const option = options[Math.round(nativeEvent.contentOffset.y / ROW_HEIGHT)];
    if (!option || option.value === value) return;
    playHaptic('tick');
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.wheel}>
      <View style={[styles.highlight, { backgroundColor: palette.surface }]} />
      <ScrollView
        ref={scrollView}
        nestedScrollEnabled
        snapToInterval={ROW_HEIGHT}
        decelerationRate="fast"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={() => scrollToValue(value)}
        contentContainerStyle={styles.content}
      >
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onChange(option.value);
              scrollToValue(option.value);
            }}
            style={styles.row}
          >
            <AppText
              variant={option.value === value ? 'heading' : 'body'}
              tone={option.value === value ? 'text' : 'mutedText'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, height: ROW_HEIGHT * (2 * PADDING_ROW_COUNT + 1) },
  highlight: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: ROW_HEIGHT * PADDING_ROW_COUNT,
    height: ROW_HEIGHT,
    borderRadius: RADIUS.tile,
  },
  content: { paddingVertical: ROW_HEIGHT * PADDING_ROW_COUNT },
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
