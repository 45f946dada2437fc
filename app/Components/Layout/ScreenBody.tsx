import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@Constants/Tokens';
import { useFocusedInputScroll } from '@Hooks/useFocusedInputScroll';

import { ScreenFooter } from './ScreenFooter';

interface ScreenBodyProps extends PropsWithChildren {
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
}

export function ScreenBody({ footer, children }: ScreenBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const { handleViewportLayout } = useFocusedInputScroll(scrollView, content);
  const hasFooter = footer !== undefined;
  return (
    <>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        onLayout={handleViewportLayout}
        contentContainerStyle={styles.container}
      >
        <View
          ref={content}
          collapsable={false}
          style={[styles.content, { paddingBottom: SPACING.lg + (hasFooter ? 0 : insets.bottom) }]}
        >
          {children}
        </View>
      </ScrollView>
      {hasFooter && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
});
