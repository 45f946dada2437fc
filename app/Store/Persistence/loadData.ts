import * as v from 'valibot';

import { SCHEMA_VERSION, seriesSchema, taskSchema, themeSchema } from '@Domain/recordSchemas';
import type { PlannerData, Settings } from '@Types/Records';
import type { KeyValueStorage } from '@Types/Services';

import { type ParsedValue, parseRecordList, parseSettings } from './parseStoredValue';
import { readCommittedValue } from './transaction';

const invalidRecordSchema = v.object({ key: v.string(), text: v.string() });

type InvalidRecord = v.InferOutput<typeof invalidRecordSchema>;

interface LoadResult {
  data: PlannerData;
  invalidRecordCount: number;
  /** Values that the next transaction must include: missing keys and retained invalid records. */
  pendingValues: Record<string, string>;
}

export function hasNewerSchema(storage: KeyValueStorage): boolean {
  return Number(storage.get('schemaVersion')) > SCHEMA_VERSION;
}

/** MMKV overwrites a file that has only one key in place, so these two are written together. */
export function createRequiredValues(settings: Settings): Record<string, string> {
  return { schemaVersion: String(SCHEMA_VERSION), settings: JSON.stringify(settings) };
}

function appendInvalidRecords(
  storedText: string | undefined,
  newRecords: readonly InvalidRecord[],
): string {
  const stored = parseRecordList(storedText, invalidRecordSchema);
  const unreadableRecords = stored.invalidTexts.map((text) => ({ key: 'invalidRecords', text }));
  return JSON.stringify([...stored.value, ...unreadableRecords, ...newRecords]);
}

/** Reads and validates every key. It writes nothing, and throws on a newer schema. */
export function loadData(storage: KeyValueStorage, defaultSettings: Settings): LoadResult {
  if (hasNewerSchema(storage)) {
    throw new RangeError(
      `schemaVersion must be at most ${SCHEMA_VERSION}, received ${storage.get('schemaVersion')}`,
    );
  }

  const invalidRecords: InvalidRecord[] = [];
  const pendingValues: Record<string, string> = {};

  function readKey<Value>(
    key: keyof PlannerData,
    parseText: (text: string | undefined) => ParsedValue<Value>,
  ): Value {
    const { value, invalidTexts } = parseText(readCommittedValue(storage, key));
    for (const text of invalidTexts) invalidRecords.push({ key, text });
    if (invalidTexts.length > 0) pendingValues[key] = JSON.stringify(value);
    return value;
  }

  const data = {
    tasks: readKey('tasks', (text) => parseRecordList(text, taskSchema)),
    series: readKey('series', (text) => parseRecordList(text, seriesSchema)),
    themes: readKey('themes', (text) => parseRecordList(text, themeSchema)),
    settings: readKey('settings', (text) => parseSettings(text, defaultSettings)),
  };

  if (invalidRecords.length > 0) {
    pendingValues.invalidRecords = appendInvalidRecords(
      readCommittedValue(storage, 'invalidRecords'),
      invalidRecords,
    );
  }
  if (readCommittedValue(storage, 'schemaVersion') !== String(SCHEMA_VERSION)) {
    Object.assign(pendingValues, createRequiredValues(data.settings));
  }
  return { data, invalidRecordCount: invalidRecords.length, pendingValues };
}
