import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { ProBadge } from '@Components/ProBadge';
import { RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useViewState } from '@Contexts/StoreProvider';
import { useRootNavigation } from '@Hooks/useRootNavigation';
import { getWeekRange, listDates } from '@Utils/dates';

import { ChartCard } from './ChartCard';
import { DonutChart } from './DonutChart';
import { StatCard } from './StatCard';
import { StatRow } from './StatRow';
import { TrendAxis } from './TrendAxis';
import { TrendBar } from './TrendBar';

const PLACEHOLDER_SLICES = [42, 24, 15, 11, 8];
const PLACEHOLDER_BAR_RATIOS = [0.82, 0.9, 1, 0.66, 0.72, 0.34, 0.22];

/** Placeholder shapes of the Pro cards. They contain none of the user's figures. */
export function LockedInsights(): ReactNode {
  const palette = usePalette();
  const navigation = useRootNavigation();
  const today = useViewState((state) => state.today);
  const firstWeekday = useViewState((state) => state.firstWeekday);
  const lockIcon = <Icon name="lock-closed" size={22} tone="mutedText" />;

  function openPaywall(): void {
    navigation.navigate('Paywall', { reason: 'analytics' });
  }

  return (
    <>
      <Touchable aria-label="Where the time went, unlock with Pro" onPress={openPaywall}>
        <ChartCard title="Where the time went" accessory={<ProBadge />}>
          <DonutChart
            slices={PLACEHOLDER_SLICES.map((plannedMin) => ({ plannedMin, color: palette.border }))}
            center={lockIcon}
          >
            <AppText variant="label" tone="mutedText">
              {'See your hours by\ncolour or icon.'}
            </AppText>
            <View style={[styles.unlockPill, { backgroundColor: palette.accent }]}>
              <AppText variant="label" color={palette.onAccent} isCentered>
                Unlock with Pro
              </AppText>
            </View>
          </DonutChart>
        </ChartCard>
      </Touchable>
      <Touchable aria-label="Trend, unlock with Pro" onPress={openPaywall}>
        <ChartCard title="Trend" accessory={<ProBadge />}>
          <View>
            <View style={styles.bars}>
              {PLACEHOLDER_BAR_RATIOS.map((ratio) => (
                <View key={ratio} style={styles.column}>
                  <TrendBar ratio={ratio} color={palette.border} />
                </View>
              ))}
            </View>
            <TrendAxis dates={listDates(getWeekRange(today, firstWeekday))} />
          </View>
        </ChartCard>
      </Touchable>
      <StatRow>
        {['Completion rate', 'Busiest hour'].map((label) => (
          <Touchable key={label} aria-label={`${label}, unlock with Pro`} onPress={openPaywall}>
            <StatCard label={label} value={lockIcon} />
          </Touchable>
        ))}
      </StatRow>
    </>
  );
}

const styles = StyleSheet.create({
  unlockPill: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.pill },
  bars: { height: 88, flexDirection: 'row' },
  column: { flex: 1 },
});
