import difference from 'lodash/difference';
import without from 'lodash/without';

import { MAX_DATE } from '@/constants/limits';
import type { LocalDate } from '@/types/date.types';
import type { WeeklyRule } from '@/types/event.types';
import { addDays, getWeekday, getWeekdayIndex, getWeekStartDate } from '@/utils/localDate';

import { addSkippedDates, getEarlierDate, isPatternDate, listPatternDates } from './ruleDates';

/** Moves every date on `fromWeekday` by `dayCount` days, which puts it on `toWeekday`. */
export interface WeekdayShift {
  fromWeekday: number;
  toWeekday: number;
  dayCount: number;
}

/** Pairs the removed weekdays with the added ones, in order, when their counts are equal. */
export function listWeekdayShifts(rule: WeeklyRule, nextWeekdays: number[]): WeekdayShift[] {
  const getIndex = (weekday: number): number => getWeekdayIndex(weekday, rule.weekStart);
  const compareWeekdays = (first: number, second: number): number =>
    getIndex(first) - getIndex(second);
  const removedWeekdays = difference(rule.weekdays, nextWeekdays).sort(compareWeekdays);
  const addedWeekdays = difference(nextWeekdays, rule.weekdays).sort(compareWeekdays);
  if (removedWeekdays.length !== addedWeekdays.length) return [];
  return removedWeekdays.map((fromWeekday, index) => {
    const toWeekday = addedWeekdays[index] as number;
    return { fromWeekday, toWeekday, dayCount: getIndex(toWeekday) - getIndex(fromWeekday) };
  });
}

export function shiftDate(date: LocalDate, shifts: readonly WeekdayShift[]): LocalDate {
  const shift = shifts.find(({ fromWeekday }) => fromWeekday === getWeekday(date));
  return shift ? addDays(date, shift.dayCount) : date;
}

/** Returns the skipped dates from `fromDate` on, each moved together with its weekday. */
export function shiftSkippedDates(
  rule: WeeklyRule,
  fromDate: LocalDate,
  shifts: readonly WeekdayShift[],
): LocalDate[] {
  // A date left over from an earlier use of a target weekday would hide a shifted occurrence.
  const addedWeekdays = difference(
    shifts.map((shift) => shift.toWeekday),
    rule.weekdays,
  );
  return rule.skippedDates
    .filter((date) => date >= fromDate && !addedWeekdays.includes(getWeekday(date)))
    .map((date) => shiftDate(date, shifts))
    .sort();
}

/**
 * True when one rule can describe the series after the weekday of `fromDate` has moved to `toDate`.
 * With several weekdays, `toDate` must be a free day of the same week.
 */
export function canShiftWeekday(rule: WeeklyRule, fromDate: LocalDate, toDate: LocalDate): boolean {
  // A shift across `pausedFromDate` would hide or reveal an occurrence.
  if (rule.paused) return false;
  if (rule.weekdays.length === 1) return true;
  return (
    !rule.weekdays.includes(getWeekday(toDate)) &&
    getWeekStartDate(fromDate, rule.weekStart) === getWeekStartDate(toDate, rule.weekStart)
  );
}

/** Moves one weekday of a rule that starts on that weekday. The number of pattern dates is kept. */
export function shiftRule(rule: WeeklyRule, shift: WeekdayShift): WeeklyRule {
  const { fromWeekday, toWeekday, dayCount } = shift;
  const otherWeekdays = without(rule.weekdays, fromWeekday);
  // The other weekdays stay, so the date range must cover both the moved and the unmoved dates.
  const dayCounts = otherWeekdays.length > 0 ? [0, dayCount] : [dayCount];
  const startDate = addDays(rule.startDate, Math.min(...dayCounts));
  const endDate =
    rule.endDate && getEarlierDate(addDays(rule.endDate, Math.max(...dayCounts)), MAX_DATE);
  const shiftedRule = {
    ...rule,
    weekdays: [...otherWeekdays, toWeekday].sort(),
    startDate,
    endDate,
    skippedDates: shiftSkippedDates(rule, rule.startDate, [shift]),
  };

  // The first and the last week of that wider range can hold dates that `rule` does not have.
  const surplusDates = [
    ...listPatternDates(shiftedRule, startDate, addDays(startDate, 6)),
    ...(endDate ? listPatternDates(shiftedRule, addDays(endDate, -6), endDate) : []),
  ].filter(
    (date) =>
      !isPatternDate(rule, getWeekday(date) === toWeekday ? addDays(date, -dayCount) : date),
  );
  return addSkippedDates(shiftedRule, surplusDates);
}
