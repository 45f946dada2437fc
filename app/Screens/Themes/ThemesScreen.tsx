import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { ScreenBody } from '@Components/Layout/ScreenBody';
import { StackScreen } from '@Components/Layout/StackScreen';
import { ProBadge } from '@Components/ProBadge';
import { BUILT_IN_THEMES } from '@Constants/Themes';
import { SCREEN_MARGIN, SPACING } from '@Constants/Tokens';
import { usePlannerState, usePlannerStore } from '@Contexts/StoreProvider';
import { useResultHandler } from '@Hooks/useResultHandler';
import { useThemeDeletion } from '@Hooks/useThemeDeletion';
import { activateTheme } from '@Store/Actions/themeActions';
import { selectActiveTheme, selectIsPro } from '@Store/selectors';
import type { RootScreenProps } from '@Types/Navigation';
import type { Theme } from '@Types/Records';

import { ThemeCard } from './Components/ThemeCard';

export function ThemesScreen({ navigation }: RootScreenProps<'Themes'>): ReactNode {
  const store = usePlannerStore();
  const customThemes = usePlannerState((state) => state.themes);
  const activeTheme = usePlannerState(selectActiveTheme);
  const isPro = usePlannerState(selectIsPro);
  const handleResult = useResultHandler();
  const requestThemeDelete = useThemeDeletion();
  const cardWidth = Math.floor((useSafeAreaFrame().width - 2 * SCREEN_MARGIN - SPACING.md) / 2);

  function openNewTheme(): void {
    if (isPro) navigation.navigate('ThemeEditor', {});
    else navigation.navigate('Paywall', { reason: 'themes' });
  }

  function renderAction(theme: Theme): ReactNode {
    if (!customThemes.includes(theme)) return null;
    return isPro ? (
      <IconButton
        icon="create-outline"
        label={`Edit ${theme.name}`}
        isFilled={false}
        onPress={() => navigation.navigate('ThemeEditor', { theme })}
      />
    ) : (
      <IconButton
        icon="trash-outline"
        label={`Delete ${theme.name}`}
        isFilled={false}
        onPress={() => requestThemeDelete(theme)}
      />
    );
  }

  return (
    <StackScreen title="Themes">
      <ScreenBody
        footer={
          <Button
            variant="secondary"
            icon="add"
            label="Create custom"
            accessory={!isPro && <ProBadge />}
            onPress={openNewTheme}
          />
        }
      >
        <View role="radiogroup" aria-label="Theme" style={styles.grid}>
          {[...customThemes, ...BUILT_IN_THEMES].map((theme) => (
            <ThemeCard
              key={theme.id}
              theme={theme}
              width={cardWidth}
              isActive={theme === activeTheme}
              action={renderAction(theme)}
              onPress={() => handleResult(activateTheme(store, theme.id), { proReason: 'themes' })}
            />
          ))}
        </View>
      </ScreenBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
