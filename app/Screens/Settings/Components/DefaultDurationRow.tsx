import type { ReactNode } from 'react';

import { useDialogs } from '@Contexts/DialogContext';
import { usePlannerState, usePlannerStore } from '@Contexts/StoreProvider';
import { useResultHandler } from '@Hooks/useResultHandler';
import { updateSettings } from '@Store/Actions/settingsActions';
import { formatDuration } from '@Utils/timeFormat';

import { SettingsRow } from './SettingsRow';

const DURATION_OPTIONS = [15, 30, 45, 60, 90, 120].map((value) => ({
  label: formatDuration(value),
  value,
}));

export function DefaultDurationRow(): ReactNode {
  const store = usePlannerStore();
  const durationMin = usePlannerState((state) => state.settings.defaultDurationMin);
  const { selectValue } = useDialogs();
  const handleResult = useResultHandler();

  async function editDuration(): Promise<void> {
    const defaultDurationMin = await selectValue({
      title: 'Default task length',
      options: DURATION_OPTIONS,
      selectedValue: durationMin,
    });
    if (defaultDurationMin !== undefined) {
      handleResult(updateSettings(store, { defaultDurationMin }));
    }
  }

  return (
    <SettingsRow
      icon="hourglass"
      label="Default task length"
      value={formatDuration(durationMin)}
      onPress={editDuration}
    />
  );
}
