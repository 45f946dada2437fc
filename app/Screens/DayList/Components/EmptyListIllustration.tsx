import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@Components/IconTile';
import { TASK_COLORS } from '@Constants/Colors';
import { RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { getTintColors } from '@Utils/tintColors';

const CARDS = [
  { icon: 'cafe', color: TASK_COLORS.Yellow, rotate: '-4deg', lineWidth: 84 },
  { icon: 'laptop', color: TASK_COLORS.Blue, rotate: '3deg', lineWidth: 120 },
  { icon: 'barbell', color: TASK_COLORS.Pink, rotate: '-2deg', lineWidth: 68 },
] as const;

export function EmptyListIllustration(): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.container}>
      {CARDS.map(({ icon, color, rotate, lineWidth }) => (
        <View
          key={icon}
          style={[
            styles.card,
            { backgroundColor: getTintColors(palette, color).fill, transform: [{ rotate }] },
          ]}
        >
          <IconTile name={icon} color={color} />
          <View style={[styles.line, { width: lineWidth, backgroundColor: color }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 100,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
  },
  card: {
    width: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  line: { height: 8, borderRadius: RADIUS.pill, opacity: 0.45 },
});
