import { expect, test } from '@playwright/test';

import {
  fillField,
  getSlotPoint,
  openMenuSection,
  openPreview,
  scrollToTime,
  tapButton,
  tapControl,
  tapSlot,
} from './support/preview';
import { swipeFinger } from './support/touch';

test('plans from a template and a copy, and keeps both after a reload', async ({ page }) => {
  await openPreview(page);
  await openMenuSection(page, 'Templates');
  await tapButton(page, 'New template');
  await fillField(page, 'Name', 'Gym');
  await tapControl(page, 'radio', '1 h 30 min');
  await tapButton(page, 'Save template');
  await expect(page.getByText('1 template')).toBeVisible();
  await tapButton(page, 'Back');
  await tapSlot(page, '2027-03-09', '18:00');
  await tapButton(page, /^Gym/);
  await tapControl(page, 'switch', 'Copy mode');
  await tapButton(page, /^Gym, Tue/);
  await tapSlot(page, '2027-03-11', '18:00');
  await tapButton(page, 'Done');

  await page.reload();

  await expect(page.getByLabel('Gym, Tue 9 Mar · 18:00 – 19:30')).toBeVisible();
  await expect(page.getByLabel('Gym, Thu 11 Mar · 18:00 – 19:30')).toBeVisible();
});

test('adds a copy on a tap on top of another event', async ({ page }) => {
  await openPreview(page, 'data=sample');
  await tapControl(page, 'switch', 'Copy mode');
  await tapButton(page, /^Lunch/);

  await tapSlot(page, '2027-03-13', '13:00');

  await expect(
    page.getByLabel('Lunch, Sat 13 Mar · 13:00 – 14:00, overlaps another event'),
  ).toBeVisible();
});

test('keeps a new block at its slot after a scroll', async ({ page }) => {
  await openPreview(page, 'data=sample');
  await tapSlot(page, '2027-03-14', '13:00');
  await tapButton(page, /^Gym, 1 h/);

  await scrollToTime(page, '10:00');
  await page.waitForTimeout(1500);

  const slotPoint = await getSlotPoint(page, '2027-03-14', '13:00');
  const block = await page.getByLabel(/^Gym, Sun 14 Mar/).boundingBox();
  expect(Math.abs(slotPoint.y - block.y)).toBeLessThan(20);
});

test('dismisses a sheet on a downward swipe', async ({ page }) => {
  await openPreview(page);
  await tapButton(page, 'Add event');
  const heading = page.getByRole('heading', { name: 'Add event' });
  await heading.tap();
  const { y } = await heading.boundingBox();

  await swipeFinger(page, { x: 195, y: y - 12 }, { x: 195, y: 835 });

  await expect(heading).toBeHidden();
});

test('reveals the actions of a row on a swipe', async ({ page }) => {
  await openPreview(page, 'data=sample');
  await openMenuSection(page, 'Templates');
  const row = page.getByRole('button', { name: /^Gym/ });
  await row.tap({ trial: true });
  const y = (await row.boundingBox()).y + 30;

  await swipeFinger(page, { x: 300, y }, { x: 60, y });
  await expect.poll(async () => (await row.boundingBox()).x).toBeLessThan(-100);
  // Chromium swallows a tap that interrupts the swipe's fling.
  await page.waitForTimeout(1500);
  await page.getByLabel('Delete', { exact: true }).first().tap();

  await expect(page.getByText('Delete Gym?')).toBeVisible();
});
