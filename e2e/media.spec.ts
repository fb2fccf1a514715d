import { expect, test } from '@playwright/test';

import { fillField, openPreview, openTab, tapButton } from '@/e2e/support/preview';

test('a client photo is downscaled and survives a reload', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Clients');
  await tapButton(page, 'New client');
  await fillField(page, 'Name', 'Maya Lind');
  await tapButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles('assets/images/icon.png');
  await page.getByText('Change photo').waitFor();
  await tapButton(page, 'Save client');
  await page.getByText('Save client').waitFor({ state: 'detached' });

  await page.reload();
  await openTab(page, 'Clients');

  await expect(page.getByAltText('Maya Lind')).toHaveJSProperty('naturalWidth', 512);
});

test('a voice note saved while recording plays after a reload', async ({ page }) => {
  await openPreview(page);
  await tapButton(page, 'Add event');
  await tapButton(page, 'One-time event');
  await fillField(page, 'Title', 'Dentist');
  await tapButton(page, 'Record voice note');
  await page.getByText(/0:0[4-9] \/ 5:00/).waitFor();
  await tapButton(page, 'Save event');
  await page.getByText('Save event').waitFor({ state: 'detached' });

  await page.reload();
  await tapButton(page, /^Dentist/);
  await tapButton(page, 'Play voice note');

  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
});
