import type { ReactNode } from 'react';

import { Button } from '@Components/Controls/Button';
import { ScreenBody } from '@Components/Layout/ScreenBody';
import { StatusView } from '@Components/StatusView';
import { useRootNavigation } from '@Hooks/useRootNavigation';
import { useSystemSettings } from '@Hooks/useSystemSettings';

import type { CalendarFailure } from '../Hooks/useDeviceCalendars';

const STATUS_PROPS = {
  denied: {
    badgeIcon: 'lock-closed',
    title: 'Calendar access is off',
    message:
      'Allow it in your phone’s settings to bring events onto the dial. Dayring only reads your calendar, and only when you import.',
  },
  noCalendars: {
    badgeIcon: 'help',
    title: 'No calendars found',
    message: 'Add an account in your phone’s calendar app, then come back to import its events.',
  },
  failed: {
    badgeIcon: 'alert',
    title: 'Could not read your calendars',
    message:
      'Your phone’s calendar did not answer. Your plans are unchanged, so it is safe to try again.',
  },
} as const;

interface ImportFailureProps {
  failure: CalendarFailure;
  onRetry: () => void;
}

export function ImportFailure({ failure, onRetry }: ImportFailureProps): ReactNode {
  const navigation = useRootNavigation();
  const openSystemSettings = useSystemSettings();

  return (
    <ScreenBody
      footer={
        <>
          {failure === 'denied' ? (
            <Button label="Open settings" onPress={openSystemSettings} />
          ) : (
            <Button label="Try again" onPress={onRetry} />
          )}
          <Button variant="text" label="Not now" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <StatusView icon="calendar-outline" {...STATUS_PROPS[failure]} />
    </ScreenBody>
  );
}
