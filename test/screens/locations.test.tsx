import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createEventFixture, createLocationFixture } from '@/dev/data/recordFixtures';
import {
  longPressButton,
  openMenuSection,
  pressButton,
  pressRadio,
  typeText,
} from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const records = {
  locations: [
    createLocationFixture({ id: 'gym', name: 'City Gym' }),
    createLocationFixture({
      id: 'hall',
      name: 'Hall',
      lat: null,
      lng: null,
      address: '4 Mill Road',
    }),
  ],
  events: [createEventFixture({ title: 'Workout', start: '2027-03-10T10:00', locationId: 'gym' })],
};

describe('the library', () => {
  it('prompts for the first location', async () => {
    await renderApp();
    await openMenuSection('Locations');

    expect(screen.getByText('Save your first location')).toBeOnTheScreen();
  });

  it('filters by address', async () => {
    await renderApp({ records });
    await openMenuSection('Locations');
    await typeText('Search locations', 'mill');

    expect(screen.getByRole('button', { name: /^Navigate to/ })).toHaveAccessibleName(
      'Navigate to Hall',
    );
  });
});

describe('deleting', () => {
  let repository;

  beforeEach(async () => {
    ({ repository } = await renderApp({ records }));
    await openMenuSection('Locations');
    await longPressButton(/^City Gym/);
    await pressButton('Delete');
  });

  it('counts the affected events', () => {
    expect(
      screen.getByText('It will be removed from 1 event. Nothing else is deleted.'),
    ).toBeOnTheScreen();
  });

  it('keeps the event without the location', async () => {
    await pressButton('Delete location');

    expect(repository.records).toMatchObject({
      locations: [{ id: 'hall' }],
      events: [{ locationId: null }],
    });
  });

  it('changes nothing on Cancel', async () => {
    await pressButton('Cancel');

    expect(repository.writeCount).toBe(0);
  });
});

describe('the picker', () => {
  beforeEach(async () => {
    await renderApp({ records });
    await pressButton(/^Workout/);
    await pressButton('Edit');
    await pressButton('Location, City Gym');
  });

  async function createPool() {
    await typeText('Search locations', 'Pool');
    await pressButton('New location');
    await typeText('Coordinates', '1, 2');
    await pressButton('Save location');
  }

  it('checks the current location', () => {
    expect(screen.getByRole('radio', { name: /^City Gym/ })).toBeChecked();
  });

  it('clears the location', async () => {
    await pressButton('No location');

    expect(screen.getByRole('button', { name: 'Location, None' })).toBeOnTheScreen();
  });

  it('selects a location created from the search text', async () => {
    await createPool();

    expect(screen.getByRole('button', { name: 'Location, Pool' })).toBeOnTheScreen();
  });

  it('selects a typed room in one tap', async () => {
    await typeText('Search locations', 'Room B204');
    await pressButton(/^Use this as the location/);

    expect(screen.getByRole('button', { name: 'Location, Room B204' })).toBeOnTheScreen();
  });

  it('selects the place of a pasted link in one tap', async () => {
    await typeText('Search locations', 'https://maps.apple.com/?ll=1.5,2.5&q=Pool');
    await pressButton(/^Use this as the location/);

    expect(screen.getByRole('button', { name: 'Location, Pool' })).toBeOnTheScreen();
  });

  it('refuses a link without coordinates', async () => {
    await typeText('Search locations', 'https://maps.app.goo.gl/Ab12');

    expect(screen.getByText("Couldn't read coordinates")).toBeOnTheScreen();
  });

  it('does not offer to save a name twice', async () => {
    await typeText('Search locations', 'hall');

    expect(screen.queryByText('Use this as the location')).toBeNull();
  });

  it('clears a new location that Undo removes', async () => {
    await createPool();
    await pressButton('Undo');
    await pressButton('Location, None');

    expect(screen.queryByRole('button', { name: 'No location' })).toBeNull();
  });

  it('keeps the selection when the new location is not saved', async () => {
    await pressButton('New location');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Location, City Gym' })).toBeOnTheScreen();
  });
});

describe('Navigate', () => {
  it('starts in one tap from a day view block', async () => {
    const { navigationLinks } = await renderApp({ records });
    await pressRadio('Day');
    await pressButton('Navigate to City Gym');

    expect(navigationLinks.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('52.520000,13.405000'),
    );
  });

  it('says when no app opens', async () => {
    const { navigationLinks } = await renderApp({ records });
    navigationLinks.openUrl.mockRejectedValue(new Error('No Activity found'));
    await pressButton(/^Workout/);
    await pressButton('Navigate');

    expect(screen.getByText('No navigation app found')).toBeOnTheScreen();
  });
});

describe('with Waze and Citymapper installed', () => {
  async function launchWithApps(navigationApp, sectionName = 'Locations') {
    const services = await renderApp({ records: { ...records, settings: { navigationApp } } });
    services.navigationLinks.canOpenUrl.mockImplementation(async (url) =>
      ['waze://', 'citymapper://'].includes(url),
    );
    await openMenuSection(sectionName);
    return services;
  }

  if (Platform.OS === 'android') {
    it('leaves the choice to the system', async () => {
      const { navigationLinks } = await launchWithApps('waze');
      await pressButton('Navigate to Hall');

      expect(navigationLinks.openUrl).toHaveBeenCalledWith('geo:0,0?q=4%20Mill%20Road');
    });
  } else {
    it('asks for the app only once', async () => {
      const { navigationLinks } = await launchWithApps(null);
      await pressButton('Navigate to City Gym');
      await pressButton('Waze');
      await pressButton('Navigate to Hall');

      expect(navigationLinks.openUrl.mock.calls).toEqual([
        ['waze://?ll=52.520000,13.405000&navigate=yes'],
        ['waze://?q=4%20Mill%20Road&navigate=yes'],
      ]);
    });

    it('opens nothing when the chooser is dismissed', async () => {
      const { navigationLinks } = await launchWithApps(null);
      await pressButton('Navigate to City Gym');
      await pressButton('Close');

      expect(navigationLinks.openUrl).not.toHaveBeenCalled();
    });

    it('asks again when the chosen app was uninstalled', async () => {
      await launchWithApps('googleMaps');
      await pressButton('Navigate to City Gym');

      expect(screen.getByRole('heading', { name: 'Navigate with' })).toBeOnTheScreen();
    });

    it('keeps the chosen app after another one opens an address for it', async () => {
      const { repository } = await launchWithApps('citymapper');
      await pressButton('Navigate to Hall');
      await pressButton('Waze');

      expect(repository.records.settings.navigationApp).toBe('citymapper');
    });

    it('changes the app in Settings', async () => {
      const { repository } = await launchWithApps('waze', 'Settings');
      await pressButton('Navigate with, Waze');
      await pressRadio('Apple Maps');

      expect(repository.records.settings.navigationApp).toBe('appleMaps');
    });
  }
});
