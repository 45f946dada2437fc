import type { IsoDate, Plan, RecurrencePattern, Task, TaskTemplate } from './Records';

/** The half-open range `[startMin, endMin)` within one day. */
export interface Interval {
  startMin: number;
  endMin: number;
}

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export interface WallClockTime {
  date: IsoDate;
  minuteOfDay: number;
}

/** A stored task, or a virtual occurrence that a series generates. */
export interface PlannedTask extends Omit<Task, 'createdAt' | 'updatedAt'> {
  isVirtual?: true;
}

/** The part of a task that lies on one date. */
export interface DayEntry extends Interval {
  task: PlannedTask;
  /** True for the part after midnight of a task that started on the previous date. */
  isContinuation: boolean;
}

/** The validated values of the Task sheet. */
export interface TaskInput extends TaskTemplate {
  date: IsoDate;
  done: boolean;
  recurrence: RecurrencePattern | null;
}

export type TaskReference = Pick<Task, 'id' | 'date'>;

export interface PlanChange {
  plan: Plan;
  savedTask: TaskReference;
}

/** `single` is "This one" and `future` is "All future". */
export type EditScope = 'single' | 'future';

/** The non-deterministic inputs of a change, passed in so that the rules stay pure. */
export interface ChangeContext {
  generateId: () => string;
  /** ISO 8601 instant. */
  timestamp: string;
}

export type ActionResult = 'saved' | 'limitReached' | 'proRequired' | 'writeFailed';
