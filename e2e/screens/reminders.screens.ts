import { expect } from '@playwright/test';

import { defineScreen } from '@/e2e/support/defineScreen';
import { fillField, openMenuSection, tapButton, tapControl } from '@/e2e/support/preview';

async function openReminderPresets(page) {
  await tapButton(page, 'Add event');
  await tapButton(page, 'One-time event');
  await expect(page.getByTestId('sheet-backdrop')).toHaveCount(0);
  await tapButton(page, 'Reminder, None');
}

defineScreen('reminder-presets', '', openReminderPresets);

defineScreen('reminder-custom-invalid', '', async (page) => {
  await openReminderPresets(page);
  await tapControl(page, 'radio', 'Custom…');
  await expect(page.getByTestId('sheet-backdrop')).toHaveCount(1);
  await fillField(page, 'How long before', '5');
  await tapControl(page, 'radio', 'Weeks');
  await tapButton(page, 'Set reminder');
});

defineScreen('reminder-denied', 'deny=notifications', async (page) => {
  await openReminderPresets(page);
  await tapControl(page, 'radio', '15 min before');
  await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
});

defineScreen('reminder-settings-denied', 'deny=notifications', async (page) => {
  await openMenuSection(page, 'Settings');
  await tapControl(page, 'switch', /^Tracker reminders/);
  await page.getByText(/Your phone holds/).scrollIntoViewIfNeeded();
});
