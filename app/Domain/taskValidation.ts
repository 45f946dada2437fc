import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, MIN_DURATION_MINUTES } from '@Constants/Limits';
import type { TaskInput } from '@Types/Schedule';
import { HEX_COLOR_ERROR, parseHexColor } from '@Utils/colors';
import { getLengthError, normalizeLine } from '@Utils/text';

import { getDraftDuration, isRecurrenceChanged, type TaskDraft } from './taskDraft';

export type DraftErrors = Partial<
  Record<'title' | 'time' | 'color' | 'recurrence' | 'notes', string>
>;

interface DraftValidation {
  errors: DraftErrors;
  /** `null` if there is any error. */
  input: TaskInput | null;
}

function getTimeError(durationMin: number): string | undefined {
  if (durationMin <= 0) return 'End time must be later than start time';
  return durationMin < MIN_DURATION_MINUTES
    ? `A task lasts at least ${MIN_DURATION_MINUTES} minutes`
    : undefined;
}

function getRecurrenceError({ recurrence, date }: TaskDraft): string | undefined {
  if (recurrence?.rule === 'weekly' && recurrence.weekdays.length === 0) {
    return 'Choose at least one day';
  }
  return (recurrence?.endDate ?? date) < date
    ? 'The end date cannot be before the task’s date'
    : undefined;
}

export function validateDraft(draft: TaskDraft, initialDraft: TaskDraft): DraftValidation {
  const title = normalizeLine(draft.title);
  const notes = draft.notes.trim();
  const colorHex = parseHexColor(draft.colorText);
  const durationMin = getDraftDuration(draft);
  const errors = {
    title: title === '' ? 'Enter a title' : getLengthError(title, MAX_TITLE_LENGTH),
    time: getTimeError(durationMin),
    color: colorHex ? undefined : HEX_COLOR_ERROR,
    // One occurrence may move past the end date of its unchanged series.
    recurrence: isRecurrenceChanged(draft, initialDraft) ? getRecurrenceError(draft) : undefined,
    notes: getLengthError(notes, MAX_NOTES_LENGTH),
  };
  if (!colorHex || Object.values(errors).some(Boolean)) return { errors, input: null };

  const { date, startMin, iconKey, done, recurrence } = draft;
  return {
    errors,
    input: {
      title,
      date,
      startMin,
      durationMin,
      colorHex,
      iconKey,
      notes: notes || undefined,
      done,
      recurrence,
    },
  };
}
