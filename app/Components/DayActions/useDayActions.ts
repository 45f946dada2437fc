import { useDialogs } from '@Contexts/DialogContext';
import {
  usePlannerState,
  usePlannerStore,
  useViewState,
  useViewStore,
} from '@Contexts/StoreProvider';
import { getRescheduleDate, listIncompleteTasks, listStandaloneTasks } from '@Domain/dayChanges';
import { useResultHandler } from '@Hooks/useResultHandler';
import { useToast } from '@Hooks/useToast';
import {
  copyDayTasks,
  rescheduleIncompleteTasks,
  shiftRemainingTasks,
} from '@Store/Actions/dayActions';
import type { IsoDate } from '@Types/Records';
import { formatRelativeDate } from '@Utils/dateFormat';
import { formatCount } from '@Utils/text';

import type { MenuItem } from '../Overlay/PopoverMenu';
import { formatSkipReasons } from './formatSkipReasons';

const DELAY_OPTIONS = [5, 15, 30, 60].map((value) => ({ label: `${value} min`, value }));

/** Returns the menu items that apply to `date`. */
export function useDayActions(date: IsoDate): MenuItem[] {
  const store = usePlannerStore();
  const viewStore = useViewStore();
  const schedule = usePlannerState((state) => state.schedule);
  const today = useViewState((state) => state.today);
  const { chooseOption, pickDate } = useDialogs();
  const handleResult = useResultHandler();
  const showToast = useToast();
  const copyCount = listStandaloneTasks(schedule, date).length;
  const incompleteCount = listIncompleteTasks(schedule, date).length;
  const rescheduleDate = getRescheduleDate(date, today);

  async function requestShift(): Promise<void> {
    const delayMin = await chooseOption({
      title: 'Running late',
      message: 'Move the rest of today later by',
      options: DELAY_OPTIONS,
    });
    if (delayMin === undefined) return;
    const clock = viewStore.getState();
    const { result, tasks, skipReasons } = shiftRemainingTasks(
      store,
      { date: clock.today, minuteOfDay: clock.currentMinute },
      delayMin,
    );
    const description = formatSkipReasons(skipReasons);
    if (tasks.length === 0) {
      return showToast({ kind: 'info', message: 'Nothing to move', description });
    }
    handleResult(result, {
      undoToast: {
        message: `Moved ${formatCount(tasks.length, 'task')} by ${delayMin} min`,
        description,
      },
    });
  }

  async function requestCopy(): Promise<void> {
    const targetDate = await pickDate({ title: 'Copy day to', date: rescheduleDate });
    if (!targetDate) return;
    const message = `Copied ${formatCount(copyCount, 'task')} to ${formatRelativeDate(targetDate, today)}`;
    handleResult(copyDayTasks(store, date, targetDate), { undoToast: { message } });
  }

  function rescheduleTasks(): void {
    const message = `Moved ${formatCount(incompleteCount, 'task')} to ${formatRelativeDate(rescheduleDate, today)}`;
    handleResult(rescheduleIncompleteTasks(store, date, rescheduleDate), {
      undoToast: { message },
    });
  }

  const shiftItem: MenuItem = {
    label: 'Running late',
    icon: 'timer-outline',
    isDisabled: false,
    onSelect: requestShift,
  };
  return [
    ...(date === today ? [shiftItem] : []),
    {
      label: 'Copy day to…',
      icon: 'copy-outline',
      isDisabled: copyCount === 0,
      onSelect: requestCopy,
    },
    {
      label: `Move unfinished to ${formatRelativeDate(rescheduleDate, today)}`,
      icon: 'arrow-redo-outline',
      isDisabled: incompleteCount === 0,
      onSelect: rescheduleTasks,
    },
  ];
}
