import type { DeviceContact } from '@/types/mediaServices.types';

import { drawPortrait } from './browserPhotos';

async function createSampleContacts(): Promise<DeviceContact[]> {
  return [
    {
      id: 'contact-zoe',
      name: 'Zoë Carter',
      phones: ['+1 555 0171'],
      photoBytes: await drawPortrait(),
      birthday: { day: 24, month: 12, year: null },
    },
    {
      id: 'contact-ben',
      name: 'Ben Okafor',
      phones: ['+1 555 0182', '+1 555 0193'],
      photoBytes: null,
      birthday: null,
    },
  ];
}

/** An HTML dialog with sample contacts replaces the system's contact picker. */
export async function pickBrowserContact(): Promise<DeviceContact | null> {
  const contacts = await createSampleContacts();
  const dialog = document.createElement('dialog');
  dialog.style.cssText = 'border: 0; border-radius: 16px; font: 15px system-ui';
  dialog.append('On a phone, this is the system’s contact picker.');
  for (const { id, name } of [...contacts, { id: '', name: 'Cancel' }]) {
    const button = document.createElement('button');
    button.textContent = name;
    button.style.cssText = 'display: block; width: 100%; height: 44px; margin-top: 8px';
    button.addEventListener('click', () => dialog.close(id));
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();
  await new Promise((resolve) => dialog.addEventListener('close', resolve));
  dialog.remove();
  return contacts.find(({ id }) => id === dialog.returnValue) ?? null;
}
