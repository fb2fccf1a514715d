import { addPeriods, getPeriod, listMonthGridDates } from '@/domain/calendar/period';

it.each([
  [1, '2027-03-01', '2027-03-07'],
  [7, '2027-03-07', '2027-03-13'],
])('aligns 7 columns to weekday %i', (weekStart, fromDate, toDate) => {
  expect(getPeriod('week', '2027-03-07', { weekDays: 7, weekStart })).toEqual({ fromDate, toDate });
});

it('starts any other column count on the focused date', () => {
  expect(getPeriod('week', '2027-03-10', { weekDays: 10, weekStart: 1 })).toEqual({
    fromDate: '2027-03-10',
    toDate: '2027-03-19',
  });
});

it.each([
  ['day', '2027-03-11'],
  ['week', '2027-03-13'],
  ['month', '2027-04-10'],
  ['year', '2028-03-10'],
])('advances the %s view by its own length', (view, expectedDate) => {
  expect(addPeriods(view, '2027-03-10', 1, 3)).toBe(expectedDate);
});

it('stops at the last supported date', () => {
  expect(addPeriods('year', '2199-03-10', 1, 7)).toBe('2199-12-31');
});

it.each([
  ['2027-02', 28],
  ['2027-03', 35],
  ['2027-05', 42],
])('covers %s with %i cells', (month, expectedCount) => {
  expect(listMonthGridDates(month, 1)).toHaveLength(expectedCount);
});
