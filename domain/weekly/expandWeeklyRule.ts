import type { LocalDate } from '@/types/date.types';
import type { WeeklyRule } from '@/types/event.types';
import {
  fromDayNumber,
  getWeekdayIndex,
  getWeekStartDate,
  listWeekdays,
  toDayNumber,
} from '@/utils/localDate';
import { memoizeByIdentity } from '@/utils/memoize';

const getDateSet = memoizeByIdentity((dates: LocalDate[]) => new Set(dates));

/**
 * Returns the rule's occurrence dates from `fromDate` to `toDate`, both inclusive, ascending.
 * The cost depends on the length of the range, not on the rule's age.
 */
export function expandWeeklyRule(
  rule: WeeklyRule,
  fromDate: LocalDate,
  toDate: LocalDate,
): LocalDate[] {
  const firstDay = Math.max(toDayNumber(fromDate), toDayNumber(rule.startDate));
  const lastDay = Math.min(
    toDayNumber(toDate),
    rule.endDate ? toDayNumber(rule.endDate) : Infinity,
    rule.pausedFromDate ? toDayNumber(rule.pausedFromDate) - 1 : Infinity,
  );
  if (firstDay > lastDay) return [];

  // A cycle is `intervalWeeks` weeks long and has its occurrences in the first week.
  const cycleLength = rule.intervalWeeks * 7;
  const anchorDay = toDayNumber(getWeekStartDate(rule.startDate, rule.weekStart));
  const firstCycleStart = firstDay - ((firstDay - anchorDay) % cycleLength);
  const dayOffsets = listWeekdays(rule.weekStart)
    .filter((weekday) => rule.weekdays.includes(weekday))
    .map((weekday) => getWeekdayIndex(weekday, rule.weekStart));
  const skippedDates = getDateSet(rule.skippedDates);

  const dates: LocalDate[] = [];
  for (let cycleStart = firstCycleStart; cycleStart <= lastDay; cycleStart += cycleLength) {
    for (const dayOffset of dayOffsets) {
      const day = cycleStart + dayOffset;
      if (day < firstDay || day > lastDay) continue;
      const date = fromDayNumber(day);
      if (!skippedDates.has(date)) dates.push(date);
    }
  }
  return dates;
}
