import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { DIAL_RADIUS } from '@Constants/Dial';
import { RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { usePlannerState } from '@Contexts/StoreProvider';
import { selectUse24h } from '@Store/selectors';
import type { Point } from '@Types/Dial';
import type { TimeSlot } from '@Types/Records';
import { clampNumber } from '@Utils/numbers';
import { formatTimeRange } from '@Utils/timeFormat';

import { AppText } from '../AppText';

const LABEL_HEIGHT = 34;
const POINTER_OFFSET = 66;
const MIN_POINTER_OFFSET = 48;

interface DragLabelProps {
  slot: TimeSlot;
  pointer: SharedValue<Point>;
  scale: number;
}

/** Floats above the pointer, or beside it at the top of the dial, where there is no room above. */
export function DragLabel({ slot, pointer, scale }: DragLabelProps): ReactNode {
  const palette = usePalette();
  const use24h = usePlannerState(selectUse24h);
  const width = use24h ? 132 : 204;
  const dialRadius = DIAL_RADIUS * scale;

  const animatedStyle = useAnimatedStyle(() => {
    const pointerX = dialRadius + pointer.get().x * scale;
    const pointerY = dialRadius + pointer.get().y * scale;
    const fitsAbove = pointerY - MIN_POINTER_OFFSET >= LABEL_HEIGHT / 2;
    const sideOffset = (pointerX > dialRadius ? -1 : 1) * (width / 2 + MIN_POINTER_OFFSET);
    const centerX = fitsAbove ? pointerX : pointerX + sideOffset;
    return {
      transform: [
        { translateX: clampNumber(centerX - width / 2, 0, 2 * dialRadius - width) },
        { translateY: Math.max(pointerY - POINTER_OFFSET - LABEL_HEIGHT / 2, 0) },
      ],
    };
  });

  return (
    <Animated.View
      testID="drag-label"
      style={[
        styles.label,
        { width, backgroundColor: palette.text, boxShadow: `0 4px 12px ${palette.shadow}` },
        animatedStyle,
      ]}
    >
      <AppText
        variant="strong"
        color={palette.background}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {formatTimeRange(slot, use24h)}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
