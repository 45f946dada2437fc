import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { DialThumbnail } from '@Components/Dial/DialThumbnail';
import { IconTile } from '@Components/IconTile';
import { RADIUS, SPACING } from '@Constants/Tokens';
import { PaletteContext, usePalette } from '@Contexts/PaletteContext';
import type { ThemeColors } from '@Types/Records';
import { derivePalette } from '@Utils/derivePalette';

export function ThemePreview({ colors }: { colors: ThemeColors }): ReactNode {
  const activePalette = usePalette();
  return (
    <PaletteContext value={derivePalette(colors)}>
      <View
        accessible
        role="img"
        aria-label="Theme preview"
        style={[styles.card, { backgroundColor: colors.bg, borderColor: activePalette.border }]}
      >
        <DialThumbnail size={148} />
        <View style={styles.sample}>
          <AppText variant="caption" tone="accentText" maxFontSizeMultiplier={1}>
            Preview
          </AppText>
          <AppText variant="title" maxFontSizeMultiplier={1}>
            Your day
          </AppText>
          <AppText
            variant="caption"
            tone="mutedText"
            maxFontSizeMultiplier={1}
            style={styles.detail}
          >
            In your own colours
          </AppText>
          <IconTile name="add" color={colors.accent} />
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  sample: { flex: 1 },
  detail: { marginBottom: SPACING.md },
});
