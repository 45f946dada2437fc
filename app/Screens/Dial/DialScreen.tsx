import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Dial } from '@Components/Dial/Dial';
import { TabScrollView } from '@Components/Layout/TabScrollView';
import { EMPTY_DAY_HEIGHT, EmptyDay } from '@Components/Tasks/EmptyDay';
import { SPACING } from '@Constants/Tokens';
import { useViewState } from '@Contexts/StoreProvider';
import { useDayEntries } from '@Hooks/useDayEntries';
import { useIsShortScreen } from '@Hooks/useIsShortScreen';
import { useLayoutSize } from '@Hooks/useLayoutSize';
import { useTabBarInset } from '@Hooks/useTabBarInset';
import { clampNumber } from '@Utils/numbers';

import { LiveDialSummary } from './Components/LiveDialSummary';
import { UpcomingTaskList } from './Components/UpcomingTaskList';
import { useDialHandlers } from './Hooks/useDialHandlers';
import { useSaveAnimation } from './Hooks/useSaveAnimation';

/** Below this size the labels are illegible, so the screen scrolls instead. */
const MIN_DIAL_SIZE = 236;

export function DialScreen(): ReactNode {
  const date = useViewState((state) => state.selectedDate);
  const entries = useDayEntries(date);
  const handlers = useDialHandlers();
  const saveAnimation = useSaveAnimation();
  const frame = useSafeAreaFrame();
  const [viewport = frame, handleLayout] = useLayoutSize();
  const promptHeight = EMPTY_DAY_HEIGHT[useIsShortScreen() ? 'short' : 'regular'];
  const visibleHeight =
    viewport.height - useTabBarInset() - (entries.length === 0 ? promptHeight : 0);
  const dialSize = Math.round(
    clampNumber(visibleHeight, MIN_DIAL_SIZE, viewport.width - 2 * SPACING.md),
  );

  return (
    <TabScrollView onLayout={handleLayout}>
      <Dial
        testID="dial"
        size={dialSize}
        date={date}
        entries={entries}
        handlers={handlers}
        saveAnimation={saveAnimation}
      >
        <LiveDialSummary dialSize={dialSize} date={date} entries={entries} />
      </Dial>
      {entries.length === 0 ? (
        <EmptyDay />
      ) : (
        <UpcomingTaskList key={date} date={date} entries={entries} />
      )}
    </TabScrollView>
  );
}
