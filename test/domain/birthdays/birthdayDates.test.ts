import { createBirthdayFixture } from '@/dev/data/recordFixtures';
import {
  getBirthdayDate,
  getNextBirthdayDate,
  sortByNextBirthday,
} from '@/domain/birthdays/birthdayDates';

const LEAP_DAY_BIRTHDAY = createBirthdayFixture({ day: 29, month: 2 });

describe('getBirthdayDate', () => {
  it.each([
    [2027, '2027-02-28'],
    [2028, '2028-02-29'],
    [2100, '2100-02-28'],
  ])('puts 29 February of %i on %s', (year, expectedDate) => {
    expect(getBirthdayDate(LEAP_DAY_BIRTHDAY, year)).toBe(expectedDate);
  });

  it('keeps 31 December in its year', () => {
    expect(getBirthdayDate({ day: 31, month: 12 }, 2027)).toBe('2027-12-31');
  });
});

describe('getNextBirthdayDate', () => {
  it('returns today on the birthday', () => {
    expect(getNextBirthdayDate(LEAP_DAY_BIRTHDAY, '2027-02-28')).toBe('2027-02-28');
  });

  it('moves to the next year on the day after', () => {
    expect(getNextBirthdayDate(LEAP_DAY_BIRTHDAY, '2027-03-01')).toBe('2028-02-29');
  });

  it('is not before the birth year', () => {
    const birthday = createBirthdayFixture({ day: 1, month: 6, year: 2030 });

    expect(getNextBirthdayDate(birthday, '2027-03-10')).toBe('2030-06-01');
  });
});

describe('sortByNextBirthday', () => {
  it('starts today and ends yesterday', () => {
    const birthdays = [
      createBirthdayFixture({ name: 'Yesterday', day: 9, month: 3 }),
      createBirthdayFixture({ name: 'January', day: 2, month: 1 }),
      createBirthdayFixture({ name: 'Today', day: 10, month: 3 }),
    ];

    expect(sortByNextBirthday(birthdays, '2027-03-10').map(({ name }) => name)).toEqual([
      'Today',
      'January',
      'Yesterday',
    ]);
  });
});
