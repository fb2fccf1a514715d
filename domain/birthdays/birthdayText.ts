import { type Birthday, LEAP_YEAR } from '@/types/birthday.types';
import type { LocalDate } from '@/types/date.types';
import { formatDate } from '@/utils/dateFormat';
import { createLocalDate, getYear } from '@/utils/localDate';

import { getAge, getBirthdayDate } from './birthdayDates';

/** Returns, for example, "29 February" or "29 February 2000". */
export function formatBirthDate({
  day,
  month,
  year,
}: Pick<Birthday, 'day' | 'month' | 'year'>): string {
  const dayMonthText = formatDate(createLocalDate(LEAP_YEAR, month, day), 'dayMonth');
  return year === null ? dayMonthText : `${dayMonthText} ${year}`;
}

/** Returns the age in the year of `today`, as "Turns 37" or "Turned 37"; null below 1 or when unknown. */
export function formatCurrentAge(birthday: Birthday, today: LocalDate): string | null {
  const age = getAge(birthday, getYear(today));
  if (age === null || age < 1) return null;
  const hasPassed = getBirthdayDate(birthday, getYear(today)) < today;
  return `${hasPassed ? 'Turned' : 'Turns'} ${age}`;
}
