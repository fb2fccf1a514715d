import sortBy from 'lodash/sortBy';

import type { Birthday } from '@/types/birthday.types';
import type { LocalDate } from '@/types/date.types';
import { addDays, createLocalDate, getMonthNumber, getYear } from '@/utils/localDate';
import { sortByName } from '@/utils/text';

/** 29 February falls on 28 February in a non-leap `year`. */
export function getBirthdayDate(
  { month, day }: Pick<Birthday, 'month' | 'day'>,
  year: number,
): LocalDate {
  const date = createLocalDate(year, month, day);
  const hasOverflowed = getMonthNumber(date) !== month;
  return hasOverflowed ? addDays(date, -1) : date;
}

/** Returns the age reached in `year`: negative before the birth year, null without one. */
export function getAge(birthday: Birthday, year: number): number | null {
  return birthday.year === null ? null : year - birthday.year;
}

/** Returns the first occurrence on or after `today` that is not before the birth year. */
export function getNextBirthdayDate(birthday: Birthday, today: LocalDate): LocalDate {
  const year = Math.max(getYear(today), birthday.year ?? 0);
  const date = getBirthdayDate(birthday, year);
  return date >= today ? date : getBirthdayDate(birthday, year + 1);
}

/** Birthdays on the same date are ordered by name. */
export function sortByNextBirthday(birthdays: Iterable<Birthday>, today: LocalDate): Birthday[] {
  return sortBy(sortByName(birthdays), (birthday) => getNextBirthdayDate(birthday, today));
}
