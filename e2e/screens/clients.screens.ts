import { expect } from '@playwright/test';

import { defineScreen } from '@/e2e/support/defineScreen';
import { fillField, openTab, tapButton, tapControl } from '@/e2e/support/preview';

async function openClient(page, name) {
  await openTab(page, 'Clients');
  await tapButton(page, new RegExp(`^${name}[^·]*, (Next|Now|Nothing)`));
}

async function openNewClient(page) {
  await openTab(page, 'Clients');
  await tapButton(page, 'New client');
}

async function importContact(page, name) {
  await openNewClient(page);
  await tapButton(page, 'Import from contacts');
  await tapButton(page, name);
}

async function openClientPicker(page) {
  await tapButton(page, 'Add event');
  await tapButton(page, 'One-time event');
  await page.getByTestId('sheet-backdrop').waitFor({ state: 'detached' });
  await tapButton(page, 'Clients, None');
  await expect(page.getByRole('textbox', { name: 'Search or add a client' })).toBeInViewport();
}

defineScreen('clients-empty', '', (page) => openTab(page, 'Clients'));

defineScreen('clients-crowded', 'data=crowded', (page) => openTab(page, 'Clients'));

defineScreen('clients-no-match', 'data=sample', async (page) => {
  await openTab(page, 'Clients');
  await fillField(page, 'Search clients', 'Quentin');
});

defineScreen('client-detail', 'data=sample', (page) => openClient(page, 'Maya'));

defineScreen('client-detail-empty', 'data=sample', (page) => openClient(page, 'Sam'));

defineScreen('client-detail-long', 'data=crowded', (page) => openClient(page, 'Alexandria'));

defineScreen('client-editor-delete', 'data=sample', async (page) => {
  await openClient(page, 'Maya');
  await tapButton(page, 'Edit client');
  await tapButton(page, 'Delete client');
});

defineScreen('client-editor-imported', '', (page) => importContact(page, 'Zoë Carter'));

defineScreen('client-editor-numbers', '', (page) => importContact(page, 'Ben Okafor'));

defineScreen('client-editor-denied', 'deny=camera,photos,contacts', async (page) => {
  await openNewClient(page);
  await fillField(page, 'Name', 'Maya Lind');
  await tapButton(page, 'Add photo');
  await tapButton(page, 'Take photo');
});

defineScreen('client-editor-invalid', '', async (page) => {
  await openNewClient(page);
  await tapButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from gallery');
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });
  await tapButton(page, 'Save client');
});

defineScreen('client-picker-empty', '', openClientPicker);

defineScreen('client-picker-crowded', 'data=crowded', async (page) => {
  await openClientPicker(page);
  await tapControl(page, 'checkbox', /^Iris/);
});

defineScreen('client-picker-booking', 'data=sample', async (page) => {
  await tapButton(page, 'Add event');
  // While the sheet slides in, Playwright's retries would scroll the client row.
  await page.getByRole('heading', { name: 'Add event' }).tap({ trial: true });
  await tapButton(page, 'Find or add a client');
  await tapControl(page, 'radio', /^Tess Moor/);
  await expect(page.getByTestId('sheet-backdrop')).toHaveCount(1);
});
defineScreen('client-picker-search', 'data=sample', async (page) => {
  await openClientPicker(page);
  await fillField(page, 'Search or add a client', 'Ma');
});
