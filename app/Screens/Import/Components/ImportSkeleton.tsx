import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { ScreenBody } from '@Components/Layout/ScreenBody';
import { MIN_TOUCH_TARGET, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';

const ROW_OPACITIES = [0.8, 0.55, 0.3];

export function ImportSkeleton(): ReactNode {
  const palette = usePalette();
  return (
    <ScreenBody>
      <Card style={styles.rangeControl} />
      <Card style={styles.calendars}>
        <ActivityIndicator aria-hidden color={palette.accentText} />
        <AppText tone="mutedText" isCentered>
          Reading your calendars…
        </AppText>
      </Card>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.eventRow, { opacity }]} />
      ))}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  rangeControl: { height: MIN_TOUCH_TARGET },
  calendars: {
    minHeight: 180,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  eventRow: { height: 58 },
});
