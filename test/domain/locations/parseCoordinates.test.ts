import fc from 'fast-check';

import { formatCoordinates } from '@/domain/locations/coordinates';
import { hasShortMapLink, parseCoordinates } from '@/domain/locations/parseCoordinates';
import pasteCases from '@/test/fixtures/coordinates.json';

const TOLERANCE_DEGREES = 0.00001;

function expectCoordinates(input, expected) {
  const coordinates = parseCoordinates(input);
  expect(coordinates).not.toBeNull();
  expect(Math.abs(coordinates.lat - expected.lat)).toBeLessThanOrEqual(TOLERANCE_DEGREES);
  expect(Math.abs(coordinates.lng - expected.lng)).toBeLessThanOrEqual(TOLERANCE_DEGREES);
}

describe('parseCoordinates', () => {
  it.each(pasteCases.filter(({ expected }) => expected))('reads $name', ({ input, expected }) => {
    expectCoordinates(input, expected);
  });

  it.each(pasteCases.filter(({ expected }) => !expected))('rejects $name', ({ input }) => {
    expect(parseCoordinates(input)).toBeNull();
  });

  it.each([
    '+52.5;-13.25',
    '[52.5, -13.25]',
    '52.5°, -13.25°',
    '52.5\n-13.25',
    '52,5; -13,25',
    '52,5 -13,25',
    '\u200e52.5, \u200e-13.25',
    'Latitude: 52.5, Longitude: -13.25',
    'Dropped pin\n52.5, -13.25\nhttps://maps.app.goo.gl/Ab12',
    '{"lon": -13.25, "lat": 52.5}',
    'Lat. 52.5° N Long. 13.25° W',
    'GPS: 52.5, -13.25.',
    '52.5，-13.25',
    '52°30′N 13°15′W\ufeff / \ufeff52.500°N 13.250°W\ufeff / 52.500; -13.250',
    '52.5n 13.25w',
    '52,5° N, 13,25° W',
    '13.25° W 52.5° N',
    'N52.5, W13.25',
    '52°30′00″N 13°15′00″W',
    '52º30’0”N, 13º15’0”W',
    '52 30 0 N 13 15 0 W',
    `52°30'00", -13°15'00"`,
    "https://www.google.com/maps/place/52%C2%B030'00.0%22N+13%C2%B015'00.0%22W/@50,10,9z",
    'https://www.google.de/maps/place/A/data=!3d1.5!4d2.5!3m5!8m2!3d52.5!4d-13.25',
    'https://maps.google.com/?q=loc:52.5+-13.25',
    'https://maps.google.com/?q=Pool@52.5,-13.25',
    'https://maps.google.com/?saddr=1,2&daddr=3,4+to:52.5,-13.25',
    'https://www.google.com/maps/dir//52.5,-13.25/',
    'https://www.google.com/maps/@?api=1&map_action=map&center=52.5,-13.25',
    'Meet here (https://maps.google.com/?q=52.5,-13.25).',
    'comgooglemaps://?daddr=52.5,-13.25',
    'maps://?q=52.5,-13.25',
    'https://maps.apple.com/directions?source=1,2&destination=52.5%2C-13.25',
    'https://www.openstreetmap.org/directions?route=1%2C2%3B52.5%2C-13.25#map=5/3/4',
    'https://www.openstreetmap.org/way/42#map=17/52.5/-13.25&layers=C',
    'waze://?ll=52.5,-13.25&navigate=yes',
    'https://www.bing.com/maps?cp=1~2&sp=point.52.5_-13.25_Pool',
    'https://www.bing.com/maps?rtp=pos.1_2~pos.52.5_-13.25',
    'https://wego.here.com/?map=52.5,-13.25,15,normal',
    'https://share.here.com/r/1,2,Home/52.5,-13.25,Pool',
    'https://yandex.com/maps/?pt=-13.25,52.5,pm2rdm&ll=1,2',
    'https://2gis.ru/moscow/firm/4504127908/-13.25%2C52.5?m=1%2C2%2F16',
    'https://2gis.ru/moscow?m=-13.25%2C52.5%2F16',
    'om://map?v=1&ll=52.5,-13.25',
    'https://osmand.net/go?lat=52.5&lon=-13.25&z=15',
    'https://osmand.net/map#14/52.5/-13.25',
    'https://mapy.com/en/zakladni?source=coor&id=-13.25%2C52.5&x=1&y=2',
    'https://mapy.cz/turisticka?x=-13.25&y=52.5&z=15',
    'https://citymapper.com/directions?startcoord=1,2&endcoord=52.5%2C-13.25',
    'https://maps.google.com/?z=15&amp;q=52.5,-13.25',
    'https://consent.google.com/m?continue=https://www.google.com/maps/@52.5,-13.25,15z&gl=DE',
    'https://links.example.org/?url=https%3A%2F%2Fmaps.apple.com%2F%3Fll%3D52.5%2C-13.25',
    'GEO:52.5,-13.25?q=Pool',
    'https://maps.example.org/?lat=52.5&lng=-13.25',
  ])('reads %j', (input) => {
    expectCoordinates(input, { lat: 52.5, lng: -13.25 });
  });

  it.each([
    ['0,0', { lat: 0, lng: 0 }],
    ['https://plus.codes/9FFW83M7%2B2X', { lat: 59.3325625, lng: 18.0649375 }],
    ['9ffw83m7+2x2', { lat: 59.3325125, lng: 18.0648906 }],
    ['om://wy6DLlopAL/Yoga_Hall', { lat: 42.69751, lng: 23.32415 }],
  ])('reads %j', (input, expected) => {
    expectCoordinates(input, expected);
  });

  it.each([
    '52.5, 181',
    '52.5 N 13.25 S',
    `52.5°30'N 13°15'E`,
    '1.2.3 N 4 E',
    '1e1, 2e1',
    '10:30',
    'Flat\n12, 45\nMill Road',
    'XXXX83M7+2X',
    'https://www.google.com/maps/dir/52.5,13.4/@50,10,9z',
    'https://www.google.com/maps/dir/52.5,13.4/Library/@50,10,9z',
    'https://www.google.com/maps/dir/Office/Pool/data=!4m8!4m7!1m5!1m1!1s0x0:0x1!2m2!1d4.88!2d52.36!1m0',
    'https://maps.apple.com/?saddr=52.5,13.4&daddr=Library',
    'https://yandex.ru/maps/?rtext=55.74%2C37.62~&ll=37.6,55.7',
    'https://example.org/articles/12,45',
  ])('rejects %j', (input) => {
    expect(parseCoordinates(input)).toBeNull();
  });

  it('reads a paste of 10,000 characters', () => {
    expect(parseCoordinates('1, 2'.padEnd(10_000))).toEqual({ lat: 1, lng: 2 });
  });

  it('rejects a paste of 10,001 characters', () => {
    expect(parseCoordinates('1, 2'.padEnd(10_001))).toBeNull();
  });

  it('returns null or a position in range for damaged pastes', () => {
    const damagedPaste = fc
      .tuple(fc.constantFrom(...pasteCases), fc.nat(120), fc.nat(10), fc.string({ unit: 'binary' }))
      .map(
        ([{ input }, index, cutLength, insertion]) =>
          input.slice(0, index) + insertion + input.slice(index + cutLength),
      );

    fc.assert(
      fc.property(damagedPaste, (input) => {
        const { lat, lng } = parseCoordinates(input) ?? { lat: 0, lng: 0 };
        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lng)).toBeLessThanOrEqual(180);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('reads back whatever formatCoordinates writes', () => {
    const position = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(position, (expected) => expectCoordinates(formatCoordinates(expected), expected)),
      { seed: 1 },
    );
  });
});

describe('hasShortMapLink', () => {
  it.each([
    'Studio 21\nhttps://maps.app.goo.gl/Ab12',
    'https://maps.apple/p/Ab12',
    'https://yandex.com/maps/-/Ab12',
  ])('recognizes %j', (text) => {
    expect(hasShortMapLink(text)).toBe(true);
  });

  it('is false for a full link', () => {
    expect(hasShortMapLink('https://www.google.com/maps/place/Hall')).toBe(false);
  });
});
