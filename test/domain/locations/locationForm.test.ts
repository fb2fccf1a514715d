import { createLocationFixture } from '@/dev/data/recordFixtures';
import { applyLocationFormValues, toLocationFormValues } from '@/domain/locations/locationForm';

const location = createLocationFixture({ lat: 50.0874513, lng: 14.4209871, placeId: 'N42' });
const values = toLocationFormValues(location);

it('keeps the exact position and placeId on a rename', () => {
  expect(applyLocationFormValues(location, { ...values, name: 'Studio' })).toEqual({
    ...location,
    name: 'Studio',
  });
});

it('clears placeId when the position changes', () => {
  expect(applyLocationFormValues(location, { ...values, coordinatesText: '1, 2' })).toMatchObject({
    lat: 1,
    lng: 2,
    placeId: null,
  });
});

it('removes the position when the text is blank', () => {
  expect(applyLocationFormValues(location, { ...values, coordinatesText: ' ' })).toMatchObject({
    lat: null,
    lng: null,
  });
});
