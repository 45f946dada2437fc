import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const PREVIEW_PORT = 8790;
/** When set, the tests use this running `npm run dev` server and build nothing. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: `${__dirname}/test-results`,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && npx sirv dist/preview --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        cwd: __dirname,
        url: `http://127.0.0.1:${PREVIEW_PORT}`,
        timeout: 600_000,
      },
});
