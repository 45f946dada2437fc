import { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { captureScreen, defineScreen } from './captureScreen';

for (const scenario of [
  'sample',
  'empty',
  'overlap',
  'full-day',
  'consultant',
  'student',
  'nurse',
]) {
  test(`dial and list: ${scenario}`, async ({ app }) => {
    await app.openScenario(scenario);
    await captureScreen(app, `dial-${scenario}`);
    await app.tapControl('List', 'tab');
    if (scenario !== 'empty') {
      await app.page.getByTestId('day-list').getByTestId('task-card').nth(2).tap();
    }
    await captureScreen(app, `list-${scenario}`);
  });
}

for (const themeId of ['midnight', 'forest', 'sand', 'blossom']) {
  defineScreen(`theme-${themeId}`, `pro,${themeId}`);
}

defineScreen('dial-month-grid', 'pro', 'Show month', /^Thursday 7 January/);
defineScreen('dial-month-wheel', 'sample', /choose month/);
defineScreen('error-damaged-data', 'storage-damaged');
defineScreen('error-newer-data', 'storage-newer');

// React logs the caught error, which the `app` fixture would report as a failure.
test('error boundary', async ({ page, baseScenario }) => {
  const app = new AppDriver(page, baseScenario);
  await app.openScenario('storage-unreadable');
  await captureScreen(app, 'error-boundary');
});

test('end of the day', async ({ app }) => {
  await app.openScenario('consultant', '2027-01-13T21:40:00Z');
  await captureScreen(app, 'dial-day-end');
});

test('drag and resize', async ({ app, touch }) => {
  await app.openScenario('sample');
  await touch.longPressDial(19.25);
  await touch.rotateTouch(1.75);
  await captureScreen(app, 'drag-move');
  await touch.releaseTouch();
  await captureScreen(app, 'drag-dropped');
  await touch.pressElement(app.page.getByTestId('resize-handle-start'));
  await touch.rotateTouch(-2);
  await captureScreen(app, 'drag-resize');
});

test('drop of an occurrence', async ({ app, touch }) => {
  await app.openScenario('student');
  await touch.longPressDial(14);
  await touch.rotateTouch(1);
  await touch.releaseTouch();
  await captureScreen(app, 'drag-scope');
});

test('day actions', async ({ app }) => {
  await app.openScenario('sample');
  await app.tapControl('Day actions');
  await captureScreen(app, 'day-actions-menu');
  await app.tapControl('Running late', 'menuitem');
  await captureScreen(app, 'day-actions-delay');
  await app.tapControl('60 min');
  await captureScreen(app, 'day-actions-toast');
});

test('onboarding', async ({ app }) => {
  await app.openScenario('fresh');
  for (const pageNumber of [1, 2, 3]) {
    await captureScreen(app, `onboarding-${pageNumber}`);
    await app.tapControl(/^(Next|Start planning)$/);
  }
});
