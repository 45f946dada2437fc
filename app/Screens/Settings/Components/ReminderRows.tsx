import type { ReactNode } from 'react';

import { useDialogs } from '@Contexts/DialogContext';
import { usePlannerState, usePlannerStore } from '@Contexts/StoreProvider';
import { useResultHandler } from '@Hooks/useResultHandler';
import { updateSettings } from '@Store/Actions/settingsActions';

import { useNotificationPermission } from '../Hooks/useNotificationPermission';
import { SettingsRow } from './SettingsRow';

function formatLeadTime(leadMin: number | null): string {
  if (leadMin === null) return 'Off';
  return leadMin === 0 ? 'At start' : `${leadMin} min before`;
}

const LEAD_OPTIONS = [null, 0, 5, 10, 15, 30].map((value) => ({
  label: formatLeadTime(value),
  value,
}));

export function ReminderRows(): ReactNode {
  const store = usePlannerStore();
  const leadMin = usePlannerState((state) => state.settings.reminderLeadMin);
  const { selectValue } = useDialogs();
  const { isDenied, requestPermission } = useNotificationPermission();
  const handleResult = useResultHandler();

  async function editLeadTime(): Promise<void> {
    const reminderLeadMin = await selectValue({
      title: 'Reminders',
      message: 'Get a notification for each task.',
      options: LEAD_OPTIONS,
      selectedValue: leadMin,
    });
    if (reminderLeadMin === undefined) return;
    if (reminderLeadMin === null || (await requestPermission())) {
      handleResult(updateSettings(store, { reminderLeadMin }));
    }
  }

  return (
    <>
      <SettingsRow
        icon="notifications"
        label="Reminders"
        value={formatLeadTime(leadMin)}
        onPress={editLeadTime}
      />
      {leadMin !== null && isDenied && (
        <SettingsRow
          icon="notifications-off"
          tone="dangerText"
          label="Notifications are off"
          value="Allow"
          onPress={requestPermission}
        />
      )}
    </>
  );
}
