import { screen } from '@testing-library/react-native';

import { openTab, pressButton, toggleSwitch, typeText } from '@/test/support/interactions';
import { renderApp, setAppState } from '@/test/support/renderApp';

const PHOTO_BYTES = new Uint8Array([7, 8, 9]);
const CONTACT = {
  id: 'contact-1',
  name: 'Zoë Carter',
  phones: ['+1 555 0171'],
  photoBytes: PHOTO_BYTES,
  birthday: { day: 24, month: 12, year: null },
};
const HIDDEN = { includeHiddenElements: true };

let services;

beforeEach(async () => {
  services = await renderApp();
  await openTab('Clients');
  await pressButton('New client');
});

async function saveClient() {
  await pressButton('Save client');
  return services.repository.records.clients[0];
}

describe('the client form', () => {
  it('stores the name, phone and note', async () => {
    await typeText('Name', ' Maya Lind ');
    await typeText('Phone', '+1 555 0142');
    await typeText('Note', 'Top bell');

    expect(await saveClient()).toMatchObject({
      name: 'Maya Lind',
      phone: '+1 555 0142',
      note: 'Top bell',
    });
  });

  it('requires a name', async () => {
    await saveClient();

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  it('keeps the typed values when the write fails', async () => {
    services.repository.failWrites = true;
    await typeText('Name', 'Maya Lind');

    await saveClient();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Lind');
  });
});

describe('the client photo', () => {
  const SOURCES = [
    ['camera', 'Take photo'],
    ['gallery', 'Choose from gallery'],
  ];

  async function pickPhoto(actionLabel) {
    await typeText('Name', 'Maya Lind');
    await pressButton(/^(Add|Change) photo$/);
    await pressButton(actionLabel);
  }

  it.each(SOURCES)('is stored from the %s', async (sourceName, actionLabel) => {
    services[sourceName].pickPhoto.mockResolvedValueOnce(PHOTO_BYTES);
    await pickPhoto(actionLabel);

    const { photoUri } = await saveClient();

    expect(await services.mediaFiles.readFile(photoUri)).toEqual(PHOTO_BYTES);
  });

  it.each(SOURCES)(
    'leaves the initials when %s access is denied',
    async (sourceName, actionLabel) => {
      services[sourceName].pickPhoto.mockResolvedValueOnce(PHOTO_BYTES);
      services[sourceName].permission.answer = 'denied';

      await pickPhoto(actionLabel);

      expect(screen.queryByTestId('client-photo', HIDDEN)).toBeNull();
      expect(screen.getByText('ML', HIDDEN)).toBeOnTheScreen();
    },
  );

  it('shows the settings hint until access is granted there', async () => {
    services.camera.permission.answer = 'denied';
    await pickPhoto('Take photo');
    const hint = screen.getByText(/^Allow camera access/);

    services.camera.permission.status = 'granted';
    await setAppState('active');

    expect(hint).not.toBeOnTheScreen();
  });

  it('stays when a later pick is cancelled', async () => {
    services.camera.pickPhoto.mockResolvedValueOnce(PHOTO_BYTES);
    await pickPhoto('Take photo');

    await pickPhoto('Take photo');

    expect(screen.getByTestId('client-photo', HIDDEN)).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    services.camera.pickPhoto.mockResolvedValueOnce(PHOTO_BYTES);
    await pickPhoto('Take photo');

    await pressButton('Change photo');
    await pressButton('Remove photo');

    expect(await saveClient()).toMatchObject({ photoUri: null });
  });

  it('reports an unreadable image', async () => {
    services.gallery.pickPhoto.mockRejectedValueOnce(new Error('Decoding failed'));

    await pickPhoto('Choose from gallery');

    expect(screen.getByText(/^Couldn't add that photo/)).toBeOnTheScreen();
  });
});

describe('the contact import', () => {
  function importContact(contact = CONTACT) {
    services.contactPicker.pickContact.mockResolvedValueOnce(contact);
    return pressButton('Import from contacts');
  }

  it('asks for no permission before its first use', () => {
    expect(services.contactPicker.permission.requestAccess).not.toHaveBeenCalled();
  });

  it('brings the name, phone and photo', async () => {
    await importContact();

    expect(await saveClient()).toMatchObject({
      name: 'Zoë Carter',
      phone: '+1 555 0171',
      photoUri: expect.stringMatching(/\.jpg$/),
      deviceContactId: 'contact-1',
    });
  });

  it('asks which of several numbers to use', async () => {
    await importContact({ ...CONTACT, phones: ['555 0171', '555 0182'] });

    await pressButton('555 0182');

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555 0182');
  });

  it('adds the offered birthday, linked to the client', async () => {
    await importContact();

    const { id } = await saveClient();

    expect(services.repository.records.birthdays).toMatchObject([
      { name: 'Zoë Carter', day: 24, month: 12, year: null, clientId: id },
    ]);
  });

  it('adds no birthday when the offer is declined', async () => {
    await importContact();

    await toggleSwitch('Add to Birthdays, 24 December');
    await saveClient();

    expect(services.repository.records.birthdays).toEqual([]);
  });

  it('leads to the existing client for a contact imported before', async () => {
    await importContact();
    await saveClient();
    await pressButton('New client');

    await importContact();
    await pressButton('Open client');

    expect(screen.getByRole('heading', { name: 'Zoë Carter' })).toBeOnTheScreen();
  });

  it('counts as an unsaved change', async () => {
    await importContact();

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the typed name on cancellation', async () => {
    await typeText('Name', 'Maya');

    await importContact(null);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya');
  });

  it('is hidden once access is denied', async () => {
    services.contactPicker.permission.answer = 'denied';

    await importContact();

    expect(screen.queryByRole('button', { name: 'Import from contacts' })).toBeNull();
  });

  it('reports an unreadable contact', async () => {
    services.contactPicker.pickContact.mockRejectedValueOnce(new Error('Contact not found'));

    await pressButton('Import from contacts');

    expect(screen.getByText(/^Couldn't import that contact/)).toBeOnTheScreen();
  });
});
