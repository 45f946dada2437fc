import { useDialogs } from '@Contexts/DialogContext';
import { usePlannerStore } from '@Contexts/StoreProvider';
import { findTaskSeries } from '@Domain/Recurrence/seriesRecords';
import { deleteTask, setTaskDone } from '@Store/Actions/taskActions';
import { selectIsPro } from '@Store/selectors';
import type { EditScope, PlannedTask } from '@Types/Schedule';

import { useHaptics } from './useHaptics';
import { useResultHandler } from './useResultHandler';

const SCOPE_OPTIONS = [
  { label: 'This one', value: 'single' },
  { label: 'All future', value: 'future' },
] as const;

interface TaskCommands {
  toggleDone: (task: PlannedTask) => void;
  /** Prompts only for an occurrence. Resolves to `undefined` if the user cancels. */
  requestEditScope: (task: PlannedTask) => Promise<EditScope | undefined>;
  /** Prompts, then deletes. Resolves to whether the task was deleted. */
  requestDelete: (task: PlannedTask) => Promise<boolean>;
}

export function useTaskCommands(): TaskCommands {
  const store = usePlannerStore();
  const { chooseOption } = useDialogs();
  const handleResult = useResultHandler();
  const playHaptic = useHaptics();

  function isOccurrence(task: PlannedTask): boolean {
    return findTaskSeries(store.getState().series, task) !== undefined;
  }

  function toggleDone(task: PlannedTask): void {
    if (handleResult(setTaskDone(store, task, !task.done))) playHaptic('confirm');
  }

  async function requestEditScope(task: PlannedTask): Promise<EditScope | undefined> {
    // Without Pro a series is read-only, so "All future" is not an option.
    if (!isOccurrence(task) || !selectIsPro(store.getState())) return 'single';
    return chooseOption({
      title: 'Change repeating task',
      message: `Change only this “${task.title}”, or the later ones too?`,
      options: SCOPE_OPTIONS,
    });
  }

  function requestDeleteScope(task: PlannedTask): Promise<EditScope | undefined> {
    if (!isOccurrence(task)) {
      return chooseOption<EditScope>({
        title: 'Delete this task?',
        message: `“${task.title}” will be removed from your day.`,
        options: [{ label: 'Delete', value: 'single', isDestructive: true }],
      });
    }
    return chooseOption({
      title: 'Delete repeating task',
      message: `Delete only this “${task.title}”, or the later ones too?`,
      options: SCOPE_OPTIONS.map((option) => ({ ...option, isDestructive: true })),
    });
  }

  async function requestDelete(task: PlannedTask): Promise<boolean> {
    const scope = await requestDeleteScope(task);
    if (!scope) return false;
    const message = scope === 'future' ? 'Future tasks deleted' : 'Task deleted';
    return handleResult(deleteTask(store, task, scope), { undoToast: { message } });
  }

  return { toggleDone, requestEditScope, requestDelete };
}
