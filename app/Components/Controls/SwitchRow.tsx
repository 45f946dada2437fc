import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { LIGHT_CONTENT_COLOR } from '@Constants/Colors';
import { RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useTransitionValue } from '@Hooks/useTransitionValue';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 18;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'leading' | 'badge' | 'accessibilityHint'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it one accessible name and a full-width target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  const progress = useTransitionValue(isOn ? 1 : 0);
  const fillStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: palette.border }]}>
          <Animated.View
            style={[StyleSheet.absoluteFill, { backgroundColor: palette.accent }, fillStyle]}
          />
          <Animated.View
            style={[styles.thumb, { boxShadow: `0 1px 3px ${palette.shadow}` }, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, padding: 3, borderRadius: RADIUS.pill, overflow: 'hidden' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: LIGHT_CONTENT_COLOR },
});
