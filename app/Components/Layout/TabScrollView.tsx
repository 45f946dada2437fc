import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@Constants/Tokens';
import { useTabBarInset } from '@Hooks/useTabBarInset';

/** The body of a tab. Its content scrolls clear of the tab bar, which overlays it. */
export function TabScrollView(scrollViewProps: ScrollViewProps): ReactNode {
  const paddingBottom = useTabBarInset();
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      alwaysBounceVertical={false}
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
