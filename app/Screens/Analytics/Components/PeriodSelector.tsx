import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { SPACING } from '@Constants/Tokens';
import { useViewState } from '@Contexts/StoreProvider';
import { formatPeriod, type Period, shiftPeriod } from '@Domain/Analytics/periods';

const UNIT_OPTIONS = [
  { label: 'Day', value: 'day' },
  { label: 'Week', value: 'week' },
  { label: 'Month', value: 'month' },
] as const;

interface PeriodSelectorProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodSelector({ period, onChange }: PeriodSelectorProps): ReactNode {
  const today = useViewState((state) => state.today);
  const firstWeekday = useViewState((state) => state.firstWeekday);

  return (
    <View>
      <SegmentedControl
        label="Period"
        options={UNIT_OPTIONS}
        value={period.unit}
        onChange={(unit) => onChange({ ...period, unit })}
      />
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={`Previous ${period.unit}`}
          isFilled={false}
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
        <AppText aria-live="polite" variant="strong" isCentered style={styles.label}>
          {formatPeriod(period, firstWeekday, today)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={`Next ${period.unit}`}
          isFilled={false}
          onPress={() => onChange(shiftPeriod(period, 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.sm,
    marginTop: 2,
    marginBottom: -6,
  },
  label: { flex: 1 },
});
