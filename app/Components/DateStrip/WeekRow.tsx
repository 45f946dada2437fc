import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '@Types/Records';
import { getDateParts } from '@Utils/dates';

import { DateCell } from './DateCell';

/** The largest margin that leaves seven 44 pt columns on a 320 pt screen. */
export const WEEK_ROW_MARGIN = 6;

interface WeekRowProps {
  dates: readonly IsoDate[];
  /** The displayed month; 1 is January. */
  month: number;
  showsAdjacentMonths: boolean;
}

export function WeekRow({ dates, month, showsAdjacentMonths }: WeekRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {dates.map((date) => {
        const isInMonth = getDateParts(date).month === month;
        return isInMonth || showsAdjacentMonths ? (
          <DateCell key={date} date={date} isInMonth={isInMonth} />
        ) : (
          <View key={date} style={styles.spacer} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: WEEK_ROW_MARGIN },
  spacer: { flex: 1 },
});
