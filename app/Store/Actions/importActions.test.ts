import { getTaskInput } from '@Domain/planChanges';
import { createEvent, createTasks } from '@Test/factories';
import { createFreeStore, previewEvents, type TestStore } from '@Test/testStore';
import type { CalendarEvent } from '@Types/Calendar';
import type { TaskInput } from '@Types/Schedule';

import { importEvents } from './importActions';
import { updateTask } from './taskActions';

const DAILY_EVENTS = [11, 12, 13, 14, 15].map((day) =>
  createEvent(`2027-01-${day}T10:00`, `2027-01-${day}T11:00`, { id: 'daily' }),
);
const MOVED_EVENT = createEvent('2027-01-11T14:00', '2027-01-11T14:30', { id: 'daily' });

function importAllEvents(store: TestStore, events: CalendarEvent[]) {
  return importEvents(store, previewEvents(store, events));
}

function createStoreWithEditedImport(changes: Partial<TaskInput>) {
  const store = createFreeStore();
  importAllEvents(store, DAILY_EVENTS.slice(0, 1));
  const [task] = store.getState().tasks;
  updateTask(store, { task, input: { ...getTaskInput([], task), ...changes }, scope: 'single' });
  return store;
}

describe('importEvents', () => {
  it('creates five tasks for one event id on five dates, imported twice', () => {
    const store = createFreeStore();

    importAllEvents(store, DAILY_EVENTS);
    importAllEvents(store, DAILY_EVENTS);

    expect(store.getState().tasks).toHaveLength(5);
  });

  it('de-duplicates by the source date after the task has moved', () => {
    const store = createStoreWithEditedImport({ date: '2027-01-12', startMin: 0 });

    expect(previewEvents(store, DAILY_EVENTS.slice(0, 2))).toMatchObject([
      { status: 'imported' },
      { status: 'new' },
    ]);
  });

  it('updates only the time of a changed event', () => {
    const userEdits = {
      colorHex: '#FF7EB6',
      iconKey: 'health',
      notes: 'Bring the form',
      done: true,
    };
    const store = createStoreWithEditedImport(userEdits);

    importAllEvents(store, [MOVED_EVENT]);

    expect(store.getState().tasks).toMatchObject([
      { ...userEdits, startMin: 840, durationMin: 30 },
    ]);
  });

  it('marks a changed event as imported after its update', () => {
    const store = createStoreWithEditedImport({});

    importAllEvents(store, [MOVED_EVENT]);

    expect(previewEvents(store, [MOVED_EVENT])).toMatchObject([{ status: 'imported' }]);
  });

  it.each([
    [12, 'saved', 3],
    [15, 'limitReached', 0],
  ])('with %i stored tasks returns %s and imports %i', (taskCount, result, importedCount) => {
    expect(
      importAllEvents(createFreeStore({ tasks: createTasks(taskCount) }), DAILY_EVENTS),
    ).toEqual({
      result,
      importedCount,
    });
  });
});
