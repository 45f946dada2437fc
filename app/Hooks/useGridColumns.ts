import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET, SCREEN_MARGIN } from '@Constants/Tokens';

const MAX_COLUMN_COUNT = 7;

/** Divides the screen's content width into as many columns as fit a touch target, up to seven. */
export function useGridColumns(): { columnCount: number; columnWidth: number } {
  const contentWidth = useSafeAreaFrame().width - 2 * SCREEN_MARGIN;
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(contentWidth / MIN_TOUCH_TARGET));
  return { columnCount, columnWidth: Math.floor(contentWidth / columnCount) };
}
