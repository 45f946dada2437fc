import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@Constants/Tokens';
import { useIsKeyboardVisible } from '@Hooks/useIsKeyboardVisible';

/** Pins `children` above the home indicator, or directly above the keyboard. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View
      style={[styles.footer, { paddingBottom: Math.max(bottomInset + SPACING.xs, SPACING.md) }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
