import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { chooseBackupFile, confirmImport, openSettingsRow } from './support/backup';
import { openPreview, tapButton } from './support/preview';

test('an exported file brings an erased planner back', async ({ page }) => {
  await openPreview(page, 'data=sample');
  await openSettingsRow(page, /^Export backup/);
  const download = page.waitForEvent('download');
  await tapButton(page, 'Create backup');
  const content = readFileSync(await (await download).path());
  await tapButton(page, 'Done');
  await tapButton(page, 'Erase all data');
  await tapButton(page, 'Erase everything');
  await expect(page.getByText('All data erased')).toBeVisible();

  await tapButton(page, 'Import backup');
  await chooseBackupFile(page, content);
  await confirmImport(page);
  await tapButton(page, 'Open calendar');
  await page.reload();

  await expect(page.getByRole('button', { name: /^Gym, / }).first()).toBeAttached();
});
