import { createDeviceStorage } from '@Services/deviceStorage';
import { deviceSystem } from '@Services/deviceSystem';
import { createMemoryStorage } from '@Test/memoryStorage';
import type { IsoDate } from '@Types/Records';
import type { KeyValueStorage, Services } from '@Types/Services';
import { convertToWallClock } from '@Utils/dates';

import { createFakeBilling } from '../Fakes/fakeBilling';
import { createFakeCalendar } from '../Fakes/fakeCalendar';
import { createFakeNotifications } from '../Fakes/fakeNotifications';
import { createSampleEvents, SAMPLE_CALENDARS } from '../SampleData/sampleCalendar';
import { serializeSampleData } from '../SampleData/sampleRecords';
import { DATA_SCENARIOS, resolveScenario, type Scenario } from './scenarios';

/** Separate from the app's storage, so that "Erase all data" does not cause a new seed. */
export const scenarioStorage = createDeviceStorage('dayring-scenario');

function seedStorage(storage: KeyValueStorage, scenario: Scenario, today: IsoDate): void {
  storage.clearAll();
  const data = scenario.createData(today);
  const settings = { onboardingCompleted: data !== null, ...scenario.settings };
  const values = {
    ...serializeSampleData({ ...data, settings }, deviceSystem.getLocaleSettings().use24h),
    ...scenario.storedValues,
  };
  for (const [key, value] of Object.entries(values)) storage.set(key, value);
}

function throwStorageError(key: string): never {
  throw new Error(`The scenario's storageMode fails this access to key ${key}`);
}

function openStorage(scenario: Scenario, dataScenarioKey: string, today: IsoDate): KeyValueStorage {
  const storage =
    scenario.storageMode === 'memory' ? createMemoryStorage() : createDeviceStorage('dayring-dev');
  const isNewScenario =
    dataScenarioKey !== '' && dataScenarioKey !== scenarioStorage.get('seededScenario');
  if (isNewScenario || storage.get('schemaVersion') === undefined) {
    seedStorage(storage, scenario, today);
    scenarioStorage.set('seededScenario', dataScenarioKey);
  }
  if (scenario.storageMode === 'full') return { ...storage, set: throwStorageError };
  if (scenario.storageMode === 'unreadable') return { ...storage, get: throwStorageError };
  return storage;
}

/** Returns the seeded storage and the configured fakes of the named scenarios. */
export function createScenarioServices(
  names: readonly string[],
): Pick<Services, 'storage' | 'billing' | 'calendar' | 'notifications'> {
  const scenario = resolveScenario(names);
  const today = convertToWallClock(new Date()).date;
  return {
    storage: openStorage(scenario, names.filter((name) => name in DATA_SCENARIOS).join(), today),
    billing: createFakeBilling(scenario.billingMode, scenario.isProOwned),
    calendar: createFakeCalendar({
      calendars: SAMPLE_CALENDARS,
      events: createSampleEvents(today),
      ...scenario.getCalendarOptions?.(today),
    }),
    notifications: createFakeNotifications(!scenario.areNotificationsDenied),
  };
}
