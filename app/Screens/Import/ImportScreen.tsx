import type { ReactNode } from 'react';

import { StackScreen } from '@Components/Layout/StackScreen';
import { DAYS_PER_WEEK } from '@Constants/Time';
import { useViewState } from '@Contexts/StoreProvider';
import { useInteractionLock } from '@Hooks/useInteractionLock';
import { addDays } from '@Utils/dates';

import { ImportFailure } from './Components/ImportFailure';
import { ImportForm } from './Components/ImportForm';
import { ImportSkeleton } from './Components/ImportSkeleton';
import { useDeviceCalendars } from './Hooks/useDeviceCalendars';

export function ImportScreen(): ReactNode {
  const startDate = useViewState((state) => state.selectedDate);
  const weekRange = { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
  const { state, reloadCalendars } = useDeviceCalendars(weekRange);
  useInteractionLock();

  function renderBody(): ReactNode {
    if (state.status === 'loading') return <ImportSkeleton />;
    if (state.status === 'ready') {
      return <ImportForm calendars={state.calendars} weekRange={weekRange} />;
    }
    return <ImportFailure failure={state.status} onRetry={reloadCalendars} />;
  }

  return <StackScreen title="Import">{renderBody()}</StackScreen>;
}
