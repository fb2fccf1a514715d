import xor from 'lodash/xor';
import { z } from 'zod';

import { pickSharedFields } from '@/domain/events/eventFactory';
import { findRecord } from '@/domain/planner/plannerData';
import type { LocalDateTime, LocalTime } from '@/types/date.types';
import {
  type Template,
  templateSchema,
  type WeeklyRule,
  weeklyRuleSchema,
} from '@/types/event.types';
import { localTimeSchema } from '@/types/field.schemas';
import type { ChangeSet, PlannerData } from '@/types/planner.types';

import { addWeeklyRule } from './addWeeklyRule';
import { createWeeklyRule, DEFAULT_RULE_TIME } from './ruleFactory';
import { sortRulesByStatus } from './ruleStatus';
import { updateWeeklyRule } from './updateWeeklyRule';

/** A template with the editor's weekly option. `weeklyTime` is null until the user chooses one. */
export const templateFormSchema = templateSchema.extend({
  weekdays: z.array(weeklyRuleSchema.shape.weekdays.element),
  weeklyTime: localTimeSchema.nullable(),
});

export type TemplateFormValues = z.infer<typeof templateFormSchema>;

/** The template editor's weekly option. `startDate` applies only to a new rule. */
export interface WeeklyOption extends Pick<WeeklyRule, 'weekdays' | 'time' | 'startDate'> {
  /** The rule that the option edits, if the template has one. */
  ruleId?: string;
}

export function getWeeklyTime(
  weeklyTime: LocalTime | null,
  defaultStart: LocalTime | null,
): LocalTime {
  return weeklyTime ?? defaultStart ?? DEFAULT_RULE_TIME;
}

/** Returns the template's rules that have not ended. */
export function listTemplateRules(
  { weeklyRules, settings }: PlannerData,
  templateId: string,
  now: LocalDateTime,
): WeeklyRule[] {
  const rules = [...weeklyRules.values()].filter((rule) => rule.templateId === templateId);
  return sortRulesByStatus(rules, now, settings.weekStart)
    .filter(({ status }) => status !== 'ended')
    .map(({ rule }) => rule);
}

/** Returns the first rule that weekdays and a time describe: endless, weekly, same clients. */
export function findPrimaryRule(
  plannerData: PlannerData,
  template: Template,
  now: LocalDateTime,
): WeeklyRule | undefined {
  return listTemplateRules(plannerData, template.id, now).find(
    (rule) =>
      !rule.paused &&
      !rule.allDay &&
      rule.endDate === null &&
      rule.intervalWeeks === 1 &&
      xor(rule.clientIds, template.clientIds).length === 0,
  );
}

/** Creates a rule from `template`, or changes the days and time of one. No weekdays end it. */
export function applyWeeklyOption(
  plannerData: PlannerData,
  template: Template,
  { ruleId, weekdays, time, startDate }: WeeklyOption,
  now: LocalDateTime,
  createId: () => string,
): ChangeSet {
  const rule = findRecord(plannerData.weeklyRules, ruleId);
  if (rule) return updateWeeklyRule(plannerData, rule, { ...rule, weekdays, time }, now, createId);
  if (weekdays.length === 0) return {};
  const newRule = createWeeklyRule({
    ...pickSharedFields(template),
    id: createId(),
    title: template.name,
    templateId: template.id,
    weekdays,
    time,
    startDate,
    weekStart: plannerData.settings.weekStart,
  });
  return addWeeklyRule(plannerData, newRule, now);
}
