import type { ComponentType, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@Components/AppText';
import { SPACING } from '@Constants/Tokens';

/** The height of everything on the screen except the illustration. */
const CONTENT_HEIGHT = 370;

export interface OnboardingContent {
  title: string;
  message: string;
  Illustration: ComponentType<{ size: number }>;
}

export function OnboardingPage({
  title,
  message,
  Illustration,
  isCurrent,
}: OnboardingContent & { isCurrent: boolean }): ReactNode {
  const { width, height } = useSafeAreaFrame();
  return (
    <View aria-hidden={!isCurrent} style={{ width }}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
        <View aria-hidden style={styles.illustration}>
          <Illustration size={Math.min(width - 2 * SPACING.xxl, height - CONTENT_HEIGHT)} />
        </View>
        <AppText role="heading" variant="display" isCentered>
          {title}
        </AppText>
        <AppText variant="paragraph" tone="mutedText" isCentered style={styles.message}>
          {message}
        </AppText>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xl },
  illustration: { marginBottom: '6%' },
  // Three lines, so that the illustration has the same position on every page.
  message: { minHeight: 69 },
});
