import { usePlannerState } from '@Contexts/StoreProvider';
import { listDayEntries } from '@Domain/schedule';
import type { IsoDate } from '@Types/Records';
import type { DayEntry } from '@Types/Schedule';

export function useDayEntries(date: IsoDate): readonly DayEntry[] {
  const schedule = usePlannerState((state) => state.schedule);
  return listDayEntries(schedule, date);
}
