import * as v from 'valibot';

import { type Schema, settingsSchema } from '@Domain/recordSchemas';
import type { Settings } from '@Types/Records';
import { parseJson } from '@Utils/json';

export interface ParsedValue<Value> {
  value: Value;
  /** The text of each part that failed validation. */
  invalidTexts: string[];
}

const fieldsSchema = v.record(v.string(), v.unknown());

/** Validates the elements of a stored JSON array one by one. */
export function parseRecordList<Item>(
  text: string | undefined,
  schema: Schema<Item>,
): ParsedValue<Item[]> {
  if (text === undefined) return { value: [], invalidTexts: [] };
  const elements = parseJson(text);
  if (!Array.isArray(elements)) return { value: [], invalidTexts: [text] };

  const records: Item[] = [];
  const invalidTexts: string[] = [];
  for (const element of elements) {
    const result = v.safeParse(schema, element);
    if (result.success) records.push(result.output);
    else invalidTexts.push(JSON.stringify(element));
  }
  return { value: records, invalidTexts };
}

/** An invalid field takes its value from `defaults`, and the valid fields are kept. */
export function parseSettings(text: string | undefined, defaults: Settings): ParsedValue<Settings> {
  if (text === undefined) return { value: defaults, invalidTexts: [] };
  const fields = parseJson(text);
  const result = v.safeParse(settingsSchema, fields);
  if (result.success) return { value: result.output, invalidTexts: [] };

  let settings = defaults;
  const fieldEntries = v.is(fieldsSchema, fields) ? Object.entries(fields) : [];
  for (const [fieldName, fieldValue] of fieldEntries) {
    const candidate = v.safeParse(settingsSchema, { ...settings, [fieldName]: fieldValue });
    if (candidate.success) settings = candidate.output;
  }
  return { value: settings, invalidTexts: [text] };
}
