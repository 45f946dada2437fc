import type { KeyValueStorage } from '@Types/Services';

import { parseJournal, serializeJournal } from './journal';

const JOURNAL_KEY = 'rollbackJournal';

/** Returns the value of `key` as of the last completed transaction. It writes nothing. */
export function readCommittedValue(storage: KeyValueStorage, key: string): string | undefined {
  const journalText = storage.get(JOURNAL_KEY);
  const journal = journalText === undefined ? undefined : parseJournal(journalText);
  return journal?.has(key) ? journal.get(key) : storage.get(key);
}

/** Restores the values from before an interrupted transaction, if there was one. */
function rollBackTransaction(storage: KeyValueStorage): void {
  const journalText = storage.get(JOURNAL_KEY);
  if (journalText === undefined) return;

  for (const [key, value] of parseJournal(journalText)) {
    if (value === undefined) storage.delete(key);
    else if (storage.get(key) !== value) storage.set(key, value);
  }
  storage.delete(JOURNAL_KEY);
}

/** Writes all of `values` or none of them. Throws if a write fails. */
export function writeTransaction(storage: KeyValueStorage, values: Record<string, string>): void {
  // A journal that an earlier transaction left behind would revert this one.
  rollBackTransaction(storage);

  const entries = Object.entries(values);
  const needsJournal = entries.length > 1;
  if (needsJournal) {
    storage.set(
      JOURNAL_KEY,
      serializeJournal(new Map(entries.map(([key]) => [key, storage.get(key)]))),
    );
  }

  try {
    for (const [key, value] of entries) storage.set(key, value);
    if (needsJournal) storage.delete(JOURNAL_KEY);
  } catch (error) {
    rollBackTransaction(storage);
    throw error;
  }
}
