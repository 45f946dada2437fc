import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { BackHandler, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';

interface BackdropProps extends PropsWithChildren {
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Dims the screen behind `children`. A tap on it, or the back button, calls `onDismiss`. */
export function Backdrop({ onDismiss, style, children }: BackdropProps): ReactNode {
  const palette = usePalette();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, style]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Animated.View>
  );
}
