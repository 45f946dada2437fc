import { readFile } from 'node:fs/promises';

import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test('an exported file restores the plan after an erase', async ({ app, page }) => {
  await app.openScenario('sample');
  const download = page.waitForEvent('download');
  await app.tapButtons('Settings', 'Export backup');
  const backupText = await readFile(await (await download).path(), 'utf8');
  await app.tapButtons('Erase all data', 'Erase', 'Erase everything', 'Skip', 'Settings');

  await app.chooseBackupFile(backupText);
  await app.tapControl('Replace everything');
  await app.expectText('Backup restored');
  await page.reload();

  await expect(app.getControl('Gym, 18:30 to 20:00')).toBeVisible();
});

test('a double tap on "Erase" does not answer the second confirmation', async ({ app }) => {
  await app.openScenario('sample');
  await app.tapButtons('Settings', 'Erase all data');

  await app.getControl('Erase').dblclick();

  await app.expectText('Are you sure?');
});

for (const timezoneId of ['Pacific/Kiritimati', 'America/Los_Angeles']) {
  test(`tasks keep their wall-clock time in ${timezoneId}`, async ({
    app,
    touch,
    browser,
    context,
  }) => {
    await app.openScenario('sample');
    await touch.longPressDial(19);
    await touch.rotateTouch(1);
    await touch.releaseTouch();
    await app.expectText('Undo');
    const otherContext = await browser.newContext({
      timezoneId,
      storageState: await context.storageState(),
    });
    const otherApp = new AppDriver(await otherContext.newPage(), '24-hour');

    await otherApp.openScenario('sample');

    await expect(otherApp.getControl('Gym, 19:30 to 21:00')).toBeVisible();
    await otherContext.close();
  });
}
