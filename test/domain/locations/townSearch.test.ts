import { createTownIndex, searchTowns } from '@/domain/locations/townSearch';

const townIndex = createTownIndex({
  regions: [
    'New York, United States',
    'England, United Kingdom',
    'Łódź Voivodeship, Poland',
    'Abruzzo, Italy',
  ],
  names: ['New York City', 'Łódź', 'Stoke-on-Trent', 'York', 'L’Aquila'],
  regionIndexes: [0, 2, 1, 1, 3],
  latitudes: [40.714, 51.771, 53.004, 53.958, 42.351],
  longitudes: [-74.006, 19.474, -2.185, -1.083, 13.4],
});

function listNames(query) {
  return searchTowns(townIndex, query).map((town) => town.name);
}

it('returns a town with its position, region and country', () => {
  expect(searchTowns(townIndex, 'Stoke')).toEqual([
    { name: 'Stoke-on-Trent', lat: 53.004, lng: -2.185, address: 'England, United Kingdom' },
  ]);
});

it('puts an exact name before a larger town', () => {
  expect(listNames('york')).toEqual(['York', 'New York City']);
});

it.each([
  ['accents', 'LODZ', 'Łódź'],
  ['hyphens', 'stoke on trent', 'Stoke-on-Trent'],
  ['apostrophes', "l'aquila", 'L’Aquila'],
])('ignores %s', (_kind, query, expectedName) => {
  expect(listNames(query)).toEqual([expectedName]);
});

it('narrows by region or country', () => {
  expect(listNames('York, england')).toEqual(['York']);
});

it.each(['ork', 'England', '', ' , '])('finds nothing for %j', (query) => {
  expect(listNames(query)).toEqual([]);
});
