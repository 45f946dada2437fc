import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayHost } from '@Components/Overlay/OverlayHost';
import { usePalette } from '@Contexts/PaletteContext';
import { usePlannerState } from '@Contexts/StoreProvider';
import { AnalyticsScreen } from '@Screens/Analytics/AnalyticsScreen';
import { ImportScreen } from '@Screens/Import/ImportScreen';
import { OnboardingScreen } from '@Screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '@Screens/Paywall/PaywallScreen';
import { SettingsScreen } from '@Screens/Settings/SettingsScreen';
import { TaskSheetScreen } from '@Screens/TaskSheet/TaskSheetScreen';
import { ThemeEditorScreen } from '@Screens/ThemeEditor/ThemeEditorScreen';
import { ThemesScreen } from '@Screens/Themes/ThemesScreen';
import type { RootStackParams } from '@Types/Navigation';

import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactNode {
  const palette = usePalette();
  const isOnboardingCompleted = usePlannerState((state) => state.settings.onboardingCompleted);
  const isMotionReduced = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: { ...DefaultTheme.colors, background: palette.background },
  };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          title: 'Dayring',
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {isOnboardingCompleted ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="Analytics" component={AnalyticsScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Themes" component={ThemesScreen} />
            <Stack.Screen name="ThemeEditor" component={ThemeEditorScreen} />
            <Stack.Group screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}>
              <Stack.Screen
                name="TaskSheet"
                component={TaskSheetScreen}
                options={{ presentation: 'transparentModal', animation: 'none' }}
              />
              <Stack.Screen
                name="Paywall"
                component={PaywallScreen}
                options={{ presentation: 'fullScreenModal' }}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
