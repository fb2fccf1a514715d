import { expect, test } from '@playwright/test';

import { openPreview } from './preview';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const SETTLE_MS = 500;

/** Declares one state of one screen: the preview's `query`, then the touches that reach it. */
export function defineScreen(name, query, reachState = async (_page) => {}) {
  test(name, async ({ page }) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await openPreview(page, query);
    await reachState(page);

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `screenshots/${name}.${viewport.width}.${colorScheme}.png` });
      }
    }
    expect(pageErrors).toEqual([]);
  });
}
