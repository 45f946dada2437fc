import { BUILT_IN_THEMES } from '@Constants/Themes';
import type { IsoDate, Settings } from '@Types/Records';

import { BILLING_MODES, type BillingMode } from '../Fakes/fakeBilling';
import type { FakeCalendarOptions } from '../Fakes/fakeCalendar';
import { createSampleEvents } from '../SampleData/sampleCalendar';
import {
  createFullDay,
  createOverlappingDay,
  createSampleDay,
  createTasksAtLimit,
} from '../SampleData/sampleDays';
import { createHistory, createLongTermData } from '../SampleData/sampleHistory';
import {
  createConsultantData,
  createNurseData,
  createStudentData,
} from '../SampleData/samplePersonas';
import type { SampleData } from '../SampleData/sampleRecords';

export interface Scenario {
  /** Returns `null` for a fresh install. */
  createData: (today: IsoDate) => SampleData | null;
  settings?: Partial<Settings>;
  /** Raw values that replace the seeded ones. */
  storedValues?: Record<string, string>;
  /** `memory` is for data that outgrows a browser's localStorage. */
  storageMode?: 'memory' | 'full' | 'unreadable';
  billingMode?: BillingMode;
  isProOwned?: boolean;
  getCalendarOptions?: (today: IsoDate) => Partial<FakeCalendarOptions>;
  areNotificationsDenied?: boolean;
}

type ScenarioTable = Record<string, Partial<Scenario>>;

const PRO: Partial<Scenario> = { settings: { proUnlocked: true }, isProOwned: true };

/** Selecting a different combination of these replaces the stored data. */
export const DATA_SCENARIOS: ScenarioTable = {
  sample: {},
  fresh: { createData: () => null },
  empty: { createData: () => ({}) },
  limit: { createData: (today) => ({ tasks: createTasksAtLimit(today) }) },
  overlap: { createData: (today) => ({ tasks: createOverlappingDay(today) }) },
  'full-day': { ...PRO, createData: (today) => ({ tasks: createFullDay(today) }) },
  pro: { ...PRO, createData: createLongTermData },
  'pro-lost': { createData: createLongTermData },
  consultant: { ...PRO, createData: createConsultantData },
  student: { ...PRO, createData: createStudentData },
  nurse: { ...PRO, createData: createNurseData },
  ...Object.fromEntries(
    [200, 2000, 20_000].map((taskCount): [string, Partial<Scenario>] => [
      `history-${taskCount}`,
      {
        ...PRO,
        storageMode: 'memory',
        createData: (today) => ({ tasks: createHistory(today, taskCount, Date.now()) }),
      },
    ]),
  ),
  'storage-damaged': { storedValues: { series: '[{"id":' } },
  'storage-newer': { storedValues: { schemaVersion: '2' } },
  '12-hour': { settings: { use24h: false } },
  '24-hour': { settings: { use24h: true } },
  reminders: { settings: { reminderLeadMin: 10 } },
  ...Object.fromEntries(BUILT_IN_THEMES.map(({ id }) => [id, { settings: { themeId: id } }])),
};

/** These configure the fakes and leave the stored data as it is. */
const FAKE_SCENARIOS: ScenarioTable = {
  ...Object.fromEntries(
    BILLING_MODES.map((billingMode) => [`billing-${billingMode}`, { billingMode }]),
  ),
  'billing-owned': { isProOwned: true },
  'calendar-denied': { getCalendarOptions: () => ({ mode: 'denied' }) },
  'calendar-timeout': { getCalendarOptions: () => ({ mode: 'timeout' }) },
  'calendar-fail': { getCalendarOptions: () => ({ mode: 'fail' }) },
  'calendar-partial': { getCalendarOptions: () => ({ failingCalendarId: 'personal' }) },
  'calendar-none': { getCalendarOptions: () => ({ calendars: [] }) },
  'calendar-empty': { getCalendarOptions: () => ({ events: [] }) },
  'calendar-changed': {
    getCalendarOptions: (today) => ({ events: createSampleEvents(today, 990) }),
  },
  'notifications-denied': { areNotificationsDenied: true },
  'storage-unreadable': { storageMode: 'unreadable' },
  'storage-full': { storageMode: 'full' },
};

const SCENARIOS = { ...DATA_SCENARIOS, ...FAKE_SCENARIOS };

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Merges the named scenarios, in order, over the sample day. */
export function resolveScenario(names: readonly string[]): Scenario {
  let scenario: Scenario = { createData: (today) => ({ tasks: createSampleDay(today) }) };
  for (const name of names) {
    const changes = SCENARIOS[name];
    if (!changes) {
      throw new RangeError(
        `scenario must be one of ${SCENARIO_NAMES.join(', ')}, received ${name}`,
      );
    }
    scenario = { ...scenario, ...changes, settings: { ...scenario.settings, ...changes.settings } };
  }
  return scenario;
}
