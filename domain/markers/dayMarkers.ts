import type { DayMarker } from '@/types/calendar.types';
import type { LocalDate, LocalMonth } from '@/types/date.types';
import type { PlannerData } from '@/types/planner.types';
import { getLocalMonth, getMonthRange, getYear } from '@/utils/localDate';
import { memoizeByIdentity, memoizeByValue } from '@/utils/memoize';
import { sortByName } from '@/utils/text';

import { indexBirthdayMarkers } from './birthdayMarkers';
import { indexTrackerMarkers } from './trackerMarkers';

const NO_MARKERS: readonly DayMarker[] = [];

const getBirthdayIndexFactory = memoizeByIdentity((birthdays: PlannerData['birthdays']) => {
  const sortedBirthdays = sortByName(birthdays.values());
  return memoizeByValue((year: number) => indexBirthdayMarkers(sortedBirthdays, year));
});

const getTrackerIndexFactory = memoizeByIdentity((trackers: PlannerData['trackers']) => {
  const sortedTrackers = sortByName(trackers.values());
  return memoizeByValue((today: LocalDate) =>
    memoizeByValue((month: LocalMonth) =>
      indexTrackerMarkers(sortedTrackers, getMonthRange(month), today),
    ),
  );
});

/**
 * Birthdays first. Birthdays are indexed once per year and trackers once per month, so the marker
 * objects are the same while the two collections and `today` are unchanged.
 */
export function getDayMarkers(
  { trackers, birthdays }: Pick<PlannerData, 'trackers' | 'birthdays'>,
  date: LocalDate,
  today: LocalDate,
): readonly DayMarker[] {
  const getYearIndex = getBirthdayIndexFactory(birthdays);
  const getMonthIndex = getTrackerIndexFactory(trackers)(today);
  const birthdayMarkers = getYearIndex(getYear(date))[date];
  const trackerMarkers = getMonthIndex(getLocalMonth(date))[date];
  if (birthdayMarkers && trackerMarkers) return [...birthdayMarkers, ...trackerMarkers];
  return birthdayMarkers ?? trackerMarkers ?? NO_MARKERS;
}
