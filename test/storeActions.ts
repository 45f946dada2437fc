import { parseBackup } from '@Domain/Backup/parseBackup';
import { restoreBackup } from '@Store/Actions/backupActions';
import {
  copyDayTasks,
  rescheduleIncompleteTasks,
  shiftRemainingTasks,
} from '@Store/Actions/dayActions';
import { importEvents } from '@Store/Actions/importActions';
import { eraseAllData, setProUnlocked, updateSettings } from '@Store/Actions/settingsActions';
import {
  addTask,
  deleteTask,
  duplicateTask,
  setTaskDone,
  setTaskSlot,
  undoPlanChange,
  updateTask,
} from '@Store/Actions/taskActions';
import { activateTheme, deleteTheme, saveTheme } from '@Store/Actions/themeActions';
import type { PlannerStore } from '@Store/plannerStore';
import type { ActionResult } from '@Types/Schedule';

import {
  createEvent,
  createSeries,
  createTask,
  createTaskInput,
  createTheme,
  TODAY,
  TOMORROW,
} from './factories';
import backupFixture from './fixtures/backup-v1.json';
import { getFirstTask, previewEvents } from './testStore';

type ActionTable = Record<string, (store: PlannerStore) => ActionResult>;

/** The records that the actions below operate on. */
export const TARGET_TASK = createTask();
export const TARGET_SERIES = createSeries();
export const TARGET_THEME = createTheme();

const LATER_SLOT = { startMin: 600, durationMin: 60 };
const DAILY_INPUT = createTaskInput({ recurrence: { rule: 'daily', weekdays: [] } });

export const UNDOABLE_ACTIONS: ActionTable = {
  'move a task': (store) => setTaskSlot(store, TARGET_TASK, LATER_SLOT, 'single').result,
  'resize a task': (store) =>
    setTaskSlot(store, TARGET_TASK, { startMin: 540, durationMin: 5 }, 'single').result,
  'move one occurrence': (store) =>
    setTaskSlot(store, getFirstTask(store, TODAY), LATER_SLOT, 'single').result,
  'move future occurrences': (store) =>
    setTaskSlot(store, getFirstTask(store, TODAY), LATER_SLOT, 'future').result,
  'delete a task': (store) => deleteTask(store, TARGET_TASK, 'single'),
  'delete one occurrence': (store) => deleteTask(store, getFirstTask(store, TODAY), 'single'),
  'delete future occurrences': (store) => deleteTask(store, getFirstTask(store, TODAY), 'future'),
  'import events': (store) =>
    importEvents(store, previewEvents(store, [createEvent('2027-01-13T10:00', '2027-01-13T11:00')]))
      .result,
  'shift remaining tasks': (store) =>
    shiftRemainingTasks(store, { date: TODAY, minuteOfDay: 0 }, 15).result,
  'copy a day': (store) => copyDayTasks(store, TODAY, TOMORROW),
  'reschedule incomplete tasks': (store) => rescheduleIncompleteTasks(store, TODAY, TOMORROW),
};

export const ALL_ACTIONS: ActionTable = {
  ...UNDOABLE_ACTIONS,
  'add a task': (store) => addTask(store, createTaskInput()).result,
  'add a series': (store) => addTask(store, DAILY_INPUT).result,
  'convert a task to a series': (store) =>
    updateTask(store, { task: TARGET_TASK, input: DAILY_INPUT, scope: 'single' }).result,
  'complete an occurrence': (store) => setTaskDone(store, getFirstTask(store, TODAY), true),
  'duplicate a task': (store) => duplicateTask(store, TARGET_TASK, TOMORROW),
  'undo a change': undoPlanChange,
  'update the settings': (store) => updateSettings(store, { haptics: false }),
  'revoke Pro': (store) => setProUnlocked(store, false),
  'activate a theme': (store) => activateTheme(store, 'sand'),
  'save a theme': (store) => saveTheme(store, createTheme({ id: 'second' })),
  'delete a theme': (store) => deleteTheme(store, TARGET_THEME.id),
  'restore a backup': (store) =>
    restoreBackup(store, parseBackup(JSON.stringify(backupFixture)).backup!),
  'erase all data': eraseAllData,
};
