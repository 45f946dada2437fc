import * as v from 'valibot';

import {
  MAX_NOTES_LENGTH,
  MAX_THEME_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_DURATION_MINUTES,
} from '@Constants/Limits';
import { MINUTES_PER_DAY } from '@Constants/Time';
import type { RecurrenceSeries, Settings, Task, Theme } from '@Types/Records';
import { isValidDate } from '@Utils/dates';
import { isWithinLength } from '@Utils/text';

/** The version of the record formats, in storage and in backup files. */
export const SCHEMA_VERSION = 1;

export type Schema<Output> = v.GenericSchema<unknown, Output>;

const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

// One predicate a field: a `pipe` adds a call for each action, on every record at launch.
function createStringSchema(isValid: (text: string) => boolean): Schema<string> {
  return v.custom<string>((input) => typeof input === 'string' && isValid(input));
}

function createIntegerSchema(minimum: number, maximum: number): Schema<number> {
  return v.custom<number>(
    (input) =>
      typeof input === 'number' && Number.isInteger(input) && input >= minimum && input <= maximum,
  );
}

function createNameSchema(maxLength: number): Schema<string> {
  return createStringSchema((text) => text.trim() !== '' && isWithinLength(text, maxLength));
}

/** Reads `null` as an absent value. */
function createOptionalSchema<Output>(
  schema: Schema<Output>,
): v.OptionalSchema<Schema<Output | undefined>, undefined> {
  return v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined),
    ),
  );
}

const idSchema = createStringSchema((text) => text !== '');
const dateSchema = createStringSchema(isValidDate);
export const timestampSchema = createStringSchema((text) => !Number.isNaN(Date.parse(text)));
const colorSchema = createStringSchema((text) => HEX_COLOR_PATTERN.test(text));
const minuteOfDaySchema = createIntegerSchema(0, MINUTES_PER_DAY - 1);
const durationSchema = createIntegerSchema(MIN_DURATION_MINUTES, MINUTES_PER_DAY);

const templateSchema = v.object({
  title: createNameSchema(MAX_TITLE_LENGTH),
  startMin: minuteOfDaySchema,
  durationMin: durationSchema,
  colorHex: colorSchema,
  iconKey: v.string(),
  notes: createOptionalSchema(createStringSchema((text) => isWithinLength(text, MAX_NOTES_LENGTH))),
});

export const taskSchema: Schema<Task> = v.object({
  id: idSchema,
  ...templateSchema.entries,
  date: dateSchema,
  done: v.boolean(),
  doneAt: createOptionalSchema(timestampSchema),
  seriesId: createOptionalSchema(idSchema),
  occurrenceDate: createOptionalSchema(dateSchema),
  sourceEventId: createOptionalSchema(v.string()),
  sourceCalendarId: createOptionalSchema(v.string()),
  sourceDate: createOptionalSchema(dateSchema),
  sourceStartMin: createOptionalSchema(minuteOfDaySchema),
  sourceDurationMin: createOptionalSchema(durationSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const seriesSchema: Schema<RecurrenceSeries> = v.object({
  id: idSchema,
  rootSeriesId: createOptionalSchema(idSchema),
  rule: v.picklist(['daily', 'weekdays', 'weekly', 'monthly']),
  weekdays: v.array(createIntegerSchema(0, 6)),
  dayOfMonth: createOptionalSchema(createIntegerSchema(1, 31)),
  startDate: dateSchema,
  endDate: createOptionalSchema(dateSchema),
  template: templateSchema,
  exceptions: v.array(dateSchema),
});

export const themeSchema: Schema<Theme> = v.object({
  id: idSchema,
  name: createNameSchema(MAX_THEME_NAME_LENGTH),
  builtIn: v.boolean(),
  bg: colorSchema,
  face: colorSchema,
  text: colorSchema,
  accent: colorSchema,
});

export const settingsSchema = v.object({
  use24h: v.boolean(),
  themeId: idSchema,
  haptics: v.boolean(),
  defaultDurationMin: durationSchema,
  proUnlocked: v.boolean(),
  proVerifiedAt: createOptionalSchema(timestampSchema),
  onboardingCompleted: v.optional(v.boolean(), false),
  disabledCalendarIds: v.optional(v.array(v.string()), []),
  reminderLeadMin: v.optional(v.nullable(minuteOfDaySchema), null),
}) satisfies Schema<Settings>;
