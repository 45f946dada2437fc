import { TASK_COLORS } from '@Constants/Colors';
import { MINUTES_PER_HOUR } from '@Constants/Time';
import { createDefaultData } from '@Domain/defaultData';
import { SCHEMA_VERSION } from '@Domain/recordSchemas';
import type {
  IsoDate,
  PlannerData,
  RecurrenceSeries,
  Settings,
  Task,
  TaskTemplate,
  Theme,
} from '@Types/Records';

export interface SampleData extends Partial<Omit<PlannerData, 'settings'>> {
  settings?: Partial<Settings>;
}

export const SAMPLE_THEME: Theme = {
  id: 'harbour',
  name: 'Harbour',
  builtIn: false,
  bg: '#111D36',
  face: '#0B1426',
  text: '#DCEBFF',
  accent: '#FF9F4A',
};

/** `startHour` may be fractional: 9.5 is 9:30. */
export function createTemplate(
  title: string,
  startHour: number,
  durationMin: number,
  colorName: keyof typeof TASK_COLORS,
  iconKey: string,
): TaskTemplate {
  return {
    title,
    startMin: Math.round(startHour * MINUTES_PER_HOUR),
    durationMin,
    colorHex: TASK_COLORS[colorName],
    iconKey,
  };
}

export function createSampleTask(
  template: TaskTemplate,
  date: IsoDate,
  overrides: Partial<Task> = {},
): Task {
  const timestamp = `${date}T06:00:00.000Z`;
  return {
    id: `${date}-${template.startMin}-${template.title}`,
    ...template,
    date,
    done: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  };
}

export function createSampleSeries(
  template: TaskTemplate,
  startDate: IsoDate,
  overrides: Partial<RecurrenceSeries> = {},
): RecurrenceSeries {
  return {
    id: `series-${template.title}`,
    rule: 'daily',
    weekdays: [],
    startDate,
    template,
    exceptions: [],
    ...overrides,
  };
}

/** Returns the storage values of an install that has completed onboarding and holds `data`. */
export function serializeSampleData(data: SampleData, use24h = true): Record<string, string> {
  const settings = {
    ...createDefaultData(use24h).settings,
    onboardingCompleted: true,
    ...data.settings,
  };
  return {
    schemaVersion: String(SCHEMA_VERSION),
    settings: JSON.stringify(settings),
    tasks: JSON.stringify(data.tasks ?? []),
    series: JSON.stringify(data.series ?? []),
    themes: JSON.stringify(data.themes ?? []),
  };
}
