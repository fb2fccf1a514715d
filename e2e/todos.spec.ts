import { expect, test } from '@playwright/test';

import { fillField, openPreview, openTab, tapButton, tapControl } from '@/e2e/support/preview';
import { dragFinger, swipeFinger } from '@/e2e/support/touch';

const ROW_PITCH = 62;
/** The list accepts gestures only after it has measured its rows, and taps after a swipe has ended. */
const SETTLE_MS = 1000;
const LONG_LIST = Array.from({ length: 60 }, (_, index) => `Task ${index + 1}`);

async function openTodos(page, texts = ['Milk', 'Eggs', 'Tea']) {
  await openPreview(page);
  await openTab(page, 'To-do');
  await fillField(page, 'New to-do', texts.join('\n'));
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await page.waitForTimeout(SETTLE_MS);
}

async function dragTodo(page, text, verticalDistance, beforeRelease?) {
  const { x, y, width, height } = await page
    .getByLabel(`Reorder ${text}`, { exact: true })
    .boundingBox();
  const from = { x: x + width / 2, y: y + height / 2 };
  await dragFinger(page, from, { x: from.x, y: from.y + verticalDistance }, beforeRelease);
}

/** Returns the texts from top to bottom. Rows are positioned absolutely, so DOM order proves nothing. */
function listTodoTexts(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) =>
      checkboxes
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((checkbox) => checkbox.ariaLabel),
    );
}

function expectTodoTexts(page, expectedTexts) {
  return expect.poll(() => listTodoTexts(page)).toEqual(expectedTexts);
}

test('dragging a handle down moves the to-do', async ({ page }) => {
  await openTodos(page);

  await dragTodo(page, 'Milk', 2 * ROW_PITCH);

  await expectTodoTexts(page, ['Eggs', 'Tea', 'Milk']);
});

test('a dragged order survives a reload', async ({ page }) => {
  await openTodos(page);
  await dragTodo(page, 'Tea', -ROW_PITCH);
  await expect(page.getByText('To-do moved')).toBeVisible();

  await openPreview(page);
  await openTab(page, 'To-do');

  await expectTodoTexts(page, ['Milk', 'Tea', 'Eggs']);
});

test('Undo reverts a drag', async ({ page }) => {
  await openTodos(page);
  await dragTodo(page, 'Milk', 2 * ROW_PITCH);
  await expect(page.getByText('To-do moved')).toBeVisible();

  await tapButton(page, 'Undo');

  await expectTodoTexts(page, ['Milk', 'Eggs', 'Tea']);
});

test('a drag to the bottom edge scrolls past the rows that were mounted at first', async ({
  page,
}) => {
  await openTodos(page, LONG_LIST);

  await dragTodo(page, 'Task 1', 570, () =>
    expect
      .poll(async () => (await listTodoTexts(page)).slice(-2), { timeout: 60_000 })
      .toEqual(['Task 60', 'Task 1']),
  );

  await expect(page.getByText('To-do moved')).toBeVisible();
  await expectTodoTexts(page, [...LONG_LIST.slice(1), 'Task 1']);
});

test('a swipe reveals Delete', async ({ page }) => {
  await openTodos(page);
  const { y, height } = await page.getByRole('checkbox', { name: 'Eggs' }).boundingBox();
  const rowY = y + height / 2;

  await swipeFinger(page, { x: 310, y: rowY }, { x: 40, y: rowY });
  await page.waitForTimeout(SETTLE_MS);
  await page.getByLabel('Delete').tap();

  await expectTodoTexts(page, ['Milk', 'Tea']);
});

test('the field keeps the focus for the next to-do', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'To-do');
  await tapControl(page, 'textbox', 'New to-do');

  await page.keyboard.type('Milk\nEggs\n');

  await expectTodoTexts(page, ['Eggs', 'Milk']);
});
