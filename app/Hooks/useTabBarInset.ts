import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR } from '@Constants/Tokens';

/** Returns the height at the bottom of the screen that the tab bar and its "+" button cover. */
export function useTabBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.sm) + TAB_BAR.height + TAB_BAR.topInset;
}
