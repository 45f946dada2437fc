import { readFileSync } from 'node:fs';

import { test } from '../support/fixtures';
import { captureScreen, defineScreen } from './captureScreen';

defineScreen('settings-free', 'sample', 'Settings');
defineScreen('settings-pro', 'pro,reminders,notifications-denied', 'Settings');
defineScreen('settings-task-length', 'sample', 'Settings', /^Default task length/);
defineScreen('settings-reminders', 'sample', 'Settings', /^Reminders/);
defineScreen(
  'settings-reminders-denied',
  'reminders,notifications-denied',
  'Settings',
  /^Notifications are off/,
);
defineScreen('settings-store-unavailable', 'billing-fail', 'Settings', 'Restore purchase');
defineScreen('settings-erase-1', 'sample', 'Settings', 'Erase all data');
defineScreen('settings-erase-2', 'sample', 'Settings', 'Erase all data', 'Erase');
defineScreen('themes-free', 'sample', 'Settings', /^Themes/);
defineScreen('themes-read-only', 'pro-lost', 'Settings', /^Themes/);
defineScreen('themes-editor', 'pro', 'Settings', /^Themes/, 'Edit Harbour');
defineScreen('themes-delete', 'pro', 'Settings', /^Themes/, 'Edit Harbour', 'Delete');

test('unreadable theme', async ({ app }) => {
  await app.openScenario('pro');
  await app.tapButtons('Settings', /^Themes/, 'Create custom');
  await app.tapControl('Custom colour', 'radio');
  await app.fillField('Hex colour', '8a8a8a');
  await app.tapControl('Save theme');
  await captureScreen(app, 'themes-editor-errors');
});

test('restore from backup', async ({ app }) => {
  const backupText = readFileSync(`${__dirname}/../../test/fixtures/backup-v1.json`, 'utf8');
  await app.openScenario('sample');
  await app.tapControl('Settings');
  await app.chooseBackupFile(backupText.slice(0, 200));
  await app.expectText('Could not restore');
  await captureScreen(app, 'settings-backup-rejected');
  await app.tapControl('OK');
  await app.chooseBackupFile(backupText);
  await app.expectText('Restore this backup?');
  await captureScreen(app, 'settings-backup-confirm');
});
