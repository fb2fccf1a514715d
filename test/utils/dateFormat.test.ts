import { formatDateRange, formatDuration, formatTime } from '@/utils/dateFormat';

it.each([
  ['00:30', '12', '12:30 AM'],
  ['12:00', '12', '12:00 PM'],
  ['13:05', '12', '1:05 PM'],
  ['09:05', '24', '9:05'],
])('formats %s on the %s-hour clock', (time, clock, expectedText) => {
  expect(formatTime(time, clock)).toBe(expectedText);
});

it.each([
  [45, '45 min'],
  [60, '1 h'],
  [90, '1 h 30 min'],
  [1440, '1 day'],
  [3060, '2 days 3 h'],
])('formats a duration of %i minutes', (durationMin, expectedText) => {
  expect(formatDuration(durationMin)).toBe(expectedText);
});

it.each([
  ['2027-03-08', '2027-03-08', '8 Mar 2027'],
  ['2027-03-08', '2027-03-14', '8 – 14 Mar 2027'],
  ['2027-03-29', '2027-04-04', '29 Mar – 4 Apr 2027'],
  ['2027-12-27', '2028-01-02', '27 Dec 2027 – 2 Jan 2028'],
])('formats the range from %s to %s', (fromDate, toDate, expectedText) => {
  expect(formatDateRange(fromDate, toDate)).toBe(expectedText);
});
