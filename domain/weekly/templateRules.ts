import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import xor from 'lodash/xor';
import { z } from 'zod';

import { DEFAULT_START_TIME, pickSharedFields } from '@/domain/events/eventFactory';
import { mergeChangeSets } from '@/domain/planner/changeSet';
import { findRecord } from '@/domain/planner/plannerData';
import type { LocalDateTime, LocalTime } from '@/types/date.types';
import {
  type SharedFields,
  type Template,
  templateSchema,
  type WeeklyRule,
  weeklyRuleSchema,
} from '@/types/event.types';
import { localTimeSchema } from '@/types/field.schemas';
import type { ChangeSet, PlannerData } from '@/types/planner.types';

import { addWeeklyRule } from './addWeeklyRule';
import { createWeeklyRule } from './ruleFactory';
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
  /** New values for the template's rules, from `listInheritedRuleEdits`. */
  editedRules: readonly WeeklyRule[];
}

type InheritedFields = SharedFields & Pick<WeeklyRule, 'title'>;

export function getWeeklyTime(
  weeklyTime: LocalTime | null,
  defaultStart: LocalTime | null,
): LocalTime {
  return weeklyTime ?? defaultStart ?? DEFAULT_START_TIME;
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

function pickInheritedFields(template: Template): InheritedFields {
  return { ...pickSharedFields(template), title: template.name };
}

/**
 * Returns the running rules that `editedTemplate` would change, with their new values.
 * A rule keeps each value that differs from that of the stored template.
 */
export function listInheritedRuleEdits(
  plannerData: PlannerData,
  editedTemplate: Template,
  now: LocalDateTime,
): WeeklyRule[] {
  const template = plannerData.templates.get(editedTemplate.id, editedTemplate);
  const storedFields = pickInheritedFields(template);
  const editedFields = pickInheritedFields(editedTemplate);
  const fieldNames = Object.keys(storedFields) as (keyof InheritedFields)[];

  return listTemplateRules(plannerData, template.id, now).flatMap((rule) => {
    const inheritedNames = fieldNames
      .filter((name) => isEqual(rule[name], storedFields[name]))
      .filter((name) => !(rule.allDay && name === 'durationMin'));
    const editedRule = { ...rule, ...pick(editedFields, inheritedNames) };
    return isEqual(editedRule, rule) ? [] : editedRule;
  });
}

/** Creates a rule from `template`, or changes the days and time of one. No weekdays end it. */
export function applyWeeklyOption(
  plannerData: PlannerData,
  template: Template,
  { ruleId, weekdays, time, startDate, editedRules }: WeeklyOption,
  now: LocalDateTime,
  createId: () => string,
): ChangeSet {
  const { weeklyRules, settings } = plannerData;
  const primaryRule =
    editedRules.find(({ id }) => id === ruleId) ?? findRecord(weeklyRules, ruleId);
  const otherRules = editedRules.filter((rule) => rule !== primaryRule);
  const ruleValues = primaryRule ? [...otherRules, { ...primaryRule, weekdays, time }] : otherRules;
  const changeSets = ruleValues.map((values) =>
    updateWeeklyRule(plannerData, weeklyRules.get(values.id, values), values, now, createId),
  );

  if (!primaryRule && weekdays.length > 0) {
    const newRule = createWeeklyRule({
      ...pickInheritedFields(template),
      id: createId(),
      templateId: template.id,
      weekdays,
      time,
      startDate,
      weekStart: settings.weekStart,
    });
    changeSets.push(addWeeklyRule(plannerData, newRule, now));
  }
  return mergeChangeSets(changeSets);
}
