import { expect } from '@playwright/test';

import { NOMINAL_HOUR_HEIGHT } from '@/constants/layout';
import { toMinuteOfDay } from '@/utils/localTime';

const POINTS_PER_MINUTE = NOMINAL_HOUR_HEIGHT / 60;
const SLIDE_ANIMATION_MS = 400;

/** Opens the preview on Wednesday 10 March 2027 at 09:41, unless `query` sets `now`. */
export async function openPreview(page, query = '') {
  await page.goto(`/?${query}&now=2027-03-10T09:41`);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
}

/** `name` is the whole accessibility label, or a RegExp. Taps the first match. */
export function tapControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first().tap();
}

export function tapButton(page, name) {
  return tapControl(page, 'button', name);
}

export function openTab(page, name) {
  return tapControl(page, 'tab', name);
}

export async function openMenuSection(page, name) {
  await tapButton(page, 'Menu');
  await tapControl(page, 'link', new RegExp(`^${name}`));
  await page.waitForTimeout(SLIDE_ANIMATION_MS);
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Scrolls the time grid so that `time` is near its top. */
export function scrollToTime(page, time) {
  return page
    .getByTestId('time-grid-scroll')
    .evaluate(
      (element, top) => (element.scrollTop = top),
      toMinuteOfDay(time) * POINTS_PER_MINUTE - 100,
    );
}

/** Returns the viewport position of a slot at the grid's current scroll offset. */
export async function getSlotPoint(page, date, time) {
  const column = await page.getByTestId(`column-${date}`).boundingBox();
  return {
    x: column.x + column.width / 2,
    y: column.y + (toMinuteOfDay(time) + 15) * POINTS_PER_MINUTE,
  };
}

export async function tapSlot(page, date, time) {
  await page.waitForTimeout(SLIDE_ANIMATION_MS);
  await expect(page.getByTestId('sheet-backdrop')).toHaveCount(0);
  await scrollToTime(page, time);
  const { x, y } = await getSlotPoint(page, date, time);
  await page.touchscreen.tap(x, y);
}
