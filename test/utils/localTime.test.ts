import { addMinutes, getMinuteDifference } from '@/utils/localTime';

it('carries minutes into the next year', () => {
  expect(addMinutes('2027-12-31T22:00', 180)).toBe('2028-01-01T01:00');
});

it('subtracts minutes across midnight', () => {
  expect(addMinutes('2027-03-10T00:10', -30)).toBe('2027-03-09T23:40');
});

it('counts 24 hours on a DST date', () => {
  expect(getMinuteDifference('2027-03-28T00:00', '2027-03-29T00:00')).toBe(1440);
});
