import { expect, test } from './support/fixtures';
import { INNER_RING_RADIUS } from './support/TouchDriver';

test('a dragged task keeps its new time after a reload', async ({ app, touch }) => {
  await app.openScenario('empty', '2027-01-13T08:15:00Z');
  await app.openNewTask();
  await app.fillField('Title', 'Essay');
  await app.tapControl('1.5 h', 'radio');
  await app.saveTask();

  await touch.longPressDial(9.5);
  await touch.rotateTouch(2);
  await touch.releaseTouch();
  await app.expectText('Moved to 11:00 – 12:30');
  await app.page.reload();

  await expect(app.getControl('Essay, 11:00 to 12:30')).toBeVisible();
});

test('a cancelled touch leaves the task at its time', async ({ app, touch }) => {
  await app.openScenario('sample');
  await touch.longPressDial(19);
  await touch.rotateTouch(1);

  await touch.releaseTouch('touchCancel');

  await expect(app.page.getByTestId('drag-label')).toHaveCount(0);
  await expect(app.getControl('Gym, 18:30 to 20:00')).toBeVisible();
});

test('a swipe across a segment neither moves nor opens it', async ({ app, touch }) => {
  await app.openScenario('sample');
  await app.waitForAnimations();

  await touch.swipeElement(app.getControl('Gym, 18:30 to 20:00'), 300, 0);
  await app.waitForAnimations();

  await expect(app.page.getByTestId(/task-sheet|resize-handle/)).toHaveCount(0);
});

test('a handle resizes a task on an inner layer', async ({ app, touch }) => {
  await app.openScenario('sample');
  await touch.longPressDial(11.75, INNER_RING_RADIUS);
  await touch.releaseTouch();
  await app.waitForAnimations();

  await touch.pressElement(app.page.getByTestId('resize-handle-end'));
  await touch.rotateTouch(-1);
  await touch.releaseTouch();

  await expect(app.getControl('Design review, 11:00 to 11:30')).toBeVisible();
});

test.describe('a 15-minute task', () => {
  test.beforeEach(async ({ app }) => {
    await app.openScenario('empty');
    await app.openNewTask();
    await app.fillField('Title', 'Call');
    await app.tapControl('15 min', 'radio');
    await app.saveTask();
  });

  for (const [edge, hourCount, expectedTimes] of [
    ['start', -1, '9:00 to 10:15'],
    ['end', 1, '10:00 to 11:15'],
    ['end', -2, '10:00 to 10:05'],
  ] as const) {
    test(`resizes to ${expectedTimes} by its ${edge} handle`, async ({ app, touch }) => {
      await touch.longPressDial(10.125);
      await touch.releaseTouch();
      await app.waitForAnimations();

      await touch.pressElement(app.page.getByTestId(`resize-handle-${edge}`));
      await touch.rotateTouch(hourCount);
      await touch.releaseTouch();

      await expect(app.getControl(`Call, ${expectedTimes}`)).toBeVisible();
    });
  }

  test('moves on a long press while its handles are shown', async ({ app, touch }) => {
    await touch.longPressDial(10.125);
    await touch.releaseTouch();
    await app.waitForAnimations();

    await touch.longPressDial(10.125);
    await touch.rotateTouch(1);
    await touch.releaseTouch();

    await expect(app.getControl('Call, 11:00 to 11:15')).toBeVisible();
  });

  test('opens from a tap beside it', async ({ app, touch }) => {
    await touch.tapDial(10.6);

    await expect(app.getControl('Title', 'textbox')).toHaveValue('Call');
  });
});

for (const [ringName, hour, radius, expectedStart] of [
  ['outer', 20.25, undefined, '20:15'],
  ['inner', 3.25, INNER_RING_RADIUS, '3:15'],
] as const) {
  test(`a tap on free time in the ${ringName} ring opens a new task there`, async ({
    app,
    touch,
  }) => {
    await app.openScenario('sample');

    await touch.tapDial(hour, radius);

    await expect(app.getControl('Title', 'textbox')).toBeFocused();
    await expect(app.getControl(`Start, ${expectedStart}`)).toBeVisible();
  });
}
