import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createEventFixture } from '@/dev/data/recordFixtures';
import { pressButton, pressRadio, typeText } from '@/test/support/interactions';
import { openNewLocation } from '@/test/support/locations';
import { renderApp } from '@/test/support/renderApp';

async function savePastedLocation(services) {
  services.readClipboardText.mockResolvedValue('52.52,13.405');
  await pressButton('Paste');
  await typeText('Name', 'Studio');
  await pressButton('Save location');
}

describe('check 8: navigating to a pasted location', () => {
  it('opens a navigation app with its coordinates', async () => {
    const services = await renderApp({
      records: { events: [createEventFixture({ title: 'Gym' })] },
    });
    await openNewLocation();
    await savePastedLocation(services);
    await pressButton('Back');
    await pressButton(/^Gym/);
    await pressButton('Edit');
    await pressButton('Location, None');
    await pressRadio(/^Studio/);
    await pressButton(/^Save/);
    await pressButton(/^Gym/);

    await pressButton('Navigate');

    expect(services.navigationLinks.openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=52.520000,13.405000',
        android: 'geo:52.520000,13.405000?q=52.520000,13.405000',
      }),
    );
  });
});

describe('check 9: location search in airplane mode', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    services.connectivity.setOnline(false);
    await openNewLocation();
    await pressButton('Search');
  });

  it('disables the field', () => {
    expect(screen.getByLabelText('Name or address')).toBeDisabled();
  });

  it('shows the offline hint', () => {
    expect(
      screen.getByText('Search needs internet — paste coordinates or drop a pin'),
    ).toBeOnTheScreen();
  });

  it('still saves pasted coordinates', async () => {
    await savePastedLocation(services);

    expect(services.repository.records.locations).toMatchObject([
      { name: 'Studio', lat: 52.52, lng: 13.405 },
    ]);
  });
});
