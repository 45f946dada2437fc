import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IsoDate, Plan } from '@Types/Records';
import type { WallClockTime } from '@Types/Schedule';

export interface ToastRequest {
  message: string;
  description?: string;
  /** Defaults to `success`. */
  kind?: 'success' | 'info' | 'error';
  /** The toast offers Undo, and hides when this is no longer the planner's undo snapshot. */
  undoSnapshot?: Plan | null;
}

export interface ViewState {
  today: IsoDate;
  currentMinute: number;
  /** 0 is Sunday. */
  firstWeekday: number;
  selectedDate: IsoDate;
  /** Whether `selectedDate` advances with `today` at midnight. */
  isFollowingToday: boolean;
  /** Open gestures, dialogs and drafts. Date rollover and reloads wait until this is 0. */
  interactionLockCount: number;
  /** The task whose fill-and-pop animation has yet to finish. */
  savedTaskId: string | null;
  toast: (ToastRequest & { id: number }) | null;
  /** Mounted toast hosts. Only the last one, which is topmost, shows the toast. */
  toastHostIds: readonly string[];
}

/** Interface state that several screens share. It is never persisted. */
export type ViewStore = StoreApi<ViewState>;

export function createViewStore(now: WallClockTime, firstWeekday: number): ViewStore {
  return createStore<ViewState>(() => ({
    today: now.date,
    currentMinute: now.minuteOfDay,
    firstWeekday,
    selectedDate: now.date,
    isFollowingToday: true,
    interactionLockCount: 0,
    savedTaskId: null,
    toast: null,
    toastHostIds: [],
  }));
}
