import { expect } from '@playwright/test';

import { openMenuSection, tapButton } from './preview';

export async function openNewLocation(page) {
  await openMenuSection(page, 'Locations');
  await tapButton(page, 'New location');
}

/** Waits until the topmost map has drawn its tiles and labels. */
export async function waitForMap(page) {
  await page.waitForTimeout(300);
  await expect(page.getByTestId('map').last()).toHaveAttribute('aria-busy', 'false', {
    timeout: 40_000,
  });
}

export async function openPinDropMap(page) {
  await openNewLocation(page);
  await tapButton(page, 'Drop a pin');
  await waitForMap(page);
}
