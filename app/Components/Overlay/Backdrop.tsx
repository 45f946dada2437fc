import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import {
  BackHandler,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';

/** The second tap of a double tap must not answer the dialog that the first one opened. */
const INPUT_DELAY_MS = 300;

interface BackdropProps extends PropsWithChildren {
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Dims the screen behind `children`. A tap on it, or the back button, calls `onDismiss`. */
export function Backdrop({ onDismiss, style, children }: BackdropProps): ReactNode {
  const palette = usePalette();
  const [isInputBlocked, setIsInputBlocked] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsInputBlocked(false), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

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
      {isInputBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Animated.View>
  );
}
