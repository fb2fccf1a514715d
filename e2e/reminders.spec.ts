import { expect, test } from '@playwright/test';

import { openPreview, tapButton, tapControl } from './support/preview';

test('a reminder fires and opens its event', async ({ page }) => {
  await page.clock.install();
  page.on('dialog', (dialog) => dialog.accept());
  await openPreview(page, 'data=sample&now=2027-03-10T12:10');
  await tapButton(page, /^Lunch, /);
  await tapButton(page, 'Edit');
  await tapButton(page, 'Reminder, None');
  await tapControl(page, 'radio', '15 min before');
  await tapButton(page, 'Save event');
  await expect(page.getByText('Lunch saved')).toBeVisible();
  await expect(page.getByTestId('sheet-backdrop')).toHaveCount(0);
  await page.clock.runFor(1500);

  await page.clock.fastForward('05:00');

  await expect(page.getByRole('heading', { name: 'Lunch' })).toBeVisible();
});
