import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { chooseIcsFile } from './support/icsImport';
import { openMenuSection, openPreview, tapButton } from './support/preview';

test("importing the planner's own export adds nothing", async ({ page }) => {
  await openPreview(page, 'data=sample');
  await openMenuSection(page, 'Settings');
  const download = page.waitForEvent('download');
  await tapButton(page, /^Export calendar/);
  const content = await readFile(await (await download).path());
  await tapButton(page, 'Back');

  await chooseIcsFile(page, 'export.ics', content);

  await expect(page.getByText('Nothing new to add')).toBeVisible();
});
