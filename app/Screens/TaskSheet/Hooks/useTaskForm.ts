import { useRef, useState } from 'react';

import { useDialogs } from '@Contexts/DialogContext';
import { usePlannerStore, useViewStore } from '@Contexts/StoreProvider';
import { getTaskInput } from '@Domain/planChanges';
import {
  createDraft,
  createEmptyDraft,
  isDraftChanged,
  isRecurrenceChanged,
  type TaskDraft,
} from '@Domain/taskDraft';
import { type DraftErrors, validateDraft } from '@Domain/taskValidation';
import { useResultHandler } from '@Hooks/useResultHandler';
import { useTaskCommands } from '@Hooks/useTaskCommands';
import { addTask, type SaveOutcome, updateTask } from '@Store/Actions/taskActions';
import { showSavedTask } from '@Store/Actions/viewActions';
import type { TaskSheetParams } from '@Types/Navigation';
import type { EditScope, PlannedTask, TaskInput } from '@Types/Schedule';
import { parseHexColor } from '@Utils/colors';

/** The props that every field of the form receives. */
export interface FieldProps {
  draft: TaskDraft;
  errors: DraftErrors;
  /** The task's colour, which tints the form's controls. */
  color: string;
  onChange: (draft: TaskDraft) => void;
}

interface TaskForm {
  fieldProps: FieldProps;
  hasUnsavedChanges: boolean;
  /** Calls `onInvalid` if validation fails. Resolves to whether the task was saved. */
  submitForm: (onInvalid: (errors: DraftErrors) => void) => Promise<boolean>;
}

export function useTaskForm(params: TaskSheetParams): TaskForm {
  const store = usePlannerStore();
  const viewStore = useViewStore();
  const { chooseOption } = useDialogs();
  const { requestEditScope } = useTaskCommands();
  const handleResult = useResultHandler();
  const [initialDraft] = useState(() =>
    params.mode === 'edit'
      ? createDraft(getTaskInput(store.getState().series, params.task))
      : createEmptyDraft(params.date, params.slot),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // Stays true after a successful save, so that a double tap saves once.
  const isSubmitLocked = useRef(false);
  const { errors, input } = validateDraft(draft, initialDraft);

  function requestScope(task: PlannedTask): Promise<EditScope | undefined> {
    // No later occurrence can follow a task that has moved past the end of its series.
    const endDate = draft.recurrence?.endDate;
    if (endDate !== undefined && draft.date > endDate) return Promise.resolve('single');
    if (!draft.isOccurrence || !isRecurrenceChanged(draft, initialDraft)) {
      return requestEditScope(task);
    }
    return chooseOption<EditScope>({
      title: 'Change repeating task',
      message: 'A change to Repeat applies to this task and all later ones.',
      options: [{ label: 'All future', value: 'future' }],
    });
  }

  async function saveInput(validInput: TaskInput): Promise<SaveOutcome | undefined> {
    if (params.mode === 'create') return addTask(store, validInput);
    const isOnlyDoneChanged = !isDraftChanged({ ...draft, done: initialDraft.done }, initialDraft);
    const scope = isOnlyDoneChanged ? 'single' : await requestScope(params.task);
    return scope && updateTask(store, { task: params.task, input: validInput, scope });
  }

  async function submitForm(onInvalid: (errors: DraftErrors) => void): Promise<boolean> {
    if (isSubmitLocked.current) return false;
    if (params.mode === 'edit' && !isDraftChanged(draft, initialDraft)) return true;
    setHasSubmitted(true);
    if (!input) {
      onInvalid(errors);
      return false;
    }

    isSubmitLocked.current = true;
    const outcome = await saveInput(input);
    const isSaved = outcome !== undefined && handleResult(outcome.result);
    if (isSaved) showSavedTask(viewStore, outcome.savedTask);
    isSubmitLocked.current = isSaved;
    return isSaved;
  }

  // An empty title or a partly typed colour is not an error until the user tries to save.
  const liveErrors = {
    ...errors,
    title: draft.title.trim() === '' ? undefined : errors.title,
    color: undefined,
  };

  return {
    fieldProps: {
      draft,
      errors: hasSubmitted ? errors : liveErrors,
      color: parseHexColor(draft.colorText) ?? initialDraft.colorText,
      onChange: setDraft,
    },
    hasUnsavedChanges: isDraftChanged(draft, initialDraft),
    submitForm,
  };
}
