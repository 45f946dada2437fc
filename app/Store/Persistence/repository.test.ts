import * as fc from 'fast-check';

import { dataArbitrary, PROPERTY_OPTIONS } from '@Test/arbitraries';
import { createTask, createTaskInput } from '@Test/factories';
import { createFakeSystem } from '@Test/fakeSystem';
import { injectWriteFaults } from '@Test/faultInjection';
import fixture from '@Test/fixtures/storage-v1.json';
import { createMemoryStorage } from '@Test/memoryStorage';
import { createFreeStore, getPlannerData, openStore, restartStore } from '@Test/testStore';

import { eraseAllData } from '../Actions/settingsActions';
import { addTask } from '../Actions/taskActions';
import { createPlannerStore } from '../plannerStore';
import { serializeJournal } from './journal';

const fixtureValues = Object.fromEntries(
  Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
);

describe('loading', () => {
  it('loads the version 1 fixture whole', () => {
    expect({ schemaVersion: 1, ...getPlannerData(openStore(fixtureValues)) }).toEqual(fixture);
  });

  it('loads any valid data whole', () => {
    fc.assert(
      fc.property(dataArbitrary, (data) => {
        expect(getPlannerData(createFreeStore(data))).toEqual({
          ...data,
          settings: expect.objectContaining(data.settings),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('accepts settings that have only the required fields', () => {
    const settings = {
      use24h: false,
      themeId: 'sand',
      haptics: true,
      defaultDurationMin: 30,
      proUnlocked: true,
    };

    expect(openStore({ settings: JSON.stringify(settings) }).getState()).toMatchObject({
      settings,
      invalidRecordCount: 0,
    });
  });

  it('reads null as an absent optional field', () => {
    const task = createTask();

    expect(
      openStore({ tasks: JSON.stringify([{ ...task, notes: null, doneAt: null }]) }).getState()
        .tasks,
    ).toEqual([task]);
  });

  it('writes schemaVersion and settings on a fresh install', () => {
    expect(Object.keys(openStore({}).storage.getSnapshot())).toEqual(['schemaVersion', 'settings']);
  });

  it('reads the values before an interrupted transaction even if storage is full', () => {
    const rollbackJournal = serializeJournal(new Map([['tasks', fixtureValues.tasks]]));
    const storage = createMemoryStorage({ ...fixtureValues, tasks: '[]', rollbackJournal });
    injectWriteFaults(storage);

    expect(createPlannerStore(storage, createFakeSystem()).getState().tasks).toEqual(fixture.tasks);
  });

  it('does not change data that has a newer schemaVersion', () => {
    const values = {
      schemaVersion: '2',
      tasks: '{"layout":"new"}',
      rollbackJournal: serializeJournal(new Map([['tasks', undefined]])),
    };
    const storage = createMemoryStorage(values);

    expect(() => createPlannerStore(storage, createFakeSystem())).toThrow(
      'schemaVersion must be at most 1',
    );
    expect(storage.getSnapshot()).toEqual(values);
  });
});

describe('unreadable data', () => {
  const validTask = createTask();
  const tasks = JSON.stringify([{ id: 'broken' }, validTask]);

  it('does not prevent the valid records from loading', () => {
    expect(openStore({ tasks }).getState().tasks).toEqual([validTask]);
  });

  it.each([
    ['record', tasks, '{"id":"broken"}'],
    ['JSON text', '[{"id":', '[{"id":'],
    ['non-array value', '{}', '{}'],
  ])('retains an invalid %s', (_kind, storedText, text) => {
    expect(JSON.parse(openStore({ tasks: storedText }).storage.get('invalidRecords')!)).toEqual([
      { key: 'tasks', text },
    ]);
  });

  it('is appended to earlier invalid records', () => {
    const store = openStore({ ...openStore({ tasks }).storage.getSnapshot(), themes: '?' });

    expect(JSON.parse(store.storage.get('invalidRecords')!)).toMatchObject([
      { key: 'tasks' },
      { key: 'themes' },
    ]);
  });

  it('is reported at one launch only', () => {
    const store = openStore({ tasks });

    expect(
      [store, restartStore(store)].map((launch) => launch.getState().invalidRecordCount),
    ).toEqual([1, 0]);
  });

  it('is retained by the first successful write if storage was full at launch', () => {
    const storage = createMemoryStorage({ tasks });
    const { removeFaults } = injectWriteFaults(storage);
    const store = createPlannerStore(storage, createFakeSystem());
    removeFaults();

    addTask(store, createTaskInput());

    expect(storage.get('invalidRecords')).toContain('broken');
  });

  it('resets only the invalid field of the settings', () => {
    const { settings } = openStore({
      settings: JSON.stringify({ ...fixture.settings, defaultDurationMin: -1 }),
    }).getState();

    expect(settings).toEqual({ ...fixture.settings, defaultDurationMin: 60 });
  });
});

it('erases storage to the values of a fresh install', () => {
  const store = openStore({ ...fixtureValues, invalidRecords: '[]' });

  eraseAllData(store);

  expect(store.storage.getSnapshot()).toEqual(openStore({}).storage.getSnapshot());
});
