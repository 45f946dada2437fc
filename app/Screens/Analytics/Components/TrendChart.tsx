import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { MINUTES_PER_HOUR } from '@Constants/Time';
import { usePalette } from '@Contexts/PaletteContext';
import type { TrendDay } from '@Domain/Analytics/report';
import { clampNumber } from '@Utils/numbers';
import { formatHours } from '@Utils/timeFormat';

import { TrendAxis } from './TrendAxis';
import { TrendBar } from './TrendBar';

const PLOT_HEIGHT = 96;
const SCALE_WIDTH = 32;
const SCALE_LABEL_HEIGHT = 14;
/** The top of the scale is a multiple of this, so its middle is a whole hour. */
const SCALE_STEP_MIN = 2 * MINUTES_PER_HOUR;
const GRID_RATIOS = [0, 0.5, 1];

interface TrendChartProps {
  days: readonly TrendDay[];
  colors: { planned: string; completed: string };
  /** -1 if no day is selected. */
  selectedIndex: number;
  /** The accessible value. */
  valueText: string;
  onSelect: (index: number) => void;
}

/** To a screen reader, the chart is one adjustable control that steps through its days. */
export function TrendChart({
  days,
  colors,
  selectedIndex,
  valueText,
  onSelect,
}: TrendChartProps): ReactNode {
  const palette = usePalette();
  const largestMin = Math.max(1, ...days.map((day) => day.plannedMin));
  const scaleMin = Math.ceil(largestMin / SCALE_STEP_MIN) * SCALE_STEP_MIN;

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    onSelect(
      clampNumber(
        selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
        0,
        days.length - 1,
      ),
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Completed and planned hours by day"
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAction}
      style={styles.chart}
    >
      {GRID_RATIOS.map((ratio) => (
        <View
          key={ratio}
          style={[styles.gridRow, { top: PLOT_HEIGHT * (1 - ratio) - SCALE_LABEL_HEIGHT / 2 }]}
        >
          <AppText tone="mutedText" maxFontSizeMultiplier={1} style={styles.scaleLabel}>
            {formatHours(scaleMin * ratio)}
          </AppText>
          <View style={[styles.gridLine, { backgroundColor: palette.border }]} />
        </View>
      ))}
      <View style={styles.plot}>
        <View style={styles.columns}>
          {days.map(({ date, plannedMin, completedMin }, index) => (
            <Pressable
              key={index}
              testID={`trend-${date}`}
              accessible={false}
              tabIndex={-1}
              onPress={() => onSelect(index)}
              style={[
                styles.column,
                selectedIndex !== -1 && index !== selectedIndex && styles.dimmed,
              ]}
            >
              <TrendBar ratio={plannedMin / scaleMin} color={colors.planned} />
              <TrendBar ratio={completedMin / scaleMin} color={colors.completed} />
            </Pressable>
          ))}
        </View>
        <TrendAxis dates={days.map(({ date }) => date)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: 4 },
  gridRow: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  scaleLabel: { width: SCALE_WIDTH, fontSize: 11, lineHeight: SCALE_LABEL_HEIGHT },
  gridLine: { flex: 1, height: 1 },
  plot: { marginLeft: SCALE_WIDTH },
  columns: { height: PLOT_HEIGHT, flexDirection: 'row' },
  column: { flex: 1 },
  dimmed: { opacity: 0.4 },
});
