import path from 'node:path';
import { expect, type Page, type TestInfo } from '@playwright/test';
import { SCREENSHOT_DIRECTORY } from '@dev/stack/paths';
import { findScreenProblems } from './screen-checks';

/** Layout callbacks and JavaScript animations, which Playwright cannot wait for. */
const SETTLE_MS = 350;

export type CaptureOptions = {
  /** Grows the window until no scroll view hides content. */
  isFullHeight?: boolean;
};

function measureHiddenHeight(): number {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && element.checkVisibility(),
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

/** Writes `build/screenshots/<feature>/<name>.<variant>.png`, and checks the screen. */
export async function captureScreenshot(
  page: Page,
  testInfo: TestInfo,
  name: string,
  { isFullHeight }: CaptureOptions = {},
): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_MS);
  const viewport = isFullHeight && page.viewportSize();
  if (viewport) {
    const height = viewport.height + (await page.evaluate(measureHiddenHeight));
    await page.setViewportSize({ ...viewport, height });
    await page.waitForTimeout(SETTLE_MS);
  }
  const feature = path.parse(testInfo.file).name;
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, feature, `${name}.${testInfo.project.name}.png`),
    animations: 'disabled',
  });
  expect.soft(await findScreenProblems(page), `${feature}/${name}`).toEqual([]);
  if (viewport) await page.setViewportSize(viewport);
}
