import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';

import { AppText } from './AppText';

export function ProBadge(): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette.accent }]}>
      <AppText
        variant="strong"
        color={palette.onAccent}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        PRO
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 7, paddingHorizontal: SPACING.sm },
  label: { fontSize: 11, lineHeight: 19 },
});
