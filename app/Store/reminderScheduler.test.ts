import { createFakeNotifications } from '@Dev/Fakes/fakeNotifications';
import { createSeries, createTask, createTaskInput, TOMORROW } from '@Test/factories';
import { createProStore, getFirstTask, type TestStore } from '@Test/testStore';
import { convertToWallClock } from '@Utils/dates';
import { formatTime } from '@Utils/timeFormat';

import { eraseAllData, updateSettings } from './Actions/settingsActions';
import {
  deleteTask,
  discardUndoSnapshot,
  setTaskDone,
  setTaskSlot,
  undoPlanChange,
  updateTask,
} from './Actions/taskActions';
import { createReminderScheduler } from './reminderScheduler';

jest.useFakeTimers({ now: new Date('2027-01-13T08:00') });

const task = createTask();
const LATER_SLOT = { startMin: 660, durationMin: 60 };

async function startScheduler() {
  const store = createProStore({
    tasks: [task],
    series: [createSeries({ startDate: TOMORROW, endDate: TOMORROW })],
    settings: { reminderLeadMin: 5 },
  });
  const notifications = createFakeNotifications();
  const onError = jest.fn();
  const scheduler = createReminderScheduler(store, notifications, onError);
  scheduler.startSync();
  await jest.runAllTimersAsync();
  return { store, notifications, scheduler, onError };
}

describe('the reminder scheduler', () => {
  it.each<[string, (store: TestStore) => unknown, string[]]>([
    [
      'an edit',
      (store) =>
        updateTask(store, { task, input: createTaskInput({ title: 'Essay' }), scope: 'single' }),
      ['Essay 8:55', 'Stand-up 8:55'],
    ],
    [
      'a drag',
      (store) => setTaskSlot(store, task, LATER_SLOT, 'single'),
      ['Deep work 10:55', 'Stand-up 8:55'],
    ],
    ['a completion', (store) => setTaskDone(store, task, true), ['Stand-up 8:55']],
    ['a deletion', (store) => deleteTask(store, task, 'single'), ['Stand-up 8:55']],
    [
      'a series change',
      (store) => setTaskSlot(store, getFirstTask(store, TOMORROW), LATER_SLOT, 'future'),
      ['Deep work 8:55', 'Stand-up 10:55'],
    ],
    [
      'a new lead time',
      (store) => updateSettings(store, { reminderLeadMin: 0 }),
      ['Deep work 9:00', 'Stand-up 9:00'],
    ],
    ['reminders are disabled', (store) => updateSettings(store, { reminderLeadMin: null }), []],
    ['all data is erased', eraseAllData, []],
  ])('has the expected reminders after %s', async (_change, runAction, expectedReminders) => {
    const { store, notifications } = await startScheduler();

    runAction(store);
    await jest.runAllTimersAsync();

    const descriptions = notifications
      .listScheduledReminders()
      .map(
        ({ title, triggerTime }) =>
          `${title} ${formatTime(convertToWallClock(new Date(triggerTime)).minuteOfDay, true)}`,
      );
    expect(descriptions).toEqual(expectedReminders);
  });

  it('schedules a cancelled reminder again after an undo', async () => {
    const { store, notifications } = await startScheduler();
    const initialReminders = notifications.listScheduledReminders();
    deleteTask(store, task, 'single');
    await jest.runAllTimersAsync();

    undoPlanChange(store);
    await jest.runAllTimersAsync();

    expect(notifications.listScheduledReminders()).toEqual(initialReminders);
  });

  it('does not query the system when only the undo snapshot changes', async () => {
    const { store, notifications } = await startScheduler();
    const getScheduledIds = jest.spyOn(notifications, 'getScheduledIds');

    discardUndoSnapshot(store);
    await jest.runAllTimersAsync();

    expect(getScheduledIds).not.toHaveBeenCalled();
  });

  it('does not reschedule unchanged reminders', async () => {
    const { notifications, scheduler } = await startScheduler();
    const scheduleReminder = jest.spyOn(notifications, 'scheduleReminder');

    await scheduler.requestSync();

    expect(scheduleReminder).not.toHaveBeenCalled();
  });
});

describe('a failure to schedule', () => {
  async function failOneSync() {
    const setup = await startScheduler();
    jest
      .spyOn(setup.notifications, 'scheduleReminder')
      .mockRejectedValueOnce(new Error('Injected fault'));
    setTaskSlot(setup.store, task, LATER_SLOT, 'single');
    await jest.runAllTimersAsync();
    return setup;
  }

  it('is reported', async () => {
    expect((await failOneSync()).onError).toHaveBeenCalledTimes(1);
  });

  it('is retried by the next sync', async () => {
    const { notifications, scheduler } = await failOneSync();

    await scheduler.requestSync();

    expect(notifications.listScheduledReminders()).toHaveLength(2);
  });
});
