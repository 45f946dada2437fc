import { test } from '../support/fixtures';
import { captureScreen, defineScreen } from './captureScreen';

defineScreen('sheet-edit', 'sample', /^Design review 11/);
defineScreen('sheet-delete', 'sample', /^Design review 11/, 'Delete');
defineScreen('sheet-delete-occurrence', 'student', /^Spanish 11/, 'Delete');
defineScreen('sheet-read-only', 'pro-lost', /^Thursday 14/, /^Commute 8/);
defineScreen('sheet-at-limit', 'limit', 'Add task');
defineScreen('sheet-long-title', 'full-day', / left$/);

test('new task', async ({ app }) => {
  await app.openScenario('pro');
  await app.openNewTask();
  await app.fillField('Title', 'de');
  await captureScreen(app, 'sheet-suggestions');
  await app.tapButtons(/^Deep work, 3 h/, /^Date, /);
  await captureScreen(app, 'sheet-date-picker');
  await app.tapButtons('Cancel', 'Show all 40');
  await captureScreen(app, 'sheet-icons');
  await app.tapButtons('Show fewer', /^Repeat/);
  await app.tapControl('Weekly', 'radio');
  await app.tapControl('Friday', 'checkbox');
  await app.fillField('Notes', 'Phone on silent.');
  await captureScreen(app, 'sheet-recurrence');
  await app.tapControl('Cancel');
  await captureScreen(app, 'sheet-discard');
});

test('validation errors', async ({ app }) => {
  await app.openScenario('empty');
  await app.openNewTask();
  await app.tapControl(/^End, /);
  await captureScreen(app, 'sheet-time-picker');
  await app.tapControl(/^7( a\.m\.)?$/, 'radio');
  await app.tapControl('Done');
  await app.tapControl('Custom colour', 'radio');
  await app.fillField('Hex colour', '#12');
  await app.tapControl('Save');
  await captureScreen(app, 'sheet-errors');
});

test('failed save', async ({ app }) => {
  await app.openScenario('sample,storage-full');
  await app.openNewTask();
  await app.fillField('Title', 'Piano practice');
  await app.tapControl('Save');
  await captureScreen(app, 'sheet-save-failed');
});
