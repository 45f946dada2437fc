import { SAMPLE_THEME } from '@Dev/SampleData/sampleRecords';
import { createDialModel } from '@Domain/Dial/model';
import { createSchedule, listDayEntries } from '@Domain/schedule';
import type { CalendarEvent, LoadedCalendar } from '@Types/Calendar';
import type { RecurrenceSeries, Task, TaskTemplate, Theme } from '@Types/Records';
import type { TaskInput } from '@Types/Schedule';

/** A Wednesday. */
export const TODAY = '2027-01-13';
export const YESTERDAY = '2027-01-12';
export const TOMORROW = '2027-01-14';

const TIMESTAMP = '2027-01-01T12:00:00.000Z';
const TEMPLATE: TaskTemplate = {
  title: 'Deep work',
  startMin: 540,
  durationMin: 60,
  colorHex: '#5B8CFF',
  iconKey: 'work',
};

let idCount = 0;

export function generateId() {
  idCount += 1;
  return `id-${idCount}`;
}

export function createTask(overrides: Partial<Task> = {}): Task {
  return {
    id: generateId(),
    ...TEMPLATE,
    date: TODAY,
    done: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createTasks(count: number, overrides: Partial<Task> = {}): Task[] {
  return Array.from({ length: count }, () => createTask(overrides));
}

export function createTaskInput(overrides: Partial<TaskInput> = {}): TaskInput {
  return { ...TEMPLATE, date: TODAY, done: false, recurrence: null, ...overrides };
}

/** Daily from Monday 4 January 2027 unless overridden. */
export function createSeries(
  overrides: Partial<RecurrenceSeries> = {},
  template: Partial<TaskTemplate> = {},
): RecurrenceSeries {
  return {
    id: generateId(),
    rule: 'daily',
    weekdays: [],
    startDate: '2027-01-04',
    template: { ...TEMPLATE, title: 'Stand-up', ...template },
    exceptions: [],
    ...overrides,
  };
}

export function createTheme(overrides: Partial<Theme> = {}): Theme {
  return { ...SAMPLE_THEME, ...overrides };
}

/** A `start` or `end` without a zone suffix is New York time. */
export function createEvent(
  start: string,
  end: string,
  overrides: Partial<CalendarEvent> = {},
): CalendarEvent {
  return {
    id: generateId(),
    calendarId: 'work',
    title: 'Dentist',
    notes: null,
    startDate: new Date(start).toISOString(),
    endDate: new Date(end).toISOString(),
    allDay: false,
    ...overrides,
  };
}

export function createCalendar(overrides: Partial<LoadedCalendar> = {}): LoadedCalendar {
  return {
    id: 'work',
    title: 'Work',
    color: '#4FD07D',
    isReadOnly: false,
    events: [],
    hasError: false,
    ...overrides,
  };
}

/** Returns today's entries of a plan that has one task for each of `taskOverrides`. */
export function createEntries(...taskOverrides: Partial<Task>[]) {
  return listDayEntries(
    createSchedule({ tasks: taskOverrides.map(createTask), series: [] }),
    TODAY,
  );
}

export function createHitTargets(...taskOverrides: Partial<Task>[]) {
  const { layout, badges } = createDialModel(createEntries(...taskOverrides));
  return { segments: layout.segments, badges, targetSize: 44 };
}
