import { usePlannerStore, useViewStore } from '@Contexts/StoreProvider';
import { findNextFreeHour } from '@Domain/nextFreeHour';
import type { PlannedTask } from '@Types/Schedule';

import { useRootNavigation } from './useRootNavigation';

interface TaskNavigation {
  openTask: (task: PlannedTask) => void;
  /** Opens a new task at the selected date's next free hour. */
  openNewTask: () => void;
  /** Opens a new task on the selected date, no longer than `maxDurationMin`. */
  openNewTaskAt: (startMin: number, maxDurationMin?: number) => void;
  openDayList: () => void;
}

export function useTaskNavigation(): TaskNavigation {
  const navigation = useRootNavigation();
  const store = usePlannerStore();
  const viewStore = useViewStore();

  function openNewTask(): void {
    const { schedule, settings } = store.getState();
    const { selectedDate, today, currentMinute } = viewStore.getState();
    const durationMin = settings.defaultDurationMin;
    const now = { date: today, minuteOfDay: currentMinute };
    const { date, minuteOfDay } = findNextFreeHour(schedule, {
      date: selectedDate,
      durationMin,
      now,
    });
    navigation.navigate('TaskSheet', {
      mode: 'create',
      date,
      slot: { startMin: minuteOfDay, durationMin },
    });
  }

  function openNewTaskAt(startMin: number, maxDurationMin = Infinity): void {
    const durationMin = Math.min(store.getState().settings.defaultDurationMin, maxDurationMin);
    const date = viewStore.getState().selectedDate;
    navigation.navigate('TaskSheet', { mode: 'create', date, slot: { startMin, durationMin } });
  }

  return {
    openTask: (task) => navigation.navigate('TaskSheet', { mode: 'edit', task }),
    openNewTask,
    openNewTaskAt,
    openDayList: () => navigation.navigate('Home', { screen: 'DayList' }),
  };
}
