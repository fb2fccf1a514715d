import { expect, test } from '@playwright/test';

import { openPinDropMap, waitForMap } from './support/locations';
import { fillField, openPreview, tapButton } from './support/preview';

async function goToLyon(page) {
  await openPreview(page);
  await openPinDropMap(page);
  await tapButton(page, 'Go to a town');
  await fillField(page, 'Town name', 'Lyon');
  await tapButton(page, /^Lyon, .*France$/);
  await expect(page.getByTestId('sheet-backdrop')).toHaveCount(0);
  await waitForMap(page);
}

test('a tap on a town saves a pin there', async ({ page }) => {
  await goToLyon(page);

  await page.getByTestId('map').tap();
  await tapButton(page, 'Use this pin');
  await fillField(page, 'Name', 'Studio');
  await tapButton(page, 'Save location');

  await expect(page.getByRole('button', { name: /^Studio, 45\.74\d*, 4\.84\d*$/ })).toBeVisible();
});

test('the map and the town search contact no other host', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await goToLyon(page);

  expect([...origins]).toEqual([baseURL]);
});
