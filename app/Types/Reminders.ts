import type { IsoDate } from './Records';

export interface Reminder {
  /** Derived from the content, so that equal ids mean equal reminders. */
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  triggerTime: number;
  /** The date that a tap on the notification opens. */
  date: IsoDate;
}

export interface Notifications {
  /** Does not prompt. */
  hasPermission: () => Promise<boolean>;
  /** Resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  getScheduledIds: () => Promise<string[]>;
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  addTapListener: (listener: (date: IsoDate) => void) => () => void;
}
