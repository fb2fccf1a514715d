import { expect, test } from '@playwright/test';

import { openMenuSection, openPreview, tapButton } from './support/preview';
import { dragFinger } from './support/touch';

async function getHandleCenter(page, name) {
  const handle = page.getByRole('button', { name: `Reorder ${name}` });
  await handle.tap({ trial: true });
  const { x, y, width, height } = await handle.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'data=sample');
  await openMenuSection(page, 'Settings');
});

test('dragging a pin changes the order of the main menu', async ({ page }) => {
  const from = await getHandleCenter(page, 'To-do');
  const to = await getHandleCenter(page, 'Trackers');

  await dragFinger(page, from, to);
  await tapButton(page, 'Back');
  await tapButton(page, 'Menu');

  await expect(page.getByRole('link').nth(0)).toHaveAccessibleName('To-do, 4 open');
  await expect(page.getByRole('link').nth(1)).toHaveAccessibleName('Trackers, 1 overdue');
});

test('dragging the slider past its end sets 10 days', async ({ page }) => {
  const slider = page.getByTestId('week-days-slider');
  await slider.tap({ trial: true });
  const { x, y, width, height } = await slider.boundingBox();
  const thumb = { x: x + (width * 6) / 9, y: y + height / 2 };

  await dragFinger(page, thumb, { ...thumb, x: x + width + 25 });

  await expect(page.getByRole('slider', { name: 'Days in week view' })).toHaveAttribute(
    'aria-valuenow',
    '10',
  );
});
