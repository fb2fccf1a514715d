import { act, screen } from '@testing-library/react-native';

import { createPhotonSearch } from '@/services/places/photonSearch.service';
import { pressButton, typeText } from '@/test/support/interactions';
import { fireFieldEvent, getPinCoordinates, openNewLocation } from '@/test/support/locations';
import { advanceTime, renderApp } from '@/test/support/renderApp';

const UNREADABLE_MESSAGE = "Couldn't read coordinates";
const UNAVAILABLE_MESSAGE = 'Search unavailable, paste coordinates or drop a pin';

let services;

beforeEach(async () => {
  services = await renderApp();
  await openNewLocation();
});

function listFieldValues() {
  return ['Name', 'Coordinates', 'Address or room'].map(
    (label) => screen.getByLabelText(label).props.value,
  );
}

describe('saving', () => {
  it('accepts a room without coordinates', async () => {
    await typeText('Name', 'Seminar');
    await typeText('Address or room', 'Room B204');
    await pressButton('Save location');

    expect(services.repository.records.locations).toMatchObject([
      { name: 'Seminar', address: 'Room B204', lat: null, lng: null },
    ]);
  });

  it('asks for an address or coordinates', async () => {
    await pressButton('Save location');

    expect(screen.getByText('Enter an address or add coordinates')).toBeOnTheScreen();
  });

  it('stops asking once there are coordinates', async () => {
    await pressButton('Save location');
    await typeText('Coordinates', '1, 2');

    expect(screen.queryByText('Enter an address or add coordinates')).toBeNull();
  });

  it('refuses unreadable coordinates beside a valid address', async () => {
    await typeText('Name', 'Seminar');
    await typeText('Address or room', 'Room B204');
    await typeText('Coordinates', '5');
    await pressButton('Save location');

    expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('keeps the form when the write fails', async () => {
    services.repository.failWrites = true;
    await typeText('Name', 'Pool');
    await typeText('Coordinates', '1, 2');
    await pressButton('Save location');

    expect(listFieldValues()).toEqual(['Pool', '1, 2', '']);
  });
});

describe('pasting', () => {
  function pasteClipboard(text) {
    services.readClipboardText.mockResolvedValue(text);
    return pressButton('Paste');
  }

  it('shows a link on the map before saving', async () => {
    await typeText('Coordinates', 'https://maps.google.com/?q=53.4794,-2.2453');

    expect(getPinCoordinates()).toEqual({ lat: 53.4794, lng: -2.2453 });
  });

  it('replaces a link with its coordinates when the field loses focus', async () => {
    await typeText('Coordinates', 'geo:27.7154,85.3123');
    await fireFieldEvent('Coordinates', 'blur');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('27.7154, 85.3123');
  });

  it('reports unreadable text at once', async () => {
    await typeText('Coordinates', 'Flat 12, 45 Mill Road');

    expect(screen.getByText(UNREADABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('reports nothing while the user types', async () => {
    await typeText('Coordinates', '5');

    expect(screen.queryByText(UNREADABLE_MESSAGE)).toBeNull();
  });

  it('takes the name from a link', async () => {
    await pasteClipboard('https://www.google.com/maps/place/Linden+Studio/@52.5,13.4,15z');

    expect(listFieldValues()).toEqual(['Linden Studio', '52.5, 13.4', '']);
  });

  it('explains a short link', async () => {
    await pasteClipboard('https://maps.app.goo.gl/Ab12');

    expect(screen.getByText(/^Short links hold no coordinates/)).toBeOnTheScreen();
  });

  it('keeps the pin when the clipboard is unreadable', async () => {
    await pasteClipboard('1, 2');
    await pasteClipboard('Buy milk');

    expect(getPinCoordinates()).toEqual({ lat: 1, lng: 2 });
  });

  it('refuses more than 10,000 characters', async () => {
    await typeText('Coordinates', '1, 2'.padEnd(10_001));

    expect(screen.getByText("That's too long. Paste at most 10,000 characters")).toBeOnTheScreen();
  });

  it('says what to do when the clipboard is empty', async () => {
    await pasteClipboard('');

    expect(screen.getByText('Copy a map link or coordinates first')).toBeOnTheScreen();
  });
});

describe('searching a geocoder', () => {
  beforeEach(() => pressButton('Search'));

  async function submitSearch(query) {
    await typeText('Name or address', query);
    await fireFieldEvent('Name or address', 'submitEditing');
  }

  it('sends nothing before the query is submitted', async () => {
    await typeText('Name or address', 'Linden');

    expect(services.placeSearch.search).not.toHaveBeenCalled();
  });

  it('fills the form from a result', async () => {
    await submitSearch('Linden');
    await pressButton(/^Linden Studio/);

    expect(listFieldValues()).toEqual([
      'Linden Studio',
      '52.5171, 13.3947',
      '12 Linden Street, Berlin, Germany',
    ]);
  });

  it('keeps a name that the user wrote', async () => {
    await pressButton('Close');
    await typeText('Name', 'Dance class');
    await pressButton('Search');
    await submitSearch('Linden');
    await pressButton(/^Linden Studio/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dance class');
  });

  it('replaces an earlier result with the query as the address', async () => {
    await submitSearch('Linden');
    await pressButton(/^Linden Studio/);
    await pressButton('Search');
    await submitSearch('4 Mill Road');
    await pressButton(/^Use this as the address/);

    expect(listFieldValues()).toEqual(['4 Mill Road', '', '4 Mill Road']);
  });

  it('says when nothing is found', async () => {
    services.placeSearch.search.mockResolvedValue([]);
    await submitSearch('Nowhere');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  it('can try again after a failure', async () => {
    services.placeSearch.search.mockRejectedValueOnce(new Error('Status 429'));
    await submitSearch('Linden');
    await pressButton('Try again');

    expect(screen.getByText('Linden Studio')).toBeOnTheScreen();
  });

  it('gives up after 8 seconds', async () => {
    globalThis.fetch = (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    services.placeSearch.search.mockImplementation(createPhotonSearch('http://127.0.0.1').search);
    await submitSearch('Linden');

    await advanceTime(7999);
    expect(screen.getByText('Searching…')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it('ignores a reply that arrives after a newer one', async () => {
    let resolveFirstSearch;
    services.placeSearch.search.mockReturnValueOnce(
      new Promise((resolve) => (resolveFirstSearch = resolve)),
    );
    await submitSearch('Old');
    await submitSearch('Linden');

    await act(async () => resolveFirstSearch([]));

    expect(screen.getByText('Linden Studio')).toBeOnTheScreen();
  });

  it('enables the field when the connection returns', async () => {
    await act(async () => services.connectivity.setOnline(false));
    await act(async () => services.connectivity.setOnline(true));

    expect(screen.getByLabelText('Name or address')).toBeEnabled();
  });
});

it('searches the town list while the user types', async () => {
  services.placeSearch = services.townSearch;
  await pressButton('Search');
  await typeText('Town or address', 'Ly');
  await pressButton(/^Lyon/);

  expect(listFieldValues()).toEqual(['Lyon', '45.748, 4.847', 'Lyon, Rhône-Alpes, France']);
});
