import { useEffect, useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { usePlannerStore } from '@Contexts/StoreProvider';
import { useForegroundEffect } from '@Hooks/useForegroundEffect';
import { useToast } from '@Hooks/useToast';
import { createReminderScheduler } from '@Store/reminderScheduler';

export function useReminderSync(): void {
  const { notifications } = useServices();
  const store = usePlannerStore();
  const showToast = useToast();
  const [scheduler] = useState(() =>
    createReminderScheduler(store, notifications, () =>
      showToast({
        kind: 'error',
        message: 'Could not update reminders',
        description: 'Dayring will try again the next time you open it.',
      }),
    ),
  );

  useEffect(() => scheduler.startSync(), [scheduler]);
  useForegroundEffect(() => void scheduler.requestSync());
}
