import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

import { MENU_SECTIONS } from '@/constants/menuSections';
import { getAge, getBirthdayDate } from '@/domain/birthdays/birthdayDates';
import type { Birthday } from '@/types/birthday.types';
import type { DayMarker } from '@/types/calendar.types';
import type { LocalDate } from '@/types/date.types';

function createBirthdayMarker(birthday: Birthday, year: number): DayMarker {
  const age = getAge(birthday, year);
  return {
    type: 'birthday',
    recordId: birthday.id,
    label: age ? `${birthday.name} turns ${age}` : `${birthday.name}'s birthday`,
    icon: MENU_SECTIONS.birthdays.icon,
    color: MENU_SECTIONS.birthdays.color,
    isOutlined: false,
  };
}

/** Returns the markers of `year` by date. Each date keeps the order of `birthdays`. */
export function indexBirthdayMarkers(
  birthdays: readonly Birthday[],
  year: number,
): Record<LocalDate, DayMarker[]> {
  const birthdaysByDate = groupBy(
    birthdays.filter((birthday) => birthday.year === null || birthday.year <= year),
    (birthday) => getBirthdayDate(birthday, year),
  );
  return mapValues(birthdaysByDate, (dayBirthdays) =>
    dayBirthdays.map((birthday) => createBirthdayMarker(birthday, year)),
  );
}
