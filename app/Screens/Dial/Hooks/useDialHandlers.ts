import { usePlannerStore } from '@Contexts/StoreProvider';
import { useResultHandler } from '@Hooks/useResultHandler';
import { useTaskCommands } from '@Hooks/useTaskCommands';
import { useTaskNavigation } from '@Hooks/useTaskNavigation';
import { setTaskSlot } from '@Store/Actions/taskActions';
import { selectUse24h } from '@Store/selectors';
import type { DialHandlers } from '@Types/Dial';
import type { TimeSlot } from '@Types/Records';
import type { PlannedTask } from '@Types/Schedule';
import { formatTimeRange } from '@Utils/timeFormat';

export function useDialHandlers(): DialHandlers {
  const store = usePlannerStore();
  const { openTask, openNewTaskAt, openDayList } = useTaskNavigation();
  const { requestEditScope } = useTaskCommands();
  const handleResult = useResultHandler();

  async function changeSlot(task: PlannedTask, slot: TimeSlot): Promise<string> {
    const scope = await requestEditScope(task);
    if (!scope) return task.id;
    const { result, savedTask } = setTaskSlot(store, task, slot, scope);
    const verb = slot.durationMin === task.durationMin ? 'Moved' : 'Changed';
    const message = `${verb} to ${formatTimeRange(slot, selectUse24h(store.getState()))}`;
    return handleResult(result, { undoToast: { message } }) ? savedTask.id : task.id;
  }

  return {
    onPressTask: openTask,
    onPressFreeTime: openNewTaskAt,
    onPressOverflow: openDayList,
    onChangeSlot: changeSlot,
  };
}
