import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { openPreview, openTab, tapButton } from './support/preview';

test("shares last month's statement as a CSV file", async ({ page }) => {
  await openPreview(page, 'data=sample');
  await openTab(page, 'Clients');
  await tapButton(page, /^Maya Lind, /);
  await tapButton(page, 'Share');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, /^As a CSV file/),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('Total,,,,,720,,,480.00,USD');
});
