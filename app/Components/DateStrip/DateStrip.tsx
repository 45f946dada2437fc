import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from '@Constants/Tokens';
import { useViewState } from '@Contexts/StoreProvider';
import { getDateParts, listMonthWeeks } from '@Utils/dates';

import { DATE_ROW_HEIGHT } from './DateCell';
import { StripHandle } from './StripHandle';
import { WeekdayLabels } from './WeekdayLabels';
import { WeekPager } from './WeekPager';
import { WeekRow } from './WeekRow';

/** A week row that expands into the month grid. */
export function DateStrip(): ReactNode {
  const selectedDate = useViewState((state) => state.selectedDate);
  const firstWeekday = useViewState((state) => state.firstWeekday);
  const [phase, setPhase] = useState<'collapsed' | 'expanded' | 'collapsing'>('collapsed');
  const expansion = useSharedValue(0);
  const weeks = listMonthWeeks(selectedDate, firstWeekday);
  const weekCount = weeks.length;
  const selectedWeekIndex = weeks.findIndex((dates) => dates.includes(selectedDate));

  const viewportStyle = useAnimatedStyle(() => ({
    height: DATE_ROW_HEIGHT * (1 + (weekCount - 1) * expansion.get()),
  }));
  // The grid grows around the selected week, which starts in the position of the week row.
  const gridStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: DATE_ROW_HEIGHT * selectedWeekIndex * (expansion.get() - 1) }],
  }));

  function changeExpansion(isExpanded: boolean): void {
    setPhase(isExpanded ? 'expanded' : 'collapsing');
    expansion.set(
      withTiming(isExpanded ? 1 : 0, { duration: TRANSITION_DURATION_MS }, (isFinished) => {
        if (isFinished && !isExpanded) scheduleOnRN(setPhase, 'collapsed');
      }),
    );
  }

  return (
    <>
      <WeekdayLabels firstWeekday={firstWeekday} />
      <Animated.View style={[styles.viewport, viewportStyle]}>
        {phase === 'collapsed' ? (
          <WeekPager
            weeks={weeks}
            selectedDate={selectedDate}
            selectedWeekIndex={selectedWeekIndex}
          />
        ) : (
          <Animated.View testID="month-grid" style={gridStyle}>
            {weeks.map((dates) => (
              <WeekRow
                key={dates[0]}
                dates={dates}
                month={getDateParts(selectedDate).month}
                showsAdjacentMonths={false}
              />
            ))}
          </Animated.View>
        )}
      </Animated.View>
      <StripHandle isExpanded={phase === 'expanded'} onChange={changeExpansion} />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
