import compact from 'lodash/compact';
import partition from 'lodash/partition';

import type { LocalDate } from '@/types/date.types';
import type { WeeklyRule } from '@/types/event.types';
import type { ChangeSet, PlannerData } from '@/types/planner.types';
import { addDays } from '@/utils/localDate';

import { getOccurrenceDate, linkOccurrence, listEditedOccurrences } from './editedOccurrences';
import { findNextPatternDate, getEarlierDate, isPatternDate } from './ruleDates';
import { shiftDate, type WeekdayShift } from './weekdayShift';

/** What replaces a rule from the split date on. */
interface Continuation {
  rule: WeeklyRule;
  /** The id of `rule` when the old rule remains; otherwise it keeps the old id. */
  newId: string;
  shifts: readonly WeekdayShift[];
}

function endRuleBefore(rule: WeeklyRule, splitDate: LocalDate): WeeklyRule {
  const endDate = getEarlierDate(addDays(splitDate, -1), rule.endDate ?? splitDate);
  const paused = rule.pausedFromDate !== null && rule.pausedFromDate <= endDate;
  return {
    ...rule,
    endDate,
    paused,
    pausedFromDate: paused ? rule.pausedFromDate : null,
    skippedDates: rule.skippedDates.filter((date) => date <= endDate),
  };
}

function hasUnskippedDate(rule: WeeklyRule): boolean {
  const skippedDates = new Set(rule.skippedDates);
  let date = findNextPatternDate(rule, rule.startDate);
  while (date && skippedDates.has(date)) date = findNextPatternDate(rule, addDays(date, 1));
  return date !== undefined;
}

/**
 * Ends `rule` on the day before `splitDate`, or removes it when it has no earlier occurrence.
 * Edited occurrences from `splitDate` on join `continuation`, or else become one-off events.
 */
export function splitRule(
  plannerData: PlannerData,
  rule: WeeklyRule,
  splitDate: LocalDate,
  continuation?: Continuation,
): ChangeSet {
  const endedRule = endRuleBefore(rule, splitDate);
  const [earlierEvents, laterEvents] = partition(
    listEditedOccurrences(plannerData, rule.id),
    (event) => getOccurrenceDate(event) < splitDate,
  );
  const hasEarlierOccurrence =
    hasUnskippedDate(endedRule) ||
    earlierEvents.some((event) => isPatternDate(endedRule, getOccurrenceDate(event)));
  const earlierRule = hasEarlierOccurrence ? endedRule : undefined;
  const laterRule =
    continuation && earlierRule
      ? { ...continuation.rule, id: continuation.newId }
      : continuation?.rule;

  const rules = compact([earlierRule, laterRule]);
  const shifts = continuation?.shifts ?? [];
  const events = [
    ...earlierEvents.map((event) => linkOccurrence(event, earlierRule, getOccurrenceDate(event))),
    ...laterEvents.map((event) =>
      linkOccurrence(event, laterRule, shiftDate(getOccurrenceDate(event), shifts)),
    ),
  ];
  return {
    weeklyRules: rules.length > 0 ? { put: rules } : { remove: [rule.id] },
    events: { put: events.filter((event) => event !== plannerData.events.get(event.id)) },
  };
}
