import { TASK_COLORS } from '@Constants/Colors';
import { MIN_DURATION_MINUTES } from '@Constants/Limits';
import { DEFAULT_TASK_ICON } from '@Constants/TaskIcons';
import { MINUTES_PER_DAY } from '@Constants/Time';
import type {
  IsoDate,
  RecurrencePattern,
  RecurrenceRule,
  TaskTemplate,
  TimeSlot,
} from '@Types/Records';
import type { TaskInput } from '@Types/Schedule';
import { getWeekday } from '@Utils/dates';

/** The values of the Task sheet as entered, which may be invalid. */
export interface TaskDraft {
  title: string;
  date: IsoDate;
  startMin: number;
  /** A minute of the day; 0 means the end of `date`. */
  endMin: number;
  endsNextDay: boolean;
  colorText: string;
  iconKey: string;
  notes: string;
  done: boolean;
  recurrence: RecurrencePattern | null;
  /** Whether the task belonged to a series when the draft was created. */
  isOccurrence: boolean;
}

function getTimeFields({
  startMin,
  durationMin,
}: TimeSlot): Pick<TaskDraft, 'startMin' | 'endMin' | 'endsNextDay'> {
  const endMin = startMin + durationMin;
  return { startMin, endMin: endMin % MINUTES_PER_DAY, endsNextDay: endMin > MINUTES_PER_DAY };
}

export function createDraft(input: TaskInput): TaskDraft {
  const { title, date, colorHex, iconKey, notes = '', done, recurrence } = input;
  return {
    title,
    date,
    ...getTimeFields(input),
    colorText: colorHex,
    iconKey,
    notes,
    done,
    recurrence,
    isOccurrence: recurrence !== null,
  };
}

export function createEmptyDraft(date: IsoDate, slot: TimeSlot): TaskDraft {
  return createDraft({
    ...slot,
    title: '',
    date,
    colorHex: TASK_COLORS.Blue,
    iconKey: DEFAULT_TASK_ICON.key,
    done: false,
    recurrence: null,
  });
}

/** Zero or negative while the end is not after the start. */
export function getDraftDuration({ startMin, endMin, endsNextDay }: TaskDraft): number {
  return endMin - startMin + (endsNextDay || endMin === 0 ? MINUTES_PER_DAY : 0);
}

export function canEndNextDay({
  startMin,
  endMin,
}: Pick<TaskDraft, 'startMin' | 'endMin'>): boolean {
  return endMin !== 0 && endMin <= startMin;
}

export function setDraftDuration(draft: TaskDraft, durationMin: number): TaskDraft {
  return { ...draft, ...getTimeFields({ startMin: draft.startMin, durationMin }) };
}

export function setDraftEnd(draft: TaskDraft, endMin: number): TaskDraft {
  return {
    ...draft,
    endMin,
    endsNextDay: draft.endsNextDay && canEndNextDay({ startMin: draft.startMin, endMin }),
  };
}

/** Keeps a valid duration. Otherwise it keeps the end, so that a new start can correct the error. */
export function setDraftStart(draft: TaskDraft, startMin: number): TaskDraft {
  const durationMin = getDraftDuration(draft);
  return durationMin >= MIN_DURATION_MINUTES
    ? setDraftDuration({ ...draft, startMin }, durationMin)
    : setDraftEnd({ ...draft, startMin }, draft.endMin);
}

function setDraftWeekdays(draft: TaskDraft, weekdays: readonly number[]): TaskDraft {
  return {
    ...draft,
    recurrence: draft.recurrence && { ...draft.recurrence, weekdays: [...weekdays].sort() },
  };
}

/** The preselected weekday of a new weekly pattern follows the date. */
export function setDraftDate(draft: TaskDraft, date: IsoDate): TaskDraft {
  const isPreselected =
    !draft.isOccurrence && draft.recurrence?.weekdays.join() === String(getWeekday(draft.date));
  return isPreselected
    ? setDraftWeekdays({ ...draft, date }, [getWeekday(date)])
    : { ...draft, date };
}

export function toggleDraftWeekday(draft: TaskDraft, weekday: number): TaskDraft {
  const weekdays = draft.recurrence?.weekdays ?? [];
  return setDraftWeekdays(
    draft,
    weekdays.includes(weekday)
      ? weekdays.filter((other) => other !== weekday)
      : [...weekdays, weekday],
  );
}

export function setDraftRule(draft: TaskDraft, rule: RecurrenceRule | undefined): TaskDraft {
  if (rule === draft.recurrence?.rule) return draft;
  if (rule === undefined) return { ...draft, recurrence: null };
  const weekdays = rule === 'weekly' ? [getWeekday(draft.date)] : [];
  return { ...draft, recurrence: { rule, weekdays, endDate: draft.recurrence?.endDate } };
}

export function setDraftEndDate(draft: TaskDraft, endDate: IsoDate | undefined): TaskDraft {
  return { ...draft, recurrence: draft.recurrence && { ...draft.recurrence, endDate } };
}

export function applySuggestion(
  draft: TaskDraft,
  { title, colorHex, iconKey, durationMin }: TaskTemplate,
): TaskDraft {
  return setDraftDuration({ ...draft, title, colorText: colorHex, iconKey }, durationMin);
}

export function isDraftChanged(draft: TaskDraft, initialDraft: TaskDraft): boolean {
  return JSON.stringify(draft) !== JSON.stringify(initialDraft);
}

export function isRecurrenceChanged(draft: TaskDraft, initialDraft: TaskDraft): boolean {
  return JSON.stringify(draft.recurrence) !== JSON.stringify(initialDraft.recurrence);
}
