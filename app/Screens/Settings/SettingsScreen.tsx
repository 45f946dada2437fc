import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@Components/AppText';
import { ScreenBody } from '@Components/Layout/ScreenBody';
import { SectionHeader } from '@Components/Layout/SectionHeader';
import { StackScreen } from '@Components/Layout/StackScreen';
import { SPACING } from '@Constants/Tokens';
import { usePlannerState } from '@Contexts/StoreProvider';
import { selectActiveTheme } from '@Store/selectors';
import type { RootScreenProps } from '@Types/Navigation';

import { DefaultDurationRow } from './Components/DefaultDurationRow';
import { EraseDataRow } from './Components/EraseDataRow';
import { ExportBackupRow } from './Components/ExportBackupRow';
import { ProStatusCard } from './Components/ProStatusCard';
import { ReminderRows } from './Components/ReminderRows';
import { RestoreBackupRow } from './Components/RestoreBackupRow';
import { RestorePurchaseRow } from './Components/RestorePurchaseRow';
import { SettingsRow } from './Components/SettingsRow';
import { SettingsSwitch } from './Components/SettingsSwitch';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const theme = usePlannerState(selectActiveTheme);

  return (
    <StackScreen title="Settings">
      <ScreenBody>
        <ProStatusCard />

        <SectionHeader title="Planning" />
        <SettingsSwitch icon="time" label="24-hour time" field="use24h" />
        <DefaultDurationRow />
        <ReminderRows />
        <SettingsSwitch icon="pulse" label="Haptics" field="haptics" />

        <SectionHeader title="Appearance" />
        <SettingsRow
          icon="color-palette"
          label="Themes"
          value={theme.name}
          onPress={() => navigation.navigate('Themes')}
        />

        <SectionHeader title="Purchase and data" />
        <RestorePurchaseRow />
        <ExportBackupRow />
        <RestoreBackupRow />
        <EraseDataRow />

        <AppText variant="caption" tone="mutedText" isCentered style={styles.footnote}>
          Your plans stay on this phone.{'\n'}Dayring {Constants.expoConfig?.version}
        </AppText>
      </ScreenBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: SPACING.sm },
});
