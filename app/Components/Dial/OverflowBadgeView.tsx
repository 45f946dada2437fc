import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BADGE_RADIUS } from '@Constants/Dial';
import { MIN_TOUCH_TARGET, RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { getDialPoint } from '@Domain/Dial/polar';
import type { OverflowBadge } from '@Types/Dial';
import { formatCount } from '@Utils/text';

import { AppText } from '../AppText';
import { getPositionStyle } from './dialPosition';

interface OverflowBadgeViewProps extends OverflowBadge {
  scale: number;
  /** Serves screen readers only; the dial's tap gesture handles touches. */
  onActivate: (() => void) | undefined;
}

export function OverflowBadgeView({
  minuteOfDay,
  hiddenCount,
  scale,
  onActivate,
}: OverflowBadgeViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      accessible
      role="button"
      aria-label={formatCount(hiddenCount, 'more task')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      style={getPositionStyle(getDialPoint(minuteOfDay, BADGE_RADIUS), scale, MIN_TOUCH_TARGET)}
    >
      <View style={[styles.badge, { backgroundColor: palette.text, borderColor: palette.face }]}>
        <AppText
          variant="strong"
          color={palette.face}
          maxFontSizeMultiplier={1}
          style={styles.count}
        >
          +{hiddenCount}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  count: { fontSize: 12 },
});
