import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, SCREEN_MARGIN, SPACING } from '@Constants/Tokens';
import { useRootNavigation } from '@Hooks/useRootNavigation';

import { AppText } from '../AppText';
import { ICON_BUTTON_INSET, IconButton } from '../Controls/IconButton';
import { ScreenBackground } from './ScreenBackground';

interface StackScreenProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
}

/** The frame of a pushed screen: the background, a back button and a title. */
export function StackScreen({ title, headerAction, children }: StackScreenProps): ReactNode {
  const navigation = useRootNavigation();
  return (
    <ScreenBackground>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {headerAction}
      </View>
      {children}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SCREEN_MARGIN - ICON_BUTTON_INSET,
    paddingRight: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
});
