import type { ComponentType } from 'react';

import type { BackupFiles } from './Backup';
import type { Billing } from './Billing';
import type { CalendarSource } from './Calendar';
import type { DateTimePickerProps } from './Dialogs';
import type { Notifications } from './Reminders';

/** Synchronous. Every method throws on failure, and each single write is atomic. */
export interface KeyValueStorage {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  delete: (key: string) => void;
  clearAll: () => void;
}

export type HapticEffect = 'lift' | 'tick' | 'confirm';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}

export interface LocaleSettings {
  use24h: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  timeZone: string | null;
}

export interface SystemService {
  generateId: () => string;
  getLocaleSettings: () => LocaleSettings;
  openSystemSettings: () => Promise<void>;
  reloadApp: () => Promise<void>;
  /** Sets the appearance of system-drawn UI, such as the pickers and the keyboard. */
  setColorScheme: (colorScheme: 'light' | 'dark') => void;
}

/** Every external dependency of the app. An entry point constructs it. */
export interface Services {
  storage: KeyValueStorage;
  system: SystemService;
  haptics: Haptics;
  billing: Billing;
  calendar: CalendarSource;
  notifications: Notifications;
  backupFiles: BackupFiles;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
