import { expect, test } from '@playwright/test';

import { openMenuSection, openPreview, openTab, tapButton, tapControl } from './support/preview';
import { swipeFinger } from './support/touch';

function getMayHeadings(page) {
  return page.getByRole('heading', { name: / May$/ });
}

async function swipeToMay(page) {
  await expect(async () => {
    await swipeFinger(page, { x: 200, y: 700 }, { x: 200, y: 150 });
    expect(await getMayHeadings(page).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
}

/** Chromium ignores a tap that interrupts a fling. */
async function waitForScrollEnd(page) {
  const getScrollTop = () => page.getByTestId('agenda-list').evaluate((list) => list.scrollTop);
  await expect(async () => {
    const previousScrollTop = await getScrollTop();
    await page.waitForTimeout(500);
    expect(await getScrollTop()).toBe(previousScrollTop);
  }).toPass();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'data=sample');
  await openTab(page, 'Agenda');
});

test('swiping up loads the days after the first page', async ({ page }) => {
  await swipeToMay(page);

  await expect(page.getByText('Nothing planned after this')).toHaveCount(0);
});

test('a scrolled Agenda follows a setting that changes while it is covered', async ({ page }) => {
  await swipeToMay(page);

  await waitForScrollEnd(page);
  await openMenuSection(page, 'Settings');
  await tapControl(page, 'radio', '12 h');
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: /8:30 AM/ }).first()).toBeVisible();
});
