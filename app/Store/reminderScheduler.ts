import { listReminders } from '@Domain/reminders';
import type { Notifications } from '@Types/Reminders';

import type { PlannerStore } from './plannerStore';

interface ReminderScheduler {
  /** Resolves when the system's list matches the store. */
  requestSync: () => Promise<void>;
  /** Syncs now and after each plan or settings change. Returns the function that stops it. */
  startSync: () => () => void;
}

async function reconcileReminders(
  store: PlannerStore,
  notifications: Notifications,
): Promise<void> {
  const scheduledIds = await notifications.getScheduledIds();
  const { schedule, settings } = store.getState();
  const { reminderLeadMin: leadMin, use24h } = settings;
  const isEnabled = leadMin !== null && (await notifications.hasPermission());
  const reminders = isEnabled ? listReminders(schedule, { now: new Date(), leadMin, use24h }) : [];

  // Cancelling first keeps the pending count within the iOS limit.
  const staleIds = scheduledIds.filter((id) => !reminders.some((reminder) => reminder.id === id));
  for (const id of staleIds) await notifications.cancelReminder(id);
  const missingReminders = reminders.filter(({ id }) => !scheduledIds.includes(id));
  for (const reminder of missingReminders) await notifications.scheduleReminder(reminder);
}

export function createReminderScheduler(
  store: PlannerStore,
  notifications: Notifications,
  onError: () => void,
): ReminderScheduler {
  // Runs are sequential, so each one sees the complete result of the previous one.
  let queue = Promise.resolve();

  function requestSync(): Promise<void> {
    queue = queue.then(() => reconcileReminders(store, notifications)).catch(onError);
    return queue;
  }

  function startSync(): () => void {
    void requestSync();
    return store.subscribe((state, previousState) => {
      if (state.schedule !== previousState.schedule || state.settings !== previousState.settings) {
        void requestSync();
      }
    });
  }

  return { requestSync, startSync };
}
