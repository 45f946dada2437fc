import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@Constants/Tokens';
import { getWeekdayName } from '@Utils/dateFormat';
import { listWeekdays } from '@Utils/dates';

import { AppText } from '../AppText';
import { WEEK_ROW_MARGIN } from './WeekRow';

export function WeekdayLabels({ firstWeekday }: { firstWeekday: number }): ReactNode {
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          tone="mutedText"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {getWeekdayName(weekday, 'short')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: WEEK_ROW_MARGIN, paddingBottom: 3 },
  label: { flex: 1 },
});
