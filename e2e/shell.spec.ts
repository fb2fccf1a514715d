import { expect, test } from '@playwright/test';

import { openPreview, tapButton, tapControl } from './support/preview';

test('moves a sheet up when the space for it shrinks below its height', async ({ page }) => {
  await openPreview(page, 'data=sample');
  await tapButton(page, 'Add event');
  const heading = page.getByRole('heading', { name: 'Add event' });
  await heading.tap();

  await page.setViewportSize({ width: 390, height: 360 });

  await expect.poll(async () => (await heading.boundingBox()).y).toBeLessThan(60);
});

test('scrolls a list to its top on a tap on the active tab', async ({ page }) => {
  await openPreview(page, 'data=large');
  await tapControl(page, 'tab', 'Clients');
  const searchField = page.getByLabel('Search clients');
  await searchField.hover();
  await page.mouse.wheel(0, 1000);
  await expect(searchField).not.toBeInViewport();

  await tapControl(page, 'tab', 'Clients');

  await expect(searchField).toBeInViewport();
});
