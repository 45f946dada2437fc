import type { ReactNode } from 'react';

import { SwitchRow } from '@Components/Controls/SwitchRow';
import { IconTile } from '@Components/IconTile';
import { Card } from '@Components/Layout/Card';
import { usePalette } from '@Contexts/PaletteContext';
import { usePlannerState, usePlannerStore } from '@Contexts/StoreProvider';
import { useResultHandler } from '@Hooks/useResultHandler';
import { updateSettings } from '@Store/Actions/settingsActions';
import type { IconName } from '@Types/Icons';

interface SettingsSwitchProps {
  icon: IconName;
  label: string;
  field: 'use24h' | 'haptics';
}

export function SettingsSwitch({ icon, label, field }: SettingsSwitchProps): ReactNode {
  const palette = usePalette();
  const store = usePlannerStore();
  const isOn = usePlannerState((state) => state.settings[field]);
  const handleResult = useResultHandler();
  return (
    <Card>
      <SwitchRow
        label={label}
        leading={<IconTile variant="tinted" name={icon} color={palette.accentText} />}
        isOn={isOn}
        onChange={(value) => handleResult(updateSettings(store, { [field]: value }))}
      />
    </Card>
  );
}
