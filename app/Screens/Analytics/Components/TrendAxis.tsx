import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { DAYS_PER_WEEK } from '@Constants/Time';
import { COMPACT_FONT_SCALE, SPACING } from '@Constants/Tokens';
import type { IsoDate } from '@Types/Records';
import { getWeekdayName } from '@Utils/dateFormat';
import { getDateParts, getWeekday } from '@Utils/dates';

/** A longer range has one label for this many bars, under the middle one. */
const BARS_PER_LABEL = 5;

function listAxisLabels(dates: readonly IsoDate[]): string[] {
  if (dates.length <= DAYS_PER_WEEK) {
    return dates.map((date) => getWeekdayName(getWeekday(date), 'narrow'));
  }
  return dates
    .filter((_date, index) => index % BARS_PER_LABEL === Math.floor(BARS_PER_LABEL / 2))
    .map((date) => String(getDateParts(date).day));
}

export function TrendAxis({ dates }: { dates: readonly IsoDate[] }): ReactNode {
  return (
    <View aria-hidden style={styles.axis}>
      {listAxisLabels(dates).map((label, index) => (
        <AppText
          key={index}
          variant="caption"
          tone="mutedText"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', paddingTop: SPACING.xs },
  label: { flex: 1 },
});
