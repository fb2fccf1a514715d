import appConfig from '@/app.json';
import { createLocationFixture } from '@/dev/data/recordFixtures';
import {
  createDirectionsUrl,
  GEO_URI_FORMAT,
  IOS_NAVIGATION_APPS,
} from '@/domain/locations/directions';

function createAddressLocation(address) {
  return createLocationFixture({ lat: null, lng: null, address });
}

describe('createDirectionsUrl', () => {
  it('sends the coordinates without the name or the address', () => {
    const location = createLocationFixture({ name: "Maya's home", address: '1 Mill Road' });

    expect(createDirectionsUrl(GEO_URI_FORMAT, location)).toBe(
      'geo:52.520000,13.405000?q=52.520000,13.405000',
    );
  });

  it('writes a position near 0,0 without an exponent', () => {
    const location = createLocationFixture({ lat: 0, lng: 1e-7 });

    expect(createDirectionsUrl(GEO_URI_FORMAT, location)).toBe(
      'geo:0.000000,0.000000?q=0.000000,0.000000',
    );
  });

  it.each([
    ['A&daddr=B', 'A%26daddr%3DB'],
    ['Flat #4', 'Flat%20%234'],
    [`"Joe's"`, '%22Joe%27s%22'],
    ['Hall\nRoom 2', 'Hall%0ARoom%202'],
    ['Gym (rear)', 'Gym%20%28rear%29'],
    ['Straße 🏠', 'Stra%C3%9Fe%20%F0%9F%8F%A0'],
    ['Hall\ud83c', 'Hall'],
  ])('sends the address %j as text', (address, expectedQuery) => {
    expect(createDirectionsUrl(GEO_URI_FORMAT, createAddressLocation(address))).toBe(
      `geo:0,0?q=${expectedQuery}`,
    );
  });

  it('links each iOS app to coordinates', () => {
    expect(
      IOS_NAVIGATION_APPS.map((app) => createDirectionsUrl(app, createLocationFixture())),
    ).toEqual([
      'https://maps.apple.com/?daddr=52.520000,13.405000',
      'comgooglemaps://?daddr=52.520000,13.405000',
      'waze://?ll=52.520000,13.405000&navigate=yes',
      'citymapper://directions?endcoord=52.520000,13.405000',
      'om://map?v=1&ll=52.520000,13.405000',
    ]);
  });

  it('links each iOS app but Citymapper to an address', () => {
    expect(
      IOS_NAVIGATION_APPS.map((app) => createDirectionsUrl(app, createAddressLocation('A&B'))),
    ).toEqual([
      'https://maps.apple.com/?daddr=A%26B',
      'comgooglemaps://?daddr=A%26B',
      'waze://?q=A%26B&navigate=yes',
      null,
      'om://search?query=A%26B',
    ]);
  });
});

it('declares every iOS app scheme in LSApplicationQueriesSchemes', () => {
  const schemes = IOS_NAVIGATION_APPS.flatMap(({ scheme }) => scheme ?? []);

  expect(appConfig.expo.ios.infoPlist.LSApplicationQueriesSchemes).toEqual(
    expect.arrayContaining(schemes),
  );
});
