import { findRecord } from '@/domain/planner/plannerData';
import { isUnstoredOccurrence } from '@/domain/weekly/occurrences';
import { addSkippedDates } from '@/domain/weekly/ruleDates';
import type { CalendarEvent, Template } from '@/types/event.types';
import type { ChangeSet, PlannerData } from '@/types/planner.types';

function skipOccurrence(
  plannerData: PlannerData,
  { weeklyRuleId, occurrenceDate }: CalendarEvent,
): ChangeSet {
  const rule = findRecord(plannerData.weeklyRules, weeklyRuleId);
  if (!rule || !occurrenceDate) return {};
  return { weeklyRules: { put: [addSkippedDates(rule, [occurrenceDate])] } };
}

/** Stores `event`. An unstored occurrence gets an id of its own, and its rule skips that date. */
export function saveEvent(
  plannerData: PlannerData,
  event: CalendarEvent,
  createId: () => string,
): ChangeSet {
  if (!isUnstoredOccurrence(event)) return { events: { put: [event] } };
  return { ...skipOccurrence(plannerData, event), events: { put: [{ ...event, id: createId() }] } };
}

/** Deletes a stored event, or one occurrence of a weekly rule. */
export function deleteEvent(plannerData: PlannerData, event: CalendarEvent): ChangeSet {
  return isUnstoredOccurrence(event)
    ? skipOccurrence(plannerData, event)
    : { events: { remove: [event.id] } };
}

/** Stores an event that was created from `template`, and marks the template as used. */
export function addTemplateEvent(
  template: Template,
  event: CalendarEvent,
  usedAt: Date,
): ChangeSet {
  return {
    events: { put: [event] },
    templates: { put: [{ ...template, lastUsedAt: usedAt.toISOString() }] },
  };
}
