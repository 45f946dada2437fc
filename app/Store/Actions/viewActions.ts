import type { IsoDate } from '@Types/Records';
import type { TaskReference, WallClockTime } from '@Types/Schedule';

import type { ViewStore } from '../viewStore';

export function selectDate(store: ViewStore, date: IsoDate): void {
  store.setState(({ today }) => ({ selectedDate: date, isFollowingToday: date === today }));
}

function applyDateRollover(store: ViewStore): void {
  const { today, selectedDate, isFollowingToday, interactionLockCount } = store.getState();
  if (selectedDate === today || (isFollowingToday && interactionLockCount === 0)) {
    selectDate(store, today);
  }
}

export function updateClock(store: ViewStore, now: WallClockTime): void {
  store.setState({ today: now.date, currentMinute: now.minuteOfDay });
  applyDateRollover(store);
}

export function setFirstWeekday(store: ViewStore, firstWeekday: number): void {
  store.setState({ firstWeekday });
}

/** Defers the date rollover and reloads. Returns the function that releases the lock. */
export function acquireInteractionLock(store: ViewStore): () => void {
  store.setState((state) => ({ interactionLockCount: state.interactionLockCount + 1 }));
  return () => {
    store.setState((state) => ({ interactionLockCount: state.interactionLockCount - 1 }));
    applyDateRollover(store);
  };
}

/** Selects the date of `task` and queues its fill-and-pop animation. */
export function showSavedTask(store: ViewStore, task: TaskReference): void {
  selectDate(store, task.date);
  store.setState({ savedTaskId: task.id });
}

export function clearSavedTask(store: ViewStore): void {
  store.setState({ savedTaskId: null });
}
