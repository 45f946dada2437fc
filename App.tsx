import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from '@Components/ErrorBoundary';
import { OverlayHost } from '@Components/Overlay/OverlayHost';
import { SchemaVersionGuard } from '@Components/SchemaVersionGuard';
import { PaletteProvider } from '@Contexts/PaletteProvider';
import { ServicesContext } from '@Contexts/ServicesContext';
import { StoreProvider } from '@Contexts/StoreProvider';
import { useAppFonts } from '@Hooks/useAppFonts';
import { AppEffects } from '@Routes/AppEffects';
import { RootNavigator } from '@Routes/RootNavigator';
import type { Services } from '@Types/Services';

/** The entry point provides `services` and the safe-area context. */
export function App({ services }: { services: Services }): ReactNode {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <GestureHandlerRootView onLayout={() => hideSplashScreen()}>
      {/* Applies to the error screens; `PaletteProvider` overrides it. */}
      <StatusBar style="light" />
      <ErrorBoundary>
        <ServicesContext value={services}>
          <SchemaVersionGuard>
            <StoreProvider>
              <PaletteProvider>
                <OverlayHost>
                  <AppEffects />
                  <RootNavigator />
                </OverlayHost>
              </PaletteProvider>
            </StoreProvider>
          </SchemaVersionGuard>
        </ServicesContext>
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}
