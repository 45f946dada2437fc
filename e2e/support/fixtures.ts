import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { TouchDriver } from './TouchDriver';

export { expect };

export const test = baseTest.extend<{ baseScenario: string; app: AppDriver; touch: TouchDriver }>({
  baseScenario: ['24-hour', { option: true }],

  app: async ({ page, baseScenario }, provideFixture) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') pageErrors.push(message.text());
    });
    await provideFixture(new AppDriver(page, baseScenario));
    expect(pageErrors).toEqual([]);
  },

  touch: async ({ page, context }, provideFixture) => {
    await provideFixture(new TouchDriver(page, await context.newCDPSession(page)));
  },
});
