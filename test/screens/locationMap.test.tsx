import { act, screen } from '@testing-library/react-native';

import { createLocationFixture } from '@/dev/data/recordFixtures';
import { pressButton, typeText } from '@/test/support/interactions';
import { getPinCoordinates, openNewLocation } from '@/test/support/locations';
import { advanceTime, renderApp } from '@/test/support/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp({
    records: { locations: [createLocationFixture({ id: 'gym', name: 'City Gym' })] },
  });
  await openNewLocation();
  await pressButton('Drop a pin');
});

function getMapProps() {
  return screen.getByTestId('map').props;
}

async function pressMap(coordinates) {
  await act(async () => getMapProps().onPress(coordinates));
}

describe('the map', () => {
  it('starts at the last saved location', () => {
    expect(getMapProps().camera.center).toEqual({ lat: 52.52, lng: 13.405 });
  });

  it('marks saved locations by name', () => {
    expect(screen.getByTestId('marker-gym')).toHaveTextContent('City Gym');
  });

  it('goes to a town without a network', async () => {
    services.connectivity.setOnline(false);
    await pressButton('Go to a town');
    await typeText('Town name', 'Ly');
    await pressButton(/^Lyon/);

    expect(getMapProps().camera.center).toEqual({ lat: 45.748, lng: 4.847 });
  });

  it('zooms around the area that the user panned to', async () => {
    await act(async () => getMapProps().onCameraChange({ center: { lat: 1, lng: 2 }, zoom: 6 }));
    await pressButton('Zoom in');

    expect(getMapProps().camera).toEqual({ center: { lat: 1, lng: 2 }, zoom: 7 });
  });

  it('follows typed coordinates', async () => {
    await typeText('Coordinates', '45.5, 12.25');

    expect(getMapProps().camera.center).toEqual({ lat: 45.5, lng: 12.25 });
  });

  it('loads again after a failure', async () => {
    await act(async () => getMapProps().onError());
    await pressButton('Try again');

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});

describe('the pin', () => {
  it('cannot be used before it is dropped', () => {
    expect(screen.getByRole('button', { name: 'Use this pin' })).toBeDisabled();
  });

  it('is saved with the location', async () => {
    await pressMap({ lat: 52.51234567, lng: 13.4 });
    await pressButton('Use this pin');
    await typeText('Name', 'Park');
    await pressButton('Save location');

    expect(services.repository.records.locations[1]).toMatchObject({
      name: 'Park',
      lat: 52.512346,
      lng: 13.4,
    });
  });

  it('is discarded by Back', async () => {
    await pressMap({ lat: 1, lng: 2 });
    await pressButton('Back');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('');
  });

  it('wraps across the antimeridian', async () => {
    await pressMap({ lat: -17, lng: 190 });

    expect(getPinCoordinates()).toEqual({ lat: -17, lng: -170 });
  });
});

describe('the current position', () => {
  it('needs no permission until it is asked for', () => {
    expect(services.geolocation.permission.requestAccess).not.toHaveBeenCalled();
  });

  it('moves the pin', async () => {
    await pressButton('Use my current position');

    expect(getPinCoordinates()).toEqual({ lat: 48.1374, lng: 11.5755 });
  });

  it('offers the system settings when access is denied', async () => {
    services.geolocation.permission.answer = 'denied';
    await pressButton('Use my current position');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    services.geolocation.getCurrentPosition.mockRejectedValue(
      new Error('Location services are disabled'),
    );
    await pressButton('Use my current position');

    expect(screen.getByText(/^Couldn't find your position/)).toBeOnTheScreen();
  });

  it('gives up after 20 seconds', async () => {
    services.geolocation.getCurrentPosition.mockReturnValue(new Promise(() => {}));
    await pressButton('Use my current position');
    await advanceTime(20_000);

    expect(screen.getByText(/^Couldn't find your position/)).toBeOnTheScreen();
  });
});
