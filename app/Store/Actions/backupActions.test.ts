import * as fc from 'fast-check';

import { serializeBackup } from '@Domain/Backup/backupFile';
import { parseBackup } from '@Domain/Backup/parseBackup';
import { dataArbitrary, PROPERTY_OPTIONS } from '@Test/arbitraries';
import { createTasks } from '@Test/factories';
import fixture from '@Test/fixtures/backup-v1.json';
import {
  createFreeStore,
  createProStore,
  getPlannerData,
  restartStore,
  type TestStore,
} from '@Test/testStore';

import { restoreBackup } from './backupActions';

function exportStore(store: TestStore) {
  return serializeBackup(store.getState(), new Date());
}

function restoreText(store: TestStore, text: string) {
  restoreBackup(store, parseBackup(text).backup!);
  return getPlannerData(restartStore(store));
}

describe('restoreBackup', () => {
  it('round-trips any valid data, replacing what was stored', () => {
    fc.assert(
      fc.property(dataArbitrary, dataArbitrary, (exportedData, replacedData) => {
        const sourceStore = createFreeStore(exportedData);

        expect(restoreText(createFreeStore(replacedData), exportStore(sourceStore))).toEqual(
          getPlannerData(sourceStore),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('restores the version 1 fixture whole', () => {
    const { tasks, series, themes, settings } = fixture;

    expect(restoreText(createFreeStore(), JSON.stringify(fixture))).toEqual({
      tasks,
      series,
      themes,
      settings: expect.objectContaining(settings),
    });
  });

  it('restores more than 15 tasks without Pro', () => {
    expect(
      restoreText(createFreeStore(), exportStore(createProStore({ tasks: createTasks(40) }))).tasks,
    ).toHaveLength(40);
  });

  it.each([true, false])('keeps proUnlocked %s whatever the file says', (proUnlocked) => {
    const text = JSON.stringify({
      ...fixture,
      settings: { ...fixture.settings, proUnlocked: !proUnlocked },
    });

    expect(
      restoreText(createFreeStore({ settings: { proUnlocked } }), text).settings.proUnlocked,
    ).toBe(proUnlocked);
  });
});

it('exports no Pro field', () => {
  expect(exportStore(createProStore())).not.toMatch(/proUnlocked|proVerifiedAt/);
});
