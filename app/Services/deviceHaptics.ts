import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, Haptics } from '@Types/Services';

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  lift: () => impactAsync(ImpactFeedbackStyle.Medium),
  tick: () => selectionAsync(),
  confirm: () => impactAsync(ImpactFeedbackStyle.Light),
};

/** These constants exist on every supported Android version. */
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  lift: AndroidHaptics.Long_Press,
  tick: AndroidHaptics.Clock_Tick,
  confirm: AndroidHaptics.Context_Click,
};

export const deviceHaptics: Haptics = {
  playEffect(effect) {
    if (Platform.OS === 'android') void performAndroidHapticsAsync(ANDROID_EFFECTS[effect]);
    else void IOS_EFFECTS[effect]();
  },
};
