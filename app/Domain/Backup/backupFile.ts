import * as v from 'valibot';

import type { PlannerData } from '@Types/Records';

import {
  SCHEMA_VERSION,
  seriesSchema,
  settingsSchema,
  taskSchema,
  themeSchema,
  timestampSchema,
} from '../recordSchemas';

export const BACKUP_FORMAT = 'dayring-backup';
export const MAX_BACKUP_BYTE_COUNT = 50_000_000;
export const OVERSIZED_BACKUP_ERROR = 'This file is over 50 MB, which is too large for a backup.';

/** Parsing drops the omitted fields, so a file never carries Pro in either direction. */
const portableSettingsSchema = v.omit(settingsSchema, [
  'proUnlocked',
  'proVerifiedAt',
  'onboardingCompleted',
]);

export const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  schemaVersion: v.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  tasks: v.array(taskSchema),
  series: v.array(seriesSchema),
  themes: v.array(themeSchema),
  settings: portableSettingsSchema,
});

export type Backup = v.InferOutput<typeof backupSchema>;

export function serializeBackup(
  { tasks, series, themes, settings }: PlannerData,
  exportedAt: Date,
): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: exportedAt.toISOString(),
    tasks,
    series,
    themes,
    settings: v.parse(portableSettingsSchema, settings),
  });
}
