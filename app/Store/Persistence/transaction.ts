import * as v from 'valibot';

import type { KeyValueStorage } from '@Types/Services';
import { parseJson } from '@Utils/json';

const JOURNAL_KEY = 'rollbackJournal';

/** Maps each key to its value before the transaction; `null` means that the key was absent. */
const journalSchema = v.record(v.string(), v.nullable(v.string()));

/** Restores the values from before an interrupted transaction, if there was one. */
export function rollBackTransaction(storage: KeyValueStorage): void {
  const journalText = storage.get(JOURNAL_KEY);
  if (journalText === undefined) return;

  // The journal is written first, so an unreadable one means that no other key has changed.
  const journal = v.safeParse(journalSchema, parseJson(journalText));
  for (const [key, value] of Object.entries(journal.success ? journal.output : {})) {
    if (value === null) storage.delete(key);
    else if (storage.get(key) !== value) storage.set(key, value);
  }
  storage.delete(JOURNAL_KEY);
}

/** Writes all of `values` or none of them. Throws if a write fails. */
export function writeTransaction(storage: KeyValueStorage, values: Record<string, string>): void {
  // A journal that a failed rollback left behind would revert this write at the next launch.
  rollBackTransaction(storage);

  const entries = Object.entries(values);
  const needsJournal = entries.length > 1;
  if (needsJournal) {
    const previousEntries = entries.map(([key]) => [key, storage.get(key) ?? null]);
    storage.set(JOURNAL_KEY, JSON.stringify(Object.fromEntries(previousEntries)));
  }

  try {
    for (const [key, value] of entries) storage.set(key, value);
    if (needsJournal) storage.delete(JOURNAL_KEY);
  } catch (error) {
    rollBackTransaction(storage);
    throw error;
  }
}
