import * as fc from 'fast-check';

import { addDays } from '@Utils/dates';

export const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 200 };

/** Spans the leap years 2024 and 2028. */
export const dateArbitrary = fc
  .integer({ min: 0, max: 2000 })
  .map((dayOffset) => addDays('2023-11-01', dayOffset));

const slotFields = {
  startMin: fc.integer({ min: 0, max: 1439 }),
  durationMin: fc.integer({ min: 5, max: 1440 }),
};

export const slotArbitrary = fc.record(slotFields);

const colorArbitrary = fc.stringMatching(/^#[0-9A-F]{6}$/);
const timestampArbitrary = dateArbitrary.map((date) => `${date}T12:00:00.000Z`);
const nameArbitrary = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 30 })
  .filter((text) => text.trim() !== '');

function createOptionalArbitrary<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

const templateFields = {
  ...slotFields,
  title: nameArbitrary,
  colorHex: colorArbitrary,
  iconKey: fc.string(),
  notes: createOptionalArbitrary(fc.string({ unit: 'binary', maxLength: 200 })),
};

const taskArbitrary = fc.record({
  id: fc.uuid(),
  ...templateFields,
  date: dateArbitrary,
  done: fc.boolean(),
  doneAt: createOptionalArbitrary(timestampArbitrary),
  seriesId: createOptionalArbitrary(fc.uuid()),
  occurrenceDate: createOptionalArbitrary(dateArbitrary),
  sourceEventId: createOptionalArbitrary(fc.string()),
  sourceCalendarId: createOptionalArbitrary(fc.string()),
  sourceDate: createOptionalArbitrary(dateArbitrary),
  sourceStartMin: createOptionalArbitrary(slotFields.startMin),
  sourceDurationMin: createOptionalArbitrary(slotFields.durationMin),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
});

export const seriesArbitrary = fc.record({
  id: fc.uuid(),
  rootSeriesId: createOptionalArbitrary(fc.uuid()),
  rule: fc.constantFrom('daily', 'weekdays', 'weekly', 'monthly'),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  dayOfMonth: createOptionalArbitrary(fc.constantFrom(1, 15, 28, 29, 30, 31)),
  startDate: dateArbitrary,
  endDate: createOptionalArbitrary(dateArbitrary),
  template: fc.record(templateFields),
  exceptions: fc.uniqueArray(dateArbitrary, { size: 'medium' }),
});

const themeArbitrary = fc.record({
  id: fc.uuid(),
  name: nameArbitrary,
  builtIn: fc.constant(false),
  bg: colorArbitrary,
  face: colorArbitrary,
  text: colorArbitrary,
  accent: colorArbitrary,
});

function createRecordsArbitrary<Item extends { id: string }>(arbitrary: fc.Arbitrary<Item>) {
  return fc.uniqueArray(arbitrary, { selector: ({ id }) => id });
}

export const dataArbitrary = fc.record({
  tasks: createRecordsArbitrary(taskArbitrary),
  series: createRecordsArbitrary(seriesArbitrary),
  themes: createRecordsArbitrary(themeArbitrary),
  settings: fc.record({
    use24h: fc.boolean(),
    themeId: fc.uuid(),
    haptics: fc.boolean(),
    defaultDurationMin: slotFields.durationMin,
    disabledCalendarIds: fc.array(fc.string()),
    reminderLeadMin: fc.constantFrom(null, 0, 5, 30),
  }),
});
