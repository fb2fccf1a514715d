import { defineScreen } from '@/e2e/support/defineScreen';
import { openMenuSection, tapButton, tapControl } from '@/e2e/support/preview';

function openSettings(page) {
  return openMenuSection(page, 'Settings');
}

defineScreen('menu-empty', '', (page) => tapButton(page, 'Menu'));
defineScreen('menu-sample', 'data=sample', (page) => tapButton(page, 'Menu'));
defineScreen('settings-empty', '', openSettings);
defineScreen('settings-sample', 'data=sample', openSettings);

defineScreen('settings-end', 'data=sample', async (page) => {
  await openSettings(page);
  await page.getByRole('button', { name: 'About Dittoday' }).scrollIntoViewIfNeeded();
});

defineScreen('settings-highlight', 'data=sample', async (page) => {
  await openSettings(page);
  await tapButton(page, /^Selection/);
});

defineScreen('settings-pin-limit', 'data=sample', async (page) => {
  await openSettings(page);
  await tapButton(page, 'Choose pins');
  for (const name of ['Calendar', 'Agenda', 'Templates', 'Weekly events', 'Clients']) {
    await tapControl(page, 'checkbox', name);
  }
});
