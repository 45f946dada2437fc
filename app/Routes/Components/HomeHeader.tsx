import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { ICON_BUTTON_INSET, IconButton } from '@Components/Controls/IconButton';
import { Touchable } from '@Components/Controls/Touchable';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useViewState, useViewStore } from '@Contexts/StoreProvider';
import { useRootNavigation } from '@Hooks/useRootNavigation';
import { selectDate } from '@Store/Actions/viewActions';
import { getTintColors } from '@Utils/tintColors';

import { MonthButton } from './MonthButton';

export function HomeHeader(): ReactNode {
  const palette = usePalette();
  const tint = getTintColors(palette, palette.accent);
  const navigation = useRootNavigation();
  const viewStore = useViewStore();
  const today = useViewState((state) => state.today);
  const isTodaySelected = useViewState((state) => state.selectedDate === state.today);

  return (
    <View style={styles.header}>
      <MonthButton isCompact={!isTodaySelected} />
      {!isTodaySelected && (
        <Touchable onPress={() => selectDate(viewStore, today)} style={styles.todayTarget}>
          <View style={[styles.todayPill, { backgroundColor: tint.fill }]}>
            <AppText variant="caption" color={tint.text} maxFontSizeMultiplier={1}>
              Today
            </AppText>
          </View>
        </Touchable>
      )}
      <IconButton
        icon="stats-chart"
        label="Analytics"
        onPress={() => navigation.navigate('Analytics')}
      />
      <IconButton
        icon="download-outline"
        label="Import"
        onPress={() => navigation.navigate('Import')}
      />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - ICON_BUTTON_INSET,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  todayTarget: { padding: ICON_BUTTON_INSET },
  todayPill: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
});
