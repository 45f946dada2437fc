import { test } from '../support/fixtures';
import { captureScreen, defineScreen } from './captureScreen';

for (const mode of ['denied', 'timeout', 'fail', 'partial', 'none', 'empty']) {
  defineScreen(`import-${mode}`, `sample,calendar-${mode}`, 'Import');
}

test('repeated import', async ({ app }) => {
  await app.openScenario('empty');
  await app.tapControl('Import');
  await captureScreen(app, 'import-preview');
  await app.tapControl('Import 4 events');
  await app.openScenario('empty');
  await app.tapControl('Import');
  await captureScreen(app, 'import-all-imported');
  await app.openScenario('empty,calendar-changed');
  await app.tapControl('Import');
  await captureScreen(app, 'import-changed');
});

test('import up to the limit', async ({ app }) => {
  await app.openScenario('sample');
  await app.tapControl('Import');
  await app.tapControl('7 days', 'radio');
  await app.tapControl('Import 9 events');
  await captureScreen(app, 'import-limit');
});
