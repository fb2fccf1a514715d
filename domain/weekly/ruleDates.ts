import { MAX_DATE } from '@/constants/limits';
import type { LocalDate, LocalDateTime, LocalTime } from '@/types/date.types';
import type { WeeklyRule } from '@/types/event.types';
import { addDays } from '@/utils/localDate';
import { getDatePart, getTimePart } from '@/utils/localTime';

import { expandWeeklyRule } from './expandWeeklyRule';

// A pattern date is a date on which a rule occurs unless it is skipped or paused.

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

/** Returns today while `time` is still ahead, otherwise tomorrow. */
export function getFirstUnstartedDate(time: LocalTime, now: LocalDateTime): LocalDate {
  return addDays(getDatePart(now), time > getTimePart(now) ? 0 : 1);
}

export function listPatternDates(
  rule: WeeklyRule,
  fromDate: LocalDate,
  toDate: LocalDate,
): LocalDate[] {
  return expandWeeklyRule({ ...rule, skippedDates: [], pausedFromDate: null }, fromDate, toDate);
}

export function isPatternDate(rule: WeeklyRule, date: LocalDate): boolean {
  return listPatternDates(rule, date, date).length > 0;
}

/** Returns the first pattern date on or after `fromDate`. */
export function findNextPatternDate(rule: WeeklyRule, fromDate: LocalDate): LocalDate | undefined {
  const firstDate = getLaterDate(fromDate, rule.startDate);
  const lastDate = getEarlierDate(addDays(firstDate, rule.intervalWeeks * 7), MAX_DATE);
  return listPatternDates(rule, firstDate, lastDate)[0];
}

export function addSkippedDates(rule: WeeklyRule, dates: readonly LocalDate[]): WeeklyRule {
  return { ...rule, skippedDates: [...new Set([...rule.skippedDates, ...dates])].sort() };
}
