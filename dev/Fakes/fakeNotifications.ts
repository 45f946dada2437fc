import type { IsoDate } from '@Types/Records';
import type { Notifications, Reminder } from '@Types/Reminders';

export interface FakeNotifications extends Notifications {
  /** In chronological order. */
  listScheduledReminders: () => Reminder[];
  setPermission: (isGranted: boolean) => void;
  /** A tap with no listener is delivered to the next one, as after a cold start. */
  emitTap: (date: IsoDate) => void;
}

export function createFakeNotifications(isInitiallyGranted = true): FakeNotifications {
  let isGranted = isInitiallyGranted;
  let tapListener: ((date: IsoDate) => void) | undefined;
  let launchDate: IsoDate | undefined;
  const remindersById = new Map<string, Reminder>();

  return {
    hasPermission: () => Promise.resolve(isGranted),
    requestPermission: () => Promise.resolve(isGranted),
    getScheduledIds: () => Promise.resolve([...remindersById.keys()]),
    scheduleReminder(reminder) {
      remindersById.set(reminder.id, reminder);
      return Promise.resolve();
    },
    cancelReminder(id) {
      remindersById.delete(id);
      return Promise.resolve();
    },
    addTapListener(listener) {
      tapListener = listener;
      if (launchDate) listener(launchDate);
      launchDate = undefined;
      return () => {
        tapListener = undefined;
      };
    },
    listScheduledReminders: () =>
      [...remindersById.values()].sort((first, second) => first.triggerTime - second.triggerTime),
    setPermission(isNowGranted) {
      isGranted = isNowGranted;
    },
    emitTap(date) {
      if (tapListener) tapListener(date);
      else launchDate = date;
    },
  };
}
