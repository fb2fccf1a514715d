import sortBy from 'lodash/sortBy';

import type { DateRange, LocalDate } from '@/types/date.types';
import type { Tracker } from '@/types/tracker.types';
import { addDays, getDayDifference } from '@/utils/localDate';
import { sortByName } from '@/utils/text';

export type TrackerCycle = Pick<Tracker, 'lastDoneDate' | 'intervalDays'>;

export function getDueDate({ lastDoneDate, intervalDays }: TrackerCycle): LocalDate {
  return addDays(lastDoneDate, intervalDays);
}

export function isOverdue(tracker: TrackerCycle, today: LocalDate): boolean {
  return today > getDueDate(tracker);
}

/** Returns the elapsed part of the cycle: 0 on `lastDoneDate`, 1 on the due date. Not clamped. */
export function getCycleFraction(
  { lastDoneDate, intervalDays }: TrackerCycle,
  today: LocalDate,
): number {
  return getDayDifference(lastDoneDate, today) / intervalDays;
}

/** Returns the dates in the range that are a positive multiple of the interval after `lastDoneDate`. */
export function listDueDates(
  { lastDoneDate, intervalDays }: TrackerCycle,
  { fromDate, toDate }: DateRange,
): LocalDate[] {
  const cycleCount = Math.max(
    1,
    Math.ceil(getDayDifference(lastDoneDate, fromDate) / intervalDays),
  );
  const firstDate = addDays(lastDoneDate, cycleCount * intervalDays);
  const dueDates: LocalDate[] = [];
  for (let date = firstDate; date <= toDate; date = addDays(date, intervalDays))
    dueDates.push(date);
  return dueDates;
}

/** Trackers with the same due date are ordered by name. */
export function sortByDueDate(trackers: Iterable<Tracker>): Tracker[] {
  return sortBy(sortByName(trackers), getDueDate);
}
