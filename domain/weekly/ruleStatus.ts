import sortBy from 'lodash/sortBy';

import type { LocalDateTime, WeekStart } from '@/types/date.types';
import type { WeeklyRule } from '@/types/event.types';
import { addDays, getWeekdayIndex, toDayNumber } from '@/utils/localDate';

import {
  addSkippedDates,
  findNextPatternDate,
  getFirstUnstartedDate,
  listPatternDates,
} from './ruleDates';

export const RULE_STATUSES = ['active', 'paused', 'ended'] as const;

export type RuleStatus = (typeof RULE_STATUSES)[number];

export interface RuleWithStatus {
  rule: WeeklyRule;
  status: RuleStatus;
}

export function getRuleStatus(rule: WeeklyRule, now: LocalDateTime): RuleStatus {
  if (!findNextPatternDate(rule, getFirstUnstartedDate(rule.time, now))) return 'ended';
  return rule.paused ? 'paused' : 'active';
}

/** Orders by status, then as in a timetable. Among ended rules, the latest end comes first. */
export function sortRulesByStatus(
  rules: Iterable<WeeklyRule>,
  now: LocalDateTime,
  weekStart: WeekStart,
): RuleWithStatus[] {
  return sortBy(
    [...rules].map((rule) => ({ rule, status: getRuleStatus(rule, now) })),
    ({ status }) => RULE_STATUSES.indexOf(status),
    ({ rule, status }) => (status === 'ended' && rule.endDate ? -toDayNumber(rule.endDate) : 0),
    ({ rule }) => Math.min(...rule.weekdays.map((weekday) => getWeekdayIndex(weekday, weekStart))),
    ({ rule }) => rule.time,
    ({ rule }) => rule.startDate,
    ({ rule }) => rule.title,
  );
}

/** Hides the occurrences that have not started. */
export function pauseWeeklyRule(rule: WeeklyRule, now: LocalDateTime): WeeklyRule {
  const pausedFromDate = rule.pausedFromDate ?? getFirstUnstartedDate(rule.time, now);
  return { ...rule, paused: true, pausedFromDate };
}

/** Skips the occurrences that would have started during the pause. */
export function resumeWeeklyRule(rule: WeeklyRule, now: LocalDateTime): WeeklyRule {
  const resumeDate = getFirstUnstartedDate(rule.time, now);
  const pausedDates = listPatternDates(
    rule,
    rule.pausedFromDate ?? resumeDate,
    addDays(resumeDate, -1),
  );
  return {
    ...addSkippedDates(rule, pausedDates),
    paused: false,
    pausedFromDate: null,
  };
}
