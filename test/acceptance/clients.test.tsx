import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/createFakeServices';
import { listBlockLabels, pressSlot } from '@/test/support/calendar';
import {
  openMenuSection,
  openTab,
  pressButton,
  pressCheckbox,
  typeText,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

describe('check 10: a denied microphone', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    services.voiceRecorder.permission.status = 'denied';
    await renderApp({ services });
    await pressSlot('2027-03-09', '18:00');
    await pressButton('One-time event');
  });

  it('hides the record button', () => {
    expect(screen.queryByRole('button', { name: 'Record voice note' })).toBeNull();
  });

  it('shows a hint that opens the system settings', async () => {
    await pressButton('Open settings');

    expect(screen.getByText(/^Allow microphone access in Settings/)).toBeOnTheScreen();
    expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('still saves a text comment', async () => {
    await typeText('Title', 'Dentist');
    await typeText('Comment', 'Bring the X-rays');
    await pressButton('Save event');

    expect(services.repository.records.events).toMatchObject([
      { title: 'Dentist', comment: 'Bring the X-rays', voiceNoteUri: null },
    ]);
  });
});

describe('check 11: deleting a client with a photo who is linked through a template', () => {
  let repository;

  beforeEach(async () => {
    const services = await renderApp();
    repository = services.repository;
    services.gallery.pickPhoto.mockResolvedValue(new Uint8Array([1]));
    await openTab('Clients');
    await pressButton('New client');
    await typeText('Name', 'Maya Lind');
    await pressButton('Add photo');
    await pressButton('Choose from gallery');
    await pressButton('Save client');

    await openMenuSection('Templates');
    await pressButton('New template');
    await typeText('Name', 'Maths');
    await pressButton('Clients, None');
    await pressCheckbox('Maya Lind');
    await pressButton('Done');
    await pressButton('Save template');
    await pressButton('Back');
    await openTab('Calendar');
    await pressSlot('2027-03-11', '18:00');
    await pressButton(/^Maths/);

    await openTab('Clients');
    await pressButton(/^Maya Lind/);
    await pressButton('Edit client');
    await pressButton('Delete client');
  });

  it('asks first, with the count "1 event"', () => {
    expect(
      screen.getByText('1 event stays in your calendar without this client.'),
    ).toBeOnTheScreen();
    expect(repository.records.clients).toMatchObject([
      { photoUri: expect.stringMatching(/\.jpg$/) },
    ]);
  });

  it('leaves the event in the calendar without the client', async () => {
    await pressButton('Delete client');
    await openTab('Calendar');

    expect(listBlockLabels('2027-03-11')).toEqual(['Maths, Thu 11 Mar · 18:00 – 19:00']);
  });

  it('stores no reference to the client', async () => {
    await pressButton('Delete client');

    expect(repository.records).toMatchObject({
      clients: [],
      events: [{ clientIds: [] }],
      templates: [{ clientIds: [] }],
    });
  });
});
