import { expect, test } from './support/fixtures';

const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab', 'menuitem']
  .map((role) => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join();

/** The buttons that lead to each screen. */
const SCREEN_PATHS = {
  Dial: [/^Thursday 14/, 'Show month'],
  'day actions': ['Day actions'],
  'month wheel': [/choose month/],
  'Task sheet': ['Add task', 'Show all 40', /^Repeat/],
  Import: ['Import'],
  Analytics: ['Analytics'],
  Settings: ['Settings', /^Reminders/],
  Themes: ['Settings', /^Themes/],
  'theme editor': ['Settings', /^Themes/, 'Edit Harbour'],
};

test.describe('at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [screenName, buttonNames] of Object.entries(SCREEN_PATHS)) {
    test(`every control of ${screenName} has a name and a 44 pt target`, async ({ app, page }) => {
      await app.openScenario('pro');
      await app.tapButtons(...buttonNames);
      await app.waitForAnimations();

      const controls = await page
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll((elements: HTMLElement[]) =>
          elements.map((element) => ({
            name: element.ariaLabel ?? element.innerText,
            size: Math.min(element.offsetWidth, element.offsetHeight),
          })),
        );

      expect(controls.length).toBeGreaterThan(0);
      expect(controls.filter(({ name, size }) => !/\w/.test(name) || size < 44)).toEqual([]);
    });
  }
});

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`the month grid ${isAnimated ? 'animates' : 'does not animate'} with reduced motion set to ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.openScenario('sample');
    await page.clock.pauseAt('2027-01-13T09:20:00Z');

    await app.getControl('Show month').dispatchEvent('click');
    await page.clock.runFor(80);
    const earlyBox = await app.getControl('Show week').boundingBox();
    await page.clock.runFor(1000);
    const finalBox = await app.getControl('Show week').boundingBox();

    expect(earlyBox!.y < finalBox!.y).toBe(isAnimated);
  });
}
