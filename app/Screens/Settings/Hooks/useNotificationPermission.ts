import { useEffect, useState } from 'react';

import { useDialogs } from '@Contexts/DialogContext';
import { useServices } from '@Contexts/ServicesContext';
import { useForegroundEffect } from '@Hooks/useForegroundEffect';
import { useSystemSettings } from '@Hooks/useSystemSettings';
import type { Notifications } from '@Types/Reminders';

interface NotificationPermission {
  isDenied: boolean;
  /** Explains a denial and offers the system settings. Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
}

/** A failed check counts as a denial, which the screen shows. */
function checkPermission(notifications: Notifications): Promise<boolean> {
  return notifications.hasPermission().catch(() => false);
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const { confirmAction } = useDialogs();
  const openSystemSettings = useSystemSettings();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => void checkPermission(notifications).then(setIsGranted), [notifications]);
  useForegroundEffect(() => void checkPermission(notifications).then(setIsGranted));

  async function requestPermission(): Promise<boolean> {
    const isNowGranted = await notifications.requestPermission().catch(() => false);
    setIsGranted(isNowGranted);
    if (isNowGranted) return true;

    const shouldOpenSettings = await confirmAction({
      title: 'Notifications are off',
      message: 'Allow notifications for Dayring in your phone’s settings to get reminders.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await openSystemSettings();
    return false;
  }

  return { isDenied: isGranted === false, requestPermission };
}
