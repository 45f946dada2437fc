import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { DialThumbnail } from '@Components/Dial/DialThumbnail';
import { Icon } from '@Components/Icon';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '@Constants/Tokens';
import { PaletteContext, usePalette } from '@Contexts/PaletteContext';
import type { Theme } from '@Types/Records';
import { derivePalette } from '@Utils/derivePalette';

interface ThemeCardProps {
  theme: Theme;
  width: number;
  isActive: boolean;
  /** A button for the top right corner. */
  action: ReactNode;
  onPress: () => void;
}

/** Draws its content in the colours of `theme`. */
export function ThemeCard({ theme, width, isActive, action, onPress }: ThemeCardProps): ReactNode {
  const activePalette = usePalette();
  return (
    <PaletteContext value={derivePalette(theme)}>
      <View style={{ width }}>
        <Touchable
          role="radio"
          aria-label={theme.name}
          aria-checked={isActive}
          onPress={onPress}
          style={[
            styles.card,
            {
              backgroundColor: theme.bg,
              boxShadow: isActive
                ? `0 0 0 3px ${activePalette.accentText}`
                : `0 0 0 1px ${activePalette.border}`,
            },
          ]}
        >
          <DialThumbnail size={width * 0.72} />
          <View style={styles.caption}>
            <AppText
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.name}
            >
              {theme.name}
            </AppText>
            <Icon
              name={isActive ? 'checkmark-circle' : 'ellipse'}
              size={isActive ? 24 : 16}
              color={theme.accent}
            />
          </View>
        </Touchable>
        <View style={styles.action}>{action}</View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  caption: {
    alignSelf: 'stretch',
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  name: { flex: 1 },
  action: { position: 'absolute', top: -2, right: -2 },
});
