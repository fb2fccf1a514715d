import { createBirthdayFixture } from '@/dev/data/recordFixtures';
import { formatBirthDate, formatCurrentAge } from '@/domain/birthdays/birthdayText';

describe('formatBirthDate', () => {
  it.each([
    [null, '29 February'],
    [2004, '29 February 2004'],
  ])('formats a leap day with the year %s as "%s"', (year, expectedText) => {
    expect(formatBirthDate(createBirthdayFixture({ day: 29, month: 2, year }))).toBe(expectedText);
  });
});

describe('formatCurrentAge', () => {
  it.each([
    ['2027-03-10', 'Turns 37'],
    ['2027-03-11', 'Turns 37'],
    ['2027-03-12', 'Turned 37'],
  ])('describes 11 March 1990 on %s as "%s"', (today, expectedText) => {
    const birthday = createBirthdayFixture({ day: 11, month: 3, year: 1990 });

    expect(formatCurrentAge(birthday, today)).toBe(expectedText);
  });

  it.each([null, 2027, 2028])('gives no age in 2027 for the birth year %s', (year) => {
    expect(formatCurrentAge(createBirthdayFixture({ year }), '2027-03-10')).toBeNull();
  });
});
