import { type SampleData, serializeSampleData } from '@Dev/SampleData/sampleRecords';
import { createImportPreview } from '@Domain/Import/importPreview';
import { listDateTasks } from '@Domain/schedule';
import { createPlannerStore, type PlannerStore } from '@Store/plannerStore';
import type { CalendarEvent } from '@Types/Calendar';
import { listDates } from '@Utils/dates';
import { formatTime } from '@Utils/timeFormat';

import { createCalendar } from './factories';
import { createFakeSystem } from './fakeSystem';
import { createMemoryStorage } from './memoryStorage';

export type TestStore = ReturnType<typeof openStore>;

export function openStore(storedValues: Record<string, string>) {
  const storage = createMemoryStorage(storedValues);
  return { ...createPlannerStore(storage, createFakeSystem()), storage };
}

export function createFreeStore(data: SampleData = {}) {
  return openStore(serializeSampleData(data));
}

export function createProStore(data: SampleData = {}) {
  return createFreeStore({ ...data, settings: { ...data.settings, proUnlocked: true } });
}

export function restartStore(store: TestStore) {
  return openStore(store.storage.getSnapshot());
}

export function getPlannerData(store: PlannerStore) {
  const { tasks, series, themes, settings } = store.getState();
  return { tasks, series, themes, settings };
}

export function getFirstTask(store: PlannerStore, date: string) {
  return listDateTasks(store.getState().schedule, date)[0];
}

/** Returns each planned task in the range as "MM-DD H:MM". */
export function listStartTimes(store: PlannerStore, startDate: string, endDate: string) {
  return listDates({ startDate, endDate })
    .flatMap((date) => listDateTasks(store.getState().schedule, date))
    .map((task) => `${task.date.slice(5)} ${formatTime(task.startMin, true)}`);
}

/** Returns the import candidates of `events` for the week of 11 January. */
export function previewEvents(store: PlannerStore, events: CalendarEvent[]) {
  const range = { startDate: '2027-01-11', endDate: '2027-01-17' };
  return createImportPreview([createCalendar({ events })], range, store.getState().tasks)
    .candidates;
}
