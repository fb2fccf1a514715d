import {
  addDays,
  addMonths,
  getDayDifference,
  getMonthRange,
  getWeekday,
  getWeekStartDate,
  listDates,
  toLocalDate,
  toNativeDate,
} from '@/utils/localDate';

it.each([
  ['2027-03-22', 7, '2027-03-29'],
  ['2027-10-20', 20, '2027-11-09'],
  ['2027-09-04', 1, '2027-09-05'],
  ['2028-03-01', -1, '2028-02-29'],
])('adds calendar days across DST and leap days: %s plus %i', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

it('clamps the day when a month is added', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('returns a negative difference for an earlier toDate', () => {
  expect(getDayDifference('2027-04-01', '2027-03-01')).toBe(-31);
});

it.each([
  ['2027-03-07', 7],
  ['2027-03-08', 1],
  ['1900-01-01', 1],
  ['2199-12-31', 2],
])('returns the ISO weekday of %s', (date, expectedWeekday) => {
  expect(getWeekday(date)).toBe(expectedWeekday);
});

it.each([
  [1, '2027-03-01'],
  [7, '2027-03-07'],
])('starts the week of a Sunday on weekday %i', (weekStart, expectedDate) => {
  expect(getWeekStartDate('2027-03-07', weekStart)).toBe(expectedDate);
});

it('ends February 2100 on the 28th', () => {
  expect(getMonthRange('2100-02')).toEqual({ fromDate: '2100-02-01', toDate: '2100-02-28' });
});

it('converts every date of a year to a native date and back', () => {
  const dates = listDates('2027-01-01', '2027-12-31');

  expect(dates.map((date) => toLocalDate(toNativeDate(date)))).toEqual(dates);
});
