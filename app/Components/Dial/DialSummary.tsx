import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { BAND_INNER_RADIUS, DIAL_SIZE } from '@Constants/Dial';
import { usePalette } from '@Contexts/PaletteContext';
import { usePlannerState } from '@Contexts/StoreProvider';
import { calculateDayTotals } from '@Domain/schedule';
import { findNextEntry } from '@Domain/upcomingTasks';
import { selectUse24h } from '@Store/selectors';
import type { IsoDate } from '@Types/Records';
import type { DayEntry } from '@Types/Schedule';
import { formatWeekdayAndDay } from '@Utils/dateFormat';
import { formatDuration, formatHours, formatTimeRange } from '@Utils/timeFormat';

import { AppText } from '../AppText';
import { getCenteredStyle } from './dialPosition';
import { NowHand } from './NowHand';

interface DialSummaryProps {
  dialSize: number;
  date: IsoDate;
  entries: readonly DayEntry[];
  /** `undefined` unless `date` is today. */
  currentMinute: number | undefined;
}

function formatCaption(
  entry: DayEntry | undefined,
  date: IsoDate,
  currentMinute: number | undefined,
): string {
  if (currentMinute === undefined) {
    const dayText = formatWeekdayAndDay(date, 'short');
    return entry ? `${dayText} · first up` : dayText;
  }
  if (!entry) return 'Today';
  return entry.startMin > currentMinute
    ? `Next in ${formatDuration(entry.startMin - currentMinute)}`
    : 'Now';
}

/** The now hand and the centre text. The text scales with the dial, which bounds it. */
export function DialSummary({
  dialSize,
  date,
  entries,
  currentMinute,
}: DialSummaryProps): ReactNode {
  const palette = usePalette();
  const use24h = usePlannerState(selectUse24h);
  const scale = dialSize / DIAL_SIZE;
  const entry = findNextEntry(entries, currentMinute);

  function getTextProps(fontSize: number): { style: TextStyle; maxFontSizeMultiplier: number } {
    const style = {
      fontSize: fontSize * scale,
      lineHeight: (fontSize + 3) * scale,
      textAlign: 'center',
    } as const;
    return { style, maxFontSizeMultiplier: 1 };
  }

  return (
    <>
      {currentMinute !== undefined && <NowHand minuteOfDay={currentMinute} />}
      <View
        accessible
        testID="dial-summary"
        style={[getCenteredStyle(scale, (2 * BAND_INNER_RADIUS - 18) * scale), styles.summary]}
      >
        <AppText tone="accentText" {...getTextProps(11.5)}>
          {formatCaption(entry, date, currentMinute)}
        </AppText>
        <AppText
          variant="heading"
          numberOfLines={2}
          {...getTextProps(entry && entry.task.title.length > 14 ? 14 : 17)}
        >
          {entry?.task.title ?? 'All clear'}
        </AppText>
        <AppText tone="mutedText" {...getTextProps(use24h || !entry ? 13 : 11)}>
          {entry ? formatTimeRange(entry.task, use24h) : 'Nothing next'}
        </AppText>
        <View
          style={[styles.divider, { backgroundColor: palette.border, marginVertical: 3 * scale }]}
        />
        <AppText tone="mutedText" {...getTextProps(12)}>
          {formatHours(calculateDayTotals(entries).plannedMin)} planned
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'stretch', gap: 2 },
  divider: { alignSelf: 'center', width: 28, height: 1 },
});
