import BottomSheet from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';

const SNAP_POINTS = ['100%'];
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

interface SheetFrameProps extends PropsWithChildren {
  ref: Ref<BottomSheet>;
  onOpened: () => void;
  onClosed: () => void;
  onRequestClose: () => void;
}

export function SheetFrame({
  ref,
  onOpened,
  onClosed,
  onRequestClose,
  children,
}: SheetFrameProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // Runs from -1, closed, to 0, open.
  const sheetIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: sheetIndex.get() + 1 }));

  function handleScrimPress(): void {
    // The library reports no close for a sheet that was dragged fully off the screen.
    if (sheetIndex.get() <= -1) onClosed();
    else onRequestClose();
  }

  return (
    <View testID="task-sheet" onAccessibilityEscape={onRequestClose} style={styles.container}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, scrimStyle]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handleScrimPress}
          style={styles.container}
        />
      </Animated.View>
      <BottomSheet
        ref={ref}
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={SNAP_POINTS}
        topInset={insets.top + SPACING.md}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        animationConfigs={SLIDE_TIMING}
        keyboardBehavior="extend"
        animatedIndex={sheetIndex}
        backgroundComponent={null}
        handleComponent={null}
        style={[styles.sheet, { backgroundColor: palette.background }]}
        onChange={(index) => index === 0 && onOpened()}
        onClose={onClosed}
      >
        <View style={[styles.handle, { backgroundColor: palette.border }]} />
        {children}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
