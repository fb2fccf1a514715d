import { findPlaceName } from '@/domain/locations/placeName';

it.each([
  ['https://www.google.com/maps/place/Caf%C3%A9+Nord/@52.5,13.4,15z', 'Café Nord'],
  ['https://maps.apple.com/place?coordinate=52.5,13.4&name=Piano%20Studio', 'Piano Studio'],
  ['https://maps.apple.com/?ll=52.5,13.4&q=Hall+(East)&z=9', 'Hall (East)'],
  ['geo:0,0?q=52.5,13.4(Swim%20Class)', 'Swim Class'],
  ['Court 3\nhttps://maps.google.com/?q=52.5,13.4', 'Court 3'],
])('finds the name in %j', (text, expectedName) => {
  expect(findPlaceName(text)).toBe(expectedName);
});

it.each([
  '52.5, 13.4',
  '52.5° N\n13.4° E',
  'Latitude: 52.5\nLongitude: 13.4',
  'https://maps.google.com/?q=loc:52.5+13.4',
  "https://www.google.com/maps/place/52%C2%B030'00.0%22N+13%C2%B015'00.0%22W/@50,10,9z",
])('finds no name in %j', (text) => {
  expect(findPlaceName(text)).toBeNull();
});
