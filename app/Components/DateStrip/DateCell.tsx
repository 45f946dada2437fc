import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useViewState, useViewStore } from '@Contexts/StoreProvider';
import { useDayEntries } from '@Hooks/useDayEntries';
import { useTaskNavigation } from '@Hooks/useTaskNavigation';
import { selectDate } from '@Store/Actions/viewActions';
import type { IsoDate } from '@Types/Records';
import { formatFullDate } from '@Utils/dateFormat';
import { getDateParts } from '@Utils/dates';
import { formatCount } from '@Utils/text';

import { AppText } from '../AppText';
import { Touchable } from '../Controls/Touchable';

export const DATE_ROW_HEIGHT = MIN_TOUCH_TARGET;
const MAX_DOT_COUNT = 3;

interface DateCellProps {
  date: IsoDate;
  isInMonth: boolean;
}

export function DateCell({ date, isInMonth }: DateCellProps): ReactNode {
  const palette = usePalette();
  const viewStore = useViewStore();
  const { openDayList } = useTaskNavigation();
  const isSelected = useViewState((state) => state.selectedDate === date);
  const isToday = useViewState((state) => state.today === date);
  const entries = useDayEntries(date);

  return (
    <Touchable
      aria-label={`${isToday ? 'Today, ' : ''}${formatFullDate(date)}, ${formatCount(entries.length, 'task')}`}
      aria-selected={isSelected}
      onPress={() => selectDate(viewStore, date)}
      onLongPress={() => {
        selectDate(viewStore, date);
        openDayList();
      }}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          {
            backgroundColor: isSelected ? palette.accent : 'transparent',
            borderColor: isToday && !isSelected ? palette.accentText : 'transparent',
          },
        ]}
      >
        <AppText
          tone={isInMonth ? 'text' : 'mutedText'}
          color={isSelected ? palette.onAccent : undefined}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {getDateParts(date).day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {entries.slice(0, MAX_DOT_COUNT).map(({ task }) => (
          <View key={task.id} style={[styles.dot, { backgroundColor: task.colorHex }]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: DATE_ROW_HEIGHT, alignItems: 'center', gap: 3, paddingTop: 1 },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 4, height: 4, borderRadius: RADIUS.pill },
});
