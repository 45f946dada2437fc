import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { getScreenshotPath } from './captureScreen';

const FRAME_COUNT = 8;

/** Pauses the page's clock, runs `startAnimation`, and captures a frame every `intervalMs`. */
async function captureFrames(
  app: AppDriver,
  name: string,
  intervalMs: number,
  startAnimation: () => Promise<void>,
) {
  await app.waitForAnimations();
  await app.page.clock.pauseAt((await app.page.evaluate(() => Date.now())) + 2000);
  await startAnimation();
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
    await app.page.clock.runFor(intervalMs);
    await app.page.screenshot({ path: getScreenshotPath(`${name}-${frameIndex}`) });
  }
  await app.page.clock.resume();
}

/** A real tap waits for frames, which a paused clock does not produce. */
function dispatchClick(app: AppDriver, name: string | RegExp) {
  return app.getControl(name).dispatchEvent('click');
}

test('sheet, then fill and pop', async ({ app }) => {
  await app.openScenario('empty');
  await captureFrames(app, 'sheet', 60, () => dispatchClick(app, 'Add task'));
  await app.fillField('Title', 'Essay');
  await app.tapControl('2 h', 'radio');
  await captureFrames(app, 'save', 70, async () => {
    await dispatchClick(app, 'Save');
    while (await app.page.getByTestId('task-sheet').count()) await app.page.clock.runFor(16);
  });
});

test('drag and cancel', async ({ app, touch }) => {
  await app.openScenario('sample');
  await captureFrames(app, 'lift', 60, () => touch.pressElement(app.getControl(/^Gym, /)));
  await captureFrames(app, 'drag', 25, () => touch.rotateTouch(2));
  await captureFrames(app, 'cancel', 25, () => touch.releaseTouch('touchCancel'));
});

test('date change and month grid', async ({ app }) => {
  await app.openScenario('nurse');
  await captureFrames(app, 'date', 40, () => dispatchClick(app, /^Tuesday 12/));
  await captureFrames(app, 'strip', 30, () => dispatchClick(app, 'Show month'));
});

test('charts', async ({ app }) => {
  await app.openScenario('pro');
  await app.tapControl('Analytics');
  await captureFrames(app, 'chart', 30, () => dispatchClick(app, 'Previous day'));
});
