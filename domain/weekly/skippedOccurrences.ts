import difference from 'lodash/difference';

import { getDayEvents } from '@/domain/events/eventQueries';
import type { DateRange, LocalDate } from '@/types/date.types';
import type { WeeklyRule } from '@/types/event.types';
import type { ChangeSet, PlannerData } from '@/types/planner.types';

import { isSameAppointment, listEditedOccurrences } from './editedOccurrences';
import { expandWeeklyRule } from './expandWeeklyRule';

export interface RuleOccurrenceDates {
  rule: WeeklyRule;
  dates: LocalDate[];
}

/** Returns the skipped dates in `range`, ascending, whose occurrence no other event replaces. */
export function listRestorableDates(
  plannerData: PlannerData,
  rule: WeeklyRule,
  { fromDate, toDate }: DateRange,
): LocalDate[] {
  const unskippedRule = { ...rule, skippedDates: [] };
  const isReplaced = (date: LocalDate): boolean =>
    listEditedOccurrences(plannerData, rule.id).some((event) => event.occurrenceDate === date) ||
    getDayEvents(plannerData, date).some(
      (event) => event.start.startsWith(date) && isSameAppointment(event, rule),
    );
  return [...new Set(rule.skippedDates)]
    .filter((date) => date >= fromDate && date <= toDate)
    .flatMap((date) => expandWeeklyRule(unskippedRule, date, date))
    .filter((date) => !isReplaced(date))
    .sort();
}

export function restoreOccurrences(occurrences: readonly RuleOccurrenceDates[]): ChangeSet {
  const put = occurrences.map(({ rule, dates }) => ({
    ...rule,
    skippedDates: difference(rule.skippedDates, dates),
  }));
  return { weeklyRules: { put } };
}
