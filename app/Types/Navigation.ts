import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IsoDate, Theme, TimeSlot } from './Records';
import type { PlannedTask } from './Schedule';

export type PaywallReason = 'taskLimit' | 'recurrence' | 'analytics' | 'themes' | 'settings';

export type HomeTabParams = {
  Dial: undefined;
  DayList: undefined;
};

export type TaskSheetParams =
  { mode: 'create'; date: IsoDate; slot: TimeSlot } | { mode: 'edit'; task: PlannedTask };

export type RootStackParams = {
  Onboarding: undefined;
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  TaskSheet: TaskSheetParams;
  Import: undefined;
  Analytics: undefined;
  Settings: undefined;
  Themes: undefined;
  ThemeEditor: { theme?: Theme };
  Paywall: { reason: PaywallReason };
};

export type RootScreenProps<RouteName extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  RouteName
>;
