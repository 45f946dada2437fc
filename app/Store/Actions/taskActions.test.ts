import {
  createSeries,
  createTask,
  createTaskInput,
  createTasks,
  TODAY,
  TOMORROW,
} from '@Test/factories';
import { createFreeStore, createProStore, getFirstTask, type TestStore } from '@Test/testStore';

import { copyDayTasks } from './dayActions';
import { addTask, deleteTask, duplicateTask, setTaskDone, setTaskSlot } from './taskActions';

type ActionCase = [string, (store: TestStore) => string];

const CREATE_ACTIONS: ActionCase[] = [
  ['addTask', (store) => addTask(store, createTaskInput()).result],
  ['duplicateTask', (store) => duplicateTask(store, getFirstTask(store, TODAY), TOMORROW)],
  ['copyDayTasks', (store) => copyDayTasks(store, TODAY, TOMORROW)],
];

const EDIT_ACTIONS: ActionCase[] = [
  ['setTaskDone', (store) => setTaskDone(store, getFirstTask(store, TODAY), true)],
  [
    'setTaskSlot',
    (store) =>
      setTaskSlot(store, getFirstTask(store, TODAY), { startMin: 0, durationMin: 30 }, 'single')
        .result,
  ],
  ['deleteTask', (store) => deleteTask(store, getFirstTask(store, TODAY), 'single')],
];

describe('the free limit', () => {
  it.each(CREATE_ACTIONS)('blocks %s at 15 tasks, counting done ones', (_actionName, runAction) => {
    expect(runAction(createFreeStore({ tasks: createTasks(15, { done: true }) }))).toBe(
      'limitReached',
    );
  });

  it.each(CREATE_ACTIONS)('does not block %s with Pro', (_actionName, runAction) => {
    expect(runAction(createProStore({ tasks: createTasks(15) }))).toBe('saved');
  });

  it.each(EDIT_ACTIONS)('allows %s above the limit', (_actionName, runAction) => {
    expect(runAction(createFreeStore({ tasks: createTasks(20) }))).toBe('saved');
  });
});

describe('a series without Pro', () => {
  it('cannot be created', () => {
    expect(
      addTask(createFreeStore(), createTaskInput({ recurrence: { rule: 'daily', weekdays: [] } }))
        .result,
    ).toBe('proRequired');
  });

  it.each(EDIT_ACTIONS)('rejects %s on a virtual occurrence', (_actionName, runAction) => {
    expect(runAction(createFreeStore({ series: [createSeries()] }))).toBe('proRequired');
  });

  it.each(EDIT_ACTIONS)('allows %s on a stored occurrence', (_actionName, runAction) => {
    const series = createSeries({ exceptions: [TODAY] });

    expect(
      runAction(
        createFreeStore({
          series: [series],
          tasks: [createTask({ seriesId: series.id, occurrenceDate: TODAY })],
        }),
      ),
    ).toBe('saved');
  });

  it('can be stopped', () => {
    const store = createFreeStore({ series: [createSeries()] });

    deleteTask(store, getFirstTask(store, TODAY), 'future');

    expect(getFirstTask(store, TOMORROW)).toBeUndefined();
  });
});

describe('setTaskDone', () => {
  it.each([
    [true, expect.any(String)],
    [false, undefined],
  ])('maintains doneAt when done becomes %s', (done, expectedDoneAt) => {
    const task = createTask({ done: !done, doneAt: done ? undefined : '2027-01-13T10:00:00.000Z' });
    const store = createFreeStore({ tasks: [task] });

    setTaskDone(store, task, done);

    expect(getFirstTask(store, TODAY).doneAt).toEqual(expectedDoneAt);
  });
});

describe('duplicateTask', () => {
  it('creates a task that is not done and has no series or source ids', () => {
    const task = createTask({
      done: true,
      notes: 'Room 4',
      seriesId: 'series',
      sourceEventId: 'event',
      sourceDate: TODAY,
    });
    const store = createFreeStore({ tasks: [task] });

    duplicateTask(store, task, TOMORROW);

    expect(getFirstTask(store, TOMORROW)).toEqual(
      createTask({
        id: expect.any(String),
        date: TOMORROW,
        notes: 'Room 4',
        createdAt: expect.any(String),
        updatedAt: expect.any(String),
      }),
    );
  });
});
