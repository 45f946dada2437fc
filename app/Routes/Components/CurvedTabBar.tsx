import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING, TAB_BAR } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useTabBarInset } from '@Hooks/useTabBarInset';
import { useTaskNavigation } from '@Hooks/useTaskNavigation';
import { applyOpacity } from '@Utils/colors';

import { TabBarBackground } from './TabBarBackground';
import { TabButton } from './TabButton';

export function CurvedTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const palette = usePalette();
  const height = useTabBarInset();
  const { openNewTask } = useTaskNavigation();
  const routeName = state.routeNames[state.index];

  return (
    <View style={[styles.container, { height }]}>
      <TabBarBackground height={height} />
      {/* On Android, a view with no handler or background lets touches reach the dial beneath. */}
      <GestureDetector gesture={Gesture.Manual()}>
        <View role="tablist" collapsable={false} style={styles.tabs}>
          <TabButton
            label="Dial"
            icon="time"
            isSelected={routeName === 'Dial'}
            onPress={() => navigation.navigate('Dial')}
          />
          <TabButton
            label="List"
            icon="list"
            isSelected={routeName === 'DayList'}
            onPress={() => navigation.navigate('DayList')}
          />
        </View>
      </GestureDetector>
      <Touchable
        aria-label="Add task"
        onPress={openNewTask}
        style={[
          styles.addButton,
          {
            backgroundColor: palette.accent,
            boxShadow: `0 0 18px ${applyOpacity(palette.accent, 0.6)}`,
          },
        ]}
      >
        <Icon name="add" size={32} color={palette.onAccent} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    gap: TAB_BAR.addButtonSize + SPACING.xl,
    marginTop: TAB_BAR.topInset,
  },
  addButton: {
    position: 'absolute',
    top: TAB_BAR.topInset - TAB_BAR.addButtonSize / 2,
    alignSelf: 'center',
    width: TAB_BAR.addButtonSize,
    height: TAB_BAR.addButtonSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
