import { expect, test } from '@playwright/test';

import { listAccessibilityViolations } from './accessibility';
import { emulateFontScale } from './emulateFontScale';
import { openPreview } from './preview';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const LARGE_VIEWPORT = { width: 430, height: 932 };
const COLOR_SCHEMES = ['light', 'dark'];
const SETTLE_MS = 500;

async function setAppearance(page, viewport, colorScheme) {
  const isResizing = page.viewportSize().width !== viewport.width;
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  // After a resize the calendar lays out again, and only then does an open sheet slide into position.
  await page.waitForTimeout(isResizing ? 3 * SETTLE_MS : SETTLE_MS);
}

async function captureScreenshots(page, name) {
  const captureVariant = (variant) =>
    page.screenshot({ path: `screenshots/${name}.${variant}.png` });
  for (const viewport of [REGULAR_VIEWPORT, SMALL_VIEWPORT]) {
    for (const colorScheme of COLOR_SCHEMES) {
      await setAppearance(page, viewport, colorScheme);
      await captureVariant(`${viewport.width}.${colorScheme}`);
    }
  }
  await setAppearance(page, LARGE_VIEWPORT, 'light');
  await captureVariant('430.light');

  await setAppearance(page, REGULAR_VIEWPORT, 'light');
  await emulateFontScale(page, 2);
  await page.waitForTimeout(SETTLE_MS);
  await captureVariant('390.large-text');
}

async function checkAccessibility(page) {
  for (const colorScheme of COLOR_SCHEMES) {
    await setAppearance(page, REGULAR_VIEWPORT, colorScheme);
    // Polling waits out fades and pressed states, which lower the contrast for a moment.
    await expect.poll(() => listAccessibilityViolations(page)).toEqual([]);
  }
}

/**
 * Declares one state of one screen: the preview's `query`, then the touches that reach it. The
 * "screenshots" project captures the state, and the "accessibility" project audits it.
 */
export function defineScreen(name, query, reachState = async (_page) => {}) {
  test(name, async ({ page }, { project }) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await openPreview(page, query);
    await reachState(page);

    if (project.name === 'screenshots') await captureScreenshots(page, name);
    else await checkAccessibility(page);
    expect(pageErrors).toEqual([]);
  });
}
