import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { FieldLabel } from '@Components/Layout/FieldLabel';
import { SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useViewState } from '@Contexts/StoreProvider';
import type { Report, TrendDay } from '@Domain/Analytics/report';
import type { IsoDate } from '@Types/Records';
import { mixColors } from '@Utils/colors';
import { formatDateRange, formatShortDate } from '@Utils/dateFormat';
import { joinDetails, preventQuantityBreaks } from '@Utils/text';
import { formatHours } from '@Utils/timeFormat';

import { ChartCard } from './ChartCard';
import { TrendChart } from './TrendChart';

function formatTrendDay({ date, completedMin, plannedMin }: TrendDay): string {
  return joinDetails([
    formatShortDate(date),
    `${formatHours(completedMin)} of ${formatHours(plannedMin)} completed`,
  ]);
}

export function TrendCard({ report: { trendDays, trendRange } }: { report: Report }): ReactNode {
  const palette = usePalette();
  const today = useViewState((state) => state.today);
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const selectedIndex = trendDays.findIndex(({ date }) => date === selectedDate);
  const selectedDay = trendDays[selectedIndex];
  const valueText = selectedDay ? formatTrendDay(selectedDay) : formatDateRange(trendRange, today);
  const colors = {
    completed: palette.accentText,
    planned: mixColors(palette.surface, palette.text, 0.2),
  };

  return (
    <ChartCard
      title="Trend"
      accessory={
        <View aria-hidden style={styles.legend}>
          <FieldLabel>
            <Icon name="ellipse" size={9} color={colors.completed} /> Completed
          </FieldLabel>
          <FieldLabel>
            <Icon name="ellipse" size={9} color={colors.planned} /> Planned
          </FieldLabel>
        </View>
      }
    >
      <TrendChart
        days={trendDays}
        colors={colors}
        selectedIndex={selectedIndex}
        valueText={valueText}
        onSelect={(index) => setSelectedDate(trendDays[index]?.date)}
      />
      <AppText
        variant="caption"
        tone={selectedDay ? 'text' : 'mutedText'}
        isCentered
        style={styles.value}
      >
        {preventQuantityBreaks(valueText)}
      </AppText>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: SPACING.sm },
  value: { marginTop: -SPACING.xs },
});
