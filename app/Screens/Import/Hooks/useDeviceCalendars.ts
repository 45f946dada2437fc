import { useEffect, useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { loadCalendars } from '@Domain/Import/loadCalendars';
import { useForegroundEffect } from '@Hooks/useForegroundEffect';
import type { CalendarSource, LoadedCalendar } from '@Types/Calendar';
import type { DateRange } from '@Types/Schedule';

export type CalendarFailure = 'denied' | 'failed' | 'noCalendars';

type CalendarState =
  | { status: 'loading' }
  | { status: CalendarFailure }
  | { status: 'ready'; calendars: LoadedCalendar[] };

async function fetchCalendarState(
  source: CalendarSource,
  range: DateRange,
  shouldPrompt: boolean,
): Promise<CalendarState> {
  try {
    const isGranted = await (shouldPrompt ? source.requestPermission() : source.hasPermission());
    if (!isGranted) return { status: 'denied' };
    const calendars = await loadCalendars(source, range);
    return calendars.length === 0 ? { status: 'noCalendars' } : { status: 'ready', calendars };
  } catch {
    return { status: 'failed' };
  }
}

/** Requests permission on mount, and reloads without a prompt on each foreground. */
export function useDeviceCalendars({ startDate, endDate }: DateRange): {
  state: CalendarState;
  reloadCalendars: () => void;
} {
  const { calendar } = useServices();
  const [state, setState] = useState<CalendarState>({ status: 'loading' });
  const [request, setRequest] = useState({ shouldPrompt: true });

  useForegroundEffect(() => {
    // Closing the permission prompt is itself a return to the foreground.
    if (state.status !== 'loading') setRequest({ shouldPrompt: false });
  });

  useEffect(() => {
    let isCurrent = true;
    void fetchCalendarState(calendar, { startDate, endDate }, request.shouldPrompt).then(
      (nextState) => {
        if (isCurrent) setState(nextState);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [calendar, startDate, endDate, request]);

  function reloadCalendars(): void {
    setState({ status: 'loading' });
    setRequest({ shouldPrompt: true });
  }

  return { state, reloadCalendars };
}
