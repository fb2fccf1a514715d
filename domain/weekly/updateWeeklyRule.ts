import isEqual from 'lodash/isEqual';

import type { LocalDate, LocalDateTime } from '@/types/date.types';
import type { WeeklyRule } from '@/types/event.types';
import type { ChangeSet, PlannerData } from '@/types/planner.types';
import { getDatePart } from '@/utils/localTime';

import { getFirstUnstartedDate, isPatternDate } from './ruleDates';
import { anchorRule } from './ruleFactory';
import { getRuleStatus, resumeWeeklyRule } from './ruleStatus';
import { splitRule } from './splitRule';
import { listWeekdayShifts, shiftSkippedDates } from './weekdayShift';

/** When `rule` occurs today, its old time decides, so that occurrence is neither lost nor doubled. */
function getSplitDate(rule: WeeklyRule, values: WeeklyRule, now: LocalDateTime): LocalDate {
  return getFirstUnstartedDate(
    isPatternDate(rule, getDatePart(now)) ? rule.time : values.time,
    now,
  );
}

/** Returns the rule that continues `rule` with `values`, or `undefined` when no date is left. */
export function continueRule(
  rule: WeeklyRule,
  values: WeeklyRule,
  now: LocalDateTime,
): WeeklyRule | undefined {
  const splitDate = getSplitDate(rule, values, now);
  const paused = getRuleStatus(rule, now) === 'paused';
  const laterRule = {
    ...values,
    paused,
    pausedFromDate: paused ? splitDate : null,
    skippedDates: shiftSkippedDates(rule, splitDate, listWeekdayShifts(rule, values.weekdays)),
  };
  // A new start date resets the parity. A new interval begins at the next date of the shorter one.
  const anchorIntervalWeeks =
    values.startDate === rule.startDate ? Math.min(rule.intervalWeeks, values.intervalWeeks) : 1;
  return anchorRule(laterRule, splitDate, anchorIntervalWeeks);
}

/**
 * Applies `values` from the next occurrence that has not started. The pause and the skipped dates
 * come from `rule`, since they can change while an editor holds `values`.
 */
export function updateWeeklyRule(
  plannerData: PlannerData,
  rule: WeeklyRule,
  values: WeeklyRule,
  now: LocalDateTime,
  createId: () => string,
): ChangeSet {
  const { paused, pausedFromDate, skippedDates, endDate } = rule;
  const hasSameSchedule = isEqual(
    { ...values, paused, pausedFromDate, skippedDates, endDate },
    rule,
  );
  if (hasSameSchedule && values.endDate === endDate) return {};

  const laterRule = continueRule(rule, values, now);
  if (hasSameSchedule && laterRule && getRuleStatus(rule, now) !== 'ended') {
    return { weeklyRules: { put: [{ ...rule, endDate: values.endDate }] } };
  }
  return splitRule(
    plannerData,
    // The pause moves to `laterRule`; the dates that it has hidden so far stay skipped.
    resumeWeeklyRule(rule, now),
    getSplitDate(rule, values, now),
    laterRule && {
      rule: laterRule,
      newId: createId(),
      shifts: listWeekdayShifts(rule, values.weekdays),
    },
  );
}
