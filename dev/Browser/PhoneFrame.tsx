import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_PHONE_WIDTH = 500;
const MIN_NOTCHED_HEIGHT = 800;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const CLASSIC_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Gives `children` a phone's safe-area insets and, in a wide window, a phone's size. */
export function PhoneFrame({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  const isWide = width > MAX_PHONE_WIDTH;
  const size = isWide
    ? { width: PHONE_SIZE.width, height: Math.min(PHONE_SIZE.height, height) }
    : { width, height };

  return (
    <View style={styles.window}>
      <View style={[styles.phone, size, isWide && styles.framed]}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, ...size }}>
          <SafeAreaInsetsContext
            value={size.height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : CLASSIC_INSETS}
          >
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#D9DBE1' },
  phone: { overflow: 'hidden' },
  framed: { borderRadius: 36, boxShadow: '0 12px 48px rgba(0, 0, 0, 0.25)' },
});
