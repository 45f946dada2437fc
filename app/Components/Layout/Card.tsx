import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const palette = usePalette();
  return <View {...viewProps} style={[styles.card, { backgroundColor: palette.surface }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
