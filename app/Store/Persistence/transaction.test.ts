import { YESTERDAY } from '@Test/factories';
import { injectWriteFaults } from '@Test/faultInjection';
import { ALL_ACTIONS, TARGET_SERIES, TARGET_TASK, TARGET_THEME } from '@Test/storeActions';
import { createProStore, getFirstTask, getPlannerData, restartStore } from '@Test/testStore';
import { createRange } from '@Utils/numbers';

import { updateSettings } from '../Actions/settingsActions';
import { setTaskSlot } from '../Actions/taskActions';

jest.useFakeTimers();

/** Every call returns an identical store, with an undo snapshot and a repeatable id sequence. */
function createSeededStore() {
  const store = createProStore({
    tasks: [TARGET_TASK],
    series: [TARGET_SERIES],
    themes: [TARGET_THEME],
    settings: { themeId: TARGET_THEME.id },
  });
  let idCount = 0;
  store.system.generateId = () => `new-${idCount++}`;
  setTaskSlot(store, getFirstTask(store, YESTERDAY), { startMin: 0, durationMin: 30 }, 'single');
  return store;
}

describe.each(Object.entries(ALL_ACTIONS))('%s', (_actionName, runAction) => {
  const referenceStore = createSeededStore();
  const dataBefore = getPlannerData(referenceStore);
  const { getWriteCount } = injectWriteFaults(referenceStore.storage, () => false);
  runAction(referenceStore);
  const dataAfter = getPlannerData(referenceStore);
  const writeIndexes = createRange(getWriteCount());

  function runWithFaults(shouldFail: (writeIndex: number) => boolean) {
    const store = createSeededStore();
    const { removeFaults } = injectWriteFaults(store.storage, shouldFail);
    const expectedData = runAction(store) === 'saved' ? dataAfter : dataBefore;
    removeFaults();
    return { store, expectedData };
  }

  it.each(writeIndexes)('is atomic when write %i fails', (failingIndex) => {
    const { store, expectedData } = runWithFaults((index) => index === failingIndex);

    expect(getPlannerData(store)).toEqual(expectedData);
    expect(getPlannerData(restartStore(store))).toEqual(expectedData);
  });

  it.each(writeIndexes)('is atomic when the process is killed at write %i', (firstLostIndex) => {
    const { store } = runWithFaults((index) => index >= firstLostIndex);

    expect([dataBefore, dataAfter]).toContainEqual(getPlannerData(restartStore(store)));
  });

  it('does not let a failed rollback revert a later write', () => {
    const { store } = runWithFaults((index) => index >= writeIndexes.length - 1);

    updateSettings(store, { defaultDurationMin: 15 });

    expect(getPlannerData(restartStore(store))).toEqual(getPlannerData(store));
  });
});
