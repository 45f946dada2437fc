import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, TYPOGRAPHY } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import type { TextTone } from '@Types/Palette';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
  isCentered?: boolean;
  /** Uses tabular figures, for times. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: color ?? palette[tone] },
        isCentered ? styles.centered : styles.leading,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  leading: { textAlign: 'left' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
