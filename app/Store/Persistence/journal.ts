import * as v from 'valibot';

import { parseJson } from '@Utils/json';

/** Maps each key of a transaction to its previous value; `undefined` means that it was absent. */
export type Journal = Map<string, string | undefined>;

const headerSchema = v.array(v.tuple([v.string(), v.nullable(v.number())]));

/** One JSON line of `[key, length]` pairs, then the values, which need no escaping. */
export function serializeJournal(journal: Journal): string {
  const header = [...journal].map(([key, value]) => [key, value?.length ?? null]);
  const values = [...journal.values()].map((value) => value ?? '');
  return [JSON.stringify(header), '\n', ...values].join('');
}

/** Returns an empty journal if `text` is incomplete, because no other key was written before it. */
export function parseJournal(text: string): Journal {
  let offset = text.indexOf('\n') + 1;
  const header = parseJson(text.slice(0, offset));

  const journal: Journal = new Map();
  for (const [key, length] of v.is(headerSchema, header) ? header : []) {
    journal.set(key, length === null ? undefined : text.slice(offset, offset + length));
    offset += length ?? 0;
  }
  if (offset !== text.length) journal.clear();
  return journal;
}
