import { useServices } from '@Contexts/ServicesContext';

import { useToast } from './useToast';

/** Returns `openSystemSettings`, which opens the app's page in the system settings. */
export function useSystemSettings(): () => Promise<void> {
  const { system } = useServices();
  const showToast = useToast();

  return () =>
    system.openSystemSettings().catch(() => {
      showToast({
        kind: 'error',
        message: 'Could not open settings',
        description: 'Open your phone’s Settings app and choose Dayring.',
      });
    });
}
