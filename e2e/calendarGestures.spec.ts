import { expect, test } from '@playwright/test';

import { NOMINAL_HOUR_HEIGHT } from '@/constants/layout';

import { getSlotPoint, openPreview, tapControl } from './support/preview';
import { dragFinger, pinchFingers, swipeFinger } from './support/touch';

const LEFT = { x: 90, y: 420 };
const CENTER = { x: 210, y: 420 };
const RIGHT = { x: 330, y: 420 };
const LUNCH_LABEL = 'Lunch, Wed 10 Mar · 12:30 – 13:30';

function getPeriodButton(page) {
  return page.getByRole('button', { name: /^Go to date/ });
}

function getScrollOffset(page) {
  return page.getByTestId('time-grid-scroll').evaluate((element) => element.scrollTop);
}

function getLunchPoint(page) {
  return getSlotPoint(page, '2027-03-10', '12:30');
}

test.beforeEach(({ page }) => openPreview(page, 'data=sample'));

for (const [view, expectedPeriod] of Object.entries({
  Day: '11 March',
  Week: '15 – 21 Mar',
  Month: 'April',
  Year: '2028',
})) {
  test(`swipes to the next period in ${view} view`, async ({ page }) => {
    await tapControl(page, 'radio', view);

    await swipeFinger(page, RIGHT, LEFT);

    await expect(getPeriodButton(page)).toContainText(expectedPeriod);
  });
}

test('swipes back through more periods than the carousel has items', async ({ page }) => {
  for (const expectedPeriod of ['1 – 7 Mar', '22 – 28 Feb', '15 – 21 Feb', '8 – 14 Feb']) {
    await swipeFinger(page, LEFT, RIGHT);
    await expect(getPeriodButton(page)).toContainText(expectedPeriod);
  }

  await expect(page.getByRole('button', { name: 'Monday 8 February' })).toBeInViewport({
    ratio: 0.9,
  });
});

test('moves one period on a fast swipe across the whole page', async ({ page }) => {
  await swipeFinger(page, { x: 385, y: 420 }, { x: 5, y: 420 });

  await expect(page.getByRole('button', { name: 'Monday 15 March' })).toBeInViewport({
    ratio: 0.9,
  });
  await page.waitForTimeout(600);
  await expect(getPeriodButton(page)).toContainText('15 – 21 Mar');
});

test('keeps the scroll offset across pages', async ({ page }) => {
  const expectedOffset = await getScrollOffset(page);

  await swipeFinger(page, RIGHT, LEFT);

  await expect(getPeriodButton(page)).toContainText('15 – 21 Mar');
  expect(await getScrollOffset(page)).toBe(expectedOffset);
});

for (const [view, fromDistance, toDistance, expectedView] of [
  ['Year', 60, 240, 'Month'],
  ['Month', 60, 240, 'Week'],
  ['Week', 60, 240, 'Day'],
  ['Day', 240, 60, 'Week'],
  ['Week', 240, 60, 'Month'],
  ['Month', 240, 60, 'Year'],
]) {
  test(`pinches from ${view} view to ${expectedView} view`, async ({ page }) => {
    await tapControl(page, 'radio', view);

    await pinchFingers(page, CENTER, fromDistance, toDistance);

    await expect(page.getByRole('radio', { name: expectedView })).toBeChecked();
  });
}

test('drags an event to another day and time without paging or scrolling', async ({ page }) => {
  const expectedOffset = await getScrollOffset(page);

  await dragFinger(
    page,
    await getLunchPoint(page),
    await getSlotPoint(page, '2027-03-14', '15:15'),
  );

  await expect(page.getByLabel('Lunch, Sun 14 Mar · 15:15 – 16:15')).toBeInViewport();
  expect(await getScrollOffset(page)).toBe(expectedOffset);
});

test('shows the time and the overlap outline during a drag', async ({ page }) => {
  await dragFinger(
    page,
    await getLunchPoint(page),
    await getSlotPoint(page, '2027-03-10', '14:30'),
    async () => {
      await expect(page.getByTestId('drag-preview')).toContainText('14:30 – 15:30');
      await expect(page.getByTestId('overlap-outline')).toBeVisible();
    },
  );
});

test('resizes an event by its bottom edge', async ({ page }) => {
  const { x, y, width, height } = await page.getByLabel(LUNCH_LABEL).boundingBox();
  const edge = { x: x + width / 2, y: y + height - 8 };

  await dragFinger(page, edge, { x: edge.x, y: edge.y + NOMINAL_HOUR_HEIGHT });

  await expect(page.getByLabel('Lunch, Wed 10 Mar · 12:30 – 14:30')).toBeVisible();
});

test('scrolls while an event is held at the bottom edge', async ({ page }) => {
  const initialOffset = await getScrollOffset(page);
  const lunchPoint = await getLunchPoint(page);

  await dragFinger(page, lunchPoint, { x: lunchPoint.x, y: 775 }, () =>
    expect.poll(() => getScrollOffset(page)).toBeGreaterThan(initialOffset + 100),
  );
});

test('scrolls instead of dragging on a swipe that starts on an event', async ({ page }) => {
  const initialOffset = await getScrollOffset(page);
  const lunchPoint = await getLunchPoint(page);

  await swipeFinger(page, lunchPoint, { x: lunchPoint.x, y: lunchPoint.y - 200 });

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(initialOffset + 100);
  await expect(page.getByLabel(LUNCH_LABEL)).toBeAttached();
});
