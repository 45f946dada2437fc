import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { IsoDate } from '@Types/Records';
import { getDateParts } from '@Utils/dates';

import { WeekRow } from './WeekRow';

interface WeekPagerProps {
  weeks: readonly IsoDate[][];
  selectedDate: IsoDate;
  selectedWeekIndex: number;
}

/** Pages through the weeks of the month, and returns to the selected date when that changes. */
export function WeekPager({ weeks, selectedDate, selectedWeekIndex }: WeekPagerProps): ReactNode {
  const { width } = useSafeAreaFrame();
  const scrollView = useRef<ScrollView>(null);
  const selectedOffset = selectedWeekIndex * width;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: selectedOffset, animated: false });
  }, [selectedOffset, selectedDate]);

  return (
    <ScrollView
      // Android clamps an offset to the previous content width unless the view is new.
      key={weeks.length}
      ref={scrollView}

      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      contentOffset={{ x: selectedOffset, y: 0 }}
    >
      {weeks.map((dates) => (
        <View key={dates[0]} style={{ width }}>
          <WeekRow dates={dates} month={getDateParts(selectedDate).month} showsAdjacentMonths />
        </View>
      ))}
    </ScrollView>
  );
}
