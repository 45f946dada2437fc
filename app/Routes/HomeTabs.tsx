import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { DateStrip } from '@Components/DateStrip/DateStrip';
import { ScreenBackground } from '@Components/Layout/ScreenBackground';
import { DayListScreen } from '@Screens/DayList/DayListScreen';
import { DialScreen } from '@Screens/Dial/DialScreen';
import type { HomeTabParams } from '@Types/Navigation';

import { CurvedTabBar } from './Components/CurvedTabBar';
import { HomeHeader } from './Components/HomeHeader';
import { useReminderNavigation } from './Hooks/useReminderNavigation';

const Tab = createBottomTabNavigator<HomeTabParams>();

/** The two tabs, under their shared header and date strip. */
export function HomeTabs(): ReactNode {
  useReminderNavigation();

  return (
    <ScreenBackground>
      <HomeHeader />
      <DateStrip />
      <Tab.Navigator
        tabBar={(props) => <CurvedTabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: 'transparent' } }}
      >
        <Tab.Screen name="Dial" component={DialScreen} />
        <Tab.Screen name="DayList" component={DayListScreen} />
      </Tab.Navigator>
    </ScreenBackground>
  );
}
