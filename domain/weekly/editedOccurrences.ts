import type { LocalDate } from '@/types/date.types';
import type { CalendarEvent, WeeklyRule } from '@/types/event.types';
import type { PlannerData } from '@/types/planner.types';
import { getDatePart } from '@/utils/localTime';

import { isPatternDate } from './ruleDates';

/** Scans every event, because an edited occurrence can have been moved to any date. */
export function listEditedOccurrences(plannerData: PlannerData, ruleId: string): CalendarEvent[] {
  return plannerData.events
    .valueSeq()
    .filter((event) => event.weeklyRuleId === ruleId)
    .toArray();
}

/** Returns the date that an event has in its series, which a move does not change. */
export function getOccurrenceDate(event: CalendarEvent): LocalDate {
  return event.occurrenceDate ?? getDatePart(event.start);
}

export function detachOccurrence(event: CalendarEvent): CalendarEvent {
  return { ...event, weeklyRuleId: null, occurrenceDate: null };
}

/** Makes `event` the occurrence of `rule` on `date`, or a one-off event if there is no such one. */
export function linkOccurrence(
  event: CalendarEvent,
  rule: WeeklyRule | undefined,
  date: LocalDate,
): CalendarEvent {
  if (!rule || !isPatternDate(rule, date)) return detachOccurrence(event);
  const isLinked = event.weeklyRuleId === rule.id && event.occurrenceDate === date;
  return isLinked ? event : { ...event, weeklyRuleId: rule.id, occurrenceDate: date };
}
