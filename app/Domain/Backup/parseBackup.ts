import * as v from 'valibot';

import { parseJson } from '@Utils/json';

import { SCHEMA_VERSION } from '../recordSchemas';
import { type Backup, BACKUP_FORMAT, backupSchema } from './backupFile';

const NOT_A_BACKUP_ERROR = 'This file is not a Dayring backup.';
const RECORD_NAMES: Record<string, string> = {
  tasks: 'task',
  series: 'repeating task',
  themes: 'theme',
};

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  schemaVersion: v.optional(v.unknown()),
});

/** `error` is a sentence for the user. */
export type BackupParseResult =
  { backup: Backup; error?: undefined } | { backup?: undefined; error: string };

function describeSyntaxError(text: string): string {
  if (text === '') return 'This file is empty.';
  // UTF-16 text that is read as UTF-8 has a NUL beside each ASCII character.
  if (text.includes([...BACKUP_FORMAT].join('\0'))) {
    return 'This backup was saved as UTF-16. Save it as UTF-8 and try again.';
  }
  if (!text.includes(BACKUP_FORMAT)) return NOT_A_BACKUP_ERROR;
  const hasUnclosedObject = text.split('{').length > text.split('}').length;
  return hasUnclosedObject
    ? 'This backup is incomplete. It may have been cut off while copying.'
    : 'This backup is not valid JSON. It may have been changed since it was exported.';
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const path = v.getDotPath(issue) ?? '';
  const [listName = '', index, ...fieldNames] = path.split('.');
  const recordName = RECORD_NAMES[listName];
  if (recordName === undefined || index === undefined) {
    return `This backup is damaged: “${path}” is missing or not valid.`;
  }
  const fieldText = fieldNames.length > 0 ? `“${fieldNames.join('.')}” in ` : '';
  return `This backup is damaged: ${fieldText}${recordName} ${Number(index) + 1} is missing or not valid.`;
}

function hasDuplicateIds(records: readonly { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size < records.length;
}

/** Accepts the whole file or none of it. */
export function parseBackup(fileText: string): BackupParseResult {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  const json = parseJson(text);
  if (json === undefined) return { error: describeSyntaxError(text) };
  if (!v.is(headerSchema, json)) return { error: NOT_A_BACKUP_ERROR };
  if (Number(json.schemaVersion) > SCHEMA_VERSION) {
    return {
      error: 'This backup is from a newer version of Dayring. Update the app to restore it.',
    };
  }

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) return { error: describeIssue(result.issues[0]) };
  const backup = result.output;
  if ([backup.tasks, backup.series, backup.themes].some(hasDuplicateIds)) {
    return { error: 'This backup is damaged: two of its entries have the same id.' };
  }
  return { backup };
}
