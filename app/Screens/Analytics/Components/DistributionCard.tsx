import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Controls/Chip';
import { ChipGroup } from '@Components/Controls/ChipGroup';
import { Icon } from '@Components/Icon';
import { SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import type { Grouping } from '@Domain/Analytics/distribution';
import type { Report } from '@Domain/Analytics/report';
import { formatHours } from '@Utils/timeFormat';

import { ChartCard } from './ChartCard';
import { DonutChart } from './DonutChart';

const GROUPING_OPTIONS = [
  { label: 'Icon', value: 'icon' },
  { label: 'Colour', value: 'color' },
] as const;

export function DistributionCard({ report }: { report: Report }): ReactNode {
  const palette = usePalette();
  const [grouping, setGrouping] = useState<Grouping>('icon');
  const categories = report.distributions[grouping];

  return (
    <ChartCard
      title="Where the time went"
      accessory={
        <View style={styles.grouping}>
          <ChipGroup aria-label="Group by">
            {GROUPING_OPTIONS.map(({ label, value }) => (
              <Chip
                key={value}
                label={label}
                color={palette.accent}
                isSelected={grouping === value}
                onPress={() => setGrouping(value)}
                style={styles.chip}
              />
            ))}
          </ChipGroup>
        </View>
      }
    >
      <DonutChart
        slices={categories}
        center={
          <AppText variant="heading" maxFontSizeMultiplier={1}>
            {formatHours(report.totals.plannedMin)}
          </AppText>
        }
      >
        {categories.map(({ label, icon, color, plannedMin }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${formatHours(plannedMin)}`}
            style={styles.legendRow}
          >
            <Icon name={icon} size={16} color={color} />
            <AppText variant="label" style={styles.legendLabel}>
              {label}
            </AppText>
            <AppText variant="caption" tone="mutedText" isTabular>
              {formatHours(plannedMin)}
            </AppText>
          </View>
        ))}
      </DonutChart>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  grouping: { marginVertical: -10 },
  chip: { minWidth: 54, paddingVertical: SPACING.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendLabel: { flexGrow: 1, flexShrink: 1 },
});
