import { expect, test } from './support/fixtures';

test('the week row swipes to the next week', async ({ app, touch }) => {
  await app.openScenario('sample');
  await app.waitForAnimations();

  await touch.swipeElement(app.getControl(/^Sunday 17/), -300, 0);

  await expect(app.getControl(/^Sunday 24/)).toBeInViewport({ ratio: 0.9 });
});

test('a swipe down on the handle expands the month grid', async ({ app, touch }) => {
  await app.openScenario('sample');

  await touch.swipeElement(app.getControl('Show month'), 0, 120);

  await expect(app.getControl(/^Sunday 31/)).toBeInViewport({ ratio: 0.9 });
});

test('a swipe down on a changed sheet prompts and keeps the draft', async ({ app, touch }) => {
  await app.openScenario('empty');
  await app.openNewTask();
  await app.fillField('Title', 'Essay');

  await touch.swipeElement(app.getControl('New task', 'heading'), 0, 600);
  await app.tapControl('Keep editing');

  await expect(app.getControl('Title', 'textbox')).toHaveValue('Essay');
  await expect(app.getControl('Save')).toBeInViewport();
});

test('a swipe up scrolls the sheet on a short screen', async ({ app, page, touch }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.openScenario('empty');
  await app.openNewTask();

  await touch.swipeElement(app.getControl('Meals', 'radio'), 0, -350);

  await expect(app.getControl('Notes', 'textbox')).toBeInViewport();
});

test('Notes and Save stay visible above the keyboard at 375 × 667', async ({ app, page }) => {
  const keyboardHeight = 260;
  await page.setViewportSize({ width: 375, height: 667 });
  await app.openScenario('empty');
  await app.openNewTask();

  await app.tapControl('Notes', 'textbox');
  await page.setViewportSize({ width: 375, height: 667 - keyboardHeight });

  await expect(app.getControl('Notes', 'textbox')).toBeInViewport({ ratio: 0.99 });
  await expect(app.getControl('Save')).toBeInViewport({ ratio: 0.99 });
});

test('onboarding pages through to an empty dial', async ({ app }) => {
  await app.openScenario('fresh');

  await app.tapButtons('Next', 'Next', 'Start planning');

  await app.expectText('Your day is wide open');
});
