import isEqual from 'lodash/isEqual';
import type { z } from 'zod';

import type { LocalDate, LocalDateTime } from '@/types/date.types';
import { type WeeklyRule, weeklyRuleSchema } from '@/types/event.types';
import { getDatePart } from '@/utils/localTime';

import { findNextPatternDate } from './ruleDates';
import { anchorRule } from './ruleFactory';
import { getRuleStatus } from './ruleStatus';
import { continueRule } from './updateWeeklyRule';

const PAST_DATE_MESSAGE = "Past events don't change. Choose today or later";

/** Returns the first date on which `values` take effect, as a new rule or as an edit of `rule`. */
export function findFirstEffectiveDate(
  rule: WeeklyRule | undefined,
  values: WeeklyRule,
  now: LocalDateTime,
): LocalDate | undefined {
  const savedRule = rule ? continueRule(rule, values, now) : anchorRule(values, values.startDate);
  return savedRule && findNextPatternDate(savedRule, savedRule.startDate);
}

/** Extends the record's schema with the checks that depend on the edited `rule` and on the time. */
export function createRuleFormSchema(
  rule: WeeklyRule | undefined,
  now: LocalDateTime,
): z.ZodType<WeeklyRule, WeeklyRule> {
  function isMovedIntoPast(values: WeeklyRule, field: 'startDate' | 'endDate'): boolean {
    const date = values[field];
    return rule !== undefined && date !== null && date !== rule[field] && date < getDatePart(now);
  }

  /** An end date that leaves a running rule without dates is valid: it ends the rule. */
  function isWithoutEffect(values: WeeklyRule): boolean {
    if (rule && (getRuleStatus(rule, now) !== 'ended' || isEqual(values, rule))) return false;
    return values.weekdays.length > 0 && !findFirstEffectiveDate(rule, values, now);
  }

  return weeklyRuleSchema
    .refine((values) => !isMovedIntoPast(values, 'startDate'), {
      path: ['startDate'],
      error: PAST_DATE_MESSAGE,
    })
    .refine((values) => !isMovedIntoPast(values, 'endDate'), {
      path: ['endDate'],
      error: PAST_DATE_MESSAGE,
    })
    .refine((values) => !isWithoutEffect(values), {
      path: ['endDate'],
      error: 'It ends before its next day. Choose a later end date',
    });
}
