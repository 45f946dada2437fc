import * as fc from 'fast-check';

import { dataArbitrary, PROPERTY_OPTIONS } from '@Test/arbitraries';
import { createTaskInput, createTasks, TODAY } from '@Test/factories';
import { TARGET_SERIES, TARGET_TASK, UNDOABLE_ACTIONS } from '@Test/storeActions';
import { createFreeStore, createProStore, getPlannerData, restartStore } from '@Test/testStore';

import { updateSettings } from './settingsActions';
import { addTask, deleteTask, undoPlanChange } from './taskActions';

function createStoreAfterDelete(taskCount = 1) {
  const tasks = createTasks(taskCount);
  const store = createFreeStore({ tasks });
  deleteTask(store, tasks[0], 'single');
  return store;
}

describe('undoPlanChange', () => {
  it.each(Object.entries(UNDOABLE_ACTIONS))(
    'restores the stored data exactly after: %s',
    (_actionName, runAction) => {
      fc.assert(
        fc.property(dataArbitrary, (data) => {
          const tasks = [...data.tasks.map((task) => ({ ...task, date: TODAY })), TARGET_TASK];
          const store = createProStore({ ...data, tasks, series: [TARGET_SERIES, ...data.series] });
          const dataBefore = getPlannerData(store);
          runAction(store);
          expect(getPlannerData(restartStore(store))).not.toEqual(dataBefore);

          undoPlanChange(store);

          expect(getPlannerData(restartStore(store))).toStrictEqual(dataBefore);
        }),
        { ...PROPERTY_OPTIONS, numRuns: 40 },
      );
    },
  );

  it('skips the free limit', () => {
    const store = createStoreAfterDelete(20);

    undoPlanChange(store);

    expect(store.getState().tasks).toHaveLength(20);
  });
});

describe('the undo snapshot', () => {
  it('is discarded by a later write to the tasks', () => {
    const store = createStoreAfterDelete();

    addTask(store, createTaskInput());

    expect(store.getState().undoSnapshot).toBeNull();
  });

  it('is kept by a write to the settings', () => {
    const store = createStoreAfterDelete();

    updateSettings(store, { haptics: false });

    expect(store.getState().undoSnapshot?.tasks).toHaveLength(1);
  });
});
