/** A calendar date as `YYYY-MM-DD`. Lexicographic order is chronological order. */
export type IsoDate = string;

/** A wall-clock time range. `startMin + durationMin` exceeds 1440 when it crosses midnight. */
export interface TimeSlot {
  startMin: number;
  durationMin: number;
}

/** The fields that a series passes to each of its occurrences. */
export interface TaskTemplate extends TimeSlot {
  title: string;
  colorHex: string;
  iconKey: string;
  notes?: string;
}

export interface Task extends TaskTemplate {
  id: string;
  date: IsoDate;
  done: boolean;
  doneAt?: string;
  seriesId?: string;
  /** The date that the series generated this task for; `date` differs after a move. */
  occurrenceDate?: IsoDate;
  sourceEventId?: string;
  sourceCalendarId?: string;
  /** The three `source` time fields hold the calendar event's values at import. */
  sourceDate?: IsoDate;
  sourceStartMin?: number;
  sourceDurationMin?: number;
  createdAt: string;
  updatedAt: string;
}

export type RecurrenceRule = 'daily' | 'weekdays' | 'weekly' | 'monthly';

export interface RecurrencePattern {
  rule: RecurrenceRule;
  /** Days of the `weekly` rule; 0 is Sunday. */
  weekdays: number[];
  /** Inclusive. */
  endDate?: IsoDate;
}

export interface RecurrenceSeries extends RecurrencePattern {
  id: string;
  /** Shared by all parts of a split series. Defaults to `id`. */
  rootSeriesId?: string;
  /** Day of the `monthly` rule. Defaults to the day of `startDate`. */
  dayOfMonth?: number;
  startDate: IsoDate;
  template: TaskTemplate;
  /** Dates whose occurrence was deleted or stored as a task. */
  exceptions: IsoDate[];
}

export interface ThemeColors {
  bg: string;
  face: string;
  text: string;
  accent: string;
}

export interface Theme extends ThemeColors {
  id: string;
  name: string;
  builtIn: boolean;
}

export interface Settings {
  use24h: boolean;
  themeId: string;
  haptics: boolean;
  defaultDurationMin: number;
  proUnlocked: boolean;
  proVerifiedAt?: string;
  onboardingCompleted: boolean;
  /** Calendars that the user switched off in Import. */
  disabledCalendarIds: string[];
  /** Minutes between a reminder and the start of its task; `null` disables reminders. */
  reminderLeadMin: number | null;
}

/** The records that determine the schedule. */
export interface Plan {
  tasks: readonly Task[];
  series: readonly RecurrenceSeries[];
}

/** Everything that is persisted. `themes` holds custom themes only. */
export interface PlannerData extends Plan {
  themes: readonly Theme[];
  settings: Settings;
}
