import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Absorbs touches briefly after it mounts, so that a double tap cannot press two controls. */
export function InputBlocker(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  return (
    <GestureDetector gesture={Gesture.Manual()}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
