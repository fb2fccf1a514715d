import { createLocationFixture } from '@/dev/data/recordFixtures';
import { listMarkerLocations, searchLocations } from '@/domain/locations/locationQueries';
import { getInitialCamera, zoomCamera } from '@/domain/locations/mapCamera';
import { createTestPlanner } from '@/test/support/createTestPlanner';

function createLocations(...fieldSets) {
  return createTestPlanner({ locations: fieldSets.map(createLocationFixture) }).locations;
}

function listNames(locations) {
  return locations.map((location) => location.name);
}

describe('searchLocations', () => {
  const locations = createLocations(
    { name: 'Room 10' },
    { name: 'Café', address: '4 Mill Road' },
    { name: 'Room 9' },
  );

  it('sorts by name', () => {
    expect(listNames(searchLocations(locations, ''))).toEqual(['Café', 'Room 9', 'Room 10']);
  });

  it('matches words of the name and the address', () => {
    expect(listNames(searchLocations(locations, 'mill cafe'))).toEqual(['Café']);
  });
});

describe('listMarkerLocations', () => {
  const center = { lat: 52.5, lng: 13.4 };
  const locations = createLocations(
    { name: 'North', lat: 52.53, lng: 13.4 },
    { name: 'Center', ...center },
    { name: 'Room', lat: null, lng: null, address: 'B204' },
  );

  it('lists the locations with coordinates, nearest first', () => {
    expect(listNames(listMarkerLocations(locations, { center, zoom: 10 }))).toEqual([
      'Center',
      'North',
    ]);
  });

  it('leaves out a label that would cover a nearer one', () => {
    expect(listNames(listMarkerLocations(locations, { center, zoom: 5 }))).toEqual(['Center']);
  });

  it('lists at most 40', () => {
    const manyLocations = createLocations(...Array.from({ length: 60 }, (_item, lng) => ({ lng })));

    expect(listMarkerLocations(manyLocations, { center, zoom: 10 })).toHaveLength(40);
  });
});

describe('the map camera', () => {
  const locations = createLocations(
    { lat: 1, lng: 1 },
    { lat: 2, lng: 2, createdAt: '2027-03-02T09:00:00.000Z' },
    { lat: 3, lng: 3, createdAt: '2027-03-01T09:00:00.000Z' },
    { lat: null, lng: null, address: 'B204', createdAt: '2027-03-03T09:00:00.000Z' },
  );

  it('starts at the pin', () => {
    expect(getInitialCamera({ lat: 9, lng: 9 }, locations)).toEqual({
      center: { lat: 9, lng: 9 },
      zoom: 10,
    });
  });

  it('starts at the newest location with coordinates when there is no pin', () => {
    expect(getInitialCamera(null, locations)).toEqual({ center: { lat: 2, lng: 2 }, zoom: 10 });
  });

  it('starts on the world when nothing is saved', () => {
    expect(getInitialCamera(null, createLocations()).zoom).toBe(1);
  });

  it('stops at the maximum zoom', () => {
    expect(zoomCamera({ center: { lat: 0, lng: 0 }, zoom: 14.5 }, 1).zoom).toBe(15);
  });
});
