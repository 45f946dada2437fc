import path from 'node:path';

import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';

export function getScreenshotPath(name: string) {
  return path.join(__dirname, '../../screenshots', test.info().project.name, `${name}.png`);
}

/** Runs in the page. A browser has no system text size, so this scales text as a phone would. */
function applyTextScale(textScale: number) {
  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]:not([data-scaled])')) {
    // `maxFontSizeMultiplier` never reaches the DOM, so it is read from React's private fiber.
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))!;
    let fiber = element[fiberKey];
    while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
    const scale = Math.min(textScale, fiber?.memoizedProps.maxFontSizeMultiplier ?? 1);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.scaled = 'true';
  }
}

export async function captureScreen(app: AppDriver, name: string) {
  const { project } = test.info();
  await app.waitForAnimations();
  if (project.metadata.textScale) {
    await app.page.evaluate(applyTextScale, project.metadata.textScale);
    await app.waitForAnimations();
  }
  await app.page.screenshot({ path: getScreenshotPath(name) });
}

/** Defines a test that opens `scenario`, taps `buttonNames` in order and captures the result. */
export function defineScreen(name: string, scenario: string, ...buttonNames: (string | RegExp)[]) {
  test(name, async ({ app }) => {
    await app.openScenario(scenario);
    await app.tapButtons(...buttonNames);
    await captureScreen(app, name);
  });
}
