import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_TARGET, RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';

import { Touchable } from '../Controls/Touchable';

const VISIBLE_HEIGHT = 16;
const SWIPE_DISTANCE = 12;

interface StripHandleProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** Toggles the month grid on a tap, and follows the direction of a vertical swipe. */
export function StripHandle({ isExpanded, onChange }: StripHandleProps): ReactNode {
  const palette = usePalette();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationY }) => onChange(translationY > 0));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.container}>
        <Touchable
          aria-label={isExpanded ? 'Show week' : 'Show month'}
          aria-expanded={isExpanded}
          onPress={() => onChange(!isExpanded)}
          style={styles.target}
        >
          <View style={[styles.bar, { backgroundColor: palette.mutedText }]} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The target overlaps the top of the tab below, where there is no control.
  container: { alignSelf: 'center', marginBottom: VISIBLE_HEIGHT - MIN_TOUCH_TARGET, zIndex: 1 },
  target: { width: 96, height: MIN_TOUCH_TARGET, alignItems: 'center', paddingTop: 4 },
  bar: { width: 36, height: 4, borderRadius: RADIUS.pill, opacity: 0.4 },
});
