import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

import { saveEvent } from '@/domain/events/eventChanges';
import { applyChangeSet, mergeChangeSets } from '@/domain/planner/changeSet';
import { findRecord } from '@/domain/planner/plannerData';
import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import type { ChangeSet, PlannerData } from '@/types/planner.types';
import { getDayDifference, getWeekday } from '@/utils/localDate';
import { getDatePart } from '@/utils/localTime';

import { getOccurrenceDate, listEditedOccurrences } from './editedOccurrences';
import { isUnstoredOccurrence } from './occurrences';
import { isPatternDate } from './ruleDates';
import { pickSeriesFields, type SeriesFields } from './ruleFactory';
import { splitRule } from './splitRule';
import { canShiftWeekday, shiftRule, type WeekdayShift } from './weekdayShift';

/** An occurrence of `rule` before (`event`) and after (`editedEvent`) the user's edit. */
interface OccurrenceEdit {
  rule: WeeklyRule;
  event: CalendarEvent;
  editedEvent: CalendarEvent;
}

/** Returns the rule of which `event` is a stored or an unstored occurrence. */
export function findSeriesRule(
  plannerData: PlannerData,
  event: CalendarEvent,
): WeeklyRule | undefined {
  const rule = findRecord(plannerData.weeklyRules, event.weeklyRuleId);
  return rule && isPatternDate(rule, getOccurrenceDate(event)) ? rule : undefined;
}

/** Returns only what this edit changed, so that an earlier one-off change does not spread. */
function pickChangedFields({ rule, event, editedEvent }: OccurrenceEdit): Partial<SeriesFields> {
  const previousFields = pickSeriesFields(event);
  const fields = pickSeriesFields(editedEvent);
  const changedFields = pickBy(
    fields,
    (value, key) => !isEqual(value, previousFields[key as keyof SeriesFields]),
  );
  // Between an all-day and a timed schedule, these three fields are valid only together.
  const timing = { allDay: fields.allDay, time: fields.time, durationMin: fields.durationMin };
  const hasTimingChanged = Object.keys(timing).some((key) => key in changedFields);
  return hasTimingChanged && timing.allDay !== rule.allDay
    ? { ...changedFields, ...timing }
    : changedFields;
}

function findWeekdayShift({ event, editedEvent }: OccurrenceEdit): WeekdayShift | undefined {
  const occurrenceDate = getOccurrenceDate(event);
  const editedDate = getDatePart(editedEvent.start);
  if (editedDate === getDatePart(event.start) || editedDate === occurrenceDate) return undefined;
  return {
    fromWeekday: getWeekday(occurrenceDate),
    toWeekday: getWeekday(editedDate),
    dayCount: getDayDifference(occurrenceDate, editedDate),
  };
}

/** True when the edit changes something that the rule can repeat. */
export function canUpdateFollowing(edit: OccurrenceEdit): boolean {
  const { rule, event, editedEvent } = edit;
  return findWeekdayShift(edit)
    ? canShiftWeekday(rule, getOccurrenceDate(event), getDatePart(editedEvent.start))
    : !isEmpty(pickChangedFields(edit));
}

/** Applies the edit to its occurrence and the later ones. Requires `canUpdateFollowing(edit)`. */
export function updateFollowingOccurrences(
  plannerData: PlannerData,
  edit: OccurrenceEdit,
  createId: () => string,
): ChangeSet {
  const { event, editedEvent } = edit;
  const splitDate = getOccurrenceDate(event);
  // A rule has no voice note or status, so an occurrence that can have either is stored as well.
  const needsRecord = !isUnstoredOccurrence(event) || editedEvent.voiceNoteUri !== null;
  const eventChanges = needsRecord ? saveEvent(plannerData, editedEvent, createId) : {};
  const savedData = applyChangeSet(plannerData, eventChanges);
  const rule = savedData.weeklyRules.get(edit.rule.id, edit.rule);

  const shift = findWeekdayShift(edit);
  const laterRule = {
    ...rule,
    ...pickChangedFields(edit),
    startDate: splitDate,
    skippedDates: rule.skippedDates.filter((date) => date >= splitDate),
  };
  return mergeChangeSets([
    eventChanges,
    splitRule(savedData, rule, splitDate, {
      rule: shift ? shiftRule(laterRule, shift) : laterRule,
      newId: createId(),
      shifts: shift ? [shift] : [],
    }),
  ]);
}

/** Deletes `event` and the later occurrences, except those that were moved to before its date. */
export function deleteFollowingOccurrences(
  plannerData: PlannerData,
  rule: WeeklyRule,
  event: CalendarEvent,
): ChangeSet {
  const splitDate = getOccurrenceDate(event);
  const removedIds = listEditedOccurrences(plannerData, rule.id)
    .filter(
      (other) =>
        other.id === event.id ||
        (getOccurrenceDate(other) >= splitDate && getDatePart(other.start) >= splitDate),
    )
    .map(({ id }) => id);
  const eventChanges = { events: { remove: removedIds } };
  return mergeChangeSets([
    eventChanges,
    splitRule(applyChangeSet(plannerData, eventChanges), rule, splitDate),
  ]);
}
